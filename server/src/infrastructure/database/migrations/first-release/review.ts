import { sql, type ColumnDefinitionBuilder } from "kysely";
import type { Engine, Queries } from "../../database";
import { addIndex, primary, required, unique, withKey, withVenue } from "../columns";

const forgettable = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.references("profiles.key").onDelete("set null");

const HELD = 1;

export async function createReviewTables(db: Queries, engine: Engine): Promise<void> {
  await db.schema
    .createTable("photos")
    .addColumn("id", "text", primary)
    .$call(withVenue)
    .addColumn("created_at", "bigint", required)
    .addColumn("webp", engine === "sqlite" ? "blob" : "bytea", required)
    .execute();

  await db.schema
    .createTable("activity_log")
    .$call(withKey(engine))
    .addColumn("id", "text", unique)
    .addColumn("action", "text", required)
    .addColumn("reviewer_key", "integer", forgettable)
    .addColumn("user_key", "integer", forgettable)
    .addColumn("subject_ids", "text", required)
    .addColumn("created_at", "bigint", required)
    .execute();
  await addIndex(db, "activity_log", "reviewer_key");
  await addIndex(db, "activity_log", "user_key");

  await addIndex(db, "fraud_flags", "status", "created_at");
  // Held signals are few, so these find them at no cost to the other writes.
  for (const table of ["votes", "check_ins"]) {
    await db.schema
      .createIndex(`${table}_held`)
      .on(table)
      .column("venue_key")
      .where(sql.ref("standing"), "=", sql.lit(HELD))
      .execute();
  }
}
