import type { VenueRow } from "../services/guide/catalogue";
import type { Candidate } from "./judge";
import { givenId } from "./matching";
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
export const IMPORTED_COLUMNS = [...CONTENT, "source_id", "from_osm", "edited"] as const;
export type Imported = Pick<VenueRow, (typeof IMPORTED_COLUMNS)[number]>;
export type StoredVenue = Imported & Pick<VenueRow, "key" | "status">;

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
    from_osm: Number(candidate.fromOsm),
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
export function revised(venue: StoredVenue, candidate: Candidate): StoredVenue | undefined {
  const told = candidate.isGuess ? undefined : candidate.category;
  const offered = asVenue(candidate, told?.key ?? venue.category_key);
  const edited = editedColumns(venue);
  const ownId = givenId(venue);
  // Two sources for one venue would otherwise undo each other at every import.
  const isSecondSource = ownId !== undefined && (candidate.sourceId ?? ownId) !== ownId;
  const wasMoved = edited.includes("lat") || edited.includes("lng");
  const onlyIfEmpty: readonly string[] = isSecondSource ? CONTENT : wasMoved ? WITH_POSITION : [];
  const asFirstImported = wasMoved || edited.includes("name") ? venue.source_id : null;

  const taken = CONTENT.filter(
    (column) =>
      !edited.includes(column) &&
      !isEmpty(offered[column]) &&
      (isEmpty(venue[column]) || !onlyIfEmpty.includes(column))
  );
  const next: StoredVenue = {
    ...venue,
    ...Object.fromEntries(taken.map((column) => [column, offered[column]])),
    source_id: ownId ?? candidate.sourceId ?? asFirstImported ?? offered.source_id,
    from_osm: taken.includes("lat") ? venue.from_osm || offered.from_osm : venue.from_osm,
    edited: venue.source_id === null ? JSON.stringify(edited) : venue.edited,
  };
  return IMPORTED_COLUMNS.some((column) => next[column] !== venue[column]) ? next : undefined;
}
