import { createReadStream, fsyncSync, openSync } from "node:fs";
import { finished } from "node:stream/promises";
import { setTimeout as sleep } from "node:timers/promises";
import BetterSqlite from "better-sqlite3";
import { canTellPages, zeroSpareRoom, type Layout } from "./spare-room";
import { beginWriting, type Connection } from "./sqlite-driver";

const TRIES = 100;
const BETWEEN_TRIES = 150;
const LOCK_PATIENCE = 10_000;

const LAYOUT = "select * from pragma_page_size, pragma_page_count, pragma_auto_vacuum";

/** Both steps take a moment without a long read. Writers wait meanwhile, so each try is brief. */
async function succeeds(attempt: () => boolean | Promise<boolean>): Promise<boolean> {
  for (let tries = 0; tries < TRIES; tries++) {
    if (await attempt()) return true;
    await sleep(BETWEEN_TRIES);
  }
  return false;
}

/** Whether all of the log has reached the file. */
function checkpoint(copier: Connection, mode: "PASSIVE" | "TRUNCATE"): boolean {
  const { busy, log, checkpointed } = copier
    .prepare<[], Record<string, number>>(`pragma wal_checkpoint(${mode})`)
    .get()!;
  return busy === 0 && log === checkpointed;
}

/**
 * With the write lock held and nothing left in the log, no process writes to the file. It is one
 * pass under one lock, since SQLite renumbers pages, which would carry a copy to where it has been.
 */
async function clearPages(holder: Connection, copier: Connection, descriptor: number) {
  if (!checkpoint(copier, "PASSIVE")) return false;
  await beginWriting(holder, performance.now() + LOCK_PATIENCE);
  const isStill = checkpoint(copier, "PASSIVE");
  if (isStill) {
    zeroSpareRoom(descriptor, holder.prepare<[], Layout>(LAYOUT).get()!);
    // Any commit makes other connections drop the pages that they hold, and would write back.
    holder.pragma(`user_version = ${holder.pragma("user_version", { simple: true })}`);
  }
  holder.exec("commit");
  return isStill;
}

/**
 * Removes the copies of deleted rows from the file and its log. Gives false if a long read kept it
 * from that. It blocks its thread and leaves the file open, so it is for a command that soon ends.
 */
export async function wipeDeletedRows(file: string): Promise<boolean> {
  const holder = new BetterSqlite(file, { fileMustExist: true, timeout: 0 });
  const copier = new BetterSqlite(file, { fileMustExist: true, timeout: 50 });
  try {
    copier.pragma("synchronous = FULL");
    if (canTellPages(copier.prepare<[], Layout>(LAYOUT).get()!)) {
      // Closing it would drop the locks that this process's connections have on the file.
      const descriptor = openSync(file, "r+");
      // Read ahead, so that writers wait for memory and not for the disk.
      await finished(createReadStream(file, { fd: descriptor, autoClose: false }).resume());
      if (!(await succeeds(() => clearPages(holder, copier, descriptor)))) return false;
      fsyncSync(descriptor);
    } else {
      copier.exec("vacuum");
    }
    return await succeeds(() => checkpoint(copier, "PASSIVE") && checkpoint(copier, "TRUNCATE"));
  } finally {
    holder.close();
    copier.close();
  }
}
