import { DAY } from "./time";

/** How long "Haven't been" keeps a venue out of a user's deck and duels. */
export const PASS_LIFETIME = 90 * DAY;
export const MAX_PASSES_PER_BATCH = 100;

/** What one user has already done about a venue. Times are null for what they never did. */
export interface History {
  hasVote: boolean;
  /** Of their latest vote, pass and check-in there, undone ones too. */
  times: readonly (number | null)[];
}

/** A pass changes nothing on a voted venue, or when it arrives after a later action. */
export function takesPass({ hasVote, times }: History, actedAt: number, now: number): boolean {
  // An action dated after `now` is from before the clock was set back, and must shut nothing out.
  return !hasVote && !times.some((time) => time !== null && time > actedAt && time <= now);
}
