import { useStore } from "zustand";
import { useMine, useUser } from "@/data/hooks";
/** How many of the user's votes on these venues a count at the given time did not see. */
export function useUncountedVotes(venueIds: string[], countedAt: string | null): number {
  const unsent = useStore(useUser().outbox.waiting);
  return useMine(({ votes }) => {
    const isUncounted = (id: string) => {
      const { vote, actionId } = votes.ballots[id] ?? {};
      if (!vote) return false;
      return (
        !countedAt || vote.at > Date.parse(countedAt) || unsent.some((one) => one.id === actionId)
      );
    };
    return venueIds.filter(isUncounted).length;
  });
}
