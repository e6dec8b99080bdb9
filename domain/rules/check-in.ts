import { distanceMetres, type Point } from "./geo";
import { HOUR } from "./time";

export const CHECK_IN = {
  maxDistanceM: 150,
  worstAccuracyM: 100,
  cooldown: 12 * HOUR,
  maxSpeedKmh: 200,
} as const;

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

export interface Visit {
  venue: Point;
  at: number;
}

/** Judged by the least distance the user can have covered: each check-in may be 150 m off. */
export function isImpossibleTrip(from: Visit, to: Visit): boolean {
  const leastKm = (distanceMetres(from.venue, to.venue) - 2 * CHECK_IN.maxDistanceM) / 1000;
  return leastKm > (CHECK_IN.maxSpeedKmh * Math.abs(to.at - from.at)) / HOUR;
}
