import { Dealt } from "@pulse/domain/rules/deck-counts";
import type { CheckInSignal, DuelSignal, VoteSignal } from "@pulse/domain/rules/pulse";
import { AUDIT, type Giver } from "@pulse/domain/rules/watch-list";
import { canBeHeld } from "@pulse/domain/rules/weight";
import { sql } from "kysely";
import { selectTuples } from "../../infrastructure/database/bulk";
import type { Queries } from "../../infrastructure/database/database";
import { IDENTITY_COLUMNS, type IdentityRow } from "./identities";

export interface StoredGiver extends Giver {
  identity: IdentityRow;
  isHeld: boolean;
  votes: VoteSignal[];
  duels: DuelSignal[];
  checkIns: CheckInSignal[];
}

const SIGNAL = ["user_key", "created_at", "standing"] as const;

function readProfiles(db: Queries, venue: number) {
  const here = sql`user_key = profiles.key and venue_key = ${venue}`;
  return db
    .selectFrom("profiles")
    .select(["key", "email_linked_at", ...IDENTITY_COLUMNS])
    .select([
      sql<number>`(select count(*) from (
        select 1 from votes where user_key = profiles.key and kind is not null
        limit ${sql.lit(AUDIT.leastVotes)}
      ) as enough)`.as("vote_count"),
      sql<number>`(select count(*) from watch_checks where ${here})`.as("checks"),
      sql<number | null>`(select released from holds where ${here})`.as("released"),
    ])
    .where("trust", ">", 0)
    .where(
      sql<boolean>`key in (
        select user_key from votes where venue_key = ${venue}
        union select user_key from check_ins where venue_key = ${venue}
        union select user_key from duels where winner_key = ${venue} or loser_key = ${venue})`
    )
    .execute();
}

/** Everybody who has any trust and a signal at the venue. */
export async function readGivers(db: Queries, venue: number, now: number): Promise<StoredGiver[]> {
  const givers = new Map<number, StoredGiver>();
  for (const row of await readProfiles(db, venue)) {
    givers.set(row.key, {
      identity: row,
      isAnonymous: row.is_anonymous === 1,
      trust: row.trust,
      createdAt: row.created_at,
      voteCount: row.vote_count,
      isChecked: row.checks > 0,
      isHeld: row.released === 0 && canBeHeld(row.email_linked_at, now),
      wasDealt: false,
      votes: [],
      duels: [],
      checkIns: [],
    });
  }

  const here = sql`venue_key = ${venue}`;
  const votes = await selectTuples(db, "votes", [...SIGNAL, "kind", "dealt"], here);
  for (const [key, at, standing, kind, dealt] of votes) {
    const giver = givers.get(key);
    if (!giver || !kind) continue;
    giver.votes.push({ venue, kind, at, standing });
    giver.wasDealt = dealt !== Dealt.never;
  }
  const eitherSide = sql`winner_key = ${venue} or loser_key = ${venue}`;
  const duels = await selectTuples(db, "duels", [...SIGNAL, "winner_key", "loser_key"], eitherSide);
  for (const [key, at, standing, winner, loser] of duels) {
    givers.get(key)?.duels.push({ winner, loser, at, standing });
  }
  for (const [key, at, standing] of await selectTuples(db, "check_ins", SIGNAL, here)) {
    givers.get(key)?.checkIns.push({ venue, at, standing });
  }
  return [...givers.values()];
}
