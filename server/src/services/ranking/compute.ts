import { breakdownOf, PulseTally, VIEWS } from "@pulse/domain/rules/pulse";
import { nextHistory, rankVenues } from "@pulse/domain/rules/ranking";
import { groupBy } from "../../infrastructure/collections";
import type { Queries } from "../../infrastructure/database/database";
import type { Tables } from "../../infrastructure/database/tables";
import { boardName } from "../guide/catalogue";
import { historyOf, rankedRow, readScores, type Scores } from "../guide/scores";
import { hasStaleWeights } from "./reweigh";
import { everyonesSignals } from "./signals";

export interface Computation {
  /** The generation that this one follows. */
  follows: number;
  /** How many requests for a recompute had been made when it read the signals. */
  serves: number;
  /** In the order of the table's key, and made as they are read. */
  rows: Iterable<Tables["pulse_scores"]>;
  /** Whose stored weights are out of date, each with how many signals they have. */
  staleUsers: { key: number; signals: number }[];
}

async function tallySignals(tx: Queries, highestVenue: number, now: number) {
  const tally = new PulseTally(highestVenue, now);
  const staleUsers: Computation["staleUsers"] = [];
  for await (const users of everyonesSignals(tx, now)) {
    for (const user of users) {
      if (!hasStaleWeights(user, tally.addUser(user))) continue;
      const { key, votes, duels, checkIns } = user;
      staleUsers.push({ key, signals: votes.length + duels.length + checkIns.length });
    }
  }
  return { tally, staleUsers };
}

function readVenues(tx: Queries) {
  return tx
    .selectFrom("venues")
    .select(["key", "id", "city_key", "category_key", "status", "created_at"])
    .orderBy("key")
    .execute();
}

type VenueRow = Awaited<ReturnType<typeof readVenues>>[number];

/** For each of `VIEWS`, the ranks by venue key; 0 is no rank. */
function rankAll(venues: VenueRow[], tally: PulseTally, highestVenue: number): Uint32Array[] {
  const active = venues.filter((venue) => venue.status === "active");
  const boards = [...groupBy(active, boardName).values()];
  return VIEWS.map((view) => {
    const ranks = new Uint32Array(highestVenue + 1);
    for (const board of boards) {
      const candidates = board.map(({ key, id, created_at }) => {
        const { score = 0, distinctVoters = 0 } = tally.scoreOf(key, view) ?? {};
        return { key, id, createdAt: created_at, score, distinctVoters };
      });
      rankVenues(candidates).forEach(({ key }, index) => (ranks[key] = index + 1));
    }
    return ranks;
  });
}

function* scoreRows(venues: VenueRow[], tally: PulseTally, last: Scores, now: number) {
  const ranks = rankAll(venues, tally, venues.at(-1)?.key ?? 0);
  for (const venue of venues) {
    for (const [index, view] of VIEWS.entries()) {
      const scored = tally.scoreOf(venue.key, view);
      if (!scored) continue;
      const rank = ranks[index]![venue.key] || null;
      const before = rankedRow(last, view, venue);
      const history = rank === null ? null : nextHistory(before && historyOf(before), rank, now);
      const { like, skip, save } = breakdownOf(scored.parts);
      yield {
        generation: last.generation + 1,
        venue_key: venue.key,
        view,
        city_key: venue.city_key,
        category_key: venue.category_key,
        score: scored.score,
        rank,
        prev_rank: before?.rank ?? null,
        distinct_voters: scored.distinctVoters,
        likes: like.count,
        skips: skip.count,
        saves: save.count,
        parts: JSON.stringify(scored.parts),
        entered_at: history?.enteredAt ?? 0,
        moved_by: history?.movedBy ?? 0,
        moved_at: history?.movedAt ?? 0,
      };
    }
  }
}

/** Scores and ranks every venue from one snapshot. It reads signals and venues, and no curator data. */
export async function computeScores(tx: Queries, now: number): Promise<Computation> {
  const meta = await tx.selectFrom("meta").select("recomputes_asked").executeTakeFirstOrThrow();
  const venues = await readVenues(tx);
  const { tally, staleUsers } = await tallySignals(tx, venues.at(-1)?.key ?? 0, now);
  const last = await readScores(tx);
  const rows = scoreRows(venues, tally, last, now);
  return { follows: last.generation, serves: meta.recomputes_asked, rows, staleUsers };
}
