import { join } from "node:path";
import type { Settings } from "../settings";
import type { Database } from "./database";
import { migrate } from "./migrate";
import { openPostgres } from "./postgres";
import { openSqlite } from "./sqlite";

export function embeddedFile(settings: Settings, isSample: boolean): string {
  return join(settings.PULSE_DATA_DIR, isSample ? "sample.db" : "pulse.db");
}

/** Opens the database that the settings name and brings it up to date. The sample is always embedded. */
export async function openDatabase(settings: Settings, isSample: boolean): Promise<Database> {
  const db =
    settings.DATABASE_URL && !isSample
      ? openPostgres(settings.DATABASE_URL)
      : openSqlite(embeddedFile(settings, isSample));
  try {
    await migrate(db);
    // A restored backup enters WAL mode at its first write, which any long read would then block.
    await db.write(async () => {});
    return db;
  } catch (error) {
    await db.close();
    throw error;
  }
}
