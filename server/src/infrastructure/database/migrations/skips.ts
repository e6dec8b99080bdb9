import { sql } from "kysely";
import type { Engine, Queries } from "../database";
import { startsAt } from "./columns";

/** A score's skips are the fifth of its parts. */
export async function countSkips(db: Queries, engine: Engine): Promise<void> {
  const parts = engine === "sqlite" ? sql`parts` : sql`cast(parts as json)`;
  await db.schema.alterTable("pulse_scores").addColumn("skips", "integer", startsAt(0)).execute();
  await sql`update pulse_scores set skips = coalesce(cast(${parts} ->> 4 as integer), 0)`.execute(
    db
  );
}
