import {
  CompiledQuery,
  PostgresDialect,
  PostgresDriver,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type PostgresPoolClient,
} from "kysely";
import pg from "pg";
import { DatabaseUnavailable } from "./database";

/** Lost connections, exhausted resources, shutdowns, I/O errors, a standby, an ended transaction. */
const OUTAGE = /^(08|53|57|58|25006|25P03)/;

/** Times and counts fit a JavaScript number, yet pg returns 64-bit integers as strings. */
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

function unavailable(error: Error & { code?: string }): DatabaseUnavailable {
  return new DatabaseUnavailable(error.message || String(error.code));
}

export function createPool(connectionString: string, max: number): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    types,
    max,
    keepAlive: true,
    connectionTimeoutMillis: 8000,
    query_timeout: 30_000,
  });
  // A dropped connection fails the next query on it; left unheard, the event would end the process.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));
  return pool;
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

/** Kysely's dialect on a shared pool, which reports outages and may begin transactions its own way. */
export function postgresDialect(pool: pg.Pool, begin?: string): Dialect {
  const config = { pool: { connect: () => borrowClient(pool), end: async () => {} } };
  if (!begin) return new PostgresDialect(config);

  class Beginner extends PostgresDriver {
    override async beginTransaction(connection: DatabaseConnection): Promise<void> {
      await connection.executeQuery(CompiledQuery.raw(begin!));
    }
  }
  return Object.assign(new PostgresDialect(config), {
    createDriver: (): Driver => new Beginner(config),
  });
}
