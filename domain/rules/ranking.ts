import { RECOMPUTE_INTERVAL, type View } from "./pulse";
import { DAY } from "./time";

export const MIN_VOTERS = 5;
export const TOP_SIZE = 10;
const ARROW_LIFETIME = DAY;

export interface Candidate {
  id: string;
  createdAt: number;
  score: number;
  distinctVoters: number;
}

function byMerit(a: Candidate, b: Candidate): number {
  return (
    b.score - a.score ||
    b.distinctVoters - a.distinctVoters ||
    a.createdAt - b.createdAt ||
    (a.id < b.id ? -1 : 1)
  );
}

/** The ranking of one city, category and view, best first. Give it the active venues only. */
export function rankVenues<T extends Candidate>(candidates: readonly T[]): T[] {
  return candidates
    .filter((venue) => venue.distinctVoters >= MIN_VOTERS && venue.score > 0)
    .sort(byMerit);
}

/** Enough people have voted, and they left it without a score above zero. */
export const isVotedDown = (venue: Candidate): boolean =>
  venue.distinctVoters >= MIN_VOTERS && venue.score <= 0;

/** The venues that have some voters but too few, nearest to a rank first, to fill a list that is short of ten. */
export function pickContenders<T extends Candidate>(candidates: readonly T[], ranked: number): T[] {
  if (ranked >= TOP_SIZE) return [];
  const isDisliked = (venue: T): number => Number(venue.score < 0);
  return candidates
    .filter(({ distinctVoters }) => distinctVoters > 0 && distinctVoters < MIN_VOTERS)
    .sort(
      (a, b) =>
        isDisliked(a) - isDisliked(b) || b.distinctVoters - a.distinctVoters || byMerit(a, b)
    )
    .slice(0, TOP_SIZE - ranked);
}

type RankedCounts = Record<View, number>;

/** Why a Top 10 has no ranked venue. Only Trend can be quiet. */
export function whyEmpty(list: {
  venue_count: number;
  ranked_counts: RankedCounts;
  voted_down_count: number;
}): "noVenues" | "quiet" | "votedDown" | "unranked" {
  if (list.venue_count === 0) return "noVenues";
  if (list.ranked_counts.all_time > 0) return "quiet";
  return list.voted_down_count > 0 ? "votedDown" : "unranked";
}

/** The view that a Top 10 opens in until the user chooses one. */
export const openingView = ({ trend, all_time }: RankedCounts): View =>
  all_time > trend ? "all_time" : "trend";

/** Whether recomputes must have been failing, so that readers are told the ranking's age. */
export const isRankingLate = (computedAt: number, now: number): boolean =>
  now - computedAt > 2 * RECOMPUTE_INTERVAL;

export interface RankHistory {
  rank: number;
  enteredAt: number;
  /** Places gained in the latest change of rank; negative for a fall. */
  movedBy: number;
  movedAt: number;
}

export function nextHistory(last: RankHistory | undefined, rank: number, now: number): RankHistory {
  if (!last) return { rank, enteredAt: now, movedBy: 0, movedAt: now };
  if (last.rank === rank) return last;
  return { rank, enteredAt: last.enteredAt, movedBy: last.rank - rank, movedAt: now };
}

/** Places gained (or, below 0, lost) lately, or "new" for a venue that has just been ranked. */
export type Movement = number | "new";

/** For each row of a list. Where all have just been ranked, "new" would tell nothing. */
export function movementsOf(list: readonly RankHistory[], now: number): Movement[] {
  const isRecent = (time: number): boolean => now - time <= ARROW_LIFETIME;
  const isNewList = list.every(({ enteredAt }) => isRecent(enteredAt));
  return list.map(({ enteredAt, movedAt, movedBy }) => {
    if (isRecent(enteredAt) && !isNewList) return "new";
    return isRecent(movedAt) ? movedBy : 0;
  });
}

export type Ranks = Record<View, number | null>;

/** The one rank that a card shows, if any. */
export function headlineRank(ranks: Ranks): { view: View; rank: number } | null {
  for (const view of ["all_time", "trend"] as const) {
    const rank = ranks[view];
    if (rank !== null && rank <= TOP_SIZE) return { view, rank };
  }
  return null;
}
