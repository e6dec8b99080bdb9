import { DAY } from "./time";

export const BASE_WEIGHT = { linked: 1, anonymous: 0.4 } as const;
export const TRUST_LOST_PER_FLAG = 0.3;
export const VISIT_BONUS = { factor: 2, window: 30 * DAY } as const;

export const HELD_AFTER_LINKING = 7 * DAY;

/** What a stored signal may weigh. */
export const Standing = {
  /** Counts even while its user is held at the venue, since release 0.1.0 had counted it. */
  cleared: 0,
  /** Counts, unless its user is held at the venue. */
  counted: 1,
  /** Broke a limit, and never counts. */
  void: 2,
  /** A check-in past the five that count. It adds nothing itself, but doubles a vote. */
  extra: 3,
} as const;
export type Standing = (typeof Standing)[keyof typeof Standing];

export interface Voter {
  isAnonymous: boolean;
  trust: number;
}

/** Scores and weights compare at six decimals, which also hides floating-point dust. */
export function rounded(value: number): number {
  return Math.round(value * 1e6) / 1e6 || 0;
}

export function trustOf(flagsNotDismissed: number, isBlocked: boolean): number {
  return isBlocked ? 0 : Math.max(0, rounded(1 - TRUST_LOST_PER_FLAG * flagsNotDismissed));
}

/** Mailboxes are cheap to make, so linking one ends a hold only after a week. */
export function canBeHeld(linkedAt: number | null, now: number): boolean {
  return linkedAt === null || now - linkedAt < HELD_AFTER_LINKING;
}

/** The weight of a duel or a check-in. `isHeld`: its user is held at the venue, or at either of two. */
export function signalWeight(voter: Voter, standing: Standing, isHeld = false): number {
  const counts = standing === Standing.cleared || (standing === Standing.counted && !isHeld);
  if (!counts) return 0;
  return rounded((voter.isAnonymous ? BASE_WEIGHT.anonymous : BASE_WEIGHT.linked) * voter.trust);
}

/** Whether a check-in doubles its user's vote on that venue at the given moment. */
export function doublesVote(
  checkIn: { at: number; standing: Standing },
  now: number,
  isHeld = false
): boolean {
  if (now - checkIn.at > VISIT_BONUS.window || checkIn.standing === Standing.void) return false;
  return !isHeld || checkIn.standing === Standing.cleared;
}

export function voteWeight(
  voter: Voter,
  standing: Standing,
  hasVisited: boolean,
  isHeld = false
): number {
  return signalWeight(voter, standing, isHeld) * (hasVisited ? VISIT_BONUS.factor : 1);
}
