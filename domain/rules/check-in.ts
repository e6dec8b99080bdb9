import { distanceMetres, type Point } from "./geo";
import { DAY, HOUR } from "./time";

export const CHECK_IN = {
  maxDistanceM: 150,
  worstAccuracyM: 100,
  cooldown: 12 * HOUR,
  maxSpeedKmh: 200,
} as const;

/** Enough for a weekly regular to count in full. */
export const COUNTED_CHECK_INS = { most: 5, window: 30 * DAY } as const;

export interface CheckInAttempt {
  distanceM: number;
  accuracyM: number | null;
  isMocked: boolean;
  /** This user's latest check-in at the venue. */
  previousAt: number | null;
  now: number;
}

export type CheckInRefusal = "low_accuracy" | "too_far" | "too_soon";

export function isInCooldown(previousAt: number, at: number): boolean {
  return at - previousAt < CHECK_IN.cooldown;
}

export function checkInRefusal(attempt: CheckInAttempt): CheckInRefusal | null {
  const { accuracyM, previousAt } = attempt;
  if (attempt.isMocked || accuracyM === null || accuracyM > CHECK_IN.worstAccuracyM) {
    return "low_accuracy";
  }
  // To the millimetre, so that a point computed to lie at exactly the limit passes.
  if (Math.round(attempt.distanceM * 1000) > CHECK_IN.maxDistanceM * 1000) return "too_far";
  return previousAt !== null && isInCooldown(previousAt, attempt.now) ? "too_soon" : null;
}

/** Takes the times of the user's earlier check-ins that count at this venue. */
export function isExtraCheckIn(countedAt: readonly number[], at: number): boolean {
  const { most, window } = COUNTED_CHECK_INS;
  return countedAt.filter((earlier) => at - earlier < window).length >= most;
}

export interface Visit {
  venue: Point;
  at: number;
}

/** By the least distance the user can have covered: each check-in may be 150 m off. */
export function leastSpeedKmh(from: Visit, to: Visit): number {
  const leastKm = (distanceMetres(from.venue, to.venue) - 2 * CHECK_IN.maxDistanceM) / 1000;
  return leastKm > 0 ? (leastKm * HOUR) / Math.abs(to.at - from.at) : 0;
}

export function isImpossibleTrip(from: Visit, to: Visit): boolean {
  return leastSpeedKmh(from, to) > CHECK_IN.maxSpeedKmh;
}
