import { appendFileSync, existsSync, mkdirSync, statSync } from "node:fs";
import { dirname } from "node:path";
import BetterSqlite from "better-sqlite3";
import { Kysely } from "kysely";
import pLimit from "p-limit";
import { DatabaseUnavailable, type Database, type Write } from "./database";
import { beginWriting, reportingOutages, sqliteDialect, type Connection } from "./sqlite-driver";
import type { Tables } from "./tables";

const LARGEST_LOG_PAGES = 16_000;

function connectWriter(file: string): Connection {
  const connection = new BetterSqlite(file, { fileMustExist: true });
  connection.pragma("journal_mode = WAL");
  // In WAL mode the default syncs only at checkpoints, and a power cut would lose answered writes.
  connection.pragma("synchronous = FULL");
  // Only a backstop for a server, whose checkpoints run in the background.
  connection.pragma(`wal_autocheckpoint = ${LARGEST_LOG_PAGES}`);
  connection.pragma("secure_delete = ON");
  // A statement that writes many rows would otherwise spill its undo journal to a temporary file.
  connection.pragma("temp_store = MEMORY");
  connection.pragma("busy_timeout = 0");
  return connection;
}

/** A write gives up on a database that another process holds after `patience` milliseconds. */
export function openSqlite(file: string, patience: number): Database {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  // It will hold e-mail addresses, and SQLite would make it readable by every user of the machine.
  if (!existsSync(file)) appendFileSync(file, "", { mode: 0o600 });
  const reader = reportingOutages(() => new BetterSqlite(file));
  const { ino } = statSync(file);
  const beginReading = async (connection: Connection) => connection.exec("begin");

  const read = new Kysely<Tables>({ dialect: sqliteDialect(() => reader, beginReading) });
  const snapshots = new Kysely<Tables>({
    dialect: sqliteDialect(() => new BetterSqlite(file, { fileMustExist: true }), beginReading),
  });
  let deadline = Infinity;
  const writer = new Kysely<Tables>({
    dialect: sqliteDialect(
      () => connectWriter(file),
      (connection) => beginWriting(connection, deadline)
    ),
  });

  const inOrder = pLimit(1);
  const write: Write = async (work) => {
    // SQLite would go on writing to a deleted file, and all of it would vanish at the next start.
    if (statSync(file, { throwIfNoEntry: false })?.ino !== ino) {
      throw new DatabaseUnavailable("its file was moved or deleted");
    }
    // Counted from now, or each write in the queue would add its own wait to those behind it.
    const ownDeadline = performance.now() + patience;
    return inOrder(() => {
      deadline = ownDeadline;
      return writer.transaction().execute(work);
    });
  };

  return {
    engine: "sqlite",
    lanes: 1,
    read,
    writer,
    write,
    snapshot: (work) => snapshots.transaction().execute(work),
    lock: async () => {},
    async exclusively(name, work) {
      const holder = new BetterSqlite(`${file}.${name}.lock`, { timeout: 0 });
      try {
        await beginWriting(holder, Infinity);
        return await work();
      } finally {
        holder.close();
      }
    },
    async close() {
      await Promise.all([read.destroy(), snapshots.destroy()]);
      reader.close();
      await writer.destroy();
    },
  };
}
