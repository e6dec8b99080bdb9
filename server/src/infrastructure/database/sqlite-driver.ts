import { setTimeout as sleep } from "node:timers/promises";
import BetterSqlite from "better-sqlite3";
import {
  SqliteAdapter,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type Dialect,
  type SelectModifierNode,
  type SqliteStatement,
} from "kysely";
import { LRUCache } from "lru-cache";
import { zipObject } from "../collections";
import { DatabaseUnavailable } from "./database";

export type Connection = BetterSqlite.Database;

const OUTAGE = /^SQLITE_(FULL|IOERR|BUSY|CANTOPEN|READONLY|CORRUPT|NOTADB|PROTOCOL)/;

export function reportingOutages<T>(work: () => T): T {
  try {
    return work();
  } catch (error) {
    const isOutage = error instanceof BetterSqlite.SqliteError && OUTAGE.test(error.code);
    throw isOutage ? new DatabaseUnavailable(error.message) : error;
  }
}

/** Waits for the write lock between tries: SQLite's own waiting would block the thread. */
export async function beginWriting(connection: Connection, deadline: number): Promise<void> {
  const started = performance.now();
  for (;;) {
    try {
      connection.exec("begin immediate");
      return;
    } catch (error) {
      const now = performance.now();
      const isBusy =
        error instanceof BetterSqlite.SqliteError && error.code.startsWith("SQLITE_BUSY");
      if (!isBusy || now > deadline) {
        return reportingOutages(() => {
          throw error;
        });
      }
      await sleep(now - started < 1000 ? 1 : 20);
    }
  }
}

/** A writer holds the whole database, so `for update` has nothing to add and is left out. */
class Compiler extends SqliteQueryCompiler {
  protected override visitSelectModifier(node: SelectModifierNode): void {
    if (node.modifier === "Distinct") super.visitSelectModifier(node);
  }
}

class Adapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/** Making the objects here takes half as long as the library's own way. */
function readRows(statement: BetterSqlite.Statement, values: readonly unknown[]): object[] {
  const rows = statement.raw().all(values) as object[];
  if (rows.length === 0) return rows;
  const names = statement.columns().map(({ name }) => name);
  // In place, so that a long answer is not in memory twice.
  rows.forEach((cells, index) => (rows[index] = zipObject(names, cells as unknown[])));
  return rows;
}

/** Kysely's dialect with cached statements and a chosen way to begin a transaction. */
export function sqliteDialect(
  connect: () => Connection,
  begin: (connection: Connection) => Promise<unknown>
): Dialect {
  let connection: Connection;
  const statements = new LRUCache<string, SqliteStatement>({
    maxSize: 1_000_000,
    sizeCalculation: (_, sql) => sql.length + 500,
    memoMethod: (sql) => {
      const statement = reportingOutages(() => connection.prepare(sql));
      return {
        reader: statement.reader,
        all: (values) => reportingOutages(() => readRows(statement, values)),
        run: (values) => reportingOutages(() => statement.run(values)),
        iterate: (values) => statement.raw(false).iterate(values),
      };
    },
  });
  const database = async () => {
    connection = reportingOutages(connect);
    return { prepare: (sql: string) => statements.memo(sql), close: () => connection.close() };
  };

  class Driver extends SqliteDriver {
    override async beginTransaction(): Promise<void> {
      await begin(connection);
    }

    override async rollbackTransaction(): Promise<void> {
      // After a full disk, SQLite has already rolled back by itself.
      if (connection.inTransaction) connection.exec("rollback");
    }
  }

  return {
    createDriver: () => new Driver({ database }),
    createQueryCompiler: () => new Compiler(),
    createAdapter: () => new Adapter(),
    createIntrospector: (db) => new SqliteIntrospector(db),
  };
}
