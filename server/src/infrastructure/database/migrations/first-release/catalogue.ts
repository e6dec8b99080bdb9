import type { Engine, Queries } from "../../database";
import {
  addIndex,
  clusteredBy,
  primary,
  refersTo,
  required,
  startsAt,
  unique,
  withKey,
} from "../columns";

export async function createCatalogueTables(db: Queries, engine: Engine): Promise<void> {
  await db.schema
    .createTable("meta")
    .addColumn("database_id", "text", primary)
    .addColumn("secret", "text", required)
    .addColumn("catalogue_revision", "integer", startsAt(0))
    .addColumn("generation", "integer", startsAt(0))
    .addColumn("computed_at", "bigint")
    .addColumn("recomputes_asked", "integer", startsAt(0))
    .addColumn("recomputes_served", "integer", startsAt(0))
    .addColumn("sample_dated_at", "bigint")
    .execute();

  await db.schema
    .createTable("cities")
    .$call(withKey(engine))
    .addColumn("id", "text", unique)
    .addColumn("slug", "text", unique)
    .addColumn("name", "text", required)
    .addColumn("status", "text", required)
    .addColumn("center_lat", "double precision", required)
    .addColumn("center_lng", "double precision", required)
    .execute();

  await db.schema
    .createTable("categories")
    .$call(withKey(engine))
    .addColumn("id", "text", unique)
    .addColumn("slug", "text", unique)
    .addColumn("name_tr", "text", required)
    .addColumn("name_en", "text", required)
    .addColumn("description_tr", "text", required)
    .addColumn("description_en", "text", required)
    .addColumn("color", "text", required)
    .addColumn("words", "text", required)
    .addColumn("sort", "integer", required)
    .addColumn("retired", "integer", startsAt(0))
    .execute();

  await db.schema
    .createTable("venues")
    .$call(withKey(engine))
    .addColumn("id", "text", unique)
    .addColumn("city_key", "integer", refersTo("cities.key"))
    .addColumn("category_key", "integer", refersTo("categories.key"))
    .addColumn("name", "text", required)
    .addColumn("district", "text", required)
    .addColumn("lat", "double precision", required)
    .addColumn("lng", "double precision", required)
    .addColumn("photo_urls", "text", startsAt("[]"))
    .addColumn("status", "text", startsAt("active"))
    .addColumn("source_id", "text")
    .addColumn("from_osm", "integer", startsAt(0))
    .addColumn("edited", "text", startsAt("[]"))
    .addColumn("revision", "integer", required)
    .addColumn("created_at", "bigint", required)
    .execute();
  await addIndex(db, "venues", "revision", "key");

  await db.schema
    .createTable("pulse_scores")
    .addColumn("generation", "integer", required)
    .addColumn("venue_key", "integer", required)
    .addColumn("view", "text", required)
    .addColumn("city_key", "integer", required)
    .addColumn("category_key", "integer", required)
    .addColumn("score", "double precision", required)
    .addColumn("rank", "integer")
    .addColumn("prev_rank", "integer")
    .addColumn("distinct_voters", "integer", required)
    .addColumn("parts", "text", required)
    .addColumn("largest_share", "double precision", required)
    .addColumn("entered_at", "bigint", required)
    .addColumn("moved_by", "integer", required)
    .addColumn("moved_at", "bigint", required)
    .addColumn("dealt_votes", "integer", required)
    .addColumn("dealt_likes", "integer", required)
    .$call(clusteredBy(engine, "pulse_scores", ["generation", "venue_key", "view"]))
    .execute();
}
