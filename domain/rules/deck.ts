import type { Random } from "./random";

/** What the deck knows of a venue: the counted votes that were cast on it as a dealt card. */
export interface Card {
  venue: number;
  votes: number;
  /** Likes and saves. */
  likes: number;
}

/** The cards of one city and category, arranged once so that dealing does not read them all. */
export interface Pile {
  promising: readonly Card[];
  neglected: readonly Card[];
}

export interface DealRequest {
  count: number;
  /** False for a venue that the user has voted on or holds already. */
  canDeal: (venue: number) => boolean;
  random: Random;
}

const promiseOf = ({ likes, votes }: Card): number =>
  (likes + 1) / (votes + 2) + 0.5 / Math.sqrt(votes + 1);

export function arrangePile(cards: readonly Card[], random: Random): Pile {
  const shuffled = cards
    .map((card) => ({ card, order: random() }))
    .sort((a, b) => a.order - b.order)
    .map(({ card }) => card);
  return {
    promising: [...shuffled].sort((a, b) => promiseOf(b) - promiseOf(a)),
    neglected: shuffled.sort((a, b) => a.votes - b.votes),
  };
}

/** The venues to deal, in order. Several piles, as for "All", are mixed. */
export function deal(piles: readonly Pile[], { count, canDeal }: DealRequest): number[] {
  const hand = new Set<number>();
  const open = [...piles];
  while (hand.size < count && open.length > 0) {
    const index = hand.size % open.length;
    const pile = open[index]!;
    const order = hand.size % 4 === 3 ? pile.neglected : pile.promising;
    const card = order.find(({ venue }) => !hand.has(venue) && canDeal(venue));
    if (card) hand.add(card.venue);
    else open.splice(index, 1);
  }
  return [...hand];
}
