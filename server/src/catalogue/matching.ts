import { SAME_SPOT_M, type NamedPoint } from "@pulse/domain/rules/namesakes";
import { groupBy } from "../infrastructure/collections";
import type { Candidate } from "./judge";
import { continuations, Lookalikes, type IsSameBusiness, type Lookalike } from "./likeness";
import { mapOf, parseSpotId, spotId } from "./rows/source-ids";

/** How far apart two files may put one venue. */
export const CORRECTION_M = 50;

export interface Matchable extends NamedPoint {
  category_key: number;
  source_id: string | null;
  source_name: string | null;
}

export type Identified = NamedPoint & Partial<Pick<Candidate, "sourceId" | "category">>;

export interface Match<Venue> {
  venue: Venue;
  /** By id or name; by the name's words only; or by a map's id, under another business's name. */
  kind: "same" | "alike" | "successor";
}

/** The id that a file gave the venue, as against one made from its name and place. */
export const givenId = ({ source_id }: Matchable): string | undefined =>
  source_id === null || parseSpotId(source_id) ? undefined : source_id;

/** Whoever numbers their own venues has said that two numbers are two venues. */
export const isOwnId = (id: string | undefined): boolean => id !== undefined && !mapOf(id);

/** One source that gives a name twice, letter for letter and some way apart, means two branches. */
export const isBranch = ({ isSameName, distance }: Lookalike<unknown>): boolean =>
  isSameName && distance > SAME_SPOT_M;

function mayBeOne(rowId: string | undefined, found: Lookalike<Matchable>): boolean {
  const venueId = givenId(found.item);
  if (rowId === undefined || venueId === undefined || mapOf(rowId) !== mapOf(venueId)) return true;
  return !isOwnId(rowId) && !isBranch(found);
}

function lookalikesOf<Venue extends Matchable>(venues: Iterable<Venue>): Lookalikes<Venue> {
  const lookalikes = new Lookalikes<Venue>();
  for (const venue of venues) {
    lookalikes.add(venue, venue);
    // A reviewer may have renamed or moved it since.
    const { lat, lng, name } = parseSpotId(venue.source_id) ?? venue;
    const asImported = { lat, lng, name: venue.source_name ?? name };
    if (spotId(asImported) !== spotId(venue)) lookalikes.add(asImported, venue);
  }
  return lookalikes;
}

/** Pairs rows with venues, one to one: by id, then by name, then by its words, the nearest first. */
export function matchVenues<Row extends Identified, Venue extends Matchable>(
  rows: readonly Row[],
  venues: readonly Venue[],
  isSameBusiness: IsSameBusiness
): Map<Row, Match<Venue>> {
  const matches = new Map<Row, Match<Venue>>();
  const free = new Set(venues);
  const pair = (row: Row, venue: Venue | undefined, kind: Match<Venue>["kind"]): void => {
    if (venue && !matches.has(row) && free.delete(venue)) matches.set(row, { venue, kind });
  };

  // A map's id names premises, and so all the businesses that have had them, oldest first.
  const byId = groupBy(venues, ({ source_id }) => source_id);
  const withIdOf = (row: Row): Venue[] => byId.get(row.sourceId ?? spotId(row)) ?? [];
  for (const row of rows) {
    const isSame = ({ name, source_name }: Venue): boolean =>
      !mapOf(row.sourceId) ||
      source_name === null ||
      [source_name, name].some((before) => isSameBusiness(before, row.name));
    pair(row, withIdOf(row).findLast(isSame), "same");
  }

  const unmatched = rows.filter((row) => !matches.has(row));
  if (unmatched.length === 0 || free.size === 0) return matches;
  const lookalikes = lookalikesOf(free);
  const near = unmatched
    .flatMap((row) =>
      lookalikes
        .within(CORRECTION_M, row)
        .filter((found) => mayBeOne(row.sourceId, found))
        .map((found) => ({ row, ...found }))
    )
    .sort((a, b) => Number(b.isSameName) - Number(a.isSameName) || a.distance - b.distance);
  for (const { row, item, isSameName } of near) pair(row, item, isSameName ? "same" : "alike");

  // One source adds the branch, and another does not: Mado Kavacık, Mado.
  const continued = [
    ...continuations(unmatched, [...free], CORRECTION_M).map(({ short, long, distance }) => ({
      row: short,
      item: long,
      distance,
    })),
    ...continuations([...free], unmatched, CORRECTION_M).map(({ short, long, distance }) => ({
      row: long,
      item: short,
      distance,
    })),
  ]
    .filter(({ row, item }) => mapOf(row.sourceId) !== mapOf(item.source_id))
    .filter(({ row, item }) => row.category?.key === item.category_key)
    .sort((a, b) => a.distance - b.distance);
  for (const { row, item } of continued) pair(row, item, "alike");

  // Last, since another file may have listed the new business already.
  for (const row of unmatched) pair(row, withIdOf(row).at(-1), "successor");
  return matches;
}
