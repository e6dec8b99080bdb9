// What a user could not have done had the two venues been one. The rules are those for two accounts.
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
import { groupBy, inChunks } from "../../../infrastructure/collections";
import type { Queries } from "../../../infrastructure/database/database";
import { given } from "../../../infrastructure/database/values";
import { ballotOf, columnsOf, storeVoteRows } from "../../voting/ballots";
import { ROWS_PER_STATEMENT, type VenueKeys } from "./references";

type Owned = { user_key: number };
/** Points that were paid for something that no longer counts. */
type Overpaid = Owned & { points: number };

const perUser = <Row extends Owned>(rows: readonly Row[]): Row[][] => [
  ...groupBy(rows, ({ user_key }) => user_key).values(),
];

async function updateEach(
  tx: Queries,
  table: "check_ins" | "duels" | "duel_offers",
  rows: readonly (Owned & { id: string })[],
  settings: RawBuilder<unknown>
): Promise<void> {
  for (const some of inChunks(rows, ROWS_PER_STATEMENT)) {
    const named = given<Owned & { id: string }>({ user_key: "bigint", id: "text" }, some);
    await sql`
      update ${sql.table(table)} set ${settings}
      where (user_key, id) in (select user_key, id from ${named})`.execute(tx);
  }
}

async function joinBallots(tx: Queries, { leaving, staying }: VenueKeys): Promise<Overpaid[]> {
  const votesAt = (key: number) =>
    tx.selectFrom("votes").selectAll().where("venue_key", "=", key).execute();
  const joining = new Map((await votesAt(leaving)).map((row) => [row.user_key, row]));
  const overpaid: Overpaid[] = [];
  const joined = (await votesAt(staying)).flatMap((own) => {
    const other = joining.get(own.user_key);
    if (!other) return [];
    const ballot = mergeBallots(ballotOf(own), ballotOf(other));
    overpaid.push({ user_key: own.user_key, points: own.points + other.points - ballot.points });
    const columns = columnsOf(ballot, own.saved_at ?? other.saved_at);
    return { ...own, ...columns, dealt: own.dealt || other.dealt };
  });
  for (const rows of inChunks(joined, ROWS_PER_STATEMENT)) await storeVoteRows(tx, rows);
  return overpaid;
}

async function limitCheckIns(tx: Queries, { leaving, staying }: VenueKeys): Promise<Overpaid[]> {
  const rows = await tx
    .selectFrom("check_ins")
    .select(["id", "user_key", "venue_key", "standing", "created_at as at"])
    .where("venue_key", "in", [leaving, staying])
    .where("standing", "!=", Standing.void)
    .execute();
  const visits = rows.map((row) => ({
    ...row,
    venue: staying,
    isJoining: row.venue_key === leaving,
  }));
  const tooSoon = new Set(perUser(visits).flatMap(surplusCheckIns));
  const counting = visits.filter((one) => !tooSoon.has(one) && one.standing !== Standing.extra);
  const extra = perUser(counting)
    .flatMap(extraCheckIns)
    .filter(({ standing }) => standing !== Standing.cleared);
  await updateEach(tx, "check_ins", [...tooSoon], sql`standing = ${Standing.void}`);
  await updateEach(tx, "check_ins", extra, sql`standing = ${Standing.extra}`);
  return [...tooSoon].map(({ user_key }) => ({ user_key, points: USER_POINTS.checkin }));
}

/** A duel's or an offer's two venues as they will be. */
function pairAfter({ leaving, staying }: VenueKeys, a: number, b: number) {
  const after = (key: number): number => (key === leaving ? staying : key);
  return { pair: [after(a), after(b)] as const, isJoining: a === leaving || b === leaving };
}

async function limitDuels(tx: Queries, keys: VenueKeys): Promise<Overpaid[]> {
  const both = [keys.leaving, keys.staying];
  const between = await tx
    .deleteFrom("duels")
    .where("winner_key", "in", both)
    .where("loser_key", "in", both)
    .returning(["user_key", "standing"])
    .execute();
  const rows = await tx
    .selectFrom("duels")
    .select(["id", "user_key", "winner_key", "loser_key", "standing", "created_at as at"])
    .where((eb) => eb("winner_key", "in", both).or("loser_key", "in", both))
    .where("standing", "!=", Standing.void)
    .execute();
  const duels = rows.map((row) => ({ ...row, ...pairAfter(keys, row.winner_key, row.loser_key) }));
  const surplus = perUser(duels).flatMap(surplusDuels);
  await updateEach(tx, "duels", surplus, sql`standing = ${Standing.void}, weight = 0`);
  return [...between, ...surplus]
    .filter(({ standing }) => standing !== Standing.void)
    .map(({ user_key }) => ({ user_key, points: USER_POINTS.duel }));
}

async function limitOffers(tx: Queries, keys: VenueKeys): Promise<void> {
  const both = [keys.leaving, keys.staying];
  await tx
    .deleteFrom("duel_offers")
    .where("left_key", "in", both)
    .where("right_key", "in", both)
    .execute();
  const rows = await tx
    .selectFrom("duel_offers")
    .selectAll()
    .where((eb) => eb("left_key", "in", both).or("right_key", "in", both))
    .execute();
  const offers = rows.map((row) => ({
    ...row,
    ...pairAfter(keys, row.left_key, row.right_key),
    at: row.answered_at ?? row.created_at,
    isOpen: row.closed === 0,
  }));
  await updateEach(tx, "duel_offers", perUser(offers).flatMap(surplusOffers), sql`closed = 1`);
}

async function takeBack(tx: Queries, overpaid: readonly Overpaid[]): Promise<void> {
  const totals = perUser(overpaid).map((items) => ({
    user_key: items[0]!.user_key,
    points: items.reduce((sum, { points }) => sum + points, 0),
  }));
  for (const some of inChunks(totals, ROWS_PER_STATEMENT)) {
    await tx
      .updateTable("profiles")
      .from(given({ user_key: "bigint", points: "bigint" }, some))
      .set({ points: sql`profiles.points - given.points` })
      .whereRef("profiles.key", "=", "given.user_key")
      .execute();
  }
}

/** Call with the leaving venue and its voters locked, before its rows move. */
export async function settleClashes(tx: Queries, keys: VenueKeys): Promise<void> {
  await limitOffers(tx, keys);
  await takeBack(tx, [
    ...(await joinBallots(tx, keys)),
    ...(await limitCheckIns(tx, keys)),
    ...(await limitDuels(tx, keys)),
  ]);
}
