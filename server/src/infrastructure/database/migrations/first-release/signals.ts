import type { Engine, Queries } from "../../database";
import {
  addIndex,
  clusteredBy,
  primary,
  refersTo,
  required,
  startsAt,
  withOwner,
  withVenue,
} from "../columns";

export async function createSignalTables(db: Queries, engine: Engine): Promise<void> {
  await db.schema
    .createTable("votes")
    .$call(withOwner)
    .$call(withVenue)
    .addColumn("kind", "text")
    .addColumn("standing", "integer", required)
    .addColumn("dealt", "integer", required)
    .addColumn("weight", "double precision", required)
    .addColumn("created_at", "bigint", required)
    .addColumn("acted_at", "bigint", required)
    .addColumn("points", "integer", required)
    .addColumn("saved_at", "bigint")
    .addColumn("before_save", "text")
    .addColumn("id", "text", required)
    .addColumn("action_id", "text")
    .$call(clusteredBy(engine, "votes", ["user_key", "venue_key"]))
    .execute();
  await addIndex(db, "votes", "venue_key");

  await db.schema
    .createTable("deals")
    .$call(withOwner)
    .$call(withVenue)
    .addColumn("created_at", "bigint", required)
    .$call(clusteredBy(engine, "deals", ["user_key", "venue_key"]))
    .execute();
  await addIndex(db, "deals", "created_at");

  await db.schema
    .createTable("duel_offers")
    .addColumn("id", "text", primary)
    .$call(withOwner)
    .addColumn("left_key", "integer", refersTo("venues.key"))
    .addColumn("right_key", "integer", refersTo("venues.key"))
    .addColumn("closed", "integer", startsAt(0))
    .addColumn("created_at", "bigint", required)
    .execute();
  await addIndex(db, "duel_offers", "user_key");
  await addIndex(db, "duel_offers", "created_at");

  await db.schema
    .createTable("duels")
    .$call(withOwner)
    .addColumn("id", "text", required)
    .addColumn("winner_key", "integer", refersTo("venues.key"))
    .addColumn("loser_key", "integer", refersTo("venues.key"))
    .addColumn("standing", "integer", required)
    .addColumn("weight", "double precision", required)
    .addColumn("created_at", "bigint", required)
    .$call(clusteredBy(engine, "duels", ["user_key", "id"]))
    .execute();
  await addIndex(db, "duels", "winner_key");

  await db.schema
    .createTable("check_ins")
    .$call(withOwner)
    .addColumn("id", "text", required)
    .$call(withVenue)
    .addColumn("lat", "double precision", required)
    .addColumn("lng", "double precision", required)
    .addColumn("accuracy_m", "double precision", required)
    .addColumn("distance_m", "double precision", required)
    .addColumn("standing", "integer", required)
    .addColumn("created_at", "bigint", required)
    .$call(clusteredBy(engine, "check_ins", ["user_key", "id"]))
    .execute();
  await addIndex(db, "check_ins", "user_key", "venue_key");
  await addIndex(db, "check_ins", "venue_key");

  await db.schema
    .createTable("address_marks")
    .addColumn("address_hash", "text", required)
    .$call(withVenue)
    .$call(withOwner)
    .addColumn("held", "integer", required)
    .addColumn("created_at", "bigint", required)
    .$call(clusteredBy(engine, "address_marks", ["address_hash", "venue_key", "user_key"]))
    .execute();
  await addIndex(db, "address_marks", "user_key");
  await addIndex(db, "address_marks", "created_at");
}
