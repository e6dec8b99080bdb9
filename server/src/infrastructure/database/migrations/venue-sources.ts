import { sql } from "kysely";
import type { Queries } from "../database";
import { startsAt } from "./columns";

/** Until now only the activity log knew where a retired category's venues went. */
async function recallHeirs(db: Queries): Promise<void> {
  const retirements = await db
    .selectFrom("activity_log")
    .select(["subject_ids", "changes"])
    .where("action", "=", "retire_category")
    .orderBy("key")
    .execute();
  for (const { subject_ids, changes } of retirements) {
    const heir: string = JSON.parse(changes)[0]?.to ?? "";
    await db
      .updateTable("categories")
      .set({ heir_key: db.selectFrom("categories").select("key").where("slug", "=", heir) })
      .where("id", "=", JSON.parse(subject_ids)[0])
      .execute();
  }
}

export async function addVenueSources(db: Queries): Promise<void> {
  const venues = db.schema.alterTable("venues");
  await venues.addColumn("from_overture", "integer", startsAt(0)).execute();
  await venues.addColumn("from_foursquare", "integer", startsAt(0)).execute();
  await venues.addColumn("source_name", "text").execute();
  await sql`
    update venues set source_name = name
    where source_id is not null and edited not like '%"name"%'`.execute(db);

  // No foreign keys: either may name a later row, which a copy in the order of keys has yet to bring.
  await venues.addColumn("merged_into", "integer").execute();
  await db.schema.alterTable("categories").addColumn("heir_key", "integer").execute();
  await recallHeirs(db);
}
