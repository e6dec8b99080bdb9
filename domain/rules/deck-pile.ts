import { isInside, NEAR_RADIUS_M, type Area, type Location } from "./area";
import { MERITS, meritsOf, usualRate, type Counts, type Merit } from "./deck-counts";
import { METRES_PER_DEGREE, type Point } from "./geo";
import type { Random } from "./random";

const CELLS_PER_DEGREE = 100;
/** Nearer the poles a circle would span too many cells, and there is no city. */
const FARTHEST_LATITUDE = 85;
/** Too small to outweigh a real difference in merit. */
const TIE_BREAK = 1e-9;
/** A pile is arranged again after this many answers for each venue, which bounds the cost of one. */
const ANSWERS_PER_VENUE = 1 / 4;

export interface DeckVenue extends Location {
  key: number;
  /** The same for namesakes. */
  foldedName: string;
}

interface Rated extends Record<Merit, number> {
  key: number;
  venue: DeckVenue;
}

/** Some venues in each of the three orders. */
type Sorted = Record<Merit, Rated[]>;

/** The venues of one city and category, arranged once so that dealing does not read them all. */
export interface Pile {
  city: Sorted;
  districts: Map<string, Sorted>;
  /** Made when somebody first deals around a position, unless it was made ahead. */
  cells?: Map<number, Sorted>;
}

/** A pile, or its part inside an area. */
export interface Stock {
  /** Around a position it also counts some venues just outside. */
  size: number;
  by(merit: Merit, isWanted: (key: number) => boolean): Iterable<DeckVenue>;
}

const cellLine = (degrees: number): number => Math.floor(degrees * CELLS_PER_DEGREE);
const cellAt = (row: number, column: number): number => row * 1000 * CELLS_PER_DEGREE + column;

function cellsAround({ lat, lng }: Point, radius = NEAR_RADIUS_M): number[] {
  if (Math.abs(lat) > FARTHEST_LATITUDE) return [];
  const north = radius / METRES_PER_DEGREE;
  const east = north / Math.cos((lat * Math.PI) / 180);
  const cells: number[] = [];
  for (let row = cellLine(lat - north); row <= cellLine(lat + north); row++) {
    for (let column = cellLine(lng - east); column <= cellLine(lng + east); column++) {
      cells.push(cellAt(row, column));
    }
  }
  return cells;
}

/** Work that pauses, so that a server can take requests while it arranges a large pile. */
export type Steps<Result> = Generator<void, Result>;

function atOnce<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

function* splitBy<Key>(city: Sorted, keyOf: (venue: DeckVenue) => Key): Steps<Map<Key, Sorted>> {
  const parts = new Map<Key, Sorted>();
  for (const merit of MERITS) {
    for (const rated of city[merit]) {
      const key = keyOf(rated.venue);
      let part = parts.get(key);
      if (!part) parts.set(key, (part = { promise: [], renown: [], neglect: [] }));
      part[merit].push(rated);
    }
    yield;
  }
  return parts;
}

export function* arrangingPile(
  venues: readonly DeckVenue[],
  countsOf: (key: number) => Counts,
  random: Random
): Steps<Pile> {
  const counts = venues.map(({ key }) => countsOf(key));
  const usual = usualRate(counts);
  const rated = venues.map((venue, index): Rated => {
    const { promise, renown, neglect } = meritsOf(counts[index]!, usual);
    const lot = random() * TIE_BREAK;
    const { key } = venue;
    return { key, venue, promise: promise + lot, renown: renown + lot, neglect: neglect + lot };
  });
  yield;
  const promise = [...rated].sort((a, b) => b.promise - a.promise);
  yield;
  const renown = [...rated].sort((a, b) => b.renown - a.renown);
  yield;
  const neglect = [...rated].sort((a, b) => b.neglect - a.neglect);
  yield;
  const city = { promise, renown, neglect };
  return { city, districts: yield* splitBy(city, (venue) => venue.district) };
}

export function arrangePile(...request: Parameters<typeof arrangingPile>): Pile {
  return atOnce(arrangingPile(...request));
}

export function splittingByCell(pile: Pile): Steps<Map<number, Sorted>> {
  return splitBy(pile.city, ({ lat, lng }) => cellAt(cellLine(lat), cellLine(lng)));
}

export function isStale(venues: number, answersSince: number): boolean {
  return answersSince > venues * ANSWERS_PER_VENUE;
}

/** Reads several sorted parts as one, only as far as it is asked. */
function* merged(parts: Sorted[], merit: Merit, isWanted: (rated: Rated) => boolean) {
  const readers = parts.map((part) => ({ list: part[merit], at: -1 }));
  const advance = (reader: (typeof readers)[number]) => {
    while (++reader.at < reader.list.length && !isWanted(reader.list[reader.at]!));
  };
  readers.forEach(advance);
  for (;;) {
    let best: (typeof readers)[number] | undefined;
    for (const reader of readers) {
      const next = reader.list[reader.at];
      if (next && (!best || next[merit] > best.list[best.at]![merit])) best = reader;
    }
    if (!best) return;
    yield best.list[best.at]!.venue;
    advance(best);
  }
}

function partsOf(pile: Pile, area: Area | undefined): (Sorted | undefined)[] {
  if (!area) return [pile.city];
  if ("districts" in area) return area.districts.map((district) => pile.districts.get(district));
  pile.cells ??= atOnce(splittingByCell(pile));
  return cellsAround(area.near, area.radius).map((cell) => pile.cells!.get(cell));
}

export function stockOf(pile: Pile, area?: Area): Stock {
  const parts = partsOf(pile, area).filter((part) => part !== undefined);
  return {
    size: parts.reduce((sum, part) => sum + part.promise.length, 0),
    by: (merit, isWanted) =>
      merged(parts, merit, ({ key, venue }) => isWanted(key) && (!area || isInside(area, venue))),
  };
}
