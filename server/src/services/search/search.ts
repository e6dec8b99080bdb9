import { isInside, type Area } from "@pulse/domain/rules/area";
import { distanceMetres, METRES_PER_DEGREE, type Point } from "@pulse/domain/rules/geo";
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
interface Position {
  mismatch: number;
  outside: number;
  merit: number;
  metres: number;
  key: number;
}

const byPosition = (a: Position, b: Position): number =>
  a.mismatch - b.mismatch ||
  a.outside - b.outside ||
  a.merit - b.merit ||
  a.metres - b.metres ||
  a.key - b.key;

const CURSOR_PARTS = ["mismatch", "outside", "merit", "metres", "key"] as const;

const toCursor = (position: Position): string =>
  CURSOR_PARTS.map((part) => position[part]).join("_");

const fromCursor = (cursor: string) =>
  Object.fromEntries(
    cursor.split("_").map((value, at) => [CURSOR_PARTS[at], Number(value)])
  ) as Position;

/** Above any rank or score. */
const UNRANKED = 100_000_000;

/** One way to order venues, lowest merit first, with each board's venues kept in that order. */
function orderBy(meritOf: (guide: Guide, venue: StoredVenue) => number) {
  const sorted = perRankedBoard((guide, board) => {
    const rows = [...board.venues.values()]
      .map((venue) => ({ venue, merit: meritOf(guide, venue) }))
      .sort((a, b) => a.merit - b.merit || a.venue.key - b.venue.key);
    // Going through flat arrays is several times faster than visiting each venue.
    return {
      venues: rows.map(({ venue }) => venue),
      merits: Float64Array.from(rows, ({ merit }) => merit),
      lats: Float64Array.from(rows, ({ venue }) => venue.lat),
      lngs: Float64Array.from(rows, ({ venue }) => venue.lng),
    };
  });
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

/** A point, and how much shorter a degree of longitude is there. */
type Origin = Point & { narrowing: number };

const originAt = ({ lat, lng }: Point): Origin => ({
  lat,
  lng,
  narrowing: Math.cos((lat * Math.PI) / 180),
});

/** Never more than the distance, at a fraction of its cost. It rules out most venues. */
function leastMetres(from: Origin | undefined, lat: number, lng: number): number {
  if (!from) return 0;
  // Over more than a degree, the way along a parallel is no longer the shortest.
  const across = Math.min(1, Math.abs(lng - from.lng)) * from.narrowing;
  return Math.floor(Math.max(across, Math.abs(lat - from.lat)) * METRES_PER_DEGREE);
}

type Rows = Record<"merits" | "lats" | "lngs", Float64Array>;

/** The next row that may lie within `metres`, or else the last one of the same merit. */
function skipFar(rows: Rows, at: number, from: Origin | undefined, metres: number): number {
  const { merits, lats, lngs } = rows;
  while (
    at + 1 < merits.length &&
    merits[at + 1] === merits[at] &&
    leastMetres(from, lats[at]!, lngs[at]!) > metres
  )
    at++;
  return at;
}

export async function searchVenues(ctx: Context, query: SearchQuery): Promise<SearchAnswer> {
  const { q, near, within_m, limit } = query;
  const guide = await ctx.guide.current();
  const { catalogue } = guide;
  const area: Area | undefined =
    near && within_m
      ? { near, radius: within_m }
      : await areaOfDistricts(ctx, catalogue, query.city, query.districts);
  // A script that pages through everything gets an order that no recompute disturbs.
  const order = ORDERS[query.order ?? (q && !near ? "rank" : "none")];
  const start = query.cursor && fromCursor(query.cursor);
  const origin = near && originAt(near);
  const radius = within_m ?? Infinity;

  // The page and the first venue after it, with the last on top.
  const kept = new TinyQueue<Position>([], (a, b) => byPosition(b, a));
  let last: Position | undefined;
  const consider = (venue: StoredVenue, mismatch: number, merit: number) => {
    const atLeast = leastMetres(origin, venue.lat, venue.lng);
    const isOutside = !!area && (atLeast > radius || !isInside(area, venue));
    if (isOutside && !q) return;
    const position = {
      mismatch,
      outside: Number(isOutside),
      merit,
      metres: atLeast,
      key: venue.key,
    };
    if (last && byPosition(position, last) > 0) return;
    if (near) position.metres = Math.round(distanceMetres(near, venue));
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
      if (!last || -points <= last.mismatch) consider(venue, -points, order.meritOf(guide, venue));
    });
  } else {
    for (const board of catalogue.boardsIn(query.city, query.category)) {
      const rows = order.sorted(guide, board);
      const { venues, merits } = rows;
      for (let at = 0; at < venues.length; at++) {
        const merit = merits[at]!;
        if (last && merit > last.merit) break;
        const rival = last?.merit === merit ? last : undefined;
        if (rival && !near && venues[at]!.key > rival.key) break;
        at = skipFar(rows, at, origin, rival?.metres ?? radius);
        consider(venues[at]!, 0, merit);
      }
    }
  }

  const page = kept.data.toSorted(byPosition);
  const [next] = page.splice(limit);
  return {
    venues: guide.presentAll(page.map(({ key }) => key)),
    next_cursor: next ? toCursor(next) : null,
  };
}
