import DataLoader from "dataloader";
import { RowsLocked, type Database, type Write } from "./database/database";

const LARGEST_BATCH = 500;

/**
 * Serves concurrent callers with one piece of work, such as one query or one synced commit.
 * Whoever arrives while a batch runs joins the next, so nobody gets an answer older than their call.
 * An `Error` among the results fails that caller alone.
 */
export function batched<Item, Result>(
  work: (items: readonly Item[]) => Promise<(Result | Error)[]>
): (item: Item) => Promise<Result> {
  let running: Promise<unknown> = Promise.resolve();
  const loader = new DataLoader<Item, Result>(
    (items) => {
      // The loader dispatches an overfull batch as several at once.
      const results = running.then(() => work(items));
      running = results.catch(() => {});
      return results;
    },
    {
      cache: false,
      maxBatchSize: LARGEST_BATCH,
      batchScheduleFn: (dispatch) => void running.then(() => setImmediate(dispatch)),
    }
  );
  return (item) => loader.load(item);
}

/**
 * Like `batched`, for work that makes one transaction with the `write` that it is given. A user's
 * items keep to one lane, and so to their order. A batch that meets a lock steps aside and goes on
 * item by item, so that only the lock's own user waits.
 */
export function batchedWrites<Item, Result>(
  db: Database,
  userKeyOf: (item: Item) => number,
  work: (items: readonly Item[], write: Write) => Promise<(Result | Error)[]>
): (item: Item) => Promise<Result> {
  const lanes = Array.from({ length: db.lanes }, () =>
    batched((items: readonly Item[]) => work(items, db.writeUnlessLocked ?? db.write))
  );
  return (item) =>
    lanes[userKeyOf(item) % lanes.length]!(item).catch(async (error) => {
      if (!(error instanceof RowsLocked)) throw error;
      const [result] = await work([item], db.write);
      if (result instanceof Error) throw result;
      return result!;
    });
}
