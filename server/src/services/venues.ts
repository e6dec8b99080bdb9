import { foldName } from "@pulse/domain/rules/names";
import { breakdownOf, type View } from "@pulse/domain/rules/pulse";
import { isoTime } from "@pulse/domain/rules/time";
import type {
  SearchAnswer,
  SearchQuery,
  VenueDetail,
  ViewPulse,
} from "@pulse/domain/schemas/venues";
import type { Context } from "./context";
import { positionOf } from "./guide/name-index";
import type { CityRow, Place, Places } from "./guide/places";
import type { Caller } from "./sessions";

/** One page of a city's places that match the query and pass a test. A cursor is where the next begins. */
export function pageOfPlaces(
  places: Places,
  city: CityRow,
  isWanted: (place: Place) => boolean,
  { q = "", limit, cursor }: Pick<SearchQuery, "q" | "limit" | "cursor">
): { page: Place[]; next_cursor: string | null } {
  const folded = foldName(q);
  const isOnlyPunctuation = q && !folded;
  const page: Place[] = [];
  for (const place of isOnlyPunctuation ? [] : places.named(city, q, Number(cursor ?? 0))) {
    if (!isWanted(place)) continue;
    if (page.length === limit) return { page, next_cursor: String(positionOf(place, folded)) };
    page.push(place);
  }
  return { page, next_cursor: null };
}

export async function searchVenues(ctx: Context, query: SearchQuery): Promise<SearchAnswer> {
  const guide = await ctx.guide.current();
  const city = guide.places.liveCity(query.city);
  const category = query.category && guide.places.category(query.category);
  const { page, next_cursor } = pageOfPlaces(
    guide.places,
    city,
    (place) => place.status === "active" && (!category || place.category_key === category.key),
    query
  );
  return { venues: page.map((place) => guide.present(place)), next_cursor };
}

export async function describeVenue(
  ctx: Context,
  caller: Caller | undefined,
  id: string
): Promise<VenueDetail> {
  const guide = await ctx.guide.current();
  const place = guide.places.listedVenue(id);
  const { generation, computedAt, all_time } = guide.scores;
  const rows = await ctx.db.read
    .selectFrom("pulse_scores")
    .select(["view", "score", "distinct_voters", "parts"])
    .where("generation", "=", generation)
    .where("venue_key", "=", place.key)
    .execute();
  // Two recomputes in quick succession have removed the generation that this server still held.
  if (rows.length === 0 && all_time.get(place.key) && (await ctx.guide.settled()) !== guide) {
    return describeVenue(ctx, caller, id);
  }

  const venue = guide.present(place);
  const pulseIn = (view: View): ViewPulse => {
    const row = rows.find((candidate) => candidate.view === view);
    return {
      score: row?.score ?? 0,
      rank: venue.ranks[view],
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
      .where("venue_key", "=", place.key)
      .executeTakeFirst());
  return {
    ...venue,
    my_vote: vote?.kind ?? null,
    pulse: { trend: pulseIn("trend"), all_time: pulseIn("all_time") },
    computed_at: computedAt === null ? null : isoTime(computedAt),
  };
}
