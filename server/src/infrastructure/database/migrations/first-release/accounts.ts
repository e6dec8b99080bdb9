import type { Engine, Queries } from "../../database";
import { addIndex, clusteredBy, primary, required, withOwner } from "../columns";

export async function createAccountTables(db: Queries, engine: Engine): Promise<void> {
  await db.schema
    .createTable("email_codes")
    .addColumn("mailbox", "text", primary)
    .addColumn("recipient", "text", required)
    .addColumn("code_hash", "text", required)
    .addColumn("tries_left", "integer", required)
    .addColumn("expires_at", "bigint", required)
    .execute();

  await db.schema
    .createTable("merge_tokens")
    .addColumn("token_hash", "text", primary)
    .$call(withOwner)
    .addColumn("guest_key", "integer", (column) =>
      column.references("profiles.key").onDelete("cascade")
    )
    .addColumn("guest_session", "text", required)
    .addColumn("expires_at", "bigint", required)
    .execute();
  await addIndex(db, "merge_tokens", "guest_session");

  await db.schema
    .createTable("screen_counts")
    .addColumn("day", "integer", required)
    .addColumn("screen", "text", required)
    .addColumn("views", "integer", required)
    .$call(clusteredBy(engine, "screen_counts", ["day", "screen"]))
    .execute();
}
