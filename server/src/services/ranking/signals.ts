import type { CheckInSignal, DuelSignal, UserSignals, VoteSignal } from "@pulse/domain/rules/pulse";
import { sql } from "kysely";
import { selectTuples } from "../../infrastructure/database/bulk";
import type { Queries } from "../../infrastructure/database/database";
import type { User } from "../accounts/users";
import { readHolds } from "../fraud/holds";

type StoredVote = VoteSignal & { weight: number };
export type StoredDuel = DuelSignal & { id: string; weight: number };

/** A user's signals, each vote and duel with the weight that is stored for it. */
export interface StoredSignals extends UserSignals {
  key: number;
  votes: StoredVote[];
  duels: StoredDuel[];
  checkIns: CheckInSignal[];
}

const VOTER_COLUMNS = ["key", "is_anonymous", "email_linked_at", "trust"] as const;
type VoterRow = Pick<User, (typeof VOTER_COLUMNS)[number]>;

const VOTE = ["user_key", "venue_key", "kind", "created_at", "standing", "weight"] as const;
const DUEL = [
  "user_key",
  "id",
  "winner_key",
  "loser_key",
  "created_at",
  "standing",
  "weight",
] as const;
const CHECK_IN = ["user_key", "venue_key", "created_at", "standing"] as const;

/** In the order of `users`. */
export async function readSignals(
  tx: Queries,
  users: readonly VoterRow[],
  now: number
): Promise<StoredSignals[]> {
  const holds = await readHolds(tx, users, now);
  const byKey = new Map<number, StoredSignals>();
  for (const { key, is_anonymous, trust } of users) {
    const voter = { key, isAnonymous: is_anonymous === 1, trust, heldAt: holds.get(key) };
    byKey.set(key, { ...voter, votes: [], duels: [], checkIns: [] });
  }
  const theirs = sql`user_key in (${sql.join([...byKey.keys()])})`;

  const votes = await selectTuples(tx, "votes", VOTE, theirs);
  for (const [key, venue, kind, at, standing, weight] of votes) {
    if (kind) byKey.get(key)!.votes.push({ venue, kind, at, standing, weight });
  }
  const duels = await selectTuples(tx, "duels", DUEL, theirs);
  for (const [key, id, winner, loser, at, standing, weight] of duels) {
    byKey.get(key)!.duels.push({ id, winner, loser, at, standing, weight });
  }
  for (const [key, venue, at, standing] of await selectTuples(tx, "check_ins", CHECK_IN, theirs)) {
    byKey.get(key)!.checkIns.push({ venue, at, standing });
  }
  return [...byKey.values()];
}

/** Larger pages outlive the quick garbage collections, and pile up until a full one. */
const USERS_PER_PAGE = 50;

export async function* pagesOfUsers(tx: Queries): AsyncGenerator<VoterRow[]> {
  for (let after = 0; ;) {
    const users = await tx
      .selectFrom("profiles")
      .select(VOTER_COLUMNS)
      .where("key", ">", after)
      .orderBy("key")
      .limit(USERS_PER_PAGE)
      .execute();
    if (users.length === 0) return;
    yield users;
    after = users.at(-1)!.key;
  }
}

/** Everybody's signals, a page of users at a time. Call within a snapshot. */
export async function* everyonesSignals(tx: Queries, now: number): AsyncGenerator<StoredSignals[]> {
  for await (const users of pagesOfUsers(tx)) yield await readSignals(tx, users, now);
}
