import { isInside, ringsOf, type Area } from "./area";
import { Dealt } from "./deck-counts";
import { Hand, sourceOf, type Source } from "./deck-hand";
import { bestFirst, partsOf, type DeckVenue, type Pile, type Selection } from "./deck-pile";
import { GOLDEN_STEP, type Random } from "./random";

/** A card is one of this many best that remain, so that people get different hands. */
const SHORTLIST = 4;
/** Each page reads the order from its top, so the rows end somewhere. Search finds the rest. */
export const MAX_KNOWN_ROWS = 5000;

/** `learning` is for swiping. `known` tries nothing out, and is for rows of places that one knows. */
export const DECK_ORDERS = ["learning", "known"] as const;

/** `turn` goes round the categories, so that a list in which nobody knows anything yet gets cards. */
const SLOTS = [
  "promise",
  "turn",
  "promise",
  "promise",
  "turn",
  "promise",
  "promise",
  "renown",
] as const;
/** How likely people are to know a venue outside their area, beside one like it inside. */
const OUTSIDE_AREA = 0.25;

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

/** Reads the best first, loosely: half of the draws take the best left. */
function* loosely(venues: Iterable<DeckVenue>, random: Random): Generator<DeckVenue, void> {
  const shortlist: DeckVenue[] = [];
  const draw = () => shortlist.splice(Math.floor(random() ** 2 * shortlist.length), 1);
  for (const venue of venues) {
    if (shortlist.push(venue) === SHORTLIST) yield* draw();
  }
  while (shortlist.length > 0) yield* draw();
}

function select(
  piles: readonly Pile[],
  ring: Area | undefined,
  canDeal: Request["canDeal"],
  weight = 1
): Selection[] {
  const isWanted = (venue: DeckVenue) => canDeal(venue.key) && (!ring || isInside(ring, venue));
  return piles.flatMap((pile) => partsOf(pile, ring)).map((part) => ({ part, isWanted, weight }));
}

/** The likeliest to be known first. A venue inside the area comes again later. */
function byRenown(piles: readonly Pile[], area: Area | undefined, canDeal: Request["canDeal"]) {
  const rings = ringsOf(area);
  const selections = rings.flatMap((ring, step) => {
    const weight = step === 0 ? 1 : OUTSIDE_AREA ** (step / (rings.length - 1));
    return select(piles, ring, canDeal, weight);
  });
  return bestFirst(selections, "renown");
}

/** Between equal turns, which would use up a small category at once, and turns by size. */
function* turnsOf(piles: readonly Pile[], random: Random): Generator<number, never> {
  const shares = piles.map((pile) => Math.sqrt(pile.promise.length));
  const total = shares.reduce((sum, share) => sum + share, 0);
  for (let point = random(); ; point = (point + GOLDEN_STEP) % 1) {
    let rest = point * total;
    const turn = shares.findIndex((share) => (rest -= share) < 0);
    // Twice, so that any first eight cards hold a pair for the first duel.
    yield* [turn, turn];
  }
}

/** The cards to deal, in order, from one category's pile or from all of a city's. */
export function deal(
  piles: readonly Pile[],
  { count, canDeal, area, random, after }: Request & { random: Random; after?: DeckVenue[] }
): DeckVenue[] {
  const open = (venues: Iterable<DeckVenue>) => sourceOf(loosely(venues, random));
  const byPromise = (some: readonly Pile[], ring: Area | undefined) =>
    open(bestFirst(select(some, ring, canDeal), "promise"));
  const promising = ringsOf(area).map((ring) => byPromise(piles, ring));
  const renowned = open(byRenown(piles, area, canDeal));
  const categories = piles.map((pile) => byPromise([pile], area));
  const turns = turnsOf(piles, random);
  const sources: Record<(typeof SLOTS)[number], () => Source[]> = {
    promise: () => promising,
    turn: () => [categories[turns.next().value] ?? [], promising].flat(),
    renown: () => [renowned],
  };

  // A random start gives small hands the same odds as large ones. An area always opens the hand.
  const start = Math.floor(random() * (area ? SLOTS.indexOf("renown") : SLOTS.length));
  const hand = new Hand(after);
  for (let slot = start; slot < start + count; slot++) {
    if (!hand.draw(sources[SLOTS[slot % SLOTS.length]!]())) break;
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
  const [hand, sources] = [new Hand(), [sourceOf(byRenown(piles, area, () => true))]];
  const keys: number[] = [];
  for (let position = 0; position < MAX_KNOWN_ROWS; position++) {
    const venue = hand.draw(sources);
    if (!venue) break;
    if (position < from || !canDeal(venue.key)) continue;
    if (keys.length === count) return { keys, next: position };
    keys.push(venue.key);
  }
  return { keys, next: null };
}
