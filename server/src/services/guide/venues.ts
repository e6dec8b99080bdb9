import { breakdownOf, type View } from "@pulse/domain/rules/pulse";
import { isoTime } from "@pulse/domain/rules/time";
import type { VenueDetail, VenuesAnswer, ViewPulse } from "@pulse/domain/schemas/venues";
import type { Caller } from "../accounts/sessions";
import type { Context } from "../context";
import { lastCheckIn } from "../voting/check-ins";
import { venuePath } from "./links";

export async function listedVenues(ctx: Context, ids: readonly string[]): Promise<VenuesAnswer> {
  const guide = await ctx.guide.current();
  const venues = [...new Set(ids)]
    .map((id) => guide.catalogue.findVenue(id))
    .filter((venue) => guide.catalogue.isListed(venue));
  return { venues: venues.map((venue) => guide.present(venue)) };
}

export async function describeVenue(
  ctx: Context,
  caller: Caller | undefined,
  id: string,
  origin: string
): Promise<VenueDetail> {
  const guide = await ctx.guide.current();
  const venue = guide.catalogue.listedVenue(id);
  const { generation, computedAt, all_time } = guide.scores;
  const rows = await ctx.db.read
    .selectFrom("pulse_scores")
    .select(["view", "score", "distinct_voters", "parts"])
    .where("generation", "=", generation)
    .where("venue_key", "=", venue.key)
    .execute();
  // Two recomputes in quick succession have removed the generation that this server still held.
  if (rows.length === 0 && all_time.get(venue.key) && (await ctx.guide.settled()) !== guide) {
    return describeVenue(ctx, caller, id, origin);
  }

  const presented = guide.present(venue);
  const pulseIn = (view: View): ViewPulse => {
    const row = rows.find((candidate) => candidate.view === view);
    return {
      score: row?.score ?? 0,
      rank: presented.ranks[view],
      distinct_voters: row?.distinct_voters ?? 0,
      breakdown: breakdownOf(row ? JSON.parse(row.parts) : []),
    };
  };
  const vote =
    caller &&
    (await ctx.db.read
      .selectFrom("votes")
      .select("kind")
      .where("user_key", "=", caller.key)
      .where("venue_key", "=", venue.key)
      .executeTakeFirst());
  return {
    ...presented,
    url: origin + venuePath(venue.id),
    my_check_in: caller ? await lastCheckIn(ctx.db.read, caller.key, venue.key) : null,
    my_vote: vote?.kind ?? null,
    pulse: { trend: pulseIn("trend"), all_time: pulseIn("all_time") },
    computed_at: computedAt === null ? null : isoTime(computedAt),
  };
}
