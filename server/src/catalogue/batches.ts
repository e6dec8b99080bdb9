import { setTimeout as sleep } from "node:timers/promises";
import { inChunks } from "../infrastructure/collections";
import type { Database, Queries } from "../infrastructure/database/database";
import { changeCatalogue } from "../services/guide/catalogue-changes";
import { VENUES_PER_WRITE } from "./limits";

/** SQLite keeps no queue of writers: without a gap, a server's votes would wait for the whole import. */
const GAP_MS = 5;

export async function writeVenuesInBatches<Item>(
  db: Database,
  items: readonly Item[],
  write: (tx: Queries, batch: Item[], revision: number) => Promise<void>,
  onProgress?: (done: number, total: number) => void
): Promise<void> {
  let done = 0;
  for (const batch of inChunks(items, VENUES_PER_WRITE)) {
    await changeCatalogue(db, (tx, revision) => write(tx, batch, revision));
    onProgress?.((done += batch.length), items.length);
    await sleep(GAP_MS);
  }
}
