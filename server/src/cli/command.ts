import { existsSync } from "node:fs";
import { Command } from "commander";
import { ensureSample } from "../catalogue/sample";
import { systemClock } from "../infrastructure/clock";
import { refuseIfLeftBehind } from "../infrastructure/database/move";
import { refuseIfMoved } from "../infrastructure/database/moved";
import { embeddedFile, openDatabase, whereIsDatabase } from "../infrastructure/database/open";
import { createLog } from "../infrastructure/log";
import { readSettings } from "../infrastructure/settings";
import { createContext, type Context } from "../services/context";

export interface DatabaseOptions {
  sample?: boolean;
}

/** A command that works on a database, and so takes `--sample`. */
export function databaseCommand(name: string): Command {
  return new Command(name).option("--sample", "work on the sample database of invented venues");
}

/**
 * Opens the database that the settings name, and closes it when `work` has ended. If it had to be
 * made, which may mean a forgotten setting, that is said at the end or when `work` asks for it.
 */
export async function withContext<T>(
  { sample: isSample = false }: DatabaseOptions,
  work: (ctx: Context, sayIfNew: () => void) => Promise<T>
): Promise<T> {
  const settings = readSettings(process.env);
  const log = createLog(settings.LOG_LEVEL);
  const file = embeddedFile(settings, isSample);
  if (!settings.DATABASE_URL) refuseIfMoved(file);
  let isNew = isSample && !existsSync(file);
  if (isSample) await ensureSample(settings, log, systemClock.now());
  const db = await openDatabase(settings, isSample, () => (isNew = true));
  const news = `Made a new database at ${whereIsDatabase(settings, isSample)}.`;
  const sayIfNew = () => {
    if (isNew) console.error(news);
    isNew = false;
  };
  try {
    if (db.engine === "postgres") await refuseIfLeftBehind(file, db);
    const ctx = await createContext({ db, clock: systemClock, settings, log, isSample });
    const result = await work(ctx, sayIfNew);
    sayIfNew();
    return result;
  } catch (cause) {
    throw isNew ? new Error(`${(cause as Error).message} (${news})`, { cause }) : cause;
  } finally {
    await db.close();
  }
}
