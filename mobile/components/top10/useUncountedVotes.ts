import { Standing } from "@pulse/domain/rules/weight";
import type { Venue } from "@pulse/domain/schemas/venues";
import { useStore } from "zustand";
import { useMine, useUser } from "@/data/hooks";

/** How many of the user's votes, on one venue or in one list, wait for the count after the given one. */
export function useUncountedVotes(
  on: Pick<Venue, "city" | "category"> & { id?: string },
  countedAt: string | null
): number {
  const unsent = useStore(useUser().outbox.waiting);
  return useMine(({ votes: { ballots } }) => {
    const candidates = on.id ? [ballots[on.id]] : Object.values(ballots);
    return candidates.filter((ballot) => {
      if (!ballot?.vote || ballot.vote.standing === Standing.void) return false;
      if (!on.id && (ballot.city !== on.city || ballot.category !== on.category)) return false;
      const isLater = !countedAt || ballot.vote.at > Date.parse(countedAt);
      return isLater || unsent.some(({ id }) => id === ballot.actionId);
    }).length;
  });
}
