import { MAX_EXCLUDED_CARDS } from "@pulse/domain/rules/limits";
import type { Venue } from "@pulse/domain/schemas/venues";
import { createStore } from "zustand";
import { fetchDeck } from "@/api/venues";
import { storedState } from "../storedState";
import type { VenueRef } from "../user/actions";
import type { Core } from "../user/core";
import { holds, isAnswered, type Mine } from "../user/mine";

export interface Filter {
  city: string;
  /** Null is "All". */
  category: string | null;
}

/** The cards dealt for one filter. Those answered are hidden until they are dropped. */
export interface Hand {
  key: string;
  cards: Venue[];
  /** The server had no more cards to give. */
  isLast: boolean;
}

/** A hand is refilled well before it runs out, so that a long ride without signal has cards. */
export const HAND_SIZE = { full: 70, low: 50 } as const;
export const CARDS_IN_VIEW = 3;
const HANDS_KEPT = 8;

export const handKey = ({ city, category }: Filter): string => `${city}/${category ?? ""}`;

export const fits = (venue: VenueRef, { city, category }: Filter): boolean =>
  venue.city === city && (category === null || venue.category === category);

export const unanswered = (cards: Venue[], mine: Mine): Venue[] =>
  cards.filter(({ id }) => !isAnswered(mine, id));

export function createHands({ api, folder, mine, outbox }: Core) {
  /** The most recently dealt first. */
  const held = storedState(folder, "hands", { hands: [] as Hand[] });
  /** The latest request for each hand, by its key. */
  const dealing = createStore<Record<string, "underway" | "failed" | "done">>(() => ({}));
  const handOf = (filter: Filter) =>
    held.getState().hands.find(({ key }) => key === handKey(filter));
  const cardsOf = (filter: Filter) => unanswered(handOf(filter)?.cards ?? [], mine.getState());

  function setHand(filter: Filter, cards: Venue[], isLast = handOf(filter)?.isLast ?? false): void {
    // A card keeps its first place and takes its latest details.
    const distinct = [...new Map(cards.map((venue) => [venue.id, venue])).values()];
    const hand = { key: handKey(filter), cards: distinct, isLast };
    const others = held.getState().hands.filter(({ key }) => key !== hand.key);
    held.setState({ hands: [hand, ...others].slice(0, HANDS_KEPT) });
  }

  /** Takes in the cards of other hands that fit this one, which needs no network. */
  function borrow(filter: Filter): void {
    const own = cardsOf(filter);
    const all = held.getState().hands.flatMap(({ cards }) => unanswered(cards, mine.getState()));
    const others = all.filter((venue) => fits(venue, filter) && !holds(own, venue));
    if (others.length > 0) setHand(filter, [...own, ...others].slice(0, HAND_SIZE.full));
  }

  return {
    held,
    dealing,
    handOf,
    cardsOf,
    putOnTop: (filter: Filter, venue: Venue) => setHand(filter, [venue, ...cardsOf(filter)]),

    /** Replaces or drops cards in every hand. */
    revise: (change: (cards: Venue[]) => Venue[]) =>
      held.setState(({ hands }) => ({
        hands: hands.map((h) => ({ ...h, cards: change(h.cards) })),
      })),

    /** Adds cards behind those in hand, or `afresh`, behind those in view. Neither reorders these. */
    async deal(filter: Filter, afresh: boolean): Promise<void> {
      const key = handKey(filter);
      if (dealing.getState()[key] === "underway") return;
      dealing.setState({ [key]: "underway" });
      if (filter.category && cardsOf(filter).length === 0) borrow(filter);

      const kept = () => cardsOf(filter).slice(0, afresh ? CARDS_IN_VIEW : undefined);
      const unsent = outbox.waiting
        .getState()
        .flatMap((one): VenueRef[] =>
          one.type === "vote" ? [one.venue] : one.type === "pass" ? one.venues : []
        );
      const exclude = [...kept(), ...unsent.filter((venue) => fits(venue, filter))];
      const limit = Math.max(1, HAND_SIZE.full - kept().length);
      const result = await fetchDeck(api, {
        city: filter.city,
        category: filter.category ?? undefined,
        limit,
        exclude: exclude.slice(0, MAX_EXCLUDED_CARDS).map(({ id }) => id),
      });
      if (result.ok)
        setHand(filter, [...kept(), ...result.data.venues], result.data.venues.length < limit);
      else if (cardsOf(filter).length <= CARDS_IN_VIEW) borrow(filter);
      dealing.setState({ [key]: result.ok ? "done" : "failed" });
    },
  };
}

export type Hands = ReturnType<typeof createHands>;
