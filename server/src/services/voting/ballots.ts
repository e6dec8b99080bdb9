import { randomUUID } from "node:crypto";
import { Dealt } from "@pulse/domain/rules/deck-counts";
import { EMPTY_BALLOT, type Ballot } from "@pulse/domain/rules/votes";
import { canBeHeld, doublesVote, Standing, voteWeight } from "@pulse/domain/rules/weight";
import { sql, type Nullable } from "kysely";
import { insertRows } from "../../infrastructure/database/bulk";
import type { Queries } from "../../infrastructure/database/database";
import type { Tables } from "../../infrastructure/database/tables";
import { given } from "../../infrastructure/database/values";
import type { SwipeCount } from "./allowances";
import type { User } from "../accounts/users";

export type VoteRow = Tables["votes"];

/** A ballot with all else that its row needs, read for a change and then stored again. */
export interface OpenBallot {
  user: User;
  venueKey: number;
  ballot: Ballot;
  id: string;
  savedAt: number | null;
  dealt: Dealt;
  hasVisited: boolean;
  hasPassed: boolean;
  isHeld: boolean;
}

export function ballotOf(row: Nullable<Omit<VoteRow, "user_key" | "venue_key">>): Ballot {
  if (row.id === null) return EMPTY_BALLOT;
  return {
    vote: row.kind && { kind: row.kind, at: row.created_at!, standing: row.standing! },
    beforeSave: row.before_save === null ? null : JSON.parse(row.before_save),
    saved: row.saved_at !== null,
    points: row.points!,
    actedAt: row.acted_at!,
    actionId: row.action_id,
    beforeSwipe: row.before_swipe === null ? null : JSON.parse(row.before_swipe),
  };
}

export function weightOf({ user, ballot, hasVisited, isHeld }: OpenBallot): number {
  return ballot.vote ? voteWeight(user, ballot.vote.standing, hasVisited, isHeld) : 0;
}

export const CHANGING_COLUMNS = [
  "kind",
  "standing",
  "dealt",
  "weight",
  "created_at",
  "acted_at",
  "points",
  "saved_at",
  "before_save",
  "before_swipe",
  "action_id",
] as const;

const HERE = "user_key = given.user_key and venue_key = given.venue_key";

// Written as SQL, since building this for every batch would cost more than running it.
// Subqueries, since PostgreSQL takes longer to plan that many joins than to run them.
const BALLOT_COLUMNS = sql.raw(`
  given.ordinal, votes.id, ${CHANGING_COLUMNS.map((column) => `votes.${column}`).join(", ")},
  (select swipes from allowances where user_key = given.user_key and day = given.day) as swipes,
  (select dealt from deals where ${HERE}) as dealt_as,
  (select released from holds where ${HERE}) as released,
  (select created_at from passes where ${HERE}) as passed_at,
  (select created_at from check_ins where ${HERE} and standing != ${Standing.void}
    order by created_at desc limit 1) as visited_at`);

type BallotRow = { ordinal: number } & Nullable<
  VoteRow & Record<"swipes" | "released" | "passed_at" | "visited_at", number> & { dealt_as: Dealt }
>;

/** For each locked user and venue, in order: the ballot, and the user's swipes on the given day. */
export async function openBallots(
  tx: Queries,
  wanted: readonly { user: User; venueKey: number; day: number }[],
  now: number
): Promise<{ open: OpenBallot; allowance: SwipeCount }[]> {
  const keys = given(
    { ordinal: "bigint", user_key: "bigint", venue_key: "bigint", day: "bigint" },
    wanted.map(({ user, venueKey, day }, ordinal) => ({
      ordinal,
      user_key: user.key,
      venue_key: venueKey,
      day,
    }))
  );
  const { rows } = await sql<BallotRow>`
    select ${BALLOT_COLUMNS} from ${keys}
    left join votes using (user_key, venue_key)
    order by given.ordinal`.execute(tx);

  return rows.map((row) => {
    const { user, venueKey, day } = wanted[row.ordinal]!;
    const visit = row.visited_at !== null && { at: row.visited_at, standing: Standing.counted };
    return {
      open: {
        user,
        venueKey,
        ballot: ballotOf(row),
        id: row.id ?? randomUUID(),
        savedAt: row.saved_at,
        dealt: row.dealt || row.dealt_as || Dealt.never,
        hasVisited: visit && doublesVote(visit, now),
        hasPassed: row.passed_at !== null,
        isHeld: row.released === 0 && canBeHeld(user.email_linked_at, now),
      },
      allowance: { user_key: user.key, day, swipes: row.swipes ?? 0 },
    };
  });
}

type BallotColumns = Omit<VoteRow, "user_key" | "venue_key" | "id" | "dealt" | "weight">;

/** The reverse of `ballotOf`. */
export function columnsOf(ballot: Ballot, savedAt: number | null): BallotColumns {
  const { vote, beforeSave, saved, points, actedAt, actionId, beforeSwipe } = ballot;
  return {
    kind: vote?.kind ?? null,
    standing: vote?.standing ?? Standing.counted,
    created_at: vote?.at ?? actedAt,
    acted_at: actedAt,
    points,
    saved_at: saved ? (savedAt ?? actedAt) : null,
    before_save: beforeSave && JSON.stringify(beforeSave),
    before_swipe: beforeSwipe && JSON.stringify(beforeSwipe),
    action_id: actionId,
  };
}

function rowOf(open: OpenBallot): VoteRow {
  return {
    user_key: open.user.key,
    venue_key: open.venueKey,
    id: open.id,
    dealt: open.dealt,
    weight: weightOf(open),
    ...columnsOf(open.ballot, open.savedAt),
  };
}

export function storeVoteRows(tx: Queries, rows: readonly VoteRow[]): Promise<void> {
  return insertRows(tx, "votes", rows, {
    key: ["user_key", "venue_key"],
    update: CHANGING_COLUMNS,
  });
}

export function storeBallots(tx: Queries, ballots: readonly OpenBallot[]): Promise<void> {
  return storeVoteRows(tx, ballots.map(rowOf));
}
