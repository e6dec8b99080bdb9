import { sql } from "kysely";
import type { Engine, Queries } from "../database";
import { addIndex, primary, required, startsAt, withOwner } from "./columns";

const MESSAGE = "'The activity log is append-only.'";

/** The first release's guard names the columns that it knew. */
const CHANGES_GUARD: Record<Engine, string[]> = {
  sqlite: [
    `create trigger activity_log_keeps_changes before update of changes on activity_log
      begin select raise(abort, ${MESSAGE}); end`,
  ],
  postgres: [
    `create function refuse_log_change() returns trigger language plpgsql as $$ begin
      raise exception ${MESSAGE};
    end $$`,
    `create trigger activity_log_keeps_changes before update of changes on activity_log
      for each row execute function refuse_log_change()`,
  ],
};

export async function addReports(db: Queries, engine: Engine): Promise<void> {
  await db.schema
    .createTable("reports")
    .addColumn("id", "text", primary)
    .$call(withOwner)
    .addColumn("venue_key", "integer", (column) => column.references("venues.key"))
    .addColumn("list_id", "text", (column) =>
      column.references("user_lists.id").onDelete("cascade")
    )
    .addColumn("curator_list_id", "text", (column) =>
      column.references("curator_lists.id").onDelete("cascade")
    )
    .addColumn("reason", "text", required)
    .addColumn("status", "text", required)
    .addColumn("created_at", "bigint", required)
    .execute();
  for (const column of ["user_key", "status", "venue_key", "list_id", "curator_list_id"]) {
    await addIndex(db, "reports", column);
  }

  await db.schema.alterTable("activity_log").addColumn("changes", "text", startsAt("[]")).execute();
  for (const statement of CHANGES_GUARD[engine]) await sql.raw(statement).execute(db);
}
