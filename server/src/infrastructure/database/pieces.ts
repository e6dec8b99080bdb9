import { sql, type RawBuilder, type Selectable } from "kysely";
import type { Database, Queries } from "./database";
import type { Tables } from "./tables";

const ROWS_PER_PIECE = 1000;

/** A long job as many short transactions, since SQLite has one writer and votes must not wait. */
export async function writeInPieces<Piece>(
  db: Database,
  pieces: Iterable<Piece> | AsyncIterable<Piece>,
  write: (tx: Queries, piece: Piece) => Promise<unknown>
): Promise<void> {
  for await (const piece of pieces) await db.write((tx) => write(tx, piece));
}

export interface Removal<Table extends keyof Tables> {
  table: Table;
  where: RawBuilder<unknown>;
  /** It stops when no more than this many are left. */
  leaving?: number;
  /** Runs first in each transaction. */
  lock?: (tx: Queries) => Promise<unknown>;
  /** Is given each piece's rows, in the transaction that deletes them. */
  onRows?: (tx: Queries, rows: Selectable<Tables[Table]>[]) => Promise<unknown>;
}

export function deleteInPieces<Table extends keyof Tables>(
  db: Database,
  { table, where, leaving = 0, lock, onRows }: Removal<Table>
): Promise<void> {
  const matching = sql`from ${sql.table(table)} where ${where}`;
  const [limit, returning] = [
    sql.raw(`limit ${ROWS_PER_PIECE}`),
    sql.raw(onRows ? "returning *" : ""),
  ];
  const deletion =
    db.engine === "sqlite"
      ? sql`delete ${matching} ${returning} ${limit}`
      : sql`delete from ${sql.table(table)}
          where ctid = any(array(select ctid ${matching} ${limit} for update)) ${returning}`;
  const oneMore = sql`select 1 ${matching} limit 1 offset ${sql.lit(leaving)}`;

  async function* pieces() {
    while ((await oneMore.execute(db.read)).rows.length > 0) yield deletion;
  }
  return writeInPieces(db, pieces(), async (tx, piece) => {
    await lock?.(tx);
    const { rows } = await piece.execute(tx);
    await onRows?.(tx, rows as Selectable<Tables[Table]>[]);
  });
}
