import type { Engine, Queries } from "../database";
import { addIndex, clusteredBy, required, withOwner, withVenue } from "./columns";

export async function addDeckTables(db: Queries, engine: Engine): Promise<void> {
  await db.schema
    .createTable("passes")
    .$call(withOwner)
    .$call(withVenue)
    .addColumn("created_at", "bigint", required)
    .addColumn("action_id", "text")
    .$call(clusteredBy(engine, "passes", ["user_key", "venue_key"]))
    .execute();
  await addIndex(db, "passes", "created_at");
}
