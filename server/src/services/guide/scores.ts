import { setImmediate as letOthersRun } from "node:timers/promises";
import type { View } from "@pulse/domain/rules/pulse";
import type { RankHistory } from "@pulse/domain/rules/ranking";
import type { Selectable } from "kysely";
import type { Queries } from "../../infrastructure/database/database";
import type { Tables } from "../../infrastructure/database/tables";

export type ScoreRow = Selectable<Tables["pulse_scores"]>;

/** One whole computation, by view and venue key. */
export interface Scores extends Record<View, Map<number, ScoreRow>> {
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

/** Call within a snapshot. Reads in small pages, so that requests are served in between. */
export async function readScores(tx: Queries): Promise<Scores> {
  const { generation, computed_at } = await tx
    .selectFrom("meta")
    .select(["generation", "computed_at"])
    .executeTakeFirstOrThrow();
  const rows = tx.selectFrom("pulse_scores").where("generation", "=", generation);
  const { last } = await rows
    .select((eb) => eb.fn.max<number | null>("venue_key").as("last"))
    .executeTakeFirstOrThrow();
  const scores = { generation, computedAt: computed_at, trend: new Map(), all_time: new Map() };
  for (let after = 0; after < (last ?? 0); after += VENUES_PER_PAGE) {
    const page = await rows
      .selectAll()
      .where("venue_key", ">", after)
      .where("venue_key", "<=", after + VENUES_PER_PAGE)
      .execute();
    for (const row of page) scores[row.view].set(row.venue_key, row);
    await letOthersRun();
  }
  return scores;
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
