/** Runs the tasks given to it one after another. A failed one does not hold up the next. */
export function createQueue(): <T>(task: () => Promise<T>) => Promise<T> {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const run = last.then(task);
    last = run.catch(() => undefined);
    return run;
  };
}

/** Never runs twice at once. All calls made during a run share one more run after it. */
export function coalesced<T>(task: () => Promise<T>): () => Promise<T> {
  const queue = createQueue();
  let waiting: Promise<T> | null = null;
  return () =>
    (waiting ??= queue(() => {
      waiting = null;
      return task();
    }));
}
