import { isInside, ringsOf, type Area } from "./area";
import { Dealt, type Merit } from "./deck-counts";
import { stockOf, type DeckVenue, type Pile, type Stock } from "./deck-pile";
import type { Random } from "./random";

/** So many other cards come between two namesakes, while other venues remain. */
export const NAMESAKE_GAP = 20;
/** A card is one of this many best that remain, so that people get different hands. */
const SHORTLIST = 20;
/** Steps of this size around a circle stay evenly spread however few are taken. */
const GOLDEN_STEP = (Math.sqrt(5) - 1) / 2;

/** `learning` is for swiping. `known` tries nothing out, and is for "Places you know". */
export const DECK_ORDERS = ["learning", "known"] as const;
export type DeckOrder = (typeof DECK_ORDERS)[number];

interface Slot {
  merit: Merit;
  /** Filled from the user's area, for as long as that lasts. */
  isLocal: boolean;
}

const PROMISING: Slot = { merit: "promise", isLocal: true };
const NEGLECTED: Slot = { merit: "neglect", isLocal: true };
const KNOWN_LOCALLY: Slot = { merit: "renown", isLocal: true };
const KNOWN_IN_CITY: Slot = { merit: "renown", isLocal: false };

const CYCLES: Record<DeckOrder, Slot[]> = {
  learning: [
    PROMISING,
    PROMISING,
    PROMISING,
    KNOWN_IN_CITY,
    PROMISING,
    PROMISING,
    NEGLECTED,
    KNOWN_IN_CITY,
  ],
  known: [KNOWN_LOCALLY, KNOWN_IN_CITY],
};

export interface DealRequest {
  count: number;
  /** False for a venue that the user has answered or holds already. */
  canDeal: (key: number) => boolean;
  random: Random;
  area?: Area;
  order?: DeckOrder;
  /** The cards that the user meets just before these, in order. */
  after?: readonly DeckVenue[];
}

export function howDealt(venue: DeckVenue, area: Area | undefined): Dealt {
  if (!area) return Dealt.withoutArea;
  return isInside(area, venue) ? Dealt.insideArea : Dealt.outsideArea;
}

class Hand {
  readonly venues = new Set<DeckVenue>();
  private readonly lastPositions = new Map<string, number>();

  constructor(after: readonly DeckVenue[]) {
    after.forEach((venue, index) => this.lastPositions.set(venue.foldedName, index - after.length));
  }

  add(venue: DeckVenue): void {
    this.lastPositions.set(venue.foldedName, this.venues.size);
    this.venues.add(venue);
  }

  cardsSince(name: string): number {
    return this.venues.size - 1 - (this.lastPositions.get(name) ?? -Infinity);
  }
}

/** Reads the best first, loosely: half of the draws take one of the five best left. */
function* loosely(venues: Iterable<DeckVenue>, random: Random): Generator<DeckVenue, void> {
  const shortlist: DeckVenue[] = [];
  const draw = () => shortlist.splice(Math.floor(random() ** 2 * shortlist.length), 1);
  for (const venue of venues) {
    if (shortlist.push(venue) === SHORTLIST) yield* draw();
  }
  while (shortlist.length > 0) yield* draw();
}

/** One stock in one order. A venue that comes too soon after a namesake waits. */
class Source {
  /** Between equal shares, which would use up a small category at once, and shares by size. */
  readonly share: number;
  private readonly waiting = new Map<string, DeckVenue[]>();
  private readonly rest: Generator<DeckVenue, void>;

  constructor(stock: Stock, merit: Merit, request: DealRequest) {
    this.share = Math.sqrt(stock.size);
    this.rest = loosely(stock.by(merit, request.canDeal), request.random);
  }

  next(hand: Hand, gap: number): DeckVenue | undefined {
    for (const [name, namesakes] of this.waiting) {
      if (hand.cardsSince(name) < gap) continue;
      const venue = namesakes.find((namesake) => !hand.venues.has(namesake));
      if (venue) return venue;
      this.waiting.delete(name);
    }
    for (let venue; (venue = this.rest.next().value);) {
      if (hand.venues.has(venue)) continue;
      if (hand.cardsSince(venue.foldedName) >= gap) return venue;
      if (!this.waiting.has(venue.foldedName)) this.waiting.set(venue.foldedName, []);
      this.waiting.get(venue.foldedName)!.push(venue);
    }
    return undefined;
  }
}

/** Draws from the source whose share of [0, 1) holds the point, or failing that from another. */
function drawFrom(sources: Source[], point: number, hand: Hand, gap: number) {
  for (const left = [...sources]; left.length > 0;) {
    let rest = point * left.reduce((sum, { share }) => sum + share, 0);
    const index = left.findIndex(({ share }) => (rest -= share) < 0);
    const venue = left.splice(index, 1)[0]!.next(hand, gap);
    if (venue) return venue;
  }
  return undefined;
}

/** The venues to deal, in order. Several piles, as for "All", are mixed. */
export function deal(piles: readonly Pile[], request: DealRequest): DeckVenue[] {
  const { count, random, area, order = "learning", after = [] } = request;
  const opened = new Map<string, Source[]>();
  const sizeOf = (within: Area) => piles.reduce((sum, pile) => sum + stockOf(pile, within).size, 0);
  const rings = area ? ringsOf(area, sizeOf(area)) : [];
  const sourcesOf = (merit: Merit, within?: Area): Source[] => {
    const name = `${merit} ${within ? rings.indexOf(within) : "city"}`;
    if (!opened.has(name)) {
      const stocks = piles.map((pile) => stockOf(pile, within)).filter(({ size }) => size > 0);
      opened.set(
        name,
        stocks.map((stock) => new Source(stock, merit, request))
      );
    }
    return opened.get(name)!;
  };

  const cycle = CYCLES[order];
  // A random start gives small hands the same odds as large ones. An area always opens the hand.
  const starts = [...cycle.keys()].filter((slot) => !area || cycle[slot]!.isLocal);
  const firstSlot = starts[Math.floor(random() * starts.length)]!;
  const firstPoint = random();
  const hand = new Hand(after);
  while (hand.venues.size < count) {
    const position = hand.venues.size;
    const { merit, isLocal } = cycle[(firstSlot + position) % cycle.length]!;
    const point = (firstPoint + position * GOLDEN_STEP) % 1;
    let venue: DeckVenue | undefined;
    for (const ring of isLocal ? rings : []) {
      venue ??= drawFrom(sourcesOf(merit, ring), point, hand, NAMESAKE_GAP);
    }
    // When only namesakes remain, they come as far apart as they can.
    for (let gap = NAMESAKE_GAP; !venue && gap >= 0; gap--) {
      venue = drawFrom(sourcesOf(merit), point, hand, gap);
    }
    if (!venue) break;
    hand.add(venue);
  }
  return [...hand.venues];
}
