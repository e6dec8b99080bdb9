import { opinionOf } from "@pulse/domain/rules/votes";
import type { PicksAnswer } from "@pulse/domain/schemas/votes";
import type { Venue } from "@pulse/domain/schemas/venues";
import { useStore } from "zustand";
import { fetchPicks } from "@/api/votes";
import { useMine, useUser } from "../hooks";
import type { Action } from "../user/actions";
import { useRead } from "./useRead";

export interface PickedVenue {
  id: Venue["id"];
  venue: Venue;
  duelsWon: number;
  likedAt: number;
}

/** The server's picks with the waiting actions on top. `likedIds` has the last word on each. */
function picksAfter(sent: PicksAnswer["picks"], waiting: Action[], likedIds: string[]) {
  const known = new Map<string, PickedVenue>();
  for (const { venue, duels_won, liked_at } of sent) {
    const { id } = venue;
    known.set(id, { id, venue, duelsWon: duels_won, likedAt: Date.parse(liked_at) });
  }
  for (const action of waiting) {
    if ("venue" in action && action.venue && !known.has(action.venue.id)) {
      const { venue, at } = action;
      known.set(venue.id, { id: venue.id, venue, duelsWon: 0, likedAt: at });
    }
    const winner = action.type === "duel" && known.get(action.winnerId ?? "");
    if (winner) winner.duelsWon++;
  }
  return likedIds.flatMap((id) => known.get(id) ?? []);
}

/** The venues of a city that the user likes, as far as the device knows more than their ids. */
export function usePicks(city: string) {
  const read = useRead(["picks", city], (api) => fetchPicks(api, city), { isPrivate: true });
  const waiting = useStore(useUser().outbox.waiting);
  const likedIds = useMine(({ votes }) =>
    Object.entries(votes.ballots)
      .filter(([, ballot]) => ballot.city === city && opinionOf(ballot)?.kind === "like")
      .map(([id]) => id)
  );
  return { read, likedIds, picks: picksAfter(read.data?.picks ?? [], waiting, likedIds) };
}
