import type { Database, Queries } from "./database";

/** A long job as many short transactions, since SQLite has one writer and votes must not wait. */
export async function writeInPieces<Piece>(
  db: Database,
  pieces: Iterable<Piece> | AsyncIterable<Piece>,
  write: (tx: Queries, piece: Piece) => Promise<unknown>
): Promise<void> {
  for await (const piece of pieces) await db.write((tx) => write(tx, piece));
}
