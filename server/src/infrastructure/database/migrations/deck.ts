import { sql } from "kysely";
import type { Engine, Queries } from "../database";
import { addIndex, clusteredBy, required, startsAt, withOwner, withVenue } from "./columns";

async function addPasses(db: Queries, engine: Engine): Promise<void> {
  await db.schema
    .createTable("passes")
    .$call(withOwner)
    .$call(withVenue)
    .addColumn("dealt", "integer", required)
    .addColumn("undone", "integer", required)
    .addColumn("created_at", "bigint", required)
    .addColumn("action_id", "text")
    .$call(clusteredBy(engine, "passes", ["user_key", "venue_key"]))
    .execute();
  await addIndex(db, "passes", "created_at");

  await db.schema
    .createTable("pass_crowds")
    .addColumn("day", "integer", required)
    .addColumn("address_hash", "text", required)
    .$call(withVenue)
    .addColumn("identities", "integer", required)
    .$call(clusteredBy(engine, "pass_crowds", ["day", "address_hash", "venue_key"]))
    .execute();
}

async function extendDeals(db: Queries, engine: Engine): Promise<void> {
  await db.schema.alterTable("deals").addColumn("dealt", "integer", startsAt(1)).execute();
  await db.schema
    .createTable("recent_cards")
    .$call(withOwner)
    .addColumn("venue_keys", "text", required)
    .addColumn("created_at", "bigint", required)
    .$call(clusteredBy(engine, "recent_cards", ["user_key"]))
    .execute();
  await addIndex(db, "recent_cards", "created_at");
}

async function dateAnsweredOffers(db: Queries): Promise<void> {
  await db.schema.alterTable("duel_offers").addColumn("answered_at", "bigint").execute();
  await sql`
    update duel_offers set answered_at = (
      select max(duels.created_at) from duels
      where duels.user_key = duel_offers.user_key
        and winner_key in (left_key, right_key) and loser_key in (left_key, right_key)
    ) where closed = 1`.execute(db);
}

async function addCounts(db: Queries, engine: Engine): Promise<void> {
  await db.schema
    .createTable("deck_counts")
    .$call(withVenue)
    .addColumn("showings", "double precision", required)
    .addColumn("likes", "integer", required)
    .addColumn("trial_likes", "double precision", required)
    .$call(clusteredBy(engine, "deck_counts", ["venue_key"]))
    .execute();
  await sql`
    insert into deck_counts (venue_key, showings, likes, trial_likes)
    select venue_key, dealt_votes, dealt_likes, 0 from pulse_scores
    where generation = (select generation from meta) and "view" = 'all_time' and dealt_votes > 0
  `.execute(db);

  await db.schema.createTable("deck_refreshes").addColumn("number", "integer", required).execute();
  await db.insertInto("deck_refreshes").values({ number: 0 }).execute();
}

export async function addDeckTables(db: Queries, engine: Engine): Promise<void> {
  await addPasses(db, engine);
  await extendDeals(db, engine);
  await dateAnsweredOffers(db);
  await addCounts(db, engine);
}
