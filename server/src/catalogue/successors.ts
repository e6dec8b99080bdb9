// When another business has moved in, its row may replace a venue only while nobody knows that one.
import { VENUE_REPORT_REASONS } from "@pulse/domain/rules/reports";
import { sql } from "kysely";
import { inChunks } from "../infrastructure/collections";
import type { Queries } from "../infrastructure/database/database";
import { resolveReports } from "../services/review/reports";
import { ImportError } from "./import-error";

const KEYS_PER_STATEMENT = 2000;

/** Those that somebody has voted on, in a duel or by a check-in too, or has saved or listed. */
export async function knownVenues(db: Queries, venueKeys: number[]): Promise<Set<number>> {
  const known = new Set<number>();
  for (const some of inChunks(venueKeys, KEYS_PER_STATEMENT)) {
    const keys = sql`(${sql.join(some)})`;
    const { rows } = await sql<{ venue_key: number }>`
      select venue_key from votes
      where venue_key in ${keys} and (kind is not null or saved_at is not null)
      union select venue_key from check_ins where venue_key in ${keys}
      union select winner_key from duels where winner_key in ${keys}
      union select loser_key from duels where loser_key in ${keys}
      union select venue_key from list_items where venue_key in ${keys}
      union select venue_key from curator_items where venue_key in ${keys}`.execute(db);
    for (const { venue_key } of rows) known.add(venue_key);
  }
  return known;
}

/** Clears what was about the business that has gone. The plan is older than this transaction. */
export async function vacate(tx: Queries, keys: number[]): Promise<void> {
  if (keys.length === 0) return;
  await tx.selectFrom("venues").select("key").where("key", "in", keys).forUpdate().execute();
  if ((await knownVenues(tx, keys)).size > 0) {
    throw new ImportError("a venue got its first vote while it was being replaced; run it again");
  }
  for (const table of ["photos", "passes"] as const) {
    await tx.deleteFrom(table).where("venue_key", "in", keys).execute();
  }
  await resolveReports(tx, keys, VENUE_REPORT_REASONS);
}
