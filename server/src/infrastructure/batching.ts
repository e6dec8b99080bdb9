import DataLoader from "dataloader";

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
