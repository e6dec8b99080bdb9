import { statSync } from "node:fs";
import { setTimeout as sleep } from "node:timers/promises";
import BetterSqlite from "better-sqlite3";
import { reportingOutages, type Connection } from "./sqlite-driver";

/** Writers wait while a file is rebuilt, about two seconds at this size. */
const LARGEST_REBUILT = 256 * 2 ** 20;
const LOG_TRIES = 100;

/** It takes a moment without a reader. Writers wait meanwhile, so each try is brief. */
async function emptyLog(connection: Connection): Promise<boolean> {
  connection.pragma("busy_timeout = 50");
  for (let tries = 0; tries < LOG_TRIES; tries++) {
    connection.pragma("wal_checkpoint(PASSIVE)");
    if (connection.pragma("wal_checkpoint(TRUNCATE)", { simple: true }) === 0) return true;
    await sleep(150);
  }
  return false;
}

/**
 * SQLite zeroes a deleted row, but copies of it stay in the log, and now and then in the spare room
 * of a page that it once moved out of. This blocks its thread, so it is not for a server's process.
 * Gives false if a long read kept the log from being emptied.
 */
export async function wipeDeletedRows(file: string): Promise<boolean> {
  const connection = new BetterSqlite(file, { fileMustExist: true });
  try {
    connection.pragma("synchronous = FULL");
    connection.pragma("wal_autocheckpoint = 0");
    if (statSync(file).size <= LARGEST_REBUILT) reportingOutages(() => connection.exec("vacuum"));
    return await emptyLog(connection);
  } finally {
    connection.close();
  }
}
