import { PulseTally, VIEWS, type View } from "@pulse/domain/rules/pulse";
import { nextHistory, rankVenues } from "@pulse/domain/rules/ranking";
import { isApproval } from "@pulse/domain/rules/votes";
import { groupBy } from "../../infrastructure/collections";
import type { Queries } from "../../infrastructure/database/database";
import { boardName } from "../guide/places";
import { historyOf, rankedRow, readScores, type ScoreRow, type Scores } from "../guide/scores";
import { hasStaleWeights } from "./reweigh";
import { everyonesSignals } from "./signals";

export interface Computation {
  /** The generation that this one follows. */
  follows: number;
  /** How many requests for a recompute had been made when it read the signals. */
  serves: number;
  rows: ScoreRow[];
  staleUsers: number[];
}

async function tallySignals(tx: Queries, highestVenue: number, now: number) {
  const tally = new PulseTally(highestVenue, now);
  const dealtVotes = new Uint32Array(highestVenue + 1);
  const dealtLikes = new Uint32Array(highestVenue + 1);
  const staleUsers: number[] = [];
  for await (const users of everyonesSignals(tx)) {
    for (const user of users) {
      const applied = tally.addUser(user);
      if (hasStaleWeights(user, applied)) staleUsers.push(user.key);
      user.votes.forEach(({ venue, kind, dealt }, index) => {
        if (!dealt || applied.votes[index] === 0) return;
        dealtVotes[venue]!++;
        if (isApproval(kind)) dealtLikes[venue]!++;
      });
    }
  }
  return { tally, dealtVotes, dealtLikes, staleUsers };
}

function readVenues(tx: Queries) {
  return tx
    .selectFrom("venues")
    .select(["key", "id", "city_key", "category_key", "status", "created_at"])
    .orderBy("key")
    .execute();
}

type VenueRow = Awaited<ReturnType<typeof readVenues>>[number];
type Tallied = Awaited<ReturnType<typeof tallySignals>>;

function scoreBoard(venues: VenueRow[], view: View, tallied: Tallied, last: Scores, now: number) {
  const scored = venues.flatMap((venue) => {
    const score = tallied.tally.scoreOf(venue.key, view);
    return score ? [{ venue, id: venue.id, createdAt: venue.created_at, ...score }] : [];
  });
  const ranked = rankVenues(scored.filter(({ venue }) => venue.status === "active"));
  const ranks = new Map(ranked.map((candidate, index) => [candidate, index + 1]));
  return scored.map((candidate): ScoreRow => {
    const { venue } = candidate;
    const rank = ranks.get(candidate);
    const before = rankedRow(last, view, venue);
    const history = rank === undefined ? null : nextHistory(before && historyOf(before), rank, now);
    return {
      generation: last.generation + 1,
      venue_key: venue.key,
      view,
      city_key: venue.city_key,
      category_key: venue.category_key,
      score: candidate.score,
      rank: rank ?? null,
      prev_rank: before?.rank ?? null,
      distinct_voters: candidate.distinctVoters,
      parts: JSON.stringify(candidate.parts),
      largest_share: candidate.largestShare,
      entered_at: history?.enteredAt ?? 0,
      moved_by: history?.movedBy ?? 0,
      moved_at: history?.movedAt ?? 0,
      dealt_votes: tallied.dealtVotes[venue.key]!,
      dealt_likes: tallied.dealtLikes[venue.key]!,
    };
  });
}

/** Scores and ranks every venue from one snapshot. It reads signals and venues, and no curator data. */
export async function computeScores(tx: Queries, now: number): Promise<Computation> {
  const meta = await tx.selectFrom("meta").select("recomputes_asked").executeTakeFirstOrThrow();
  const last = await readScores(tx);
  const venues = await readVenues(tx);
  const tallied = await tallySignals(tx, venues.at(-1)?.key ?? 0, now);
  const rows = [...groupBy(venues, boardName).values()]
    .flatMap((board) => VIEWS.flatMap((view) => scoreBoard(board, view, tallied, last, now)))
    .sort((a, b) => a.venue_key - b.venue_key);
  const { staleUsers } = tallied;
  return { follows: last.generation, serves: meta.recomputes_asked, rows, staleUsers };
}
