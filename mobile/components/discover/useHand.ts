import type { Venue } from "@pulse/domain/schemas/venues";
import { useFocusEffect } from "@react-navigation/native";
import { Image } from "expo-image";
import { useCallback, useEffect } from "react";
import { useShallow } from "zustand/react/shallow";
import { photoUrl } from "@/api/address";
import { useOwner } from "@/services/scope";
import { supplyDeck } from "@/stores/deck";
import { handKey, handOf, unvoted, useDealing, useHands, type Filter } from "@/stores/hands";
import { useVotes } from "@/stores/votes";

const CARDS_AHEAD = 12;
const NO_CARDS: Venue[] = [];

export interface HandView {
  /** The next few cards, the top one first. */
  cards: Venue[];
  /** What to say when there are none. */
  lack: "loading" | "offline" | "finished";
}

const prefetched = new Set<string>();

/** A filter's cards, kept supplied, photos included, while the screen is in focus. */
export function useHand(filter: Filter): HandView {
  const hand = useHands(({ hands }) => handOf(hands, filter));
  const hasFailed = useDealing((dealing) => dealing[handKey(filter)] === "failed");
  const cards = useVotes(
    useShallow((votes) => unvoted(hand?.cards ?? NO_CARDS, votes).slice(0, CARDS_AHEAD))
  );
  const userId = useOwner((owner) => owner.userId);

  useFocusEffect(useCallback(() => (userId ? supplyDeck(filter) : undefined), [filter, userId]));

  useEffect(() => {
    for (const [url] of cards.map((card) => card.photo_urls)) {
      if (!url || prefetched.has(url)) continue;
      prefetched.add(url);
      void Image.prefetch(photoUrl(url));
    }
  }, [cards]);

  if (hand?.isLast) return { cards, lack: "finished" };
  return { cards, lack: hasFailed ? "offline" : "loading" };
}
