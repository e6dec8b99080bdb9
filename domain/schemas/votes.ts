import { z } from "zod";
import { VOTE_KINDS } from "../rules/votes";
import { Id, Queued, Slug, Time } from "./common";
import { Profile } from "./profile";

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

/** One user's state on one venue: enough to rebuild a `Ballot` on the device. */
export const MyBallot = z.object({
  venue_id: Id,
  city: Slug,
  category: Slug,
  kind: Kind.nullable(),
  before_save: Kind.nullable(),
  saved: z.boolean(),
  points: z.number().int(),
  acted_at: Time,
});
export type MyBallot = z.infer<typeof MyBallot>;

/** Covers the listed venues only, so that counts agree with `venue_count`. */
export const MyVotesAnswer = z.object({ votes: z.array(MyBallot) });
export type MyVotesAnswer = z.infer<typeof MyVotesAnswer>;
