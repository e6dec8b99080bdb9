import { z } from "zod";
import { Slug, Time } from "./common";

const Count = z.number().int();

/** The rows of each of the reviewers' queues. */
export const Waiting = z.object({
  suggestions: Count,
  reports: Count,
  flags: Count,
  watch: Count,
  holds: Count,
});
export type Waiting = z.infer<typeof Waiting>;

/** How the server sees the request that it is answering. */
export const Connection = z.object({
  /** What limits and holds take for the client's address. */
  address: z.string(),
  /** How many proxies added to `X-Forwarded-For`. */
  proxies: Count,
  /**
   * With `not_forwarded` and `too_few_trusted`, the address is a proxy's. With `too_many_trusted`,
   * a client could choose its own.
   */
  fault: z.enum(["not_forwarded", "too_few_trusted", "too_many_trusted"]).nullable(),
});
export type Connection = z.infer<typeof Connection>;

export const Overview = z.object({
  /** Identities with a vote on one of the city's venues, and those votes. */
  people: Count,
  votes: Count,
  last_week: z.object({ people: Count, votes: Count }),
  /** `ranked` is the number of venues with an All Time rank, past the tenth too. */
  lists: z.array(z.object({ category: Slug, venue_count: Count, ranked: Count })),
  computed_at: Time.nullable(),
  /** Recomputes are failing, or nothing runs them. */
  is_ranking_late: z.boolean(),
  /** Takes in what belongs to no city: flags, and reports of lists. */
  waiting: Waiting,
  waiting_elsewhere: Waiting,
  connection: Connection,
  is_mail_set_up: z.boolean(),
});
export type Overview = z.infer<typeof Overview>;
