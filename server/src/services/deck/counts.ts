import {
  DECK_MEMORY,
  learn,
  NO_COUNTS,
  type Counts,
  type UserAnswer,
} from "@pulse/domain/rules/deck-counts";
import type { Vote } from "@pulse/domain/rules/votes";
import { rounded } from "@pulse/domain/rules/weight";
import { sql } from "kysely";
import { inChunks } from "../../infrastructure/collections";
import { insertRows, selectTuples } from "../../infrastructure/database/bulk";
import type { Database, Queries } from "../../infrastructure/database/database";
import { writeInPieces } from "../../infrastructure/database/pieces";
import { pagesOfUsers } from "../ranking/signals";

/** By venue key. */
export type DeckCounts = Map<number, Counts>;

const COUNTS = ["showings", "likes", "guesses", "trial_likes"] as const;
const VOTE = ["user_key", "venue_key", "dealt", "kind", "before_save", "created_at"] as const;
const PASS = ["user_key", "venue_key", "dealt"] as const;
const ROWS_PER_PIECE = 500;

export function addAnswer(counts: DeckCounts, venue: number, answer: UserAnswer): void {
  let known = counts.get(venue);
  if (!known) counts.set(venue, (known = { ...NO_COUNTS }));
  learn(known, answer);
}

export async function readDeckCounts(db: Queries): Promise<DeckCounts> {
  const rows = await selectTuples(db, "deck_counts", ["venue_key", ...COUNTS], sql`true`);
  return new Map(
    rows.map(([venue, showings, likes, guesses, trial_likes]) => [
      venue,
      { showings, likes, guesses, trial_likes },
    ])
  );
}

async function countAnswers(db: Queries, now: number): Promise<DeckCounts> {
  const counts: DeckCounts = new Map();
  for await (const users of pagesOfUsers(db)) {
    const trusted = users.flatMap(({ key, trust }) => (trust > 0 ? key : []));
    if (trusted.length === 0) continue;
    const theirs = sql`user_key in (${sql.join(trusted)})`;
    const passes = await selectTuples(db, "passes", PASS, sql`${theirs} and undone = 0`);
    for (const [, venue, dealt] of passes) addAnswer(counts, venue, { dealt, answer: "pass" });
    const passers = new Set(passes.map(([user]) => user));
    const votes = await selectTuples(db, "votes", VOTE, sql`${theirs} and weight > 0`);
    for (const [user, venue, dealt, kind, beforeSave, at] of votes) {
      // Saving a venue does not take back the opinion that came before.
      const answer = beforeSave ? (JSON.parse(beforeSave) as Vote).kind : kind!;
      const isOld = now - at >= DECK_MEMORY;
      addAnswer(counts, venue, { dealt, answer, isOld, neverPasses: !passers.has(user) });
    }
  }
  return counts;
}

function* changedRows(stored: DeckCounts, fresh: DeckCounts) {
  for (const venue_key of new Set([...stored.keys(), ...fresh.keys()])) {
    const before = stored.get(venue_key) ?? NO_COUNTS;
    const counts = fresh.get(venue_key) ?? NO_COUNTS;
    const [showings, trial_likes] = [rounded(counts.showings), rounded(counts.trial_likes)];
    const row = { venue_key, ...counts, showings, trial_likes };
    if (COUNTS.some((column) => row[column] !== before[column])) yield row;
  }
}

/**
 * Call after a recompute, which rewrites the weights of votes, and after expired passes are pruned.
 * It needs no snapshot: an answer that it misses is counted the next time.
 */
export async function refreshDeckCounts(db: Database, now: number): Promise<void> {
  const fresh = await countAnswers(db.read, now);
  const rows = changedRows(await readDeckCounts(db.read), fresh);
  await writeInPieces(db, inChunks(rows, ROWS_PER_PIECE), (tx, piece) =>
    insertRows(tx, "deck_counts", piece, { key: ["venue_key"], update: COUNTS })
  );
  await db.write((tx) =>
    tx
      .updateTable("deck_refreshes")
      .set((eb) => ({ number: eb("number", "+", 1) }))
      .execute()
  );
}
