import { resolve } from "node:path";
import { backUp } from "../infrastructure/database/backup";
import { refuseIfMoved } from "../infrastructure/database/moved";
import { embeddedFile } from "../infrastructure/database/open";
import { readSettings } from "../infrastructure/settings";
import { databaseCommand, withContext, type DatabaseOptions } from "./command";

export const backupCommand = databaseCommand("backup")
  .description("write a consistent copy of the embedded database, also while a server runs")
  .argument("<file>", "the new file to write")
  .action(async (file: string, { sample = false }: DatabaseOptions) => {
    const settings = readSettings(process.env);
    if (settings.DATABASE_URL && !sample) {
      throw new Error("DATABASE_URL is set: back PostgreSQL up with pg_dump.");
    }
    if (sample) await withContext({ sample }, async () => {});
    const source = embeddedFile(settings, sample);
    refuseIfMoved(source);
    const { venues, users } = await backUp(source, resolve(file));
    console.log(`Wrote ${file}, a copy of ${source} (venues: ${venues}, users: ${users}).`);
  });
