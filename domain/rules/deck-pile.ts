import { cellOf, cellsAround, type Area, type Location } from "./area";
import { meritsOf, usualRate, type Counts, type Merit } from "./deck-counts";
import { GOLDEN_STEP } from "./random";
import { TOP_SIZE } from "./ranking";

/** Too small to outweigh a real difference in merit. */
const TIE_BREAK = 1e-9;
/** A pile is arranged again after this many answers for each venue, which bounds the cost of one. */
const ANSWERS_PER_VENUE = 1 / 4;

export interface DeckVenue extends Location {
  key: number;
  /** The same for namesakes. */
  foldedName: string;
  website?: string | null;
  opening_hours?: string | null;
}

interface Rated extends Record<Merit, number> {
  venue: DeckVenue;
}

/** Some venues in the order of each merit. */
type Sorted = Record<Merit, Rated[]>;

/** The venues of one city and category, arranged once so that dealing reads only the first few. */
export interface Pile extends Sorted {
  /** Each is made when somebody first deals from such an area. */
  districts?: Map<string, Sorted>;
  cells?: Map<number, Sorted>;
}

/** What people have done in one city and category. Voters and ranks are All Time's. */
export interface Turnout {
  countsOf(key: number): Counts;
  votersOf(key: number): number;
  ranked: number;
}

export function arrangePile(venues: readonly DeckVenue[], turnout: Turnout): Pile {
  const counts = venues.map(({ key }) => turnout.countsOf(key));
  const usual = usualRate(counts);
  const rated = venues.map((venue, index): Rated => {
    const { promise, renown } = meritsOf(counts[index]!, {
      usualRate: usual,
      details: Number(!!venue.website) + Number(!!venue.opening_hours),
      voters: turnout.votersOf(venue.key),
      isListShort: turnout.ranked < TOP_SIZE,
    });
    // The same on every server, so that a page of rows follows on from the last.
    const lot = ((venue.key * GOLDEN_STEP) % 1) * TIE_BREAK;
    return { venue, promise: promise + lot, renown: renown + lot };
  });
  return {
    promise: [...rated.sort((a, b) => b.promise - a.promise)],
    renown: rated.sort((a, b) => b.renown - a.renown),
  };
}

export function isStale(venues: number, answersSince: number): boolean {
  return answersSince > venues * ANSWERS_PER_VENUE;
}

function splitBy<Key>(pile: Pile, keyOf: (venue: DeckVenue) => Key): Map<Key, Sorted> {
  const parts = new Map<Key, Sorted>();
  for (const merit of ["promise", "renown"] as const) {
    for (const rated of pile[merit]) {
      const key = keyOf(rated.venue);
      if (!parts.has(key)) parts.set(key, { promise: [], renown: [] });
      parts.get(key)![merit].push(rated);
    }
  }
  return parts;
}

/** The parts that hold an area's venues. Around a position they also hold some just outside. */
export function partsOf(pile: Pile, area: Area | undefined): Sorted[] {
  if (!area) return [pile];
  if ("near" in area) {
    const cells = (pile.cells ??= splitBy(pile, cellOf));
    return cellsAround(area.near, area.radius).flatMap((cell) => cells.get(cell) ?? []);
  }
  const districts = (pile.districts ??= splitBy(pile, ({ district }) => district));
  return area.districts.flatMap((name) => districts.get(name) ?? []);
}

/** Some of a pile's venues, and what their merit is multiplied by. */
export interface Selection {
  part: Sorted;
  isWanted(venue: DeckVenue): boolean;
  weight: number;
}

/** Reads several selections as one, only as far as it is asked. */
export function* bestFirst(
  selections: readonly Selection[],
  merit: Merit
): Generator<DeckVenue, void> {
  const readers = selections.map(({ part, isWanted, weight }) => {
    const list = part[merit];
    return { list, isWanted, weight, at: 0, worth: weight * (list[0]?.[merit] ?? 0) };
  });
  for (;;) {
    let best: (typeof readers)[number] | undefined;
    for (const reader of readers) if (reader.worth > (best?.worth ?? 0)) best = reader;
    if (!best) return;
    const { list, isWanted, weight } = best;
    // A part is not looked into before its turn, since it may hold no wanted venue at all.
    if (isWanted(list[best.at]!.venue)) yield list[best.at]!.venue;
    while (++best.at < list.length && !isWanted(list[best.at]!.venue));
    best.worth = weight * (list[best.at]?.[merit] ?? 0);
  }
}
