import { Command } from "commander";
import { openExisting } from "../infrastructure/database/backup";
import { moveToPostgres } from "../infrastructure/database/move";
import { embeddedFile, openDatabase } from "../infrastructure/database/open";
import { readSettings } from "../infrastructure/settings";

export const moveCommand = new Command("move-to-postgres")
  .description("copy the whole embedded database into the empty PostgreSQL one at DATABASE_URL")
  .action(async () => {
    const settings = readSettings(process.env);
    if (!settings.DATABASE_URL) throw new Error("Set DATABASE_URL to the database to move into.");
    const file = embeddedFile(settings, false);
    openExisting(file).close();
    // Opening it migrates it, so that both sides have the same tables.
    await (await openDatabase({ ...settings, DATABASE_URL: undefined }, false)).close();

    const target = await openDatabase(settings, false);
    await moveToPostgres(file, target).finally(() => target.close());
    console.log(
      `Moved. Start the servers with DATABASE_URL set; ${file} is no longer used, and can be deleted.`
    );
  });
