import { existsSync, rmSync } from "node:fs";
import { link, mkdir, mkdtemp, rm } from "node:fs/promises";
import { join } from "node:path";
import type { Database, Queries } from "../../infrastructure/database/database";
import { embeddedFile, openDatabase } from "../../infrastructure/database/open";
import type { Log } from "../../infrastructure/log";
import type { Settings } from "../../infrastructure/settings";

/** Runs every service in one transaction, which spares the sample thousands of waits for the disk. */
function within(db: Database, tx: Queries): Database {
  return { ...db, read: tx, write: (work) => work(tx), snapshot: (work) => work(tx) };
}

/** Builds the sample database if there is none: aside first, so that a killed build leaves no half. */
export async function ensureSample(settings: Settings, log: Log, now: number): Promise<void> {
  const file = embeddedFile(settings, true);
  if (existsSync(file)) return;
  // SQLite would apply a deleted sample's log to the new one.
  for (const ending of ["-wal", "-shm"]) rmSync(file + ending, { force: true });

  const { fillSample } = await import("./fill");
  await mkdir(settings.PULSE_DATA_DIR, { recursive: true, mode: 0o700 });
  const scratch = await mkdtemp(join(settings.PULSE_DATA_DIR, "building-"));
  const aside = { ...settings, PULSE_DATA_DIR: scratch };
  try {
    const db = await openDatabase(aside, true);
    await db
      .write((tx) => fillSample({ db: within(db, tx), settings, log }, now))
      .finally(() => db.close());
    // Unlike a rename, a link never replaces a sample that another process finished first.
    await link(embeddedFile(aside, true), file).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== "EEXIST") throw error;
    });
  } finally {
    await rm(scratch, { recursive: true });
  }
}
