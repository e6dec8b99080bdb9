import { sql } from "kysely";
import type { Engine, Queries } from "../database";
import { startsAt } from "./columns";

export async function reviseScores(db: Queries, engine: Engine): Promise<void> {
  const scores = db.schema.alterTable("pulse_scores");
  await scores.dropColumn("largest_share").execute();
  await scores.addColumn("skips", "integer", startsAt(0)).execute();
  // A score's skips are the fifth of its parts.
  const skips = sql`${engine === "sqlite" ? sql`parts` : sql`cast(parts as json)`} ->> 4`;
  await sql`update pulse_scores set skips = coalesce(cast(${skips} as integer), 0)`.execute(db);
}
