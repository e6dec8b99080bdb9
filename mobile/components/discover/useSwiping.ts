import type { Venue } from "@pulse/domain/schemas/venues";
import { useState } from "react";
import { useStore } from "zustand";
import { isStanding, type Swipe, type SwipeKind } from "@/data/deck/deck";
import { fits, type Filter } from "@/data/deck/hands";
import { useMine, useUser } from "@/data/hooks";
import { haptics } from "@/platform/haptics";
import { FLIGHT_MS } from "./useCardMotion";

export interface Flight {
  venue: Venue;
  kind: SwipeKind;
}

/** The last swipe, as long as it belongs to these cards and its answer still stands. */
function useUndoable(filter: Filter): Swipe | null {
  const last = useStore(useUser().deck.run, (swipes) => swipes.at(-1));
  const stands = useMine((mine) => last && isStanding(mine, last));
  return last && stands && fits(last.venue, filter) ? last : null;
}

/** Turns gestures, buttons and keys into answers, and keeps a swiped card on screen while it flies. */
export function useSwiping(filter: Filter) {
  const [flights, setFlights] = useState<Flight[]>([]);
  const [returning, setReturning] = useState<Flight | null>(null);
  const { deck } = useUser();
  const undoable = useUndoable(filter);

  const cast = async (venue: Venue, kind: SwipeKind): Promise<boolean> => {
    const flight = { venue, kind };
    const isTaken = await deck.swipe(filter, venue, kind, () => {
      setFlights((others) => [...others.filter((other) => other.venue.id !== venue.id), flight]);
      setReturning(null);
    });
    if (!isTaken) return false;
    haptics.tap();
    setTimeout(() => setFlights((all) => all.filter((other) => other !== flight)), FLIGHT_MS);
    return true;
  };

  const takeBack = async (last: Swipe): Promise<void> => {
    setReturning({ venue: last.venue, kind: last.kind });
    if (!(await deck.undo(filter, last))) return;
    haptics.tick();
    setFlights((all) => all.filter(({ venue }) => venue.id !== last.venue.id));
  };

  return { flights, returning, cast, undo: undoable ? () => void takeBack(undoable) : undefined };
}
