import { randomUUID } from "node:crypto";
import { locate } from "@pulse/domain/rules/cities";
import { Namesakes, SAME_SPOT_M } from "@pulse/domain/rules/namesakes";
import type { VenueAnswer, VenueFields } from "@pulse/domain/schemas/review-catalogue";
import type { VenueRow } from "../guide/catalogue";
import { Refusal, unknownVenue } from "../refusal";
import type { CatalogueWrite } from "./catalogue-write";
import type { Desk } from "./desk";

export type Content = Pick<
  VenueRow,
  "name" | "city_key" | "category_key" | "district" | "lat" | "lng"
>;

/** A hundred metres or so: all that the database needs to return when looking for a twin. */
const NEARBY_DEGREES = 0.001;

export async function readVenue({ tx }: CatalogueWrite, id: string): Promise<VenueRow> {
  const venue = await tx.selectFrom("venues").selectAll().where("id", "=", id).executeTakeFirst();
  if (!venue) throw unknownVenue();
  return venue;
}

export function contentOf(
  { directory }: CatalogueWrite,
  { city, category, ...rest }: VenueFields
): Content {
  return {
    ...rest,
    city_key: directory.city(city).key,
    category_key: directory.category(category).key,
  };
}

export function checkPosition({ directory }: CatalogueWrite, venue: Content): void {
  const located = locate(venue, directory.cityAt(venue.city_key), directory.cities);
  if ("problem" in located) {
    throw new Refusal(422, "outside_city", `Check the position: ${located.problem}.`);
  }
}

/** Venues of the same name on the same spot, hidden ones too. */
export async function findTwins({ tx }: CatalogueWrite, venue: Content): Promise<VenueRow[]> {
  const rows = await tx
    .selectFrom("venues")
    .selectAll()
    .where((eb) => eb.between("lat", venue.lat - NEARBY_DEGREES, venue.lat + NEARBY_DEGREES))
    .execute();
  const namesakes = new Namesakes<VenueRow>();
  for (const row of rows) namesakes.add(row, row);
  return namesakes.within(SAME_SPOT_M, venue).map(({ item }) => item);
}

export const alreadyListed = (twin: VenueRow): Refusal =>
  new Refusal(409, "already_listed", `${twin.name} is already on this spot (${twin.status}).`, {
    venue_id: twin.id,
  });

export function insertVenue(
  { tx, now, revision }: CatalogueWrite,
  content: Content
): Promise<VenueRow> {
  return tx
    .insertInto("venues")
    .values({ ...content, id: randomUUID(), revision, created_at: now })
    .returningAll()
    .executeTakeFirstOrThrow();
}

const withEdited = (edited: string, columns: readonly string[]): string =>
  JSON.stringify([...new Set([...JSON.parse(edited), ...columns])]);

/** Notes which columns differ, so that imports leave those alone and still update the rest. */
export async function reviseVenue(
  { tx, revision }: CatalogueWrite,
  venue: VenueRow,
  changes: Partial<Content & Pick<VenueRow, "photo_urls" | "status">>
): Promise<void> {
  const changed = Object.entries(changes)
    .filter(([column, value]) => value !== venue[column as keyof VenueRow])
    .map(([column]) => column);
  await tx
    .updateTable("venues")
    .set({ ...changes, revision, edited: withEdited(venue.edited, changed) })
    .where("key", "=", venue.key)
    .execute();
}

/** Moves the venues that have one of `values` in `column`. Their votes stay with them. */
export async function recategorise(
  { tx, revision }: CatalogueWrite,
  [column, values]: ["id", string[]] | ["category_key", number[]],
  category_key: number
): Promise<void> {
  const moving = tx
    .selectFrom("venues")
    .where(column, "in", values)
    .where("category_key", "!=", category_key);
  // One statement for each way of having been edited: a handful, however many venues move.
  for (const { edited } of await moving.select("edited").distinct().execute()) {
    await tx
      .updateTable("venues")
      .set({ category_key, revision, edited: withEdited(edited, ["category_key"]) })
      .where("key", "in", moving.select("key").where("edited", "=", edited))
      .execute();
  }
}

export async function answerWithVenue(desk: Desk, id: string): Promise<VenueAnswer> {
  const guide = await desk.guide.current();
  return { venue: guide.present(guide.catalogue.findVenue(id)!) };
}
