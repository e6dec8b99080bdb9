import { USER_POINTS } from "./points";
import { Standing } from "./weight";

export const VOTE_KINDS = ["like", "skip", "save"] as const;
export type VoteKind = (typeof VOTE_KINDS)[number];

export interface Vote {
  kind: VoteKind;
  at: number;
  standing: Standing;
}

/** The part of a ballot that a swipe changes, and that Undo puts back. */
export interface BallotState {
  vote: Vote | null;
  /** What a `save` vote replaced, which returns when the bookmark is removed. */
  beforeSave: Vote | null;
  saved: boolean;
  points: number;
}

/** All that one user has done about one venue. It outlives the vote, so that points are paid once. */
export interface Ballot extends BallotState {
  /** The time of the latest action. An older one that arrives afterwards changes nothing. */
  actedAt: number;
  /** The action that cast the present vote: the only one that can be undone. */
  actionId: string | null;
  /** What that action found, or null if it found nothing. */
  beforeSwipe: BallotState | null;
}

export const EMPTY_BALLOT: Ballot = {
  vote: null,
  beforeSave: null,
  saved: false,
  points: 0,
  actedAt: 0,
  actionId: null,
  beforeSwipe: null,
};

const NOTHING_TO_UNDO = { actionId: null, beforeSwipe: null };

/** Likes and saves both say "good". */
export function isApproval(kind: VoteKind): boolean {
  return kind !== "skip";
}

export const APPROVALS = VOTE_KINDS.filter(isApproval);

/** The like or skip that stands, or that lies under a save. */
export function opinionOf({ vote, beforeSave }: BallotState): Vote | null {
  return vote?.kind === "save" ? beforeSave : vote;
}

export function stateOf({ vote, beforeSave, saved, points }: BallotState): BallotState | null {
  return vote || saved || points > 0 ? { vote, beforeSave, saved, points } : null;
}

export function isOutdated(ballot: Ballot, actedAt: number): boolean {
  return actedAt < ballot.actedAt;
}

/** A ballot dated after `now` is from before the clock was set back, and must shut no action out. */
export function openToAction(ballot: Ballot, actedAt: number, now: number): Ballot {
  return ballot.actedAt > now ? { ...ballot, actedAt } : ballot;
}

function withoutBookmark(state: BallotState): BallotState {
  return { vote: opinionOf(state), beforeSave: null, saved: false, points: state.points };
}

// Each change below returns the ballot it was given when it changes nothing.

export function castVote(ballot: Ballot, vote: Vote, actionId: string | null): Ballot {
  if (isOutdated(ballot, vote.at)) return ballot;
  const earned = vote.standing === Standing.void ? 0 : USER_POINTS[vote.kind];
  return {
    vote,
    beforeSave: vote.kind === "save" ? opinionOf(ballot) : null,
    saved: ballot.saved || vote.kind === "save",
    points: Math.max(ballot.points, earned),
    actedAt: vote.at,
    actionId,
    beforeSwipe: stateOf(ballot),
  };
}

/** Takes back one swipe, and leaves the vote, bookmark and points that came before it. */
export function undoVote(ballot: Ballot, undoes: string | undefined): Ballot {
  if (!ballot.vote || (undoes !== undefined && undoes !== ballot.actionId)) return ballot;
  const before = { ...EMPTY_BALLOT, ...ballot.beforeSwipe, actedAt: ballot.actedAt };
  return ballot.vote.kind === "save" ? before : { ...before, saved: ballot.saved };
}

/**
 * Takes back a like or a skip. A bookmark then counts as a save. The points stay, and a new vote
 * does not earn them again.
 */
export function withdrawVote(ballot: Ballot, actedAt: number): Ballot {
  if (!opinionOf(ballot) || isOutdated(ballot, actedAt)) return ballot;
  const vote: Vote | null = ballot.saved ? { ...ballot.vote!, kind: "save" } : null;
  return { ...ballot, ...NOTHING_TO_UNDO, vote, beforeSave: null, actedAt };
}

export function removeBookmark(ballot: Ballot, actedAt: number): Ballot {
  if (!ballot.saved || isOutdated(ballot, actedAt)) return ballot;
  const unsaved = { ...ballot, ...withoutBookmark(ballot), actedAt };
  if (ballot.vote?.kind === "save") return { ...unsaved, ...NOTHING_TO_UNDO };
  // Undoing the vote that stands must not bring the bookmark back.
  return { ...unsaved, beforeSwipe: ballot.beforeSwipe && withoutBookmark(ballot.beforeSwipe) };
}
