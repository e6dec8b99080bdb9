import { existsSync } from "node:fs";
import { mkdtemp, open, rename, rm } from "node:fs/promises";
import { dirname, join } from "node:path";
import BetterSqlite from "better-sqlite3";
import { refuseIfMoved } from "./moved";

export function openExisting(file: string): BetterSqlite.Database {
  refuseIfMoved(file);
  if (!existsSync(file)) throw new Error(`There is no database at ${file}. Check PULSE_DATA_DIR.`);
  return new BetterSqlite(file, { fileMustExist: true });
}

export interface Contents {
  venues: number;
  users: number;
}

const COUNT =
  "select (select count(*) from venues) as venues, (select count(*) from profiles) as users";

/** Copies one moment of the database, unmigrated, while servers go on. `target` is whole or absent. */
export async function backUp(file: string, target: string): Promise<Contents> {
  if (existsSync(target)) throw new Error(`${target} already exists. Name a new file.`);
  if (!existsSync(dirname(target))) throw new Error(`There is no folder ${dirname(target)}.`);
  const source = openExisting(file);
  const scratch = await mkdtemp(join(dirname(target), ".pulse-backup-"));
  try {
    const draft = join(scratch, "pulse.db");
    source.prepare("vacuum into ?").run(draft);
    const handle = await open(draft, "r+");
    await handle.chmod(0o600);
    await handle.sync().finally(() => handle.close());
    await rename(draft, target);
    return source.prepare<[], Contents>(COUNT).get()!;
  } finally {
    source.close();
    await rm(scratch, { recursive: true });
  }
}
