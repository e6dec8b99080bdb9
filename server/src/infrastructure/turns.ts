import { setImmediate as letOthersRun } from "node:timers/promises";

/** A vote needs a dozen rounds of the event loop, and waits this many milliseconds in each. */
const TURN = 1;

/** `items.map`, for so many that other requests must get in between. */
export async function mapInTurns<Item, Result>(
  items: readonly Item[],
  map: (item: Item, index: number) => Result
): Promise<Result[]> {
  const results: Result[] = [];
  let turnEnds = performance.now() + TURN;
  for (const item of items) {
    if (performance.now() > turnEnds) {
      await letOthersRun();
      turnEnds = performance.now() + TURN;
    }
    results.push(map(item, results.length));
  }
  return results;
}
