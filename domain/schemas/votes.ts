import { z } from "zod";
import { VOTE_KINDS } from "../rules/votes";
import { Id, Queued, Slug, Time } from "./common";
import { Profile } from "./profile";
import { Venue } from "./venues";

export const Kind = z.enum(VOTE_KINDS);

export const VoteRequest = Queued.extend({ venue_id: Id, kind: Kind });
export type VoteRequest = z.infer<typeof VoteRequest>;

export const VoteAnswer = z.object({
  /** The vote that now stands. Null only when a later action had already withdrawn it. */
  vote: z.object({ venue_id: Id, kind: Kind, weight: z.number() }).nullable(),
  profile: Profile,
});
export type VoteAnswer = z.infer<typeof VoteAnswer>;

export const VenueParams = z.object({ venue_id: Id });

export const UndoQuery = Queued.extend({ undoes: Id.optional() });
export type UndoQuery = z.infer<typeof UndoQuery>;

const MyBallotState = z.object({
  kind: Kind.nullable(),
  before_save: Kind.nullable(),
  /** Only if there are any: which of those two came past the day's limit, and never count. */
  void: z.array(Kind).optional(),
  saved: z.boolean(),
  points: z.number().int(),
});
export type MyBallotState = z.infer<typeof MyBallotState>;

/** One user's state on one venue: enough to rebuild a `Ballot` on the device. */
export const MyBallot = MyBallotState.extend({
  venue_id: Id,
  city: Slug,
  category: Slug,
  acted_at: Time,
  /** The swipe that Undo can take back, and what that would leave. */
  action_id: Id.nullable(),
  before_swipe: MyBallotState.nullable(),
});
export type MyBallot = z.infer<typeof MyBallot>;

export const MyVotesAnswer = z.object({
  /** Covers the listed venues only, so that counts agree with `venue_count`. */
  votes: z.array(MyBallot),
  /** How much of the allowance is used. `day` counts Istanbul's calendar days from 1970-01-01. */
  today: z.object({ day: z.number().int(), swipes: z.number().int(), duels: z.number().int() }),
});
export type MyVotesAnswer = z.infer<typeof MyVotesAnswer>;

export const PicksQuery = z.object({ city: Slug.optional() });
export type PicksQuery = z.infer<typeof PicksQuery>;

export const PicksAnswer = z.object({
  /** The listed venues that the user likes: the winners of most duels first, then the latest. */
  picks: z.array(z.object({ venue: Venue, duels_won: z.number().int(), liked_at: Time })),
  /** Above the length of `picks` when there are more than `MAX_PICKS`. */
  total: z.number().int(),
});
export type PicksAnswer = z.infer<typeof PicksAnswer>;
