import { sql } from "kysely";
import type { Engine, Queries } from "../database";
import { addIndex, clusteredBy, startsAt, withOwner, withVenue } from "./columns";

function wholeNumberIn(engine: Engine, column: string, field: string | number) {
  const json = engine === "sqlite" ? sql.ref(column) : sql`cast(${sql.ref(column)} as json)`;
  return sql`cast(${json} ->> ${sql.lit(field)} as integer)`;
}

/**
 * Release 0.1.0 held single signals, with the standing 1, until their user linked an address. That
 * number now means "counts unless its user is held there", and its 0 stays out of any hold's reach,
 * so every signal weighs what it did and none is rewritten.
 */
async function holdIdentities(db: Queries, engine: Engine): Promise<void> {
  await db.schema
    .createTable("holds")
    .$call(withOwner)
    .$call(withVenue)
    .addColumn("released", "integer", startsAt(0))
    .$call(clusteredBy(engine, "holds", ["user_key", "venue_key"]))
    .execute();
  await addIndex(db, "holds", "venue_key");
  await sql`
    insert into holds (user_key, venue_key, released)
    select user_key, venue_key, 1 - is_anonymous from (
      select user_key, venue_key from votes
      where standing = 1 or ${wholeNumberIn(engine, "before_save", "standing")} = 1
      union select user_key, venue_key from check_ins where standing = 1
      union select user_key, venue_key from address_marks where held = 1
    ) as held join profiles on profiles.key = held.user_key`.execute(db);
  await db.schema.alterTable("address_marks").dropColumn("held").execute();
  for (const index of ["votes_held", "check_ins_held"]) await db.schema.dropIndex(index).execute();
}

/** The deck's counts have moved to a table of their own. */
async function reshapeScores(db: Queries, engine: Engine): Promise<void> {
  for (const column of ["dealt_votes", "dealt_likes"]) {
    await db.schema.alterTable("pulse_scores").dropColumn(column).execute();
  }
  for (const column of ["likes", "saves"]) {
    await db.schema.alterTable("pulse_scores").addColumn(column, "integer", startsAt(0)).execute();
  }
  await sql`
    update pulse_scores
    set likes = ${wholeNumberIn(engine, "parts", 0)}, saves = ${wholeNumberIn(engine, "parts", 2)}
  `.execute(db);
}

export async function widenHolds(db: Queries, engine: Engine): Promise<void> {
  await holdIdentities(db, engine);
  await reshapeScores(db, engine);
  await db.schema
    .createTable("watch_checks")
    .$call(withOwner)
    .$call(withVenue)
    .$call(clusteredBy(engine, "watch_checks", ["user_key", "venue_key"]))
    .execute();
  await db.schema.alterTable("votes").addColumn("before_swipe", "text").execute();
  await db.schema.alterTable("user_badges").addColumn("action_id", "text").execute();
}
