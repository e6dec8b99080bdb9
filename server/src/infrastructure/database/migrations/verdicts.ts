import { sql } from "kysely";
import type { Queries } from "../database";
import { addIndex, startsAt } from "./columns";

export async function dateHoldsAndBlocks(db: Queries): Promise<void> {
  await db.schema.alterTable("holds").addColumn("created_at", "bigint", startsAt(0)).execute();
  await db.schema.alterTable("profiles").addColumn("blocked_at", "bigint", startsAt(0)).execute();
  await sql`
    update profiles set blocked_at = coalesce((
      select max(log.created_at) from activity_log as log
      where log.user_key = profiles.key and log.action = 'block'
    ), 0) where blocked = 1`.execute(db);
  // The watch list reads all that happened at one venue.
  await addIndex(db, "duels", "loser_key");
  await addIndex(db, "passes", "venue_key");
}
