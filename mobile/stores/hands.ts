import { MAX_EXCLUDED_CARDS } from "@pulse/domain/rules/limits";
import type { Venue } from "@pulse/domain/schemas/venues";
import { create } from "zustand";
import { fetchDeck } from "@/api/venues";
import { useOutbox } from "@/services/outbox";
import { persistedStore } from "@/services/persistedStore";
import { scopePrefix } from "@/services/scope";
import type { Votes } from "./ballots";
import { useVotes } from "./votes";

export interface Filter {
  city: string;
  /** Null is "All". */
  category: string | null;
}

/** The cards dealt for one filter. Those voted on are passed over, and dropped at the next deal. */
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

/** The most recently dealt first. */
export const useHands = persistedStore("hands", "identity", { hands: [] as Hand[] });

/** The latest request for each hand, by its key. */
export const useDealing = create<Record<string, "underway" | "failed" | "done">>(() => ({}));

export const handKey = ({ city, category }: Filter): string => `${city}/${category ?? ""}`;

export const fits = (venue: Venue, { city, category }: Filter): boolean =>
  venue.city === city && (category === null || venue.category === category);

export function handOf(hands: Hand[], filter: Filter): Hand | undefined {
  return hands.find(({ key }) => key === handKey(filter));
}

export function unvoted(cards: Venue[], { ballots }: Votes): Venue[] {
  return cards.filter(({ id }) => !ballots[id]?.vote);
}

export function cardsOf(filter: Filter): Venue[] {
  return unvoted(handOf(useHands.getState().hands, filter)?.cards ?? [], useVotes.getState());
}

function setHand(filter: Filter, cards: Venue[], isLast?: boolean): void {
  // A card keeps its first place and takes its latest details.
  const distinct = [...new Map(cards.map((venue) => [venue.id, venue])).values()];
  const key = handKey(filter);
  void useHands.update(({ hands }) => ({
    hands: [
      { key, cards: distinct, isLast: isLast ?? handOf(hands, filter)?.isLast ?? false },
      ...hands.filter((hand) => hand.key !== key),
    ].slice(0, HANDS_KEPT),
  }));
}

// A ballot vanishes only with its venue: the server refused the vote, or no longer lists the place.
useVotes.subscribe(({ ballots }, before) => {
  const isGone = ({ id }: Venue) => id in before.ballots && !(id in ballots);
  if (!useHands.getState().hands.some(({ cards }) => cards.some(isGone))) return;
  void useHands.update(({ hands }) => ({
    hands: hands.map((hand) => ({ ...hand, cards: hand.cards.filter((card) => !isGone(card)) })),
  }));
});

export function putOnTop(filter: Filter, venue: Venue): void {
  setHand(filter, [venue, ...cardsOf(filter)]);
}

/** Takes in the cards of other hands that fit this one, which needs no network. */
function borrow(filter: Filter): void {
  const held = cardsOf(filter);
  const others = useHands
    .getState()
    .hands.flatMap(({ cards }) => unvoted(cards, useVotes.getState()))
    .filter((venue) => fits(venue, filter) && !held.some(({ id }) => id === venue.id));
  if (others.length > 0) setHand(filter, [...held, ...others].slice(0, HAND_SIZE.full));
}

function queuedVotes(filter: Filter): Venue[] {
  return useOutbox
    .getState()
    .actions.flatMap((action) => (action.type === "vote" ? [action.venue] : []))
    .filter((venue) => fits(venue, filter));
}

/**
 * "refill" adds cards behind those in hand. "afresh" also replaces all that are out of view, so
 * that ranks are current and venues hidden since are gone. Neither reorders the cards on screen.
 */
export async function deal(filter: Filter, mode: "refill" | "afresh"): Promise<void> {
  const key = handKey(filter);
  const owner = scopePrefix("identity");
  if (!owner || useDealing.getState()[key] === "underway") return;
  useDealing.setState({ [key]: "underway" });
  if (filter.category && cardsOf(filter).length === 0) borrow(filter);

  const keep = () => cardsOf(filter).slice(0, mode === "afresh" ? CARDS_IN_VIEW : undefined);
  // A fresh deal names no card in hand, so that those in view come back with their latest details.
  const held = mode === "refill" ? keep() : [];
  const exclude = [...held, ...queuedVotes(filter)].map(({ id }) => id);
  const limit = Math.max(1, HAND_SIZE.full - held.length);
  const result = await fetchDeck({
    city: filter.city,
    category: filter.category ?? undefined,
    limit,
    exclude: exclude.slice(0, MAX_EXCLUDED_CARDS),
  });

  if (owner !== scopePrefix("identity")) {
    useDealing.setState({ [key]: "done" });
    return deal(filter, mode);
  }
  if (result.ok) {
    const { venues } = result.data;
    const votes = useVotes.getState();
    const isLast = venues.length < limit;
    const isWholeDeck = isLast && mode === "afresh";
    // A card with a ballot came back by Undo, which the server may not have heard of yet.
    const isListed = ({ id }: Venue) =>
      !isWholeDeck || id in votes.ballots || venues.some((venue) => venue.id === id);
    setHand(filter, [...keep().filter(isListed), ...unvoted(venues, votes)], isLast);
  } else if (cardsOf(filter).length <= CARDS_IN_VIEW) borrow(filter);
  useDealing.setState({ [key]: result.ok ? "done" : "failed" });
}
