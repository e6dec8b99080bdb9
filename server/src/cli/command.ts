import { Command } from "commander";
import { ensureSample } from "../catalogue/sample";
import { systemClock } from "../infrastructure/clock";
import { openDatabase } from "../infrastructure/database/open";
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

/** Opens the database that the settings name, and closes it when `work` has ended. */
export async function withContext<T>(
  { sample: isSample = false }: DatabaseOptions,
  work: (ctx: Context) => Promise<T>
): Promise<T> {
  const settings = readSettings(process.env);
  const log = createLog(settings.LOG_LEVEL);
  if (isSample) await ensureSample(settings, log, systemClock.now());
  const db = await openDatabase(settings, isSample);
  try {
    return await work(await createContext({ db, clock: systemClock, settings, log, isSample }));
  } finally {
    await db.close();
  }
}
