import { sql } from "kysely";
import type { Engine, Queries } from "../database";
import { clusteredBy, refersTo, required, startsAt } from "./columns";

const DETAILS = [
  "address",
  "neighbourhood",
  "near_neighbourhood",
  "branch",
  "opening_hours",
  "website",
];

export async function addVenueDetails(db: Queries, engine: Engine): Promise<void> {
  const venues = db.schema.alterTable("venues");
  for (const column of DETAILS) await venues.addColumn(column, "text").execute();
  await venues.addColumn("tags", "text", startsAt("[]")).execute();
  // Phones and the web app load images over https only, so these never showed.
  await db
    .updateTable("venues")
    .set({ photo_urls: sql`replace(photo_urls, '"http://', '"https://')` })
    .where("photo_urls", "like", '%"http://%')
    .execute();

  await db.schema
    .createTable("district_outlines")
    .addColumn("city_key", "integer", refersTo("cities.key"))
    .addColumn("name", "text", required)
    .addColumn("outline", "text", required)
    .$call(clusteredBy(engine, "district_outlines", ["city_key", "name"]))
    .execute();
}
