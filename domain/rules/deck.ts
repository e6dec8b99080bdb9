import type { Random } from "./random";

// Pulse is a sum, so the deck decides who can rank. The numbers were tuned on bench/ranking.ts.

/** Every venue is judged as if it already had these votes, so that one early skip is not fatal. */
const PRIOR = { votes: 4, likes: 1.6 } as const;
/** The benefit of the doubt that a venue gets, in standard deviations of its like rate. */
const OPTIMISM = 3;
/** A promising card is one of this many best that remain, so that people get different hands. */
const SHORTLIST = 16;
const CARDS_PER_NEGLECTED_CARD = 4;
/** Neglected cards come from this share of a pile, since many people draw on one arrangement. */
const NEGLECTED_SHARE = 0.2;
/** Steps of this size around a circle stay evenly spread however few are taken. */
const GOLDEN_STEP = (Math.sqrt(5) - 1) / 2;

/** What the deck knows of a venue: the counted votes that were cast on it as a dealt card. */
export interface Card {
  venue: number;
  votes: number;
  /** Likes and saves. */
  likes: number;
}

/** The venues of one city and category, arranged once so that dealing does not read them all. */
export interface Pile {
  /** Most promising first. */
  promising: readonly number[];
  /** Least voted first. */
  neglected: readonly number[];
}

export interface DealRequest {
  count: number;
  /** False for a venue that the user has voted on or holds already. */
  canDeal: (venue: number) => boolean;
  random: Random;
}

/** The highest like rate that the votes so far leave plausible. */
function promiseOf({ likes, votes }: Card): number {
  const evidence = votes + PRIOR.votes;
  const rate = (likes + PRIOR.likes) / evidence;
  return rate + OPTIMISM * Math.sqrt((rate * (1 - rate)) / (evidence + 1));
}

export function arrangePile(cards: readonly Card[], random: Random): Pile {
  const entries = cards.map((card) => ({ card, promise: promiseOf(card), lot: random() }));
  const venuesInOrder = () => entries.map(({ card }) => card.venue);
  entries.sort((a, b) => b.promise - a.promise || a.lot - b.lot);
  const promising = venuesInOrder();
  entries.sort((a, b) => a.card.votes - b.card.votes || a.lot - b.lot);
  return { promising, neglected: venuesInOrder() };
}

/** Reads the most promising first, loosely: half of the draws take one of the four best left. */
function* drawPromising({ promising }: Pile, { canDeal, random }: DealRequest): Generator<number> {
  const shortlist: number[] = [];
  const draw = () => shortlist.splice(Math.floor(random() ** 2 * shortlist.length), 1);
  for (const venue of promising) {
    if (canDeal(venue) && shortlist.push(venue) === SHORTLIST) yield* draw();
  }
  while (shortlist.length > 0) yield* draw();
}

/** Goes once around the least-voted venues from a random one of them, then on through the rest. */
function* drawNeglected({ neglected }: Pile, { canDeal, random }: DealRequest): Generator<number> {
  const circle = Math.ceil(neglected.length * NEGLECTED_SHARE);
  const start = Math.floor(random() * circle);
  for (let step = 0; step < neglected.length; step++) {
    const venue = neglected[step < circle ? (start + step) % circle : step]!;
    if (canDeal(venue)) yield venue;
  }
}

interface OpenPile {
  share: number;
  promising: Iterator<number>;
  neglected: Iterator<number>;
}

function open(pile: Pile, request: DealRequest): OpenPile {
  return {
    // Between equal turns, which would use up a small category at once, and turns by size,
    // which would show little but the largest.
    share: Math.sqrt(pile.promising.length),
    promising: drawPromising(pile, request),
    neglected: drawNeglected(pile, request),
  };
}

/** The index of the pile whose share of [0, 1) holds the point. */
function pileAt(piles: readonly OpenPile[], point: number): number {
  let rest = point * piles.reduce((sum, { share }) => sum + share, 0);
  const index = piles.findIndex(({ share }) => (rest -= share) < 0);
  return Math.max(0, index);
}

/** The venues to deal, in order. Several piles, as for "All", are mixed. */
export function deal(piles: readonly Pile[], request: DealRequest): number[] {
  const { count, random } = request;
  const openPiles = piles.map((pile) => open(pile, request));
  // Both cycles start at random, so that a hand of one has the same odds as a hand of a hundred.
  const neglectedSlot = Math.floor(random() * CARDS_PER_NEGLECTED_CARD);
  const firstPoint = random();

  const hand = new Set<number>();
  while (hand.size < count && openPiles.length > 0) {
    const index = pileAt(openPiles, (firstPoint + hand.size * GOLDEN_STEP) % 1);
    const { promising, neglected } = openPiles[index]!;
    const isNeglectedTurn = hand.size % CARDS_PER_NEGLECTED_CARD === neglectedSlot;
    const drawn = (isNeglectedTurn ? neglected : promising).next();
    if (drawn.done) openPiles.splice(index, 1);
    else hand.add(drawn.value);
  }
  return [...hand];
}
