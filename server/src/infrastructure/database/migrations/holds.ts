import type { Queries } from "../database";

export async function widenHolds(db: Queries): Promise<void> {
  await db.schema.alterTable("votes").addColumn("before_swipe", "text").execute();
  await db.schema.alterTable("user_badges").addColumn("action_id", "text").execute();
}
