import type BetterSqlite from "better-sqlite3";
import { sql, type Kysely } from "kysely";
import { inChunks } from "../collections";
import { openExisting } from "./backup";
import type { Database, Queries } from "./database";
import { MIGRATION_TABLE } from "./migrate";
import { markAsMoved } from "./moved";

type Row = Record<string, unknown>;

/** Few enough that a statement full of photos stays small. */
const ROWS_PER_STATEMENT = 200;

/** Keeps every other process out, since a write that came after the copy would be left behind. */
function takeOver(source: BetterSqlite.Database): void {
  try {
    source.pragma("busy_timeout = 0");
    source.pragma("locking_mode = EXCLUSIVE");
    source.exec("begin exclusive");
  } catch (cause) {
    throw new Error("The embedded database is in use. Stop the server first.", { cause });
  }
}

async function refuseIfUsed(tx: Queries): Promise<void> {
  const meta = await tx.selectFrom("meta").selectAll().forUpdate().executeTakeFirstOrThrow();
  const person = await tx.selectFrom("profiles").select("key").limit(1).executeTakeFirst();
  if (person || meta.catalogue_revision > 0) {
    throw new Error("The database at DATABASE_URL is already in use. Give an empty one.");
  }
}

async function copyTable(source: BetterSqlite.Database, tx: Queries, table: string) {
  const target = tx as unknown as Kysely<Record<string, Row>>;
  const rows = source.prepare<[], Row>(`select * from "${table}"`).iterate();
  for (const chunk of inChunks(rows, ROWS_PER_STATEMENT)) {
    await target.insertInto(table).values(chunk).execute();
  }
}

/** Copies all of an up-to-date embedded database into an unused PostgreSQL one, or nothing. */
export async function moveToPostgres(file: string, target: Database): Promise<void> {
  const source = openExisting(file);
  try {
    takeOver(source);
    // In the order of creation, so that each table comes after those it refers to.
    const tables = source
      .prepare<[], string>("select name from sqlite_schema where type = 'table' order by rowid")
      .pluck()
      .all()
      .filter((name) => !name.startsWith("sqlite_") && !name.startsWith(MIGRATION_TABLE));
    const sequences = source
      .prepare<[], { name: string; seq: number }>("select * from sqlite_sequence where seq > 0")
      .all();

    await target.write(async (tx) => {
      await refuseIfUsed(tx);
      for (const table of tables.toReversed()) {
        await sql`delete from ${sql.table(table)}`.execute(tx);
      }
      for (const table of tables) await copyTable(source, tx, table);
      for (const { name, seq } of sequences) {
        await sql`select setval(pg_get_serial_sequence(${name}, 'key'), ${seq})`.execute(tx);
      }
      await sql`analyze`.execute(tx);
      // Before the commit, so that no crash can leave both databases open to writes.
      markAsMoved(file);
    });
  } finally {
    source.close();
  }
}
