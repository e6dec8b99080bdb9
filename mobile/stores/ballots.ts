import {
  castVote,
  EMPTY_BALLOT,
  removeBookmark,
  undoVote,
  type Ballot,
  type VoteKind,
} from "@pulse/domain/rules/votes";
import { Standing } from "@pulse/domain/rules/weight";
import type { Venue } from "@pulse/domain/schemas/venues";
import type { MyBallot } from "@pulse/domain/schemas/votes";
import type { Action, Stamp, VenueIntent } from "@/services/actions";

export interface PlacedBallot extends Ballot {
  city: string;
  category: string;
}

export interface Votes {
  /** By venue id. */
  ballots: Record<string, PlacedBallot>;
  /** Newest first. A venue that is no longer listed stays, with the status "hidden". */
  saved: Venue[];
}

export function ballotAfter(ballot: Ballot, action: VenueIntent & Stamp): Ballot {
  switch (action.type) {
    case "vote": {
      const standing = action.isOverLimit ? Standing.void : Standing.counted;
      return castVote(ballot, { kind: action.kind, at: action.at, standing }, action.id);
    }
    case "undo":
      return undoVote(ballot, action.undoes);
    case "unsave":
      return removeBookmark(ballot, action.at);
  }
}

/** What the server will hold once it has taken these actions. */
export function votesAfter(votes: Votes, actions: readonly Action[]): Votes {
  const relevant = actions.filter((action) => action.type !== "duel");
  if (relevant.length === 0) return votes;
  const ballots = { ...votes.ballots };
  let { saved } = votes;
  for (const action of relevant) {
    const { venue } = action;
    const isListed = saved.some(({ id }) => id === venue.id);
    // A hidden venue has no ballot, yet its bookmark can still be removed.
    const ballot = ballotAfter(ballots[venue.id] ?? { ...EMPTY_BALLOT, saved: isListed }, action);
    ballots[venue.id] = { ...ballot, city: venue.city, category: venue.category };
    if (ballot.saved && !isListed) saved = [venue, ...saved];
    if (!ballot.saved && isListed) saved = saved.filter(({ id }) => id !== venue.id);
  }
  return { ballots, saved };
}

/** The server does not say which action cast a vote, so that is kept from `known`, for Undo. */
export function ballotsFrom(rows: MyBallot[], known: Votes["ballots"]): Votes["ballots"] {
  const ballots: Votes["ballots"] = {};
  for (const row of rows) {
    const at = Date.parse(row.acted_at);
    const voteOf = (kind: VoteKind | null) => kind && { kind, at, standing: Standing.counted };
    const mine = known[row.venue_id];
    ballots[row.venue_id] = {
      vote: voteOf(row.kind),
      beforeSave: voteOf(row.before_save),
      saved: row.saved,
      points: row.points,
      actedAt: at,
      actionId: mine?.vote?.kind === row.kind ? mine.actionId : null,
      city: row.city,
      category: row.category,
    };
  }
  return ballots;
}
