import type { Venue } from "@pulse/domain/schemas/venues";
import { useFocusEffect } from "@react-navigation/native";
import { Image } from "expo-image";
import { useCallback, useEffect } from "react";
import { useStore } from "zustand";
import { photoUrl } from "@/api/address";
import { handKey, unanswered, type Filter } from "@/data/deck/hands";
import { useMine, useUser } from "@/data/hooks";

const CARDS_AHEAD = 12;

export interface HandView {
  /** The next few cards, the top one first. */
  cards: Venue[];
  /** What to say when there are none. */
  lack: "loading" | "offline" | "finished";
}

const prefetched = new Set<string>();

/** A filter's cards, kept supplied, photos included, while the screen is in focus. */
export function useHand(filter: Filter): HandView {
  const { deck } = useUser();
  const key = handKey(filter);
  const hand = useStore(deck.hands.held, ({ hands }) => hands.find((one) => one.key === key));
  const hasFailed = useStore(deck.hands.dealing, (dealing) => dealing[key] === "failed");
  const cards = useMine((mine) => unanswered(hand?.cards ?? [], mine).slice(0, CARDS_AHEAD));

  useFocusEffect(useCallback(() => deck.supply(filter), [deck, filter]));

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
