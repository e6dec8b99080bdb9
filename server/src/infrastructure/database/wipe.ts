// Both of these block their thread, so they are for a command and not for a server.
import { setTimeout as sleep } from "node:timers/promises";
import BetterSqlite from "better-sqlite3";

/** Writers wait while a checkpoint waits for readers, so it makes many brief tries. */
const CHECKPOINT = { tries: 100, patience: 50, pause: 150 };

/** `secure_delete` zeroes a deleted row, but the file and its log keep older copies of its page. */
export async function emptyLog(file: string): Promise<void> {
  const connection = new BetterSqlite(file, { fileMustExist: true, timeout: CHECKPOINT.patience });
  try {
    for (let tries = 0; tries < CHECKPOINT.tries; tries++) {
      const isBusy = connection.pragma("wal_checkpoint(TRUNCATE)", { simple: true });
      if (!isBusy) return;
      await sleep(CHECKPOINT.pause);
    }
    throw new Error("a long read holds the log");
  } finally {
    connection.close();
  }
}

/** Rebuilds the file, without the stray copy that a row can leave when it moves to another page. */
export function vacuum(file: string): void {
  const connection = new BetterSqlite(file, { fileMustExist: true });
  try {
    // In memory it would take more than the size of the file.
    connection.pragma("temp_store = FILE");
    connection.exec("vacuum");
  } finally {
    connection.close();
  }
}
