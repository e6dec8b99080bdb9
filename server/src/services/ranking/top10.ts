import type { View } from "@pulse/domain/rules/pulse";
import { movementOf, pickContenders, TOP_SIZE } from "@pulse/domain/rules/ranking";
import { isoTime } from "@pulse/domain/rules/time";
import type { Contender, Top10Answer, Top10Query } from "@pulse/domain/schemas/top10";
import type { Context } from "../context";
import { perRankedBoard, type Guide } from "../guide/guide";
import type { Board } from "../guide/catalogue";
import { historyOf, rankedRow } from "../guide/scores";

function contendersOf(guide: Guide, board: Board, view: View, ranked: number): Contender[] {
  if (ranked === TOP_SIZE) return [];
  const candidates = [...board.venues.values()].map((venue) => {
    const row = guide.scores[view].get(venue.key);
    const score = { score: row?.score ?? 0, distinctVoters: row?.distinct_voters ?? 0 };
    return { venue, id: venue.id, createdAt: venue.created_at, ...score };
  });
  return pickContenders(candidates, ranked).map(({ venue, distinctVoters }) => ({
    distinct_voters: distinctVoters,
    venue: guide.present(venue),
  }));
}

function listOf(guide: Guide, board: Board, view: View): Top10Answer {
  const { computedAt } = guide.scores;
  const entries = [...guide.ranking(board, view)].slice(0, TOP_SIZE).map(([key, rank]) => {
    const venue = board.venues.get(key)!;
    const row = rankedRow(guide.scores, view, venue)!;
    return {
      rank,
      prev_rank: row.prev_rank,
      movement: movementOf(historyOf(row), computedAt!),
      score: row.score,
      distinct_voters: row.distinct_voters,
      venue: guide.present(venue),
    };
  });
  return {
    computed_at: computedAt === null ? null : isoTime(computedAt),
    entries,
    contenders: contendersOf(guide, board, view, entries.length),
  };
}

const serialisedLists = perRankedBoard((guide, board) => ({
  trend: JSON.stringify(listOf(guide, board, "trend")),
  all_time: JSON.stringify(listOf(guide, board, "all_time")),
}));

/** A `Top10Answer` as JSON. It is the same for everybody, so it is serialised once. */
export async function top10Json(ctx: Context, query: Top10Query): Promise<string> {
  const guide = await ctx.guide.current();
  const [board] = guide.catalogue.boardsIn(query.city, query.category);
  return serialisedLists(guide, board!)[query.view];
}
