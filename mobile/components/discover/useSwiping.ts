import type { VoteKind } from "@pulse/domain/rules/votes";
import type { Venue } from "@pulse/domain/schemas/venues";
import { useState } from "react";
import { haptics } from "@/services/haptics";
import { swipe, undoSwipe, useSwipes, type Swipe } from "@/stores/deck";
import { fits, type Filter } from "@/stores/hands";
import { useVotes } from "@/stores/votes";
import { FLIGHT_MS } from "./useCardMotion";

export interface Flight {
  venue: Venue;
  kind: VoteKind;
}

/** The last swipe, as long as it belongs to these cards and its vote still stands. */
function useUndoable(filter: Filter): Swipe | null {
  const last = useSwipes(({ swipes }) => swipes.at(-1));
  const standing = useVotes(({ ballots }) => last && ballots[last.venue.id]?.actionId);
  return last && standing === last.actionId && fits(last.venue, filter) ? last : null;
}

/** Turns gestures, buttons and keys into votes, and keeps a swiped card on screen while it flies. */
export function useSwiping(filter: Filter) {
  const [flights, setFlights] = useState<Flight[]>([]);
  const [returning, setReturning] = useState<Flight | null>(null);
  const undoable = useUndoable(filter);

  const cast = async (venue: Venue, kind: VoteKind): Promise<boolean> => {
    const flight = { venue, kind };
    const isTaken = await swipe(filter, venue, kind, () => {
      setFlights((others) => [...others.filter((other) => other.venue.id !== venue.id), flight]);
      setReturning(null);
    });
    if (!isTaken) return false;
    haptics.tap();
    setTimeout(() => setFlights((all) => all.filter((other) => other !== flight)), FLIGHT_MS);
    return true;
  };

  const takeBack = async (last: Swipe): Promise<void> => {
    setReturning(last);
    if (!(await undoSwipe(filter, last))) return;
    haptics.tick();
    setFlights((all) => all.filter(({ venue }) => venue.id !== last.venue.id));
  };

  return { flights, returning, cast, undo: undoable ? () => void takeBack(undoable) : undefined };
}
