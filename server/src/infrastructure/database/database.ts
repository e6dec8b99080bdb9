import type { Kysely } from "kysely";
import type { Tables } from "./tables";

export type Engine = "sqlite" | "postgres";

/** Something to query: the database itself, or a transaction on it. */
export type Queries = Kysely<Tables>;

export type Write = <T>(work: (tx: Queries) => Promise<T>) => Promise<T>;

/** All that differs between SQLite and PostgreSQL lies behind this. */
export interface Database {
  engine: Engine;
  /** For reads outside a transaction. It never waits for a writer. */
  read: Queries;
  /**
   * One transaction, on disk before it resolves. `work` may run again if it meets a lock, so it
   * must have no effect outside the database, and must not call `write` itself.
   */
  write: Write;
  /** How many batches of writes are worth running at once. */
  lanes: number;
  /** Where rows are locked singly: a `write` that fails with `RowsLocked` rather than wait long. */
  writeUnlessLocked?: Write;
  /** Reads that all see one moment, while writers go on. */
  snapshot<T>(work: (tx: Queries) => Promise<T>): Promise<T>;
  /** Makes other transactions that lock one of these names wait until `tx` ends. */
  lock(tx: Queries, names: readonly string[]): Promise<void>;
  /** Runs `work` while no other process does so under this name. A killed holder lets go. */
  exclusively<T>(name: string, work: () => Promise<T>): Promise<T>;
  /** For the migrator alone, which opens its own transaction. */
  writer: Queries;
  close(): Promise<void>;
}

/** The database cannot be reached or written just now. Trying again later may work. */
export class DatabaseUnavailable extends Error {
  override name = "DatabaseUnavailable";

  constructor(detail: string) {
    super(`The database is unavailable: ${detail}`);
  }
}

export class RowsLocked extends DatabaseUnavailable {
  constructor() {
    super("another transaction holds the rows");
  }
}
