import { Namesakes, SAME_SPOT_M, type NamedPoint } from "@pulse/domain/rules/namesakes";
import type { Candidate } from "./judge";
import { isOsmId, parseSpotId, spotId } from "./rows/source-ids";
import { DUPLICATE, type Skip } from "./skips";

/** How far a row without an id may be corrected between imports and still find its venue. */
export const CORRECTION_M = 50;

export interface Matchable extends NamedPoint {
  source_id: string | null;
}

export type Identified = NamedPoint & Pick<Candidate, "sourceId">;

/** The id that a file gave the venue, as against one made from its name and place. */
export const givenId = ({ source_id }: Matchable): string | undefined =>
  source_id === null || parseSpotId(source_id) ? undefined : source_id;

/** Whoever numbers their own venues has said that two numbers are two venues. */
const isOwnId = (id: string | undefined): boolean => id !== undefined && !isOsmId(id);

/** Keeps the first row for each venue, or the first with a category where only some have one. */
export function withoutRepeats(candidates: readonly Candidate[]): {
  unique: Candidate[];
  repeats: Skip[];
} {
  const byId = new Map<string, Candidate>();
  const ownIds = new Namesakes<Candidate>();
  const others = new Namesakes<Candidate>();
  const unique: Candidate[] = [];
  const repeats: Skip[] = [];

  for (const candidate of candidates.toSorted(
    (a, b) => Number(!a.category) - Number(!b.category)
  )) {
    const { sourceId, source } = candidate;
    const sameId = sourceId === undefined ? undefined : byId.get(sourceId);
    const rivals = isOwnId(sourceId) ? [others] : [others, ownIds];
    const first = sameId ?? rivals.flatMap((kept) => kept.within(SAME_SPOT_M, candidate))[0]?.item;
    if (first) {
      const shared = sameId ? "id" : "name and place";
      const reason = `${DUPLICATE} the same ${shared} as row ${first.source.row}`;
      repeats.push({ source, kind: "duplicate", reason });
      continue;
    }
    unique.push(candidate);
    if (sourceId !== undefined) byId.set(sourceId, candidate);
    (isOwnId(sourceId) ? ownIds : others).add(candidate, candidate);
  }
  return { unique, repeats };
}

function mayBeOne(rowId: string | undefined, venueId: string | undefined, metres: number): boolean {
  if (rowId === undefined || venueId === undefined) return true;
  return metres <= SAME_SPOT_M && !(isOwnId(rowId) && isOwnId(venueId));
}

/** Pairs rows with listed venues, one to one: by id, and then by name, the nearest pairs first. */
export function matchVenues<Row extends Identified, Venue extends Matchable>(
  candidates: readonly Row[],
  venues: readonly Venue[]
): Map<Row, Venue> {
  const matches = new Map<Row, Venue>();
  const free = new Set(venues);
  const pair = (candidate: Row, venue: Venue | undefined): void => {
    if (venue && !matches.has(candidate) && free.delete(venue)) matches.set(candidate, venue);
  };

  const byId = new Map(venues.map((venue) => [venue.source_id, venue]));
  for (const candidate of candidates) {
    pair(candidate, byId.get(candidate.sourceId ?? spotId(candidate)));
  }

  const namesakes = new Namesakes<Venue>();
  for (const venue of free) {
    namesakes.add(venue, venue);
    const asImported = parseSpotId(venue.source_id);
    if (asImported) namesakes.add(asImported, venue);
  }
  const near = candidates
    .filter((candidate) => !matches.has(candidate))
    .flatMap((candidate) =>
      namesakes
        .within(CORRECTION_M, candidate)
        .filter(({ item, distance }) => mayBeOne(candidate.sourceId, givenId(item), distance))
        .map((found) => ({ candidate, ...found }))
    )
    .sort((a, b) => a.distance - b.distance);
  for (const { candidate, item } of near) pair(candidate, item);
  return matches;
}
