import type { View } from "@pulse/domain/rules/pulse";
import type { RankHistory } from "@pulse/domain/rules/ranking";
import { fromMillionths, millionths, packed, unpack } from "../../infrastructure/database/bulk";
import type { Queries } from "../../infrastructure/database/database";
import type { Tables } from "../../infrastructure/database/tables";

/** The breakdown stays in the database, since only a venue's own page shows it. */
export type ScoreRow = Omit<Tables["pulse_scores"], "generation" | "parts">;

/** In the order that `ScoreSheet.get` reads them. */
const CELLS = [
  "distinct_voters",
  "venue_key",
  "city_key",
  "category_key",
  millionths("score"),
  "coalesce(rank, 0)",
  "coalesce(prev_rank, 0)",
  millionths("largest_share"),
  "entered_at",
  "moved_by",
  "moved_at",
  "dealt_votes",
  "dealt_likes",
];

/** One view's rows by venue key, as numbers in one array, which the garbage collector need not walk. */
class ScoreSheet {
  private readonly view: View;
  private readonly cells: Float64Array;

  constructor(view: View, highestVenue: number) {
    this.view = view;
    this.cells = new Float64Array((highestVenue + 1) * CELLS.length);
  }

  add(rows: readonly number[]): void {
    for (let row = 0; row < rows.length; row += CELLS.length) {
      const start = rows[row + 1]! * CELLS.length;
      for (let cell = 0; cell < CELLS.length; cell++) this.cells[start + cell] = rows[row + cell]!;
    }
  }

  get(venueKey: number): ScoreRow | undefined {
    const { cells, view } = this;
    let at = venueKey * CELLS.length;
    if (!cells[at]) return undefined;
    return {
      view,
      distinct_voters: cells[at++]!,
      venue_key: cells[at++]!,
      city_key: cells[at++]!,
      category_key: cells[at++]!,
      score: fromMillionths(cells[at++]!),
      rank: cells[at++] || null,
      prev_rank: cells[at++] || null,
      largest_share: fromMillionths(cells[at++]!),
      entered_at: cells[at++]!,
      moved_by: cells[at++]!,
      moved_at: cells[at++]!,
      dealt_votes: cells[at++]!,
      dealt_likes: cells[at]!,
    };
  }

  *values(): Generator<ScoreRow> {
    for (let key = 0; key * CELLS.length < this.cells.length; key++) {
      const row = this.get(key);
      if (row) yield row;
    }
  }
}

/** One whole computation. */
export interface Scores extends Record<View, ScoreSheet> {
  generation: number;
  computedAt: number | null;
}

const emptySheets = (highestVenue: number) => ({
  trend: new ScoreSheet("trend", highestVenue),
  all_time: new ScoreSheet("all_time", highestVenue),
});

export const NO_SCORES: Scores = { generation: 0, computedAt: null, ...emptySheets(0) };

const VENUES_PER_PAGE = 125;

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
  const scores = { generation, computedAt: computed_at, ...emptySheets(last) };
  for (let after = 0; after < last; after += VENUES_PER_PAGE) {
    const page = await tx
      .selectFrom("pulse_scores")
      .select(["view", packed(...CELLS).as("rows")])
      .where("generation", "=", generation)
      .where("venue_key", ">", after)
      .where("venue_key", "<=", after + VENUES_PER_PAGE)
      .groupBy("view")
      .execute();
    for (const { view, rows } of page) scores[view].add(unpack(rows));
    await rest?.();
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
