import type { Venue } from "@pulse/domain/schemas/venues";
import { useFocusEffect } from "@react-navigation/native";
import { Image } from "expo-image";
import { useCallback, useEffect } from "react";
import { useStore } from "zustand";
import { photoUrl } from "@/api/address";
import type { Failure } from "@/api/result";
import { handKey, unanswered, type Filter } from "@/data/deck/hands";
import { useMine, useUser } from "@/data/hooks";

const CARDS_AHEAD = 12;

export interface HandView {
  /** The next few cards, the top one first. */
  cards: Venue[];
  /** What to say when there are none. */
  lack: "loading" | "finished" | { failure: Failure; retrying?: boolean };
}

const prefetched = new Set<string>();

/** A filter's cards, supplied whenever the screen gains focus, photos included. */
export function useHand(filter: Filter): HandView {
  const { deck } = useUser();
  const key = handKey(filter);
  const hand = useStore(deck.hands.held, ({ hands }) => hands.find((one) => one.key === key));
  const { failure, isUnderway } = useStore(deck.hands.dealing, (dealing) => dealing[key]) ?? {};
  const cards = useMine((mine) => unanswered(hand?.cards ?? [], mine).slice(0, CARDS_AHEAD));

  useFocusEffect(useCallback(() => void deck.supply(filter), [deck, filter]));

  useEffect(() => {
    for (const [url] of cards.map((card) => card.photo_urls)) {
      if (!url || prefetched.has(url)) continue;
      prefetched.add(url);
      void Image.prefetch(photoUrl(url));
    }
  }, [cards]);

  if (hand?.isLast) return { cards, lack: "finished" };
  return { cards, lack: failure ? { failure, retrying: isUnderway } : "loading" };
}
