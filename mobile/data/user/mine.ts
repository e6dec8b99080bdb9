import { SWIPES_PER_DAY } from "@pulse/domain/rules/limits";
import { afterUnsaving, editList, editTime } from "@pulse/domain/rules/lists";
import { levelProgress, USER_POINTS } from "@pulse/domain/rules/points";
import { calendarDay, isoTime } from "@pulse/domain/rules/time";
import {
  castVote,
  EMPTY_BALLOT,
  removeBookmark,
  undoVote,
  type Ballot,
} from "@pulse/domain/rules/votes";
import { Standing } from "@pulse/domain/rules/weight";
import type { UserList } from "@pulse/domain/schemas/lists";
import type { Profile } from "@pulse/domain/schemas/profile";
import type { Venue } from "@pulse/domain/schemas/venues";
import type { MyVotesAnswer } from "@pulse/domain/schemas/votes";
import type { Action } from "./actions";

/** What the server holds about one user. */
export interface Mine {
  profile: Profile | null;
  votes: {
    /** By venue id. */
    ballots: Record<string, Ballot & Pick<Venue, "city" | "category">>;
    today: MyVotesAnswer["today"];
  };
  /** Newest first. A venue that is no longer listed stays, with the status "hidden". */
  saved: Venue[];
  lists: UserList[];
}

export const NOTHING_YET: Mine = {
  profile: null,
  votes: { ballots: {}, today: { day: 0, swipes: 0, duels: 0 } },
  saved: [],
  lists: [],
};

export const holds = (venues: readonly Venue[], venue: Venue): boolean =>
  venues.some(({ id }) => id === venue.id);

/** How much of the allowance is used on the day of a moment. */
export function usedOn({ votes: { today } }: Mine, at: number): MyVotesAnswer["today"] {
  return today.day === calendarDay(at) ? today : { day: calendarDay(at), swipes: 0, duels: 0 };
}

function earn(profile: Profile | null, earned: number): Profile | null {
  if (!profile || earned === 0) return profile;
  const points = Math.max(0, profile.points + earned);
  return { ...profile, points, level: levelProgress(points).current.level };
}

function withVenues(list: UserList, added?: Venue): UserList {
  const known = new Map([...list.venues, ...(added ? [added] : [])].map((one) => [one.id, one]));
  return { ...list, venues: list.venue_ids.flatMap((id) => known.get(id) ?? []) };
}

function changeBallot(mine: Mine, venue: Venue, change: (ballot: Ballot) => Ballot): Mine {
  const wasSaved = holds(mine.saved, venue);
  // A hidden venue has no ballot, yet its bookmark can still be removed.
  const before = mine.votes.ballots[venue.id] ?? { ...EMPTY_BALLOT, saved: wasSaved };
  const ballot = { ...change(before), city: venue.city, category: venue.category };
  const profile = earn(mine.profile, ballot.points - before.points);
  const votes = { ...mine.votes, ballots: { ...mine.votes.ballots, [venue.id]: ballot } };
  if (ballot.saved === wasSaved) return { ...mine, profile, votes };
  if (ballot.saved) return { ...mine, profile, votes, saved: [venue, ...mine.saved] };
  const saved = mine.saved.filter(({ id }) => id !== venue.id);
  return {
    profile,
    votes,
    saved,
    lists: afterUnsaving(mine.lists, venue.id).map((l) => withVenues(l)),
  };
}

/** What the server will hold once it has taken an action, by the server's own rules. */
export function after(mine: Mine, action: Action): Mine {
  const used = usedOn(mine, action.at);
  switch (action.type) {
    case "vote": {
      // The server's copy may already hold a vote whose answer was lost.
      if (mine.votes.ballots[action.venue.id]?.actionId === action.id) return mine;
      const standing = used.swipes < SWIPES_PER_DAY ? Standing.counted : Standing.void;
      const vote = { kind: action.kind, at: action.at, standing };
      const counted = {
        ...mine,
        votes: { ...mine.votes, today: { ...used, swipes: used.swipes + 1 } },
      };
      return changeBallot(counted, action.venue, (ballot) => castVote(ballot, vote, action.id));
    }
    case "undo":
      return changeBallot(mine, action.venue, (ballot) => undoVote(ballot, action.undoes));
    case "unsave":
      return changeBallot(mine, action.venue, (ballot) => removeBookmark(ballot, action.at));
    case "duel": {
      if (action.winnerId === null) return mine;
      const votes = { ...mine.votes, today: { ...used, duels: used.duels + 1 } };
      return { ...mine, votes, profile: earn(mine.profile, USER_POINTS.duel) };
    }
    case "list-edit": {
      const edited = (list: UserList) => ({
        ...withVenues(editList(list, action.edit), action.venue),
        updated_at: isoTime(editTime(Date.parse(list.updated_at), action.at)),
      });
      return { ...mine, lists: mine.lists.map((l) => (l.id === action.list.id ? edited(l) : l)) };
    }
    case "whole-list": {
      const held = mine.lists.find(({ id }) => id === action.list.id);
      const lists = mine.lists.filter((list) => list !== held);
      if (!action.deleted) lists.push({ ...action.list, share_token: held?.share_token ?? null });
      lists.sort((a, b) => a.position - b.position || (a.id < b.id ? -1 : 1));
      return { ...mine, lists };
    }
  }
}
