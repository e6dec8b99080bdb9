import { distanceMetres, METRES_PER_DEGREE } from "@pulse/domain/rules/geo";
import type { SearchAnswer, SearchQuery } from "@pulse/domain/schemas/venues";
import TinyQueue from "tinyqueue";
import type { Context } from "../context";
import type { StoredVenue } from "../guide/catalogue";
import type { Guide } from "../guide/guide";
import { indexOf } from "./city-indexes";

/**
 * Where a venue stands among the results. It depends on no other result and on nothing that only
 * this server knows, so it serves as the cursor.
 */
interface Position {
  points: number;
  tieBreak: number;
  key: number;
}

const byPosition = (a: Position, b: Position): number =>
  b.points - a.points || a.tieBreak - b.tieBreak || a.key - b.key;

const toCursor = ({ points, tieBreak, key }: Position): string => `${points}-${tieBreak}-${key}`;

function fromCursor(cursor: string): Position {
  const [points, tieBreak, key] = cursor.split("-").map(Number) as [number, number, number];
  return { points, tieBreak, key };
}

/** Above any rank. */
const UNRANKED = 1_000_000;

/** Among equal matches, the lowest comes first. Above `toBeat` it need not be exact. */
type TieBreaker = (venue: StoredVenue, toBeat: number) => number;

function tieBreaker(guide: Guide, { q, near, order }: SearchQuery): TieBreaker {
  if (near && order !== "rank") {
    return (venue, toBeat) => {
      const atLeast = Math.floor(Math.abs(venue.lat - near.lat) * METRES_PER_DEGREE);
      return atLeast > toBeat ? atLeast : Math.round(distanceMetres(near, venue));
    };
  }
  // A script that pages through everything gets an order that no recompute disturbs.
  if (!q && !order) return () => 0;
  return (venue) => {
    const { all_time, trend } = guide.ranksOf(venue);
    return all_time ?? UNRANKED + (trend ?? UNRANKED);
  };
}

export async function searchVenues(ctx: Context, query: SearchQuery): Promise<SearchAnswer> {
  const guide = await ctx.guide.current();
  const { catalogue } = guide;
  const city = catalogue.liveCity(query.city);
  const category = query.category && catalogue.category(query.category);
  const tieBreakOf = tieBreaker(guide, query);
  const start = query.cursor && fromCursor(query.cursor);

  // The page and the first venue after it, with the last on top.
  const kept = new TinyQueue<Position>([], (a, b) => byPosition(b, a));
  const consider = (venue: StoredVenue, points: number) => {
    if (category && venue.category_key !== category.key) return;
    const last = kept.length > query.limit ? kept.peek() : undefined;
    if (last && points < last.points) return;
    const toBeat = last?.points === points ? last.tieBreak : Infinity;
    const tieBreak = tieBreakOf(venue, toBeat);
    if (tieBreak > toBeat) return;
    const position = { points, tieBreak, key: venue.key };
    if (start && byPosition(position, start) < 0) return;
    if (last && byPosition(position, last) > 0) return;
    if (last) kept.pop();
    kept.push(position);
  };
  if (query.q) {
    (await indexOf(catalogue, city)).match(query.q, consider);
  } else {
    for (const board of catalogue.boardsIn(query.city, query.category)) {
      for (const venue of board.venues.values()) consider(venue, 0);
    }
  }

  const page = kept.data.toSorted(byPosition);
  const [next] = page.splice(query.limit);
  return {
    venues: guide.presentAll(page.map(({ key }) => key)),
    next_cursor: next ? toCursor(next) : null,
  };
}
