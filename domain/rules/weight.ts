import { DAY } from "./time";

export const BASE_WEIGHT = { linked: 1, anonymous: 0.4 } as const;
export const TRUST_LOST_PER_FLAG = 0.3;
export const VISIT_BONUS = { factor: 2, window: 30 * DAY } as const;

/**
 * Whether a signal may weigh anything. A held one waits for a reviewer or a linked e-mail;
 * a void one broke a limit and never counts.
 */
export const Standing = { counted: 0, held: 1, void: 2 } as const;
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

/** The weight of a duel or a check-in. */
export function signalWeight(voter: Voter, standing: Standing): number {
  if (standing === Standing.void || (standing === Standing.held && voter.isAnonymous)) return 0;
  return rounded((voter.isAnonymous ? BASE_WEIGHT.anonymous : BASE_WEIGHT.linked) * voter.trust);
}

/** Whether a check-in doubles its user's vote on that venue at the given moment. */
export function doublesVote(
  voter: Voter,
  checkIn: { at: number; standing: Standing },
  now: number
): boolean {
  return now - checkIn.at <= VISIT_BONUS.window && signalWeight(voter, checkIn.standing) > 0;
}

export function voteWeight(voter: Voter, standing: Standing, hasVisited: boolean): number {
  return signalWeight(voter, standing) * (hasVisited ? VISIT_BONUS.factor : 1);
}
