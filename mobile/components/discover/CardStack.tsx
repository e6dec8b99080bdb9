import type { VoteKind } from "@pulse/domain/rules/votes";
import type { Venue } from "@pulse/domain/schemas/venues";
import { View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { useOpenVenue } from "@/components/venue/useOpenVenue";
import { claimTouches } from "./claimTouches";
import { styles } from "./Deck.styles";
import { SwipeCard } from "./SwipeCard";
import type { Flight } from "./useSwiping";

interface CardStackProps {
  /** The top one first. */
  cards: Venue[];
  flights: Flight[];
  returning: Flight | null;
  onSwipe: (venue: Venue, kind: VoteKind) => Promise<boolean>;
}

export function CardStack({ cards, flights, returning, onSwipe }: CardStackProps) {
  const openVenue = useOpenVenue();
  const id = useSharedValue<string | undefined>(undefined);
  const amount = useSharedValue(0);
  const lift = { id, amount };
  const waiting = cards.filter((card) => !flights.some(({ venue }) => venue.id === card.id));
  // One list, so that a card is the same element from the bottom of the stack to the screen's edge.
  const layers = [
    ...flights.map(({ venue, kind }) => ({ venue, depth: 0, leavesAs: kind, nextId: undefined })),
    ...waiting.map((venue, depth) => ({ venue, depth, nextId: waiting[depth + 1]?.id })),
  ].reverse();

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
