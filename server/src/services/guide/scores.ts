import type { View } from "@pulse/domain/rules/pulse";
import type { RankHistory } from "@pulse/domain/rules/ranking";
import { sql } from "kysely";
import { selectTuples } from "../../infrastructure/database/bulk";
import type { Queries } from "../../infrastructure/database/database";
import type { Tables } from "../../infrastructure/database/tables";

/** The breakdown stays in the database, since only a venue's own page shows it. */
const COLUMNS = [
  "venue_key",
  "view",
  "city_key",
  "category_key",
  "score",
  "rank",
  "prev_rank",
  "distinct_voters",
  "likes",
  "skips",
  "saves",
  "entered_at",
  "moved_by",
  "moved_at",
] as const;
export type ScoreRow = Pick<Tables["pulse_scores"], (typeof COLUMNS)[number]>;

/** One whole computation: each view's rows, by venue key. */
export interface Scores extends Record<View, ReadonlyMap<number, ScoreRow>> {
  generation: number;
  computedAt: number | null;
}

export const NO_SCORES: Scores = {
  generation: 0,
  computedAt: null,
  trend: new Map(),
  all_time: new Map(),
};

const VENUES_PER_PAGE = 250;

export async function highestScoredVenue(db: Queries, generation: number): Promise<number> {
  const { last } = await db
    .selectFrom("pulse_scores")
    .select((eb) => eb.fn.max<number | null>("venue_key").as("last"))
    .where("generation", "=", generation)
    .executeTakeFirstOrThrow();
  return last ?? 0;
}

/** Call within a snapshot. Reads in small pages, between which a server can `rest` to serve requests. */
export async function readScores(tx: Queries, rest?: () => Promise<void>): Promise<Scores> {
  const { generation, computed_at } = await tx
    .selectFrom("meta")
    .select(["generation", "computed_at"])
    .executeTakeFirstOrThrow();
  const last = await highestScoredVenue(tx, generation);
  const rows: Record<View, Map<number, ScoreRow>> = { trend: new Map(), all_time: new Map() };
  for (let after = 0; after < last; after += VENUES_PER_PAGE) {
    const page = sql`generation = ${generation}
      and venue_key > ${after} and venue_key <= ${after + VENUES_PER_PAGE}`;
    for (const tuple of await selectTuples(tx, "pulse_scores", COLUMNS, page)) {
      const [venue_key, view, city_key, category_key, score, rank, prev_rank, ...more] = tuple;
      const [distinct_voters, likes, skips, saves, entered_at, moved_by, moved_at] = more;
      rows[view].set(venue_key, {
        venue_key,
        view,
        city_key,
        category_key,
        score,
        rank,
        prev_rank,
        distinct_voters,
        likes,
        skips,
        saves,
        entered_at,
        moved_by,
        moved_at,
      });
    }
    await rest?.();
  }
  return { generation, computedAt: computed_at, ...rows };
}

/** A venue's row, if it was ranked in the city and category that it is in now. */
export function rankedRow(
  scores: Scores,
  view: View,
  venue: { key: number; city_key: number; category_key: number }
): (ScoreRow & { rank: number }) | undefined {
  const row = scores[view].get(venue.key);
  const isRankedHere =
    row?.rank && row.city_key === venue.city_key && row.category_key === venue.category_key;
  return isRankedHere ? (row as ScoreRow & { rank: number }) : undefined;
}

export function historyOf(row: ScoreRow & { rank: number }): RankHistory {
  return {
    rank: row.rank,
    enteredAt: row.entered_at,
    movedBy: row.moved_by,
    movedAt: row.moved_at,
  };
}
