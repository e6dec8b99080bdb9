import { z } from "zod";
import { VIEWS } from "../rules/pulse";
import { MAX_AT_ONCE } from "../rules/review";
import { Id, Time } from "./common";
import { pageOf, PageQuery } from "./review";
import { Venue } from "./venues";

const Count = z.number().int();

/** What a reviewer is shown of someone under suspicion. */
export const Identity = z.object({
  user_id: Id,
  is_anonymous: z.boolean(),
  trust: z.number(),
  blocked: z.boolean(),
  created_at: Time,
});
export type Identity = z.infer<typeof Identity>;
export const IdentityPage = pageOf(Identity);

/** The identities in question, of which at most `MAX_AT_ONCE` are named. */
const Identities = z.object({ identity_count: Count, identities: z.array(Identity) });

export const Blocking = z.object({ user_ids: z.array(Id).min(1).max(MAX_AT_ONCE) });

export const FlagStatus = z.enum(["open", "upheld", "dismissed"]);
export type FlagStatus = z.infer<typeof FlagStatus>;
export const FlagStatusQuery = z.object({ status: FlagStatus.default("open") });
export const FlagsQuery = PageQuery.extend(FlagStatusQuery.shape);
export type FlagsQuery = z.infer<typeof FlagsQuery>;

export const Evidence = z.discriminatedUnion("reason", [
  z.object({
    reason: z.literal("swipe_limit"),
    day: z.iso.date(),
    /** Null once that day's count is no longer kept. */
    swipes: Count.nullable(),
  }),
  z.object({
    reason: z.literal("install_crowd"),
    /** The flagged identities of the install, and the venues that most of them voted on. */
    identity_count: Count,
    venues: z.array(z.object({ venue: Venue, identity_count: Count })),
  }),
  z.object({
    reason: z.literal("impossible_speed"),
    from: Venue,
    to: Venue,
    distance_m: Count,
    seconds: z.number(),
    /** The least speed that explains both check-ins. Null when no time passed between them. */
    speed_kmh: Count.nullable(),
  }),
]);
export type Evidence = z.infer<typeof Evidence>;

export const Flag = z.object({
  id: Id,
  reason: z.string(),
  status: FlagStatus,
  created_at: Time,
  identity: Identity,
  evidence: Evidence.nullable(),
});
export type Flag = z.infer<typeof Flag>;
export const FlagPage = pageOf(Flag);

/** One install's flags of one status. `id` and `created_at` are those of the latest. */
export const FlagGroup = Identities.extend({
  id: Id,
  status: FlagStatus,
  created_at: Time,
  flag_count: Count,
  /** Of the latest few flags. That of `install_crowd` is the same for all, and comes once. */
  evidence: z.array(Evidence),
});
export type FlagGroup = z.infer<typeof FlagGroup>;
export const FlagGroupPage = pageOf(FlagGroup);

export const Crowd = Identities.extend({ venue: Venue });
export type Crowd = z.infer<typeof Crowd>;
export const CrowdPage = pageOf(Crowd);

/** A `burst` backs a venue, by likes, saves, duel wins or check-ins. A `skip_burst` sinks it. */
export const WatchReason = z.enum(["burst", "skip_burst", "dominant_identity"]);
export type WatchReason = z.infer<typeof WatchReason>;

export const Watched = Crowd.extend({
  reason: WatchReason,
  /** With a burst: how many of its identities gave each signal. A save is among the likes. */
  signals: z.object({ like: Count, skip: Count, duel_win: Count, checkin: Count }).nullable(),
  /** With `dominant_identity`: the score in question, and the most that one identity gave it. */
  dominance: z.object({ view: z.enum(VIEWS), score: z.number(), points: z.number() }).nullable(),
  /** The venue's rank with these identities, held ones too, and without. Null is outside the Top 10. */
  stake: z.object({
    view: z.enum(VIEWS),
    rank_with: Count.nullable(),
    rank_without: Count.nullable(),
  }),
});
export type Watched = z.infer<typeof Watched>;
export const WatchPage = pageOf(Watched);

export const WatchCheck = z.object({ reason: WatchReason });
