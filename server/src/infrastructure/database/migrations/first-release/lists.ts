import type { Engine, Queries } from "../../database";
import {
  addIndex,
  belongsTo,
  clusteredBy,
  primary,
  refersTo,
  required,
  startsAt,
  withOwner,
  withVenue,
} from "../columns";

export async function createListTables(db: Queries, engine: Engine): Promise<void> {
  await db.schema
    .createTable("user_lists")
    .addColumn("id", "text", primary)
    .$call(withOwner)
    .addColumn("title", "text", required)
    .addColumn("share_token", "text", (column) => column.unique())
    .addColumn("position", "integer", required)
    .addColumn("deleted", "integer", startsAt(0))
    .addColumn("updated_at", "bigint", required)
    .execute();
  await addIndex(db, "user_lists", "user_key");

  await db.schema
    .createTable("list_items")
    .addColumn("list_id", "text", belongsTo("user_lists.id"))
    .$call(withVenue)
    .addColumn("position", "integer", required)
    .$call(clusteredBy(engine, "list_items", ["list_id", "venue_key"]))
    .execute();

  await db.schema
    .createTable("curator_lists")
    .addColumn("id", "text", primary)
    .$call(withOwner)
    .addColumn("city_key", "integer", refersTo("cities.key"))
    .addColumn("title", "text", required)
    .addColumn("intro", "text", required)
    .addColumn("status", "text", required)
    .addColumn("published_at", "bigint")
    .execute();
  await addIndex(db, "curator_lists", "user_key");

  await db.schema
    .createTable("curator_items")
    .addColumn("list_id", "text", belongsTo("curator_lists.id"))
    .$call(withVenue)
    .addColumn("position", "integer", required)
    .$call(clusteredBy(engine, "curator_items", ["list_id", "venue_key"]))
    .execute();
}
