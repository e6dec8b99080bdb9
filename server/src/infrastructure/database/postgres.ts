import { setTimeout as sleep } from "node:timers/promises";
import { Kysely, sql } from "kysely";
import pLimit from "p-limit";
import pg from "pg";
import { RowsLocked, type Database, type Queries, type Write } from "./database";
import { createPool, postgresDialect } from "./postgres-driver";
import type { Tables } from "./tables";

const CONNECTIONS = 10;
/** Only so many connections ever wait long for a lock, which leaves the rest to everyone else. */
const WAITING_CONNECTIONS = 3;
const BRIEF_LOCK_WAIT = 150;
/** PostgreSQL ends a transaction whose process has been silent so long, which frees its locks. */
const FROZEN_AFTER = 5000;

/** At the default page cost, meant for spinning disks, a batch of keys scans whole small tables. */
const BEGIN_WRITE = `begin;
  set local random_page_cost = 1.1;
  set local lock_timeout = ${BRIEF_LOCK_WAIT};
  set local idle_in_transaction_session_timeout = ${FROZEN_AFTER}`;

/** A lock that did not come in time, and a deadlock. */
const LOCKED_OUT = ["55P03", "40P01"];

async function tryToHold(holder: Queries, name: string): Promise<boolean> {
  const { rows } = await sql<{ held: boolean }>`
    select pg_try_advisory_lock(hashtextextended(${name}, 1)) as held`.execute(holder);
  return rows[0]!.held;
}

/** A write gives up on locks that others hold after `patience` milliseconds. */
export function openPostgres(connectionString: string, patience: number): Database {
  const pool = createPool(connectionString, CONNECTIONS);
  const db = new Kysely<Tables>({ dialect: postgresDialect(pool) });
  const writes = new Kysely<Tables>({ dialect: postgresDialect(pool, BEGIN_WRITE) });
  const amongWaiters = pLimit(WAITING_CONNECTIONS);

  const writeUnlessLocked: Write = async (work) => {
    try {
      return await writes.transaction().execute(work);
    } catch (error) {
      const isLockedOut = error instanceof pg.DatabaseError && LOCKED_OUT.includes(error.code!);
      throw isLockedOut ? new RowsLocked() : error;
    }
  };

  const write: Write = async (work) => {
    const deadline = performance.now() + patience;
    const waiting = async (tx: Queries) => {
      const left = Math.max(BRIEF_LOCK_WAIT, Math.ceil(deadline - performance.now()));
      await sql`set local lock_timeout = ${sql.lit(left)}`.execute(tx);
      return work(tx);
    };
    for (let attempt = writeUnlessLocked(work); ;) {
      try {
        return await attempt;
      } catch (error) {
        if (!(error instanceof RowsLocked) || performance.now() >= deadline) throw error;
        attempt = amongWaiters(() => writeUnlessLocked(waiting));
      }
    }
  };

  return {
    engine: "postgres",
    // This process prepares one batch while PostgreSQL runs the other.
    lanes: 2,
    read: db,
    writer: db,
    write,
    writeUnlessLocked,
    snapshot: (work) => db.transaction().setIsolationLevel("repeatable read").execute(work),
    async lock(tx, names) {
      await sql`select take_locks(${names}::text[])`.execute(tx);
    },
    exclusively: (name, work) =>
      db.connection().execute(async (holder) => {
        while (!(await tryToHold(holder, name))) await sleep(50);
        try {
          return await work();
        } finally {
          await sql`select pg_advisory_unlock_all()`.execute(holder);
        }
      }),
    close: () => pool.end(),
  };
}
