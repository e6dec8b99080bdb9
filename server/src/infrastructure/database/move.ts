import { existsSync } from "node:fs";
import type BetterSqlite from "better-sqlite3";
import { sql, type Kysely } from "kysely";
import { inChunks } from "../collections";
import { contentsOf, openExisting } from "./backup";
import type { Database, Queries } from "./database";
import { MIGRATION_TABLE } from "./migrate";
import { isMarked, markAsMoved, markAsMoving } from "./moved";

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

async function isUsed(db: Queries): Promise<boolean> {
  const meta = await db.selectFrom("meta").selectAll().executeTakeFirstOrThrow();
  const person = await db.selectFrom("profiles").select("key").limit(1).executeTakeFirst();
  return person !== undefined || meta.catalogue_revision > 0;
}

/** Serving an empty PostgreSQL would sign everybody out, and any use of it bars the move. */
export async function refuseIfLeftBehind(file: string, postgres: Database): Promise<void> {
  if (!existsSync(file) || (await isUsed(postgres.read))) return;
  const source = openExisting(file);
  const { venues, users } = contentsOf(source);
  source.close();
  if (venues + users === 0) return;
  throw new Error(
    `The database at DATABASE_URL is empty, and ${file} is not. Run move-to-postgres, or to start empty, move that file away.`
  );
}

/** Whether a move that was cut off had been committed. Its mark has kept the file as it was. */
async function hasArrived(source: BetterSqlite.Database, tx: Queries): Promise<boolean> {
  const { database_id } = await tx.selectFrom("meta").selectAll().executeTakeFirstOrThrow();
  const ownId = source.prepare("select database_id from meta").pluck().get();
  return isMarked(source.name) && database_id === ownId;
}

async function copyTable(source: BetterSqlite.Database, tx: Queries, table: string) {
  const target = tx as unknown as Kysely<Record<string, Row>>;
  const rows = source.prepare<[], Row>(`select * from "${table}"`).iterate();
  for (const chunk of inChunks(rows, ROWS_PER_STATEMENT)) {
    await target.insertInto(table).values(chunk).execute();
  }
}

async function copyAll(source: BetterSqlite.Database, tx: Queries): Promise<void> {
  if (await isUsed(tx)) {
    throw new Error("The database at DATABASE_URL is already in use. Give an empty one.");
  }
  // In the order of creation, so that each table comes after those it refers to.
  const tables = source
    .prepare<[], string>("select name from sqlite_schema where type = 'table' order by rowid")
    .pluck()
    .all()
    .filter((name) => !name.startsWith("sqlite_") && !name.startsWith(MIGRATION_TABLE));
  const sequences = source
    .prepare<[], { name: string; seq: number }>("select * from sqlite_sequence where seq > 0")
    .all();

  for (const table of tables.toReversed()) await sql`delete from ${sql.table(table)}`.execute(tx);
  for (const table of tables) await copyTable(source, tx, table);
  for (const { name, seq } of sequences) {
    await sql`select setval(pg_get_serial_sequence(${name}, 'key'), ${seq})`.execute(tx);
  }
  await sql`analyze`.execute(tx);
}

/** Copies all of an up-to-date embedded database into an unused PostgreSQL one, or nothing. */
export async function moveToPostgres(file: string, target: Database): Promise<void> {
  const source = openExisting(file);
  try {
    takeOver(source);
    await target.write(async (tx) => {
      // The commit of a move that was cut off may still be under way.
      await sql`lock table meta in exclusive mode`.execute(tx);
      if (!(await hasArrived(source, tx))) await copyAll(source, tx);
      // Before the commit, so that no crash can leave both databases open to writes.
      markAsMoving(file);
    });
    markAsMoved(file);
  } finally {
    source.close();
  }
}
