import { setTimeout as sleep } from "node:timers/promises";
import type { Database, Queries } from "./database";

/** Longer than the interval at which a waiting writer tries again, so that it gets in. */
const PAUSE = 2;

/** A long job as many short transactions, since SQLite has one writer and votes must not wait. */
export async function writeInPieces<Piece>(
  db: Database,
  pieces: Iterable<Piece> | AsyncIterable<Piece>,
  write: (tx: Queries, piece: Piece) => Promise<unknown>
): Promise<void> {
  let restedAt = 0;
  for await (const piece of pieces) {
    // The time that went into making this piece counts as rest.
    if (performance.now() < restedAt) await sleep(restedAt - performance.now());
    await db.write((tx) => write(tx, piece));
    restedAt = performance.now() + PAUSE;
  }
}
