import type { CheckInSignal, DuelSignal, UserSignals, VoteSignal } from "@pulse/domain/rules/pulse";
import { VOTE_KINDS } from "@pulse/domain/rules/votes";
import type { Standing } from "@pulse/domain/rules/weight";
import { fromMillionths, millionths, packed, unpack } from "../../infrastructure/database/bulk";
import type { Queries } from "../../infrastructure/database/database";

type StoredVote = VoteSignal & { weight: number; dealt: number };
type StoredDuel = DuelSignal & { weight: number };

/** A user's signals, each vote and duel with the weight that is stored for it. */
export interface StoredSignals extends UserSignals {
  key: number;
  votes: StoredVote[];
  duels: StoredDuel[];
  checkIns: CheckInSignal[];
}

interface VoterRow {
  key: number;
  is_anonymous: number;
  trust: number;
}

/** How a table's rows travel as numbers: the SQL for each, and the way back from the row at `at`. */
interface Packing<Signal> {
  table: "votes" | "duels" | "check_ins";
  cells: string[];
  decode(cells: readonly number[], at: number): Signal;
}

// A withdrawn vote has no kind, which makes its whole text null and so leaves it out.
const KIND = `case kind ${VOTE_KINDS.map((kind, index) => `when '${kind}' then ${index}`).join(" ")} end`;

/** A vote's four small fields share one number, since each number costs a conversion to text. */
const VOTES: Packing<StoredVote> = {
  table: "votes",
  cells: [
    "venue_key",
    "created_at",
    `${KIND} + 4 * standing + 16 * dealt + 32 * ${millionths("weight")}`,
  ],
  decode(cells, at) {
    const bits = cells[at + 2]!;
    return {
      venue: cells[at]!,
      at: cells[at + 1]!,
      kind: VOTE_KINDS[bits & 3]!,
      standing: ((bits >> 2) & 3) as Standing,
      dealt: (bits >> 4) & 1,
      weight: fromMillionths(bits >> 5),
    };
  },
};

const DUELS: Packing<StoredDuel> = {
  table: "duels",
  cells: ["winner_key", "loser_key", "created_at", "standing", millionths("weight")],
  decode: (cells, at) => ({
    winner: cells[at]!,
    loser: cells[at + 1]!,
    at: cells[at + 2]!,
    standing: cells[at + 3] as Standing,
    weight: fromMillionths(cells[at + 4]!),
  }),
};

const CHECK_INS: Packing<CheckInSignal> = {
  table: "check_ins",
  cells: ["venue_key", "created_at", "standing"],
  decode: (cells, at) => ({
    venue: cells[at]!,
    at: cells[at + 1]!,
    standing: cells[at + 2] as Standing,
  }),
};

async function readPacked<Signal>(tx: Queries, packing: Packing<Signal>, userKeys: number[]) {
  const rows = await tx
    .selectFrom(packing.table)
    .select(["user_key", packed(...packing.cells).as("text")])
    .where("user_key", "in", userKeys)
    .groupBy("user_key")
    .execute();
  const texts = new Map(rows.map((row) => [row.user_key, row.text]));
  return (userKey: number): Signal[] => {
    const cells = unpack(texts.get(userKey));
    const signals: Signal[] = [];
    for (let at = 0; at < cells.length; at += packing.cells.length) {
      signals.push(packing.decode(cells, at));
    }
    return signals;
  };
}

export async function readSignals(
  tx: Queries,
  users: readonly VoterRow[]
): Promise<StoredSignals[]> {
  const keys = users.map((user) => user.key);
  const votesOf = await readPacked(tx, VOTES, keys);
  const duelsOf = await readPacked(tx, DUELS, keys);
  const checkInsOf = await readPacked(tx, CHECK_INS, keys);
  return users.map(({ key, is_anonymous, trust }) => ({
    key,
    isAnonymous: is_anonymous === 1,
    trust,
    votes: votesOf(key),
    duels: duelsOf(key),
    checkIns: checkInsOf(key),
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
