import { OFFERS_AHEAD, OFFERS_PER_VENUE, pickPairs, type Pair } from "./duels";

/** How well a user knows a venue. `known` is liked, skipped or checked in at. */
export const Familiarity = { stranger: 0, seen: 1, saved: 2, known: 3 } as const;
export type Familiarity = (typeof Familiarity)[keyof typeof Familiarity];

interface Venue {
  key: number;
  category_key: number;
}

/** One user, in one city or category. No venue here has been passed. */
export interface OfferRequest {
  /** The venues that the user has met, the latest first. */
  met: readonly (Venue & { familiarity: Familiarity })[];
  /** Every venue, read only as far as needed. */
  all: () => Iterable<Venue>;
  /** The cards that were dealt and not yet answered, in order. */
  inHand: readonly Venue[];
  /** The offers that can still be answered here. */
  open: readonly Pair[];
  /** See `PairingRequest`. */
  offered: readonly Pair[];
  spares: number;
}

/** Each pair is either one of `open` itself, or new. */
export interface OfferPlan {
  offers: Pair[];
  spares: Pair[];
}

/** A pair that is only a guess leaves its venues room for one that the user knows. */
const GUESSES_PER_VENUE = OFFERS_PER_VENUE - 1;

function* chain<T>(...lists: Iterable<T>[]): Generator<T> {
  for (const list of lists) yield* list;
}

export function planOffers(request: OfferRequest): OfferPlan {
  const { met, all, inHand } = request;
  const open = [...request.open];
  const offered = [...request.offered];
  const add = (venues: Iterable<Venue>, count: number, perVenue?: number) => {
    const pairs = count > 0 ? pickPairs({ venues, offered, count, perVenue }) : [];
    open.push(...pairs);
    offered.push(...pairs);
  };
  const familiarities = new Map(met.map(({ key, familiarity }) => [key, familiarity]));
  const familiarityOf = (key: number) => familiarities.get(key) ?? Familiarity.stranger;
  const lesserKnown = (pair: Pair) => Math.min(...pair.map(familiarityOf));

  const known = met.filter(({ familiarity }) => familiarity === Familiarity.known);
  const knownPairs = open.filter((pair) => lesserKnown(pair) === Familiarity.known);
  add(known, OFFERS_AHEAD - knownPairs.length);
  const bestKnownFirst = [...met].sort((a, b) => b.familiarity - a.familiarity);
  add(bestKnownFirst, OFFERS_AHEAD - open.length, GUESSES_PER_VENUE);
  add(chain(bestKnownFirst, all()), OFFERS_AHEAD - open.length, GUESSES_PER_VENUE);
  add(chain(bestKnownFirst, all()), OFFERS_AHEAD - open.length);

  const held = new Set(inHand.map(({ key }) => key));
  const mayBecomeKnown = (key: number) => held.has(key) || familiarityOf(key) === Familiarity.known;
  const split = (): OfferPlan => {
    const sorted = [...open].sort(
      (a, b) => lesserKnown(b) - lesserKnown(a) || a[0] - b[0] || a[1] - b[1]
    );
    const spares = sorted.slice(OFFERS_AHEAD).filter((pair) => pair.every(mayBecomeKnown));
    return { offers: sorted.slice(0, OFFERS_AHEAD), spares: spares.slice(0, request.spares) };
  };
  add(inHand, request.spares - split().spares.length, GUESSES_PER_VENUE);
  return split();
}
