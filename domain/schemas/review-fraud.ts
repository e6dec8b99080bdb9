import { z } from "zod";
import { VIEWS } from "../rules/pulse";
import { MAX_JUDGED } from "../rules/review";
import { VOTE_KINDS } from "../rules/votes";
import { WATCH_REASONS } from "../rules/watch-list";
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

/** The identities in question, of which at most `MAX_JUDGED` are named. */
const Identities = z.object({ identity_count: Count, identities: z.array(Identity) });

const Ids = z.array(Id).min(1).max(MAX_JUDGED);
export const UserIds = z.object({ user_ids: Ids });
export const FlagIds = z.object({ flag_ids: Ids });

/** Identities that were blocked at once, and still are. */
export const BlockGroup = Identities.extend({ blocked_at: Time.nullable() });
export type BlockGroup = z.infer<typeof BlockGroup>;
export const BlockGroupPage = pageOf(BlockGroup);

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
  /** The latest `MAX_JUDGED`. */
  flag_ids: z.array(Id),
  /** Of the latest few flags. That of `install_crowd` is the same for all, and comes once. */
  evidence: z.array(Evidence),
});
export type FlagGroup = z.infer<typeof FlagGroup>;
export const FlagGroupPage = pageOf(FlagGroup);

export const Crowd = Identities.extend({ venue: Venue });
export type Crowd = z.infer<typeof Crowd>;

export const HoldsPage = pageOf(Crowd).extend({
  /** On all pages. A hold is one identity's at one venue. */
  hold_count: Count,
  venue_count: Count,
  latest_at: Time.nullable(),
});
export type HoldsPage = z.infer<typeof HoldsPage>;

/** `until` is a page's `latest_at`, so that later holds stay. */
export const ReleaseAll = z.object({ until: Time });

/** An identity behind an entry of the watch list, and its signals at that venue. */
export const Suspect = Identity.extend({
  gave: z.object({
    points: z.number(),
    vote: z.enum(VOTE_KINDS).nullable(),
    was_dealt: z.boolean(),
    duel_wins: Count,
    duel_losses: Count,
    checkins: Count,
    is_held: z.boolean(),
  }),
});
export type Suspect = z.infer<typeof Suspect>;

/** Its figures are of the view in `stake`, as if no signal were held. */
export const Watched = Crowd.extend({
  reason: z.enum(WATCH_REASONS),
  identities: z.array(Suspect),
  score: z.number(),
  /** The identities' part of the score. */
  points: z.number(),
  /** Who answered the venue's card. `left_out` voted on it, but on too little else to be counted. */
  deck: z.object({ dealt: Count, liked: Count, left_out: Count }),
  /** The venue's rank with these identities, held ones too, and without. Null is outside the Top 10. */
  stake: z.object({
    view: z.enum(VIEWS),
    rank_with: Count.nullable(),
    rank_without: Count.nullable(),
  }),
});
export type Watched = z.infer<typeof Watched>;
export const WatchPage = pageOf(Watched);

export const WatchCheck = z.object({ reason: z.enum(WATCH_REASONS), user_ids: Ids.optional() });
export type WatchCheck = z.infer<typeof WatchCheck>;
