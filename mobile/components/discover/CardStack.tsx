import type { Venue } from "@pulse/domain/schemas/venues";
import { useDeferredValue, useEffect } from "react";
import { View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { useOpenVenue } from "@/components/venue/useOpenVenue";
import type { SwipeKind } from "@/data/deck/deck";
import { CARDS_IN_VIEW } from "@/data/deck/hands";
import { claimTouches } from "./claimTouches";
import { styles } from "./Deck.styles";
import { SwipeCard } from "./SwipeCard";
import type { Flight } from "./useSwiping";

const NONE: Venue[] = [];

interface CardStackProps {
  /** The top one first. */
  cards: Venue[];
  /** While a duel has the stage, the cards wait out of sight. */
  isSetAside: boolean;
  flights: Flight[];
  returning: Flight | null;
  onSwipe: (venue: Venue, kind: SwipeKind) => Promise<boolean>;
}

export function CardStack({ cards, isSetAside, flights, returning, onSwipe }: CardStackProps) {
  const openVenue = useOpenVenue();
  const id = useSharedValue<string | undefined>(undefined);
  const amount = useSharedValue(0);
  const nextId = useSharedValue<string | undefined>(undefined);
  const lift = { nextId, id, amount };
  const inView = cards.slice(0, CARDS_IN_VIEW);
  // A card that joins the bottom of the stack is drawn after the frame that shows the new top one.
  const drawn = useDeferredValue(inView, NONE);
  const waiting = inView
    .filter((card, depth) => depth === 0 || drawn.some((other) => other.id === card.id))
    .filter((card) => !flights.some(({ venue }) => venue.id === card.id));
  // One list, so that a card is the same element from the bottom of the stack to the screen's edge.
  const layers = [
    ...flights.map(({ venue, kind }) => ({ venue, isBehind: false, leavesAs: kind })),
    ...waiting.map((venue, depth) => ({ venue, isBehind: depth > 0, isSetAside })),
  ].reverse();

  const secondId = cards[1]?.id;
  useEffect(() => nextId.set(secondId), [nextId, secondId]);

  return (
    <View ref={claimTouches} aria-live="polite" style={styles.stack}>
      {layers.map((layer) => (
        <SwipeCard
          key={layer.venue.id}
          {...layer}
          lift={lift}
          returnsFrom={returning?.venue.id === layer.venue.id ? returning.kind : undefined}
          onSwipe={onSwipe}
          onOpen={openVenue}
        />
      ))}
    </View>
  );
}
