import { inChunks } from "../../infrastructure/collections";
import { insertRows } from "../../infrastructure/database/bulk";
import type { Database, Queries } from "../../infrastructure/database/database";
import { writeInPieces } from "../../infrastructure/database/pieces";
import type { Context } from "../context";
import { highestScoredVenue } from "../guide/scores";
import { computeScores, type Computation } from "./compute";
import { reweigh } from "./reweigh";

const SCORES_PER_PIECE = 500;
const VENUES_PER_SWEEP = 1000;
const SIGNALS_PER_PIECE = 1000;

/** Removes every generation but the published one: the last run's, or a killed run's. */
async function sweep(db: Database, published: number): Promise<void> {
  for (const generation of [published - 1, published + 1]) {
    const pieces = Math.ceil((await highestScoredVenue(db.read, generation)) / VENUES_PER_SWEEP);
    const limits = Array.from({ length: pieces }, (_, piece) => (piece + 1) * VENUES_PER_SWEEP);
    await writeInPieces(db, limits, (tx, limit) =>
      tx
        .deleteFrom("pulse_scores")
        .where("generation", "=", generation)
        .where("venue_key", "<=", limit)
        .execute()
    );
  }
}

/** Readers go on seeing the old generation until the last, single-row write names the new one. */
async function publish(db: Database, computation: Computation, now: number): Promise<void> {
  const { follows, serves, rows } = computation;
  await sweep(db, follows);
  await writeInPieces(db, inChunks(rows, SCORES_PER_PIECE), (tx, piece) =>
    insertRows(tx, "pulse_scores", piece)
  );
  await db.write((tx) =>
    tx
      .updateTable("meta")
      .set({ generation: follows + 1, computed_at: now, recomputes_served: serves })
      .where("generation", "=", follows)
      .execute()
  );
}

export interface RecomputeOptions {
  /** Do nothing if a run that was under way has already replaced this generation. */
  unlessPast?: number;
  /** Runs first, under the same lock. */
  prepare?: (now: number) => Promise<void>;
}

/** Waits for any run that is under way, in whatever process. */
export function recompute(
  { db, clock }: Pick<Context, "db" | "clock">,
  { unlessPast, prepare }: RecomputeOptions = {}
): Promise<"done" | "skipped"> {
  return db.exclusively("recompute", async () => {
    if (unlessPast !== undefined && (await readRecomputeState(db)).generation > unlessPast) {
      return "skipped";
    }
    const now = clock.now();
    await prepare?.(now);
    const computation = await db.snapshot((tx) => computeScores(tx, now));
    const groups = inChunks(computation.staleUsers, SIGNALS_PER_PIECE, ({ signals }) => signals);
    for (const users of groups) {
      const keys = users.map(({ key }) => key);
      await db.write((tx) => reweigh(tx, keys, now));
    }
    await publish(db, computation, now);
    return "done";
  });
}

/** Has a running server recompute within a minute, without waiting for the quarter of an hour. */
export async function askForRecompute(tx: Queries): Promise<void> {
  await tx
    .updateTable("meta")
    .set((eb) => ({ recomputes_asked: eb("recomputes_asked", "+", 1) }))
    .execute();
}

export async function readRecomputeState(
  db: Database
): Promise<{ generation: number; isAsked: boolean }> {
  const meta = await db.read.selectFrom("meta").selectAll().executeTakeFirstOrThrow();
  return { generation: meta.generation, isAsked: meta.recomputes_asked > meta.recomputes_served };
}
