import { CREDITS } from "@pulse/domain/rules/credits";
import type { VenueRow } from "../services/guide/catalogue";
import type { Candidate } from "./judge";
import { givenId, type Match } from "./matching";
import { spotId } from "./rows/source-ids";

const CONTENT = [
  "city_key",
  "category_key",
  "name",
  "district",
  "lat",
  "lng",
  "photo_urls",
  "address",
  "neighbourhood",
  "branch",
  "opening_hours",
  "website",
  "tags",
] as const;
type ContentColumn = (typeof CONTENT)[number];

/** The columns of a venue that a row of a file fills. */
export const IMPORTED_COLUMNS = [
  ...CONTENT,
  ...CREDITS,
  "source_id",
  "source_name",
  "edited",
] as const;
export type Imported = Pick<VenueRow, (typeof IMPORTED_COLUMNS)[number]>;
export type StoredVenue = Imported & Pick<VenueRow, "key" | "status" | "merged_into">;

/** Whoever moves a venue has also settled what follows from its position. */
const WITH_POSITION: ContentColumn[] = [
  "lat",
  "lng",
  "city_key",
  "district",
  "address",
  "neighbourhood",
];

const isEmpty = (value: unknown): boolean => value === null || value === "" || value === "[]";

export function asVenue(candidate: Candidate, categoryKey: number): Imported {
  return {
    city_key: candidate.city.key,
    category_key: categoryKey,
    name: candidate.name,
    district: candidate.district,
    lat: candidate.lat,
    lng: candidate.lng,
    photo_urls: JSON.stringify(candidate.photoUrls),
    ...candidate.details,
    source_id: candidate.sourceId ?? spotId(candidate),
    source_name: candidate.name,
    from_osm: Number(candidate.credit === "from_osm"),
    from_overture: Number(candidate.credit === "from_overture"),
    from_foursquare: Number(candidate.credit === "from_foursquare"),
    edited: "[]",
  };
}

/** All that a venue holds is a reviewer's work if no file has ever named it. */
function editedColumns(venue: Imported): string[] {
  const edited: string[] = JSON.parse(venue.edited);
  if (venue.source_id !== null) return edited;
  return [...new Set([...edited, ...CONTENT.filter((column) => !isEmpty(venue[column]))])];
}

/** The venue as the row leaves it, or nothing when the row changes nothing. */
export function revised(
  { venue, kind }: Match<StoredVenue>,
  candidate: Candidate
): StoredVenue | undefined {
  if (venue.merged_into) return undefined;
  if (kind === "successor") return { ...venue, ...asVenue(candidate, candidate.category!.key) };

  const told = candidate.isGuess ? undefined : candidate.category;
  const offered = asVenue(candidate, told?.key ?? venue.category_key);
  const edited = editedColumns(venue);
  const ownId = givenId(venue);
  const rowId = candidate.sourceId ?? candidate.source.fields.foreignId ?? ownId;
  // Two sources for one venue would otherwise undo each other at every import.
  const isSecondSource = kind === "alike" || (ownId !== undefined && rowId !== ownId);
  const wasMoved = edited.includes("lat") || edited.includes("lng");
  const staysPut = offered.lat === venue.lat && offered.lng === venue.lng;
  const isSettled = (column: ContentColumn): boolean =>
    isSecondSource ||
    (wasMoved && WITH_POSITION.includes(column)) ||
    (column === "district" && candidate.isDistrictRough && staysPut);

  const taken = CONTENT.filter(
    (column) =>
      !edited.includes(column) &&
      !isEmpty(offered[column]) &&
      (isEmpty(venue[column]) || !isSettled(column))
  );
  const next: StoredVenue = {
    ...venue,
    ...Object.fromEntries(taken.map((column) => [column, offered[column]])),
  };
  if (candidate.credit && taken.length > 0) next[candidate.credit] = 1;
  if (!isSecondSource) {
    const asFirstImported = wasMoved || edited.includes("name") ? venue.source_id : null;
    next.source_id = ownId ?? candidate.sourceId ?? asFirstImported ?? offered.source_id;
    if (ownId === undefined || candidate.sourceId) next.source_name = candidate.name;
    next.edited = JSON.stringify(edited);
  }
  return IMPORTED_COLUMNS.some((column) => next[column] !== venue[column]) ? next : undefined;
}
