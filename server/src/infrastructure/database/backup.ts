import { existsSync } from "node:fs";
import { mkdtemp, open, readdir, rename, rm } from "node:fs/promises";
import { dirname, join } from "node:path";
import BetterSqlite from "better-sqlite3";

export function openExisting(file: string): BetterSqlite.Database {
  if (!existsSync(file)) throw new Error(`There is no database at ${file}. Check PULSE_DATA_DIR.`);
  return new BetterSqlite(file, { fileMustExist: true });
}

export interface Contents {
  venues: number;
  users: number;
}

const COUNT =
  "select (select count(*) from venues) as venues, (select count(*) from profiles) as users";

export const contentsOf = (source: BetterSqlite.Database): Contents =>
  source.prepare<[], Contents>(COUNT).get()!;

const SCRATCH = ".pulse-backup-";

/** Throws while another process holds the folder. A killed one has let go. */
const hold = (scratch: string): BetterSqlite.Database =>
  new BetterSqlite(join(scratch, "lock"), { timeout: 0 }).exec("begin immediate");

/** A killed backup leaves its draft, with e-mail addresses in it. */
async function clearRemains(folder: string): Promise<void> {
  for (const name of (await readdir(folder)).filter((one) => one.startsWith(SCRATCH))) {
    try {
      hold(join(folder, name)).close();
    } catch {
      continue;
    }
    await rm(join(folder, name), { recursive: true, force: true });
  }
}

/** Copies one moment of the database, unmigrated, while servers go on. `target` is whole or absent. */
export async function backUp(file: string, target: string): Promise<Contents> {
  if (existsSync(target)) throw new Error(`${target} already exists. Name a new file.`);
  if (!existsSync(dirname(target))) throw new Error(`There is no folder ${dirname(target)}.`);
  const source = openExisting(file);
  await clearRemains(dirname(target));
  const scratch = await mkdtemp(join(dirname(target), SCRATCH));
  const holder = hold(scratch);
  try {
    const draft = join(scratch, "pulse.db");
    source.prepare("vacuum into ?").run(draft);
    const handle = await open(draft, "r+");
    await handle.chmod(0o600);
    await handle.sync().finally(() => handle.close());
    await rename(draft, target);
    return contentsOf(source);
  } finally {
    source.close();
    holder.close();
    await rm(scratch, { recursive: true, force: true });
  }
}
