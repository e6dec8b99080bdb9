import { isInside, ringsOf, type Area } from "./area";
import { Dealt, type Merit } from "./deck-counts";
import { Hand, NAMESAKE_GAP, type Source } from "./deck-hand";
import { bestFirst, type DeckVenue, type Pile } from "./deck-pile";
import { GOLDEN_STEP, type Random } from "./random";

/** A card is one of this many best that remain, so that people get different hands. */
const SHORTLIST = 20;
/** Each page reads the order from its top, so the rows end somewhere. Search finds the rest. */
export const MAX_KNOWN_ROWS = 5000;

/** `learning` is for swiping. `known` tries nothing out, and is for rows of places that one knows. */
export const DECK_ORDERS = ["learning", "known"] as const;
export type DeckOrder = (typeof DECK_ORDERS)[number];

interface Slot {
  merit: Merit;
  /** Filled from the user's area, for as long as that lasts. */
  isLocal: boolean;
  /** Goes round the categories, so that a list in which nobody knows anything yet gets cards. */
  takesTurns?: boolean;
}

const PROMISING: Slot = { merit: "promise", isLocal: true };
const IN_TURN: Slot = { merit: "promise", isLocal: true, takesTurns: true };
const KNOWN_LOCALLY: Slot = { merit: "renown", isLocal: true };
const KNOWN_IN_CITY: Slot = { merit: "renown", isLocal: false };

const CARD_SLOTS = [
  PROMISING,
  PROMISING,
  PROMISING,
  IN_TURN,
  PROMISING,
  PROMISING,
  PROMISING,
  KNOWN_IN_CITY,
];
const ROW_SLOTS = [KNOWN_LOCALLY, KNOWN_LOCALLY, KNOWN_LOCALLY, KNOWN_IN_CITY];

interface Request {
  count: number;
  /** False for a venue that the user has answered or holds already. */
  canDeal: (key: number) => boolean;
  area?: Area;
}

export function howDealt(venue: DeckVenue, area: Area | undefined): Dealt {
  if (!area) return Dealt.withoutArea;
  return isInside(area, venue) ? Dealt.insideArea : Dealt.outsideArea;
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

/** Gives a function that draws for a slot: from the pile whose turn it is, if any, or else from all. */
function slotFiller(piles: readonly Pile[], area: Area | undefined, hand: Hand, read = bestFirst) {
  const rings = area ? ringsOf(area) : [];
  const sources = new Map<string, Source>();
  const sourceOf = (merit: Merit, ring?: Area, pile?: Pile): Source => {
    const name = `${merit} ${ring && rings.indexOf(ring)} ${pile && piles.indexOf(pile)}`;
    if (!sources.has(name)) {
      const rest = read(pile ? [pile] : piles, merit, (venue) => !ring || isInside(ring, venue));
      sources.set(name, { rest, waiting: new Map() });
    }
    return sources.get(name)!;
  };

  return ({ merit, isLocal }: Slot, inTurn?: Pile): DeckVenue | undefined => {
    let venue: DeckVenue | undefined;
    for (const ring of isLocal && area ? rings : [undefined]) {
      if (inTurn) venue ??= hand.draw(sourceOf(merit, ring, inTurn));
      venue ??= hand.draw(sourceOf(merit, ring));
    }
    // When only namesakes remain, they come as far apart as they can.
    for (let gap = NAMESAKE_GAP; !venue && gap >= 0; gap--) venue = hand.draw(sourceOf(merit), gap);
    return venue;
  };
}

/** Between equal turns, which would use up a small category at once, and turns by size. */
function* turnsOf(piles: readonly Pile[], random: Random): Generator<Pile | undefined, never> {
  const shares = piles.map((pile) => Math.sqrt(pile.promise.length));
  const total = shares.reduce((sum, share) => sum + share, 0);
  for (let point = random(); ; point = (point + GOLDEN_STEP) % 1) {
    let rest = point * total;
    yield piles.find((_, index) => (rest -= shares[index]!) < 0);
  }
}

/** The cards to deal, in order, from one category's pile or from all of a city's. */
export function deal(
  piles: readonly Pile[],
  { count, canDeal, area, random, after }: Request & { random: Random; after?: DeckVenue[] }
): DeckVenue[] {
  const hand = new Hand(after);
  const fill = slotFiller(piles, area, hand, (some, merit, isThere) =>
    loosely(
      bestFirst(some, merit, (venue) => isThere(venue) && canDeal(venue.key)),
      random
    )
  );
  const turns = turnsOf(piles, random);
  // A random start gives small hands the same odds as large ones. An area always opens the hand.
  const starts = [...CARD_SLOTS.keys()].filter((slot) => !area || CARD_SLOTS[slot]!.isLocal);
  const start = starts[Math.floor(random() * starts.length)]!;
  while (hand.venues.size < count) {
    const slot = CARD_SLOTS[(start + hand.venues.size) % CARD_SLOTS.length]!;
    if (!fill(slot, slot.takesTurns ? turns.next().value : undefined)) break;
  }
  return [...hand.venues];
}

/**
 * A page of the venues that somebody is likeliest to know, and the position of the next page.
 * Answered venues keep their positions, so that voting on one page does not shift the next.
 */
export function knownRows(
  piles: readonly Pile[],
  { count, canDeal, area, from }: Request & { from: number }
): { keys: number[]; next: number | null } {
  const fill = slotFiller(piles, area, new Hand());
  const keys: number[] = [];
  for (let position = 0; position < MAX_KNOWN_ROWS; position++) {
    const venue = fill(ROW_SLOTS[position % ROW_SLOTS.length]!);
    if (!venue) break;
    if (position < from || !canDeal(venue.key)) continue;
    if (keys.length === count) return { keys, next: position };
    keys.push(venue.key);
  }
  return { keys, next: null };
}
