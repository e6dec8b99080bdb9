import { randomUUID } from "node:crypto";
import { locate } from "@pulse/domain/rules/cities";
import type { Point } from "@pulse/domain/rules/geo";
import { Namesakes, SAME_SPOT_M } from "@pulse/domain/rules/namesakes";
import type { DETAIL_LENGTHS } from "@pulse/domain/rules/venue-details";
import type { VenueAnswer, VenueFields } from "@pulse/domain/schemas/review-catalogue";
import { groupBy, inChunks } from "../../infrastructure/collections";
import type { VenueRow } from "../guide/catalogue";
import { DistrictFinder, districtsInUse, readOutlines } from "../guide/district-finder";
import { Refusal, unknownVenue } from "../refusal";
import type { CatalogueWrite } from "./catalogue-write";
import type { ReviewContext } from "./review-context";

export type Content = Pick<
  VenueRow,
  "name" | "city_key" | "category_key" | "district" | "lat" | "lng"
> &
  Partial<Pick<VenueRow, keyof typeof DETAIL_LENGTHS | "tags">>;

/** A hundred metres or so: all that the database needs to return when looking for a twin. */
const NEARBY_DEGREES = 0.001;
const KEYS_PER_STATEMENT = 2000;

export async function readVenue({ tx }: CatalogueWrite, id: string): Promise<VenueRow> {
  const venue = await tx.selectFrom("venues").selectAll().where("id", "=", id).executeTakeFirst();
  if (!venue || venue.merged_into) throw unknownVenue();
  return venue;
}

/** What a reviewer can edit, as the API gives it. */
export function fieldsOf({ directory }: CatalogueWrite, venue: VenueRow): Required<VenueFields> {
  const { name, district, lat, lng, address, neighbourhood, branch, opening_hours, website } =
    venue;
  const city = directory.cityAt(venue.city_key).slug;
  const category = directory.categoryAt(venue.category_key).slug;
  const details = { address, neighbourhood, branch, opening_hours, website };
  return { name, city, category, district, lat, lng, ...details, tags: JSON.parse(venue.tags) };
}

export function contentOf(
  { directory }: CatalogueWrite,
  { city, category, tags, district, ...rest }: VenueFields
): Content {
  return {
    ...rest,
    district: district ?? "",
    ...(tags && { tags: JSON.stringify(tags) }),
    city_key: directory.city(city).key,
    category_key: directory.category(category).key,
  };
}

/** A venue that was in its city `before` another city was drawn around it may stay there. */
export function checkPosition(
  { directory }: CatalogueWrite,
  venue: Content,
  before?: Content
): void {
  const city = directory.cityAt(venue.city_key);
  const isEnclosed =
    before?.city_key === city.key && "problem" in locate(before, city, directory.cities);
  const located = locate(venue, city, isEnclosed ? [city] : directory.cities);
  if ("problem" in located) {
    const message = `Check the position: ${located.problem}.`;
    throw new Refusal(422, "outside_city", message, { field: "lat" });
  }
}

/** By its position where the city has outlines, and else as typed, in the spelling already in use. */
export async function districtFor(
  { tx }: CatalogueWrite,
  venue: Content,
  before?: VenueRow
): Promise<string> {
  const finder = new DistrictFinder(
    await readOutlines(tx, venue.city_key),
    await districtsInUse(tx, venue.city_key, before?.key)
  );
  const district = finder.districtOf(venue, venue.district);
  if (district || before?.district === "") return district;
  const message = "The district is needed, since no outline of one holds this position.";
  throw new Refusal(400, "invalid_request", message, { field: "district" });
}

/** At least all that lie on the spot of one of these, hidden ones too. */
export function venuesAround({ tx }: CatalogueWrite, points: readonly Point[]) {
  const lats = points.map(({ lat }) => lat);
  return tx
    .selectFrom("venues")
    .select(["key", "id", "name", "city_key", "lat", "lng", "status"])
    .where("lat", ">=", Math.min(...lats) - NEARBY_DEGREES)
    .where("lat", "<=", Math.max(...lats) + NEARBY_DEGREES)
    .where("merged_into", "is", null)
    .execute();
}

/** Venues of the same name on the same spot, hidden ones too. */
export async function findTwins(write: CatalogueWrite, venue: Content) {
  const rows = await venuesAround(write, [venue]);
  const namesakes = new Namesakes<(typeof rows)[number]>();
  for (const row of rows) namesakes.add(row, row);
  return namesakes.within(SAME_SPOT_M, venue).map(({ item }) => item);
}

export const alreadyListed = (twin: Pick<VenueRow, "id" | "name" | "status">): Refusal =>
  new Refusal(409, "already_listed", `${twin.name} is already on this spot (${twin.status}).`, {
    venue_id: twin.id,
    is_hidden: twin.status === "hidden",
    field: "name",
  });

export async function insertVenue(write: CatalogueWrite, content: Content): Promise<VenueRow> {
  const { tx, now, revision } = write;
  const district = await districtFor(write, content);
  return tx
    .insertInto("venues")
    .values({ ...content, district, id: randomUUID(), revision, created_at: now })
    .returningAll()
    .executeTakeFirstOrThrow();
}

type Revision = Partial<Content & Pick<VenueRow, "photo_urls" | "status">>;

/** Notes which columns differ, so that imports leave those alone and still update the rest. */
export async function reviseVenues(
  { tx, revision }: CatalogueWrite,
  venues: readonly (Pick<VenueRow, "key" | "edited"> & Revision)[],
  changes: Revision
): Promise<void> {
  const columns = Object.keys(changes) as (keyof Revision)[];
  const byEdited = groupBy(venues, (venue) => {
    const changed = columns.filter((column) => changes[column] !== venue[column]);
    return JSON.stringify([...new Set([...JSON.parse(venue.edited), ...changed])]);
  });
  for (const [edited, alike] of byEdited) {
    const keys = alike.map(({ key }) => key);
    for (const some of inChunks(keys, KEYS_PER_STATEMENT)) {
      await tx
        .updateTable("venues")
        .set({ ...changes, revision, edited })
        .where("key", "in", some)
        .execute();
    }
  }
}

export async function answerWithVenue(review: ReviewContext, id: string): Promise<VenueAnswer> {
  const guide = await review.guide.current();
  return { venue: guide.present(guide.catalogue.findVenue(id)!) };
}
