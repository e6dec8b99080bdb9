import { SWIPES_PER_DAY } from "@pulse/domain/rules/limits";
import { afterUnsaving, editList } from "@pulse/domain/rules/lists";
import { levelProgress, USER_POINTS } from "@pulse/domain/rules/points";
import { calendarDay, isoTime } from "@pulse/domain/rules/time";
import {
  castVote,
  EMPTY_BALLOT,
  removeBookmark,
  undoVote,
  withdrawVote,
  type Ballot,
} from "@pulse/domain/rules/votes";
import { Standing } from "@pulse/domain/rules/weight";
import type { UserList } from "@pulse/domain/schemas/lists";
import type { Profile } from "@pulse/domain/schemas/profile";
import type { Venue } from "@pulse/domain/schemas/venues";
import type { MyVotesAnswer } from "@pulse/domain/schemas/votes";
import { subjectsOf, type Action, type Intent } from "./actions";

/** What the server holds about one user. */
export interface Mine {
  profile: Profile | null;
  votes: {
    /** By venue id. */
    ballots: Record<string, Ballot & Pick<Venue, "city" | "category">>;
    today: MyVotesAnswer["today"];
  };
  /** The venues that the user has not been to, by id. */
  passes: Record<string, Pick<Venue, "city" | "category">>;
  /** Newest first. A venue that is no longer listed stays, with the status "hidden". */
  saved: Venue[];
  lists: UserList[];
}

export const NOTHING_YET: Mine = {
  profile: null,
  votes: { ballots: {}, today: { day: 0, swipes: 0, duels: 0 } },
  passes: {},
  saved: [],
  lists: [],
};

const EMPTY_LIST = { venue_ids: [], venues: [], share_token: null, taken_down: false };

export const holds = (venues: readonly Venue[], venue: Venue): boolean =>
  venues.some(({ id }) => id === venue.id);

export const isAnswered = ({ votes, passes }: Mine, venueId: string): boolean =>
  venueId in passes || Boolean(votes.ballots[venueId]?.vote);

/** How much of the allowance is used on the day of a moment. */
export function usedOn({ votes: { today } }: Mine, at: number): MyVotesAnswer["today"] {
  return today.day === calendarDay(at) ? today : { day: calendarDay(at), swipes: 0, duels: 0 };
}

/** The earliest time at which an action beats the ballots and the list that it was made on. */
export function earliestTimeOf({ votes, lists }: Mine, intent: Intent): number {
  const list = "list" in intent && lists.find(({ id }) => id === intent.list.id);
  const votedAt = subjectsOf(intent).map((id) => votes.ballots[id]?.actedAt ?? 0);
  return Math.max(list ? Date.parse(list.updated_at) + 1 : 0, ...votedAt);
}

// The functions below change a draft in place, so that a long outbox copies the ballots only once.

function earn(draft: Mine, earned: number): void {
  if (!draft.profile || earned === 0) return;
  const points = Math.max(0, draft.profile.points + earned);
  draft.profile = { ...draft.profile, points, level: levelProgress(points).current.level };
}

function withVenues(list: UserList, added: Venue[] = []): UserList {
  const known = new Map([...list.venues, ...added].map((venue) => [venue.id, venue]));
  return { ...list, venues: list.venue_ids.flatMap((id) => known.get(id) ?? []) };
}

function changeBallot(draft: Mine, venue: Venue, change: (ballot: Ballot) => Ballot): void {
  const wasSaved = holds(draft.saved, venue);
  // A hidden venue has no ballot, yet its bookmark can still be removed.
  const before = draft.votes.ballots[venue.id] ?? { ...EMPTY_BALLOT, saved: wasSaved };
  const ballot = change(before);
  draft.votes.ballots[venue.id] = { ...ballot, city: venue.city, category: venue.category };
  earn(draft, ballot.points - before.points);
  if (ballot.saved && !wasSaved) draft.saved = [venue, ...draft.saved];
  if (ballot.saved || !wasSaved) return;
  draft.saved = draft.saved.filter(({ id }) => id !== venue.id);
  draft.lists = afterUnsaving(draft.lists, venue.id).map((list) => withVenues(list));
}

function apply(draft: Mine, action: Action): void {
  const used = usedOn(draft, action.at);
  switch (action.type) {
    case "vote": {
      // The app may have died between storing the copy and taking the vote out of the outbox.
      if (draft.votes.ballots[action.venue.id]?.actionId === action.id) return;
      draft.votes.today = { ...used, swipes: used.swipes + 1 };
      delete draft.passes[action.venue.id];
      const standing = used.swipes < SWIPES_PER_DAY ? Standing.counted : Standing.void;
      const vote = { kind: action.kind, at: action.at, standing };
      return changeBallot(draft, action.venue, (ballot) => castVote(ballot, vote, action.id));
    }
    case "undo":
      return changeBallot(draft, action.venue, (ballot) => undoVote(ballot, action.undoes));
    case "unsave":
      return changeBallot(draft, action.venue, (ballot) => removeBookmark(ballot, action.at));
    case "withdraw":
      return changeBallot(draft, action.venue, (ballot) => withdrawVote(ballot, action.at));
    case "pass":
      for (const { id, ...where } of action.venues) {
        if (!draft.votes.ballots[id]?.vote) draft.passes[id] = where;
      }
      return;
    case "unpass":
      delete draft.passes[action.venue.id];
      return;
    case "duel":
      if (action.winnerId === null) return;
      draft.votes.today = { ...used, duels: used.duels + 1 };
      return earn(draft, USER_POINTS.duel);
    case "list-edit":
      draft.lists = draft.lists.map((list) => {
        if (list.id !== action.list.id) return list;
        const updated_at = isoTime(Math.max(Date.parse(list.updated_at), action.at));
        return withVenues(
          { ...editList(list, action.edit), updated_at },
          action.venue && [action.venue]
        );
      });
      return;
    case "list-create": {
      if (draft.lists.some(({ id }) => id === action.list.id)) return;
      const list = { ...EMPTY_LIST, ...action.list, updated_at: isoTime(action.at) };
      draft.lists = [...draft.lists, list].sort(
        (a, b) => a.position - b.position || (a.id < b.id ? -1 : 1)
      );
      return;
    }
    case "list-delete":
      draft.lists = draft.lists.filter(({ id }) => id !== action.list.id);
  }
}

/** What the server will hold once it has taken these actions, by the server's own rules. */
export function after(mine: Mine, actions: readonly Action[]): Mine {
  if (actions.length === 0) return mine;
  const votes = { ...mine.votes, ballots: { ...mine.votes.ballots } };
  const draft = { ...mine, votes, passes: { ...mine.passes } };
  for (const action of actions) apply(draft, action);
  return draft;
}
