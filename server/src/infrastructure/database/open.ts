import { join } from "node:path";
import { SECOND } from "@pulse/domain/rules/time";
import type { Settings } from "../settings";
import type { Database } from "./database";
import { migrate } from "./migrate";
import { openPostgres } from "./postgres";
import { openSqlite } from "./sqlite";

export function embeddedFile(settings: Settings, isSample: boolean): string {
  return join(settings.PULSE_DATA_DIR, isSample ? "sample.db" : "pulse.db");
}

/** Fit to print: it holds no password. */
export function whereIsDatabase(settings: Settings, isSample: boolean): string {
  if (!settings.DATABASE_URL || isSample) return embeddedFile(settings, isSample);
  return settings.DATABASE_URL.replace(/\/\/.*@/, "//").replace(/\?.*/, "");
}

/** A little less than a request may take, so that a write that is refused has also been given up. */
const patienceOf = (settings: Settings): number => 0.9 * settings.ANSWER_SECONDS * SECOND;

async function bringUpToDate(db: Database, onNew?: () => void): Promise<Database> {
  try {
    if (onNew && (await db.read.introspection.getTables()).length === 0) onNew();
    await migrate(db);
    // A restored backup enters WAL mode at its first write, which any long read would then block.
    await db.write(async () => {});
    return db;
  } catch (error) {
    await db.close();
    throw error;
  }
}

/** Opens the database that the settings name and brings it up to date. The sample is always embedded. */
export async function openDatabase(
  settings: Settings,
  isSample: boolean,
  onNew?: () => void
): Promise<Database> {
  const db =
    settings.DATABASE_URL && !isSample
      ? openPostgres(settings.DATABASE_URL, patienceOf(settings))
      : openSqlite(embeddedFile(settings, isSample), patienceOf(settings));
  return bringUpToDate(db, onNew);
}
