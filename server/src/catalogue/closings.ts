import { parsePoint } from "@pulse/domain/rules/coordinates";
import { distanceMetres } from "@pulse/domain/rules/geo";
import { foldName } from "@pulse/domain/rules/names";
import type { IsSameBusiness } from "./likeness";
import { CORRECTION_M, givenId, matchVenues, type Identified } from "./matching";
import type { StoredVenue } from "./revise";
import { nameBeforeClosing } from "./rows/closure";
import { coordinateTexts } from "./rows/coordinates";
import { mapOf, sourceIdOf } from "./rows/source-ids";
import type { Skip } from "./skips";

export interface Closing {
  skip: Skip;
  venue: StoredVenue;
}

/** Not one that a reviewer added, or has hidden or listed by hand. */
export const mayHide = ({ status, source_id, edited }: StoredVenue): boolean =>
  status === "active" && source_id !== null && !JSON.parse(edited).includes("status");

/** Under its name as written and without the remark, since either may have been imported. */
function identities(skip: Skip): (Identified & { skip: Skip })[] {
  const { fields } = skip.source;
  const point = parsePoint(coordinateTexts(fields)) ?? { lat: NaN, lng: NaN };
  const names = new Set([nameBeforeClosing(fields.name), fields.name ?? ""]);
  const sourceId = sourceIdOf(fields);
  return [...names].flatMap((name) =>
    name === undefined ? [] : { skip, name, sourceId, ...point }
  );
}

/** Stricter than for an update: the namesake next door may be open, and sheets reuse their numbers. */
function isSurely(row: Identified, venue: StoredVenue): boolean {
  const venueId = givenId(venue);
  if (row.sourceId === undefined || venueId === undefined) return true;
  if (row.sourceId !== venueId) return false;
  return (
    mapOf(venueId) !== undefined ||
    foldName(row.name) === foldName(venue.name) ||
    distanceMetres(row, venue) <= CORRECTION_M
  );
}

export function findClosed(
  skips: readonly Skip[],
  venues: readonly StoredVenue[],
  isSameBusiness: IsSameBusiness
): Closing[] {
  const rows = skips.filter(({ kind }) => kind === "closed").flatMap(identities);
  if (rows.length === 0) return [];
  return [...matchVenues(rows, venues, isSameBusiness)]
    .filter(([row, { venue, kind }]) => kind !== "alike" && isSurely(row, venue) && mayHide(venue))
    .map(([{ skip }, { venue }]) => ({ skip, venue }));
}
