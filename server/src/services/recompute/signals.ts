import type { CheckInSignal, DuelSignal, UserSignals, VoteSignal } from "@pulse/domain/rules/pulse";
import type { VoteKind } from "@pulse/domain/rules/votes";
import { groupBy } from "../../infrastructure/collections";
import type { Queries } from "../../infrastructure/database/database";

/** A user's signals, each vote and duel with the weight that is stored for it. */
export interface StoredSignals extends UserSignals {
  key: number;
  votes: (VoteSignal & { weight: number; dealt: number })[];
  duels: (DuelSignal & { weight: number; id: string })[];
  checkIns: CheckInSignal[];
}

interface VoterRow {
  key: number;
  is_anonymous: number;
  trust: number;
}

export async function readSignals(
  tx: Queries,
  users: readonly VoterRow[]
): Promise<StoredSignals[]> {
  const keys = users.map((user) => user.key);
  const votes = await tx
    .selectFrom("votes")
    .select(["user_key", "venue_key as venue", "kind", "standing", "created_at as at"])
    .select(["weight", "dealt"])
    .where("user_key", "in", keys)
    .where("kind", "is not", null)
    .$narrowType<{ kind: VoteKind }>()
    .execute();
  const duels = await tx
    .selectFrom("duels")
    .select(["user_key", "winner_key as winner", "loser_key as loser", "standing"])
    .select(["created_at as at", "weight", "id"])
    .where("user_key", "in", keys)
    .execute();
  const checkIns = await tx
    .selectFrom("check_ins")
    .select(["user_key", "venue_key as venue", "standing", "created_at as at"])
    .where("user_key", "in", keys)
    .execute();
  const byUser = <Row extends { user_key: number }>(rows: Row[]) =>
    groupBy(rows, (row) => row.user_key);
  const grouped = { votes: byUser(votes), duels: byUser(duels), checkIns: byUser(checkIns) };
  return users.map(({ key, is_anonymous, trust }) => ({
    key,
    isAnonymous: is_anonymous === 1,
    trust,
    votes: grouped.votes.get(key) ?? [],
    duels: grouped.duels.get(key) ?? [],
    checkIns: grouped.checkIns.get(key) ?? [],
  }));
}

const USERS_PER_PAGE = 200;

/** Everybody's signals, a page of users at a time. Call within a snapshot. */
export async function* everyonesSignals(tx: Queries): AsyncGenerator<StoredSignals[]> {
  for (let after = 0; ;) {
    const users = await tx
      .selectFrom("profiles")
      .select(["key", "is_anonymous", "trust"])
      .where("key", ">", after)
      .orderBy("key")
      .limit(USERS_PER_PAGE)
      .execute();
    if (users.length === 0) return;
    yield await readSignals(tx, users);
    after = users.at(-1)!.key;
  }
}
