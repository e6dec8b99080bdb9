import { USER_POINTS } from "./points";
import { Standing } from "./weight";

export const VOTE_KINDS = ["like", "skip", "save"] as const;
export type VoteKind = (typeof VOTE_KINDS)[number];

export interface Vote {
  kind: VoteKind;
  at: number;
  standing: Standing;
}

/** All that one user has done about one venue. It outlives the vote, so that points are paid once. */
export interface Ballot {
  vote: Vote | null;
  /** What a `save` vote replaced, which returns when the bookmark is removed. */
  beforeSave: Vote | null;
  saved: boolean;
  points: number;
  /** The time of the latest action. An older one that arrives afterwards changes nothing. */
  actedAt: number;
  /** The action that cast the present vote: the only one that can be undone. */
  actionId: string | null;
}

export const EMPTY_BALLOT: Ballot = {
  vote: null,
  beforeSave: null,
  saved: false,
  points: 0,
  actedAt: 0,
  actionId: null,
};

/** Likes and saves both say "good". */
export function isApproval(kind: VoteKind): boolean {
  return kind !== "skip";
}

export const APPROVALS = VOTE_KINDS.filter(isApproval);

export function isOutdated(ballot: Ballot, actedAt: number): boolean {
  return actedAt < ballot.actedAt;
}

/** A ballot dated after `now` is from before the clock was set back, and must shut no action out. */
export function openToAction(ballot: Ballot, actedAt: number, now: number): Ballot {
  return ballot.actedAt > now ? { ...ballot, actedAt } : ballot;
}

// Each change below returns the ballot it was given when it changes nothing.

export function castVote(ballot: Ballot, vote: Vote, actionId: string | null): Ballot {
  if (isOutdated(ballot, vote.at)) return ballot;
  const replaced = ballot.vote?.kind === "save" ? ballot.beforeSave : ballot.vote;
  const earned = vote.standing === Standing.void ? 0 : USER_POINTS[vote.kind];
  return {
    vote,
    beforeSave: vote.kind === "save" ? replaced : null,
    saved: ballot.saved || vote.kind === "save",
    points: Math.max(ballot.points, earned),
    actedAt: vote.at,
    actionId,
  };
}

export function undoVote(ballot: Ballot, undoes: string | undefined): Ballot {
  if (!ballot.vote || (undoes !== undefined && undoes !== ballot.actionId)) return ballot;
  return {
    ...EMPTY_BALLOT,
    saved: ballot.saved && ballot.vote.kind !== "save",
    actedAt: ballot.actedAt,
  };
}

export function removeBookmark(ballot: Ballot, actedAt: number): Ballot {
  if (!ballot.saved || isOutdated(ballot, actedAt)) return ballot;
  const unsaved = { ...ballot, saved: false, actedAt };
  if (ballot.vote?.kind !== "save") return unsaved;
  return { ...unsaved, vote: ballot.beforeSave, beforeSave: null, actionId: null };
}
