import { foldName } from "@pulse/domain/rules/names";
import { breakdownOf, type View } from "@pulse/domain/rules/pulse";
import { isoTime } from "@pulse/domain/rules/time";
import type {
  SearchAnswer,
  SearchQuery,
  VenueDetail,
  VenuesAnswer,
  ViewPulse,
} from "@pulse/domain/schemas/venues";
import type { Context } from "../context";
import { positionOf } from "./name-index";
import type { CityRow, StoredVenue, Catalogue } from "./catalogue";
import type { Caller } from "../accounts/sessions";

/** One page of a city's venues that match the query and pass a test. A cursor is where the next begins. */
export function pageOfVenues(
  catalogue: Catalogue,
  city: CityRow,
  isWanted: (venue: StoredVenue) => boolean,
  { q = "", limit, cursor }: Pick<SearchQuery, "q" | "limit" | "cursor">
): { page: StoredVenue[]; next_cursor: string | null } {
  const folded = foldName(q);
  const isOnlyPunctuation = q && !folded;
  const page: StoredVenue[] = [];
  for (const venue of isOnlyPunctuation ? [] : catalogue.named(city, q, Number(cursor ?? 0))) {
    if (!isWanted(venue)) continue;
    if (page.length === limit) return { page, next_cursor: String(positionOf(venue, folded)) };
    page.push(venue);
  }
  return { page, next_cursor: null };
}

export async function searchVenues(ctx: Context, query: SearchQuery): Promise<SearchAnswer> {
  const guide = await ctx.guide.current();
  const city = guide.catalogue.liveCity(query.city);
  const category = query.category && guide.catalogue.category(query.category);
  const { page, next_cursor } = pageOfVenues(
    guide.catalogue,
    city,
    (venue) => venue.status === "active" && (!category || venue.category_key === category.key),
    query
  );
  return { venues: page.map((venue) => guide.present(venue)), next_cursor };
}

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
  id: string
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
    return describeVenue(ctx, caller, id);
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
    my_vote: vote?.kind ?? null,
    pulse: { trend: pulseIn("trend"), all_time: pulseIn("all_time") },
    computed_at: computedAt === null ? null : isoTime(computedAt),
  };
}
