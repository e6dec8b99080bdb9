import {
  EVENT_POINTS,
  shareInView,
  TREND,
  weighEvents,
  type UserSignals,
  type View,
} from "./pulse";
import { MIN_VOTERS, TOP_SIZE } from "./ranking";
import { DAY } from "./time";
import { rounded, VISIT_BONUS } from "./weight";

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

/** A check-in, and the save that it doubles. In a quiet list that is often over half of a score. */
const MOST_FROM_ONE_VISIT = EVENT_POINTS.checkin + VISIT_BONUS.factor * EVENT_POINTS.save;

export function dominatesScore(points: number, score: number): boolean {
  return points > score / 2 && points > MOST_FROM_ONE_VISIT;
}

/** A score or a part of one, and the number of users behind it. */
export interface Share {
  points: number;
  users: number;
}

/** What these users had given a venue by the given time. */
export function pointsGiven(
  users: readonly UserSignals[],
  venue: number,
  view: View,
  time: number
): Share {
  let points = 0;
  const givers = new Set<UserSignals>();
  for (const user of users) {
    weighEvents(user, time, (where, kind, weight, at) => {
      const share = where === venue && at <= time ? shareInView(view, time - at) : 0;
      if (share > 0) givers.add(user);
      points += EVENT_POINTS[kind] * weight * share;
    });
  }
  return { points: rounded(points), users: givers.size };
}

/** The rank that a score would have among the others of its list, if it is in the Top 10. */
export function topRank({ points, users }: Share, rivalScores: readonly number[]): number | null {
  const score = rounded(points);
  const rank = 1 + rivalScores.filter((rival) => rival > score).length;
  return users >= MIN_VOTERS && score > 0 && rank <= TOP_SIZE ? rank : null;
}
