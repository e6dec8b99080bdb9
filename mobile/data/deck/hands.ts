import { isInside, type Area } from "@pulse/domain/rules/area";
import { MAX_EXCLUDED_CARDS } from "@pulse/domain/rules/limits";
import type { Venue } from "@pulse/domain/schemas/venues";
import { createStore } from "zustand";
import { reasonOf, type Failure } from "@/api/result";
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
}

/** The cards dealt for one filter. Those answered are hidden until they are dropped. */
export interface Hand {
  key: string;
  cards: Venue[];
  /** The server had no more cards to give. */
  isLast: boolean;
}

/** A hand is refilled well before it runs out, so that a long ride without signal has cards. */
const HAND_SIZE = { full: 70, low: 50 } as const;
export const CARDS_IN_VIEW = 3;
const HANDS_KEPT = 8;

export const handKey = ({ city, category, area }: Filter): string =>
  `${city}/${category ?? ""}${area ? JSON.stringify({ area }) : ""}`;

export const fits = (venue: VenueRef, { city, category }: Filter): boolean =>
  venue.city === city && (category === null || venue.category === category);

const isInArea = (venue: Venue, { area }: Filter): boolean => !!area && isInside(area, venue);

export const unanswered = (cards: Venue[], mine: Mine): Venue[] =>
  cards.filter(({ id }) => !isAnswered(mine, id));

export function createHands({ api, copies, folder, mine, outbox }: Core) {
  /** The most recently dealt first. */
  const held = storedState(folder, "hands", { hands: [] as Hand[] });
  /** By a hand's key: whether a request is under way, and why the last one failed. */
  const dealing = createStore<Record<string, { isUnderway?: boolean; failure?: Failure }>>(
    () => ({})
  );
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
  async function request(filter: Filter, limit: number, exclude: string[]) {
    const client = cardsOf(filter).length > 0 ? api : api.impatient();
    const query = { city: filter.city, category: filter.category ?? undefined, limit, exclude };
    const result = await fetchDeck(client, query, filter.area);
    if (result.ok || reasonOf(result.failure) !== "unknown_district") return result;
    void copies.queries.invalidateQueries({ predicate: (q) => q.queryKey[1] === "districts" });
    return fetchDeck(client, query);
  }

  return {
    held,
    dealing,
    handOf,
    cardsOf,
    isDealing: (filter: Filter) => dealing.getState()[handKey(filter)]?.isUnderway,
    /** A hand that the server could not fill is asked for again only once it is empty. */
    isLow: (filter: Filter) =>
      cardsOf(filter).length < (handOf(filter)?.isLast ? 1 : HAND_SIZE.low),
    putOnTop: (filter: Filter, venue: Venue) => setHand(filter, [venue, ...cardsOf(filter)]),

    /** Replaces or drops cards in every hand. */
    revise: (change: (cards: Venue[]) => Venue[]) =>
      held.setState(({ hands }) => ({
        hands: hands.map((h) => ({ ...h, cards: change(h.cards) })),
      })),

    /** Adds cards behind those in hand, or `afresh`, behind those in view. Neither reorders these. */
    async deal(filter: Filter, afresh: boolean): Promise<boolean> {
      const key = handKey(filter);
      dealing.setState((all) => ({ [key]: { ...all[key], isUnderway: true } }));
      if (cardsOf(filter).length === 0) begin(filter);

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
      dealing.setState({ [key]: result.ok ? {} : { failure: result.failure } });
      return result.ok;
    },
  };
}
