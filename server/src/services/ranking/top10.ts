import type { View } from "@pulse/domain/rules/pulse";
import { isVotedDown, movementsOf, pickContenders, TOP_SIZE } from "@pulse/domain/rules/ranking";
import { isoTime } from "@pulse/domain/rules/time";
import type { Top10Answer, Top10Entry, Top10Query } from "@pulse/domain/schemas/top10";
import type { Context } from "../context";
import type { Board } from "../guide/catalogue";
import { perRankedBoard, type Guide } from "../guide/guide";
import { top10Path } from "../guide/links";
import { historyOf, rankedRow } from "../guide/scores";

/** The answer but for its `url`, which depends on the address that was asked. */
export type Top10 = Omit<Top10Answer, "url">;

function entriesOf(guide: Guide, board: Board, view: View): Top10Entry[] {
  const venues = [...guide.ranking(board, view).keys()]
    .slice(0, TOP_SIZE)
    .map((key) => board.venues.get(key)!);
  const rows = venues.map((venue) => rankedRow(guide.scores, view, venue)!);
  const movements = movementsOf(rows.map(historyOf), guide.scores.computedAt!);
  return rows.map(({ prev_rank, score, distinct_voters, likes, skips, saves }, index) => ({
    rank: index + 1,
    prev_rank,
    movement: movements[index]!,
    score,
    distinct_voters,
    likes,
    skips,
    saves,
    venue: guide.present(venues[index]!),
  }));
}

function listOf(guide: Guide, board: Board, view: View): Top10 {
  const { computedAt } = guide.scores;
  const entries = entriesOf(guide, board, view);
  const candidates = [...board.venues.values()].map((venue) => {
    const { score = 0, distinct_voters = 0 } = guide.scores[view].get(venue.key) ?? {};
    const { id, created_at } = venue;
    return { venue, id, createdAt: created_at, score, distinctVoters: distinct_voters };
  });
  return {
    computed_at: computedAt === null ? null : isoTime(computedAt),
    entries,
    contenders: pickContenders(candidates, entries.length).map(({ venue, distinctVoters }) => ({
      distinct_voters: distinctVoters,
      venue: guide.present(venue),
    })),
    venue_count: board.venues.size,
    ranked_counts: {
      trend: guide.ranking(board, "trend").size,
      all_time: guide.ranking(board, "all_time").size,
    },
    voted_down_count: candidates.filter(isVotedDown).length,
  };
}

/** A list, and its answer as last sent. A server nearly always has one origin. */
interface Kept {
  list: Top10;
  sent?: { origin: string; json: Buffer };
}

const listsOf = perRankedBoard((guide, board): Record<View, Kept> => ({
  trend: { list: listOf(guide, board, "trend") },
  all_time: { list: listOf(guide, board, "all_time") },
}));

function find(guide: Guide, { city, category, view }: Top10Query) {
  const [board] = guide.catalogue.boardsIn(city, category);
  return listsOf(guide, board!)[view];
}

export const top10Of = (guide: Guide, query: Top10Query): Top10 => find(guide, query).list;

/** A `Top10Answer` as JSON. It is the same for everybody, so it is serialised and encoded once. */
export async function top10Json(ctx: Context, query: Top10Query, origin: string): Promise<Buffer> {
  const kept = find(await ctx.guide.current(), query);
  if (kept.sent?.origin !== origin) {
    const answer: Top10Answer = { ...kept.list, url: origin + top10Path(query) };
    kept.sent = { origin, json: Buffer.from(JSON.stringify(answer)) };
  }
  return kept.sent.json;
}
