import { z } from "zod";
import { VIEWS } from "../rules/pulse";
import { Slug, Time } from "./common";
import { Venue } from "./venues";

export const Top10Query = z.object({ city: Slug, category: Slug, view: z.enum(VIEWS) });
export type Top10Query = z.infer<typeof Top10Query>;

export const Top10Entry = z.object({
  rank: z.number().int(),
  prev_rank: z.number().int().nullable(),
  movement: z.union([z.number().int(), z.literal("new")]),
  score: z.number(),
  /** Those who skipped it too. */
  distinct_voters: z.number().int(),
  likes: z.number().int(),
  skips: z.number().int(),
  saves: z.number().int(),
  venue: Venue,
});
export type Top10Entry = z.infer<typeof Top10Entry>;

export const Contender = z.object({ distinct_voters: z.number().int(), venue: Venue });
export type Contender = z.infer<typeof Contender>;

export const Top10Answer = z.object({
  /** Null until the first recompute. */
  computed_at: Time.nullable(),
  entries: z.array(Top10Entry),
  /** The venues nearest to a rank, as many as the list lacks of ten. */
  contenders: z.array(Contender),
  /** All of the city's venues in the category. */
  venue_count: z.number().int(),
  /** How many of them have a rank, in each view. */
  ranked_counts: z.record(z.enum(VIEWS), z.number().int()),
  /** How many have enough voters in this view, but no score above zero. */
  voted_down_count: z.number().int(),
  /** This list's page for people. */
  url: z.string(),
});
export type Top10Answer = z.infer<typeof Top10Answer>;
