import { TREND } from "./pulse";
import { DAY } from "./time";

/** An identity is new for as long as its first vote can count in Trend. */
export const NEW_IDENTITY_AGE = TREND.windowDays * DAY;

/** Enough identities to get a venue ranked, all made within the window. */
const BURST = { identities: 5, window: DAY } as const;

/** Those of the identities that were made in a burst, oldest first. */
export function madeInBursts<T extends { created_at: number }>(identities: readonly T[]): T[] {
  const sorted = identities.toSorted((a, b) => a.created_at - b.created_at);
  const found = new Set<T>();
  sorted.forEach((first, index) => {
    const run = sorted.slice(index, index + BURST.identities);
    const isBurst =
      run.length === BURST.identities && run.at(-1)!.created_at - first.created_at <= BURST.window;
    if (isBurst) for (const identity of run) found.add(identity);
  });
  return [...found];
}

export function dominatesScore(points: number, score: number): boolean {
  return points > score / 2;
}
