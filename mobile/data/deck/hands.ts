import { isInside, type Area } from "@pulse/domain/rules/area";
import { MAX_EXCLUDED_CARDS } from "@pulse/domain/rules/limits";
import type { DeckQuery } from "@pulse/domain/schemas/deck";
import type { Venue } from "@pulse/domain/schemas/venues";
import { createStore } from "zustand";
import { reasonOf } from "@/api/result";
import { fetchDeck } from "@/api/venues";
import { storedState } from "../storedState";
import type { VenueRef } from "../user/actions";
import type { Core } from "../user/core";
import { holds, isAnswered, type Mine } from "../user/mine";

export interface Filter {
  city: string;
  /** Null is "All". */
  category: string | null;
  /** Dealt first. Each area has hands of its own, so a change shows on the very next card. */
  area?: Area;
  /** Set for the rows of Places you know. */
  order?: DeckQuery["order"];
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

export const handKey = ({ city, category, area, order }: Filter): string =>
  `${city}/${category ?? ""}${area || order ? JSON.stringify({ area, order }) : ""}`;

export const fits = (venue: VenueRef, { city, category }: Filter): boolean =>
  venue.city === city && (category === null || venue.category === category);

const isInArea = (venue: Venue, { area }: Filter): boolean => !!area && isInside(area, venue);

export const unanswered = (cards: Venue[], mine: Mine): Venue[] =>
  cards.filter(({ id }) => !isAnswered(mine, id));

export function createHands({ api, copies, folder, mine, outbox }: Core) {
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

  /** Takes in the cards of other hands that fit this one, the area's first. It needs no network. */
  function borrow(filter: Filter, isWanted: (venue: Venue) => boolean = () => true): void {
    const own = cardsOf(filter);
    const all = held.getState().hands.flatMap(({ cards }) => unanswered(cards, mine.getState()));
    const others = all.filter((one) => fits(one, filter) && isWanted(one) && !holds(own, one));
    others.sort((a, b) => Number(isInArea(b, filter)) - Number(isInArea(a, filter)));
    if (others.length > 0) setHand(filter, [...own, ...others].slice(0, HAND_SIZE.full));
  }

  /** Until the server answers, a new hand shows the held cards that it could have dealt itself. */
  function begin(filter: Filter): void {
    const underAll = cardsOf({ ...filter, category: null });
    borrow(filter, (venue) => (filter.area ? isInArea(venue, filter) : holds(underAll, venue)));
  }

  /** A district that is gone costs the area its say, until the districts have been read again. */
  async function request({ area, category, ...rest }: Filter, limit: number, exclude: string[]) {
    const query = { ...rest, category: category ?? undefined, limit, exclude };
    const result = await fetchDeck(api, query, area);
    if (result.ok || reasonOf(result.failure) !== "unknown_district") return result;
    void copies.queries.invalidateQueries({ predicate: (q) => q.queryKey[1] === "districts" });
    return fetchDeck(api, query);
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
      if (!filter.order && cardsOf(filter).length === 0) begin(filter);

      const kept = () => cardsOf(filter).slice(0, afresh ? CARDS_IN_VIEW : undefined);
      const unsent = outbox.waiting
        .getState()
        .flatMap((one): VenueRef[] =>
          one.type === "vote" ? [one.venue] : one.type === "pass" ? one.venues : []
        );
      const exclude = [...unsent.filter((venue) => fits(venue, filter)), ...kept()];
      const limit = Math.max(1, HAND_SIZE.full - kept().length);
      const ids = exclude.slice(-MAX_EXCLUDED_CARDS).map(({ id }) => id);
      const result = await request(filter, limit, ids);
      if (result.ok)
        setHand(filter, [...kept(), ...result.data.venues], result.data.venues.length < limit);
      else if (cardsOf(filter).length <= CARDS_IN_VIEW) borrow(filter);
      dealing.setState({ [key]: result.ok ? "done" : "failed" });
    },
  };
}

export type Hands = ReturnType<typeof createHands>;
