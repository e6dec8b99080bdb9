import { isInside, type Area, type Location } from "@pulse/domain/rules/area";
import { distanceMetres, METRES_PER_DEGREE } from "@pulse/domain/rules/geo";
import type { SearchAnswer, SearchQuery } from "@pulse/domain/schemas/venues";
import TinyQueue from "tinyqueue";
import type { Context } from "../context";
import { areaOfDistricts } from "../guide/area";
import type { StoredVenue } from "../guide/catalogue";
import { perRankedBoard, type Guide } from "../guide/guide";
import { indexOf } from "./city-indexes";

/**
 * Where a venue stands among the results, lowest first. It depends on no other result and on nothing
 * that only this server knows, so it serves as the cursor.
 */
type Position = [mismatch: number, outside: number, merit: number, metres: number, key: number];

const byPosition = (a: Position, b: Position): number =>
  a[0] - b[0] || a[1] - b[1] || a[2] - b[2] || a[3] - b[3] || a[4] - b[4];

/** Above any rank or score. */
const UNRANKED = 100_000_000;

/** One way to order venues, lowest merit first, with each board's venues kept in that order. */
function orderBy(meritOf: (guide: Guide, venue: StoredVenue) => number) {
  const sorted = perRankedBoard((guide, board) =>
    [...board.venues.values()]
      .map((venue) => {
        // Going through small copies is several times faster than visiting the venues.
        const { key, lat, lng, district } = venue;
        return { key, lat, lng, district, merit: meritOf(guide, venue) };
      })
      .sort((a, b) => a.merit - b.merit || a.key - b.key)
  );
  return { meritOf, sorted };
}

const ORDERS = {
  none: orderBy(() => 0),
  rank: orderBy((guide, venue) => {
    const { all_time, trend } = guide.ranksOf(venue);
    return all_time ?? UNRANKED + (trend ?? UNRANKED);
  }),
  score: orderBy((guide, venue) => {
    const score = guide.scores.all_time.get(venue.key)?.score ?? 0;
    return (guide.ranksOf(venue).all_time ? 0 : UNRANKED) - score;
  }),
};

export async function searchVenues(ctx: Context, query: SearchQuery): Promise<SearchAnswer> {
  const { q, near, within_m, limit } = query;
  const area: Area | undefined =
    near && within_m
      ? { near, radius: within_m }
      : await areaOfDistricts(ctx, query.city, query.districts);
  const guide = await ctx.guide.current();
  const { catalogue } = guide;
  // A script that pages through everything gets an order that no recompute disturbs.
  const order = ORDERS[query.order ?? (q && !near ? "rank" : "none")];
  const start = query.cursor?.split("_").map(Number) as Position | undefined;

  // The page and the first venue after it, with the last on top.
  const kept = new TinyQueue<Position>([], (a, b) => byPosition(b, a));
  let last: Position | undefined;
  const consider = (venue: Location & { key: number }, mismatch: number, merit: number) => {
    // Latitude alone rules out most venues, at a fraction of a true distance's cost.
    const atLeast = near ? Math.floor(Math.abs(venue.lat - near.lat) * METRES_PER_DEGREE) : 0;
    const isOutside = !!area && (atLeast > (within_m ?? Infinity) || !isInside(area, venue));
    if (isOutside && !q) return;
    const position: Position = [mismatch, Number(isOutside), merit, atLeast, venue.key];
    if (last && byPosition(position, last) > 0) return;
    if (near) position[3] = Math.round(distanceMetres(near, venue));
    if (start && byPosition(position, start) < 0) return;
    kept.push(position);
    if (last) kept.pop();
    if (kept.length > limit) last = kept.peek();
  };

  if (q) {
    const category = query.category && catalogue.category(query.category);
    const index = await indexOf(catalogue, catalogue.liveCity(query.city));
    index.match(q, (venue, points) => {
      if (category && venue.category_key !== category.key) return;
      if (!last || -points <= last[0]) consider(venue, -points, order.meritOf(guide, venue));
    });
  } else {
    for (const board of catalogue.boardsIn(query.city, query.category)) {
      for (const venue of order.sorted(guide, board)) {
        if (last && venue.merit > last[2]) break;
        consider(venue, 0, venue.merit);
      }
    }
  }

  const page = kept.data.toSorted(byPosition);
  const [next] = page.splice(limit);
  return {
    venues: guide.presentAll(page.map((position) => position[4])),
    next_cursor: next?.join("_") ?? null,
  };
}
