// Two accounts that become one, or two venues, can leave signals that one user could not have given.
import {
  extraCheckIns,
  mergeBallots,
  surplusCheckIns,
  surplusDuels,
  surplusOffers,
} from "@pulse/domain/rules/merge";
import { USER_POINTS } from "@pulse/domain/rules/points";
import { Standing } from "@pulse/domain/rules/weight";
import { sql, type RawBuilder } from "kysely";
import { groupBy, inChunks } from "../../infrastructure/collections";
import type { Queries } from "../../infrastructure/database/database";
import { given } from "../../infrastructure/database/values";
import { ballotOf, columnsOf, storeVoteRows } from "./ballots";

const ROWS_PER_STATEMENT = 500;

type Signal = { id: string; user_key: number };
type SignalTable = "check_ins" | "duels" | "duel_offers";

/** Points that were paid for something that no longer counts. */
export type Overpaid = { user_key: number; points: number };

/** The keys of two users, or of two venues. */
export interface Joining {
  leaving: number;
  staying: number;
}

interface Merge {
  users?: Joining;
  venues?: Joining;
  /** Picks out each table's rows that may clash. */
  where: Record<SignalTable | "votes", RawBuilder<boolean>>;
}

const keyAfter = (key: number, joining?: Joining): number =>
  key === joining?.leaving ? joining.staying : key;

/** Whose a signal at one venue or two will be, and where. */
function afterMerge({ users, venues }: Merge, userKey: number, a: number, b = a) {
  return {
    user: keyAfter(userKey, users),
    venue: keyAfter(a, venues),
    pair: [keyAfter(a, venues), keyAfter(b, venues)] as const,
    isJoining: userKey === users?.leaving || a === venues?.leaving || b === venues?.leaving,
  };
}

const perUser = <Event extends { user: number }>(events: readonly Event[]): Event[][] => [
  ...groupBy(events, ({ user }) => user).values(),
];

async function update(
  tx: Queries,
  table: SignalTable,
  rows: Iterable<Signal>,
  settings: RawBuilder<unknown>
): Promise<void> {
  for (const some of inChunks(rows, ROWS_PER_STATEMENT)) {
    const named = given<Signal>({ user_key: "bigint", id: "text" }, some);
    await sql`
      update ${sql.table(table)} set ${settings}
      where (user_key, id) in (select user_key, id from ${named})`.execute(tx);
  }
}

async function joinBallots(tx: Queries, merge: Merge): Promise<Overpaid[]> {
  const rows = await tx.selectFrom("votes").selectAll().where(merge.where.votes).execute();
  const votes = rows.map((row) => ({ row, ...afterMerge(merge, row.user_key, row.venue_key) }));
  const overpaid: Overpaid[] = [];
  const joined = [...groupBy(votes, ({ user, venue }) => `${user} ${venue}`).values()]
    .filter((both) => both.length > 1)
    .map((both) => {
      const own = both.find(({ isJoining }) => !isJoining)!.row;
      const other = both.find(({ isJoining }) => isJoining)!.row;
      const ballot = mergeBallots(ballotOf(own), ballotOf(other));
      overpaid.push({ user_key: own.user_key, points: own.points + other.points - ballot.points });
      const columns = columnsOf(ballot, own.saved_at ?? other.saved_at);
      return { ...own, ...columns, dealt: own.dealt || other.dealt };
    });
  for (const some of inChunks(joined, ROWS_PER_STATEMENT)) await storeVoteRows(tx, some);
  return overpaid;
}

async function limitCheckIns(tx: Queries, merge: Merge): Promise<Overpaid[]> {
  const rows = await tx
    .selectFrom("check_ins")
    .select(["id", "user_key", "venue_key", "standing", "created_at as at"])
    .where(merge.where.check_ins)
    .where("standing", "!=", Standing.void)
    .execute();
  const visits = rows.map((row) => ({ ...row, ...afterMerge(merge, row.user_key, row.venue_key) }));
  const tooSoon = new Set(perUser(visits).flatMap(surplusCheckIns));
  const counting = visits.filter((one) => !tooSoon.has(one) && one.standing !== Standing.extra);
  const extra = perUser(counting)
    .flatMap(extraCheckIns)
    .filter(({ standing }) => standing !== Standing.cleared);
  await update(tx, "check_ins", tooSoon, sql`standing = ${Standing.void}`);
  await update(tx, "check_ins", extra, sql`standing = ${Standing.extra}`);
  return [...tooSoon].map(({ user_key }) => ({ user_key, points: USER_POINTS.checkin }));
}

async function limitDuels(tx: Queries, merge: Merge): Promise<Overpaid[]> {
  const rows = await tx
    .selectFrom("duels")
    .select(["id", "user_key", "winner_key", "loser_key", "created_at as at"])
    .where(merge.where.duels)
    .where("standing", "!=", Standing.void)
    .execute();
  const duels = rows.map((row) => ({
    ...row,
    ...afterMerge(merge, row.user_key, row.winner_key, row.loser_key),
  }));
  const surplus = perUser(duels).flatMap(surplusDuels);
  await update(tx, "duels", surplus, sql`standing = ${Standing.void}, weight = 0`);
  return surplus.map(({ user_key }) => ({ user_key, points: USER_POINTS.duel }));
}

async function limitOffers(tx: Queries, merge: Merge): Promise<void> {
  const rows = await tx
    .selectFrom("duel_offers")
    .selectAll()
    .where(merge.where.duel_offers)
    .execute();
  const offers = rows.map((row) => ({
    id: row.id,
    user_key: row.user_key,
    at: row.answered_at ?? row.created_at,
    isOpen: row.closed === 0,
    ...afterMerge(merge, row.user_key, row.left_key, row.right_key),
  }));
  await update(tx, "duel_offers", perUser(offers).flatMap(surplusOffers), sql`closed = 1`);
}

/** Call with the users locked, before the leaving side's rows move. */
export async function settleClashes(tx: Queries, merge: Merge): Promise<Overpaid[]> {
  await limitOffers(tx, merge);
  return [
    ...(await joinBallots(tx, merge)),
    ...(await limitCheckIns(tx, merge)),
    ...(await limitDuels(tx, merge)),
  ];
}
