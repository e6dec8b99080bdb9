import { z } from "zod";
import { PAGE_SIZE, TEXT_LENGTHS } from "../rules/limits";
import { EVENT_KINDS } from "../rules/pulse";
import { VENUE_TAGS } from "../rules/tags";
import { VOTE_KINDS } from "../rules/votes";
import { Id, Latitude, Longitude, PageSize, Slug, text, Time } from "./common";
import { DistrictNames, Near } from "./deck";

const Rank = z.number().int().nullable();

export const Venue = z.object({
  id: Id,
  name: z.string(),
  city: Slug,
  category: Slug,
  district: z.string(),
  /** Street and number. */
  address: z.string().nullable(),
  neighbourhood: z.string().nullable(),
  /** Only without a neighbourhood of its own: that of the nearest venue that has one. */
  near_neighbourhood: z.string().nullable(),
  /** What a chain calls this branch. */
  branch: z.string().nullable(),
  /** In OpenStreetMap's notation, or as a person wrote them. */
  opening_hours: z.string().nullable(),
  website: z.string().nullable(),
  tags: z.array(z.enum(VENUE_TAGS)),
  lat: Latitude,
  lng: Longitude,
  /** Absolute, or a path on this server. */
  photo_urls: z.array(z.string()),
  ranks: z.object({ trend: Rank, all_time: Rank }),
  /** How many people's likes and skips count in All Time. Saves are neither. */
  likes: z.number().int(),
  skips: z.number().int(),
  /** A hidden venue shows only in lists that already held it. */
  status: z.enum(["active", "hidden"]),
  /** Whoever shows the venue must credit these maps, whose terms `/credits` gives. */
  from_osm: z.boolean(),
  from_overture: z.boolean(),
  from_foursquare: z.boolean(),
});
export type Venue = z.infer<typeof Venue>;

export const VenuesAnswer = z.object({ venues: z.array(Venue) });
export type VenuesAnswer = z.infer<typeof VenuesAnswer>;

export const ListedQuery = z.object({
  ids: z
    .string()
    .transform((ids) => ids.split(",").filter(Boolean))
    .pipe(z.array(Id).max(PAGE_SIZE.max)),
});

export const SearchQuery = z
  .object({
    city: Slug,
    q: text(TEXT_LENGTHS.search).optional(),
    category: Slug.optional(),
    near: Near.optional(),
    /** This or `districts` is the area. It comes first among equal matches, and without `q` it filters. */
    within_m: z.coerce.number().positive().optional(),
    districts: DistrictNames.optional(),
    /** Without it, the nearest come first if there is `near`, and else equal matches go by rank. */
    order: z.enum(["rank", "score"]).optional(),
    limit: PageSize,
    cursor: z
      .string()
      .regex(
        /^(-?\d{1,9}(\.\d{1,20})?_){4}\d{1,12}$/,
        "must be a next_cursor from an earlier answer"
      )
      .optional(),
  })
  .refine(({ within_m, near }) => !within_m || near, { path: ["within_m"], error: "needs near" })
  .refine(({ within_m, districts }) => !within_m || !districts?.length, {
    path: ["within_m"],
    error: "cannot be given together with districts",
  });
export type SearchQuery = z.infer<typeof SearchQuery>;

export const SearchAnswer = VenuesAnswer.extend({ next_cursor: z.string().nullable() });
export type SearchAnswer = z.infer<typeof SearchAnswer>;

export const ViewPulse = z.object({
  score: z.number(),
  rank: Rank,
  distinct_voters: z.number().int(),
  breakdown: z.record(
    z.enum(EVENT_KINDS),
    z.object({ count: z.number().int(), points: z.number() })
  ),
});
export type ViewPulse = z.infer<typeof ViewPulse>;

export const VenueDetail = Venue.extend({
  /** The venue's page for people. */
  url: z.string(),
  /** The caller's latest check-in here, and when the next is possible. */
  my_check_in: z.object({ created_at: Time, next_at: Time }).nullable(),
  my_vote: z.enum(VOTE_KINDS).nullable(),
  pulse: z.object({ trend: ViewPulse, all_time: ViewPulse }),
  computed_at: Time.nullable(),
});
export type VenueDetail = z.infer<typeof VenueDetail>;
