import { setTimeout as sleep } from "node:timers/promises";
import { Kysely, PostgresDialect, sql, type PostgresPoolClient } from "kysely";
import pg from "pg";
import { DatabaseUnavailable, type Database, type Queries } from "./database";
import type { Tables } from "./tables";

/** Lost connections, exhausted resources, shutdowns, I/O errors and a read-only standby. */
const OUTAGE = /^(08|53|57|58|25006)/;
const DEADLOCK = "40P01";
const WRITE_TRIES = 4;

/** Times and counts fit a JavaScript number, yet pg returns 64-bit integers as strings. */
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

function unavailable(error: Error & { code?: string }): DatabaseUnavailable {
  return new DatabaseUnavailable(error.message || String(error.code));
}

async function borrowClient(pool: pg.Pool): Promise<PostgresPoolClient> {
  const client = await pool.connect().catch((error: Error) => Promise.reject(unavailable(error)));
  let outage: DatabaseUnavailable | undefined;
  const query = async (text: string, values: unknown[]) => {
    if (outage) throw outage;
    try {
      return await client.query(text, values);
    } catch (error) {
      if (error instanceof pg.DatabaseError && !OUTAGE.test(error.code ?? "")) throw error;
      outage = unavailable(error as Error);
      throw outage;
    }
  };
  return {
    query: query as unknown as PostgresPoolClient["query"],
    release: () => client.release(outage),
  };
}

export function openPostgres(connectionString: string): Database {
  const pool = new pg.Pool({
    connectionString,
    types,
    max: 10,
    keepAlive: true,
    connectionTimeoutMillis: 5000,
    query_timeout: 30_000,
  });
  // A dropped connection fails the next query on it; left unheard, the event would end the process.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({
      pool: { connect: () => borrowClient(pool), end: () => pool.end() },
    }),
  });

  const tryToHold = async (holder: Queries, name: string): Promise<boolean> => {
    const { rows } = await sql<{ held: boolean }>`
      select pg_try_advisory_lock(hashtextextended(${name}, 1)) as held`.execute(holder);
    return rows[0]!.held;
  };

  return {
    engine: "postgres",
    read: db,
    writer: db,
    async write(work) {
      for (let attempt = 1; ; attempt++) {
        try {
          return await db.transaction().execute(work);
        } catch (error) {
          if (!(error instanceof pg.DatabaseError && error.code === DEADLOCK)) throw error;
          if (attempt === WRITE_TRIES) throw unavailable(error);
        }
      }
    },
    snapshot: (work) => db.transaction().setIsolationLevel("repeatable read").execute(work),
    async lock(tx, names) {
      await sql`
        select pg_advisory_xact_lock(hashtextextended(name, 0))
        from unnest(${[...names].sort()}::text[]) as name`.execute(tx);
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
    close: () => db.destroy(),
  };
}
