// Where the two sides of a merge meet: a venue that both voted on, or check-ins and duels that one
// account could not have made.
import {
  extraCheckIns,
  mergeBallots,
  surplusCheckIns,
  surplusDuels,
  surplusOffers,
} from "@pulse/domain/rules/merge";
import { Standing } from "@pulse/domain/rules/weight";
import { sql, type RawBuilder } from "kysely";
import { groupBy, inChunks } from "../../infrastructure/collections";
import type { Queries } from "../../infrastructure/database/database";
import type { Tables } from "../../infrastructure/database/tables";
import { ballotOf, columnsOf, storeVoteRows } from "../voting/ballots";

const ROWS_PER_STATEMENT = 500;
const EVENT = ["id", "user_key", "created_at"] as const;

/** The keys of the account, and of the anonymous guest who ends with the merge. */
export interface SideKeys {
  account: number;
  guest: number;
}

const ofBoth = ({ account, guest }: SideKeys) => sql<boolean>`user_key in (${account}, ${guest})`;

const atSharedVenues = (table: "votes" | "check_ins", sides: SideKeys) => sql<boolean>`
  ${ofBoth(sides)} and venue_key in (
    select venue_key from ${sql.table(table)} where user_key = ${sides.guest} intersect
    select venue_key from ${sql.table(table)} where user_key = ${sides.account}
  )`;

const eventOf = (row: Pick<Tables["duels"], (typeof EVENT)[number]>, { guest }: SideKeys) => ({
  id: row.id,
  isJoining: row.user_key === guest,
  at: row.created_at,
});

async function change(
  tx: Queries,
  table: "check_ins" | "duels" | "duel_offers",
  sides: SideKeys,
  rows: Iterable<{ id: string }>,
  changes: RawBuilder<unknown>
): Promise<void> {
  for (const batch of inChunks(rows, ROWS_PER_STATEMENT)) {
    await sql`
      update ${sql.table(table)} set ${changes}
      where ${ofBoth(sides)} and id in (${sql.join(batch.map(({ id }) => id))})`.execute(tx);
  }
}

/** The account's row takes in the guest's at that venue. */
async function joinBallots(tx: Queries, sides: SideKeys): Promise<void> {
  const rows = await tx
    .selectFrom("votes")
    .selectAll()
    .where(atSharedVenues("votes", sides))
    .execute();
  const joined = [...groupBy(rows, (row) => row.venue_key).values()].map((pair) => {
    const own = pair.find((row) => row.user_key === sides.account)!;
    const guests = pair.find((row) => row.user_key === sides.guest)!;
    const ballot = mergeBallots(ballotOf(own), ballotOf(guests));
    const columns = columnsOf(ballot, own.saved_at ?? guests.saved_at);
    return { ...own, ...columns, dealt: own.dealt || guests.dealt };
  });
  for (const batch of inChunks(joined, ROWS_PER_STATEMENT)) await storeVoteRows(tx, batch);
}

async function settleCheckIns(tx: Queries, sides: SideKeys): Promise<void> {
  const rows = await tx
    .selectFrom("check_ins")
    .select([...EVENT, "venue_key", "standing"])
    .where(atSharedVenues("check_ins", sides))
    .where("standing", "!=", Standing.void)
    .execute();
  const visits = rows.map((row) => {
    return { ...eventOf(row, sides), venue: row.venue_key, standing: row.standing };
  });
  const tooSoon = new Set(surplusCheckIns(visits));
  const counting = visits.filter((one) => !tooSoon.has(one) && one.standing !== Standing.extra);
  const extra = extraCheckIns(counting).filter(({ standing }) => standing !== Standing.cleared);
  await change(tx, "check_ins", sides, tooSoon, sql`standing = ${Standing.void}`);
  await change(tx, "check_ins", sides, extra, sql`standing = ${Standing.extra}`);
}

/** All duels are read, since a day's limit holds across venues. */
async function settleDuels(tx: Queries, sides: SideKeys): Promise<void> {
  const rows = await tx
    .selectFrom("duels")
    .select([...EVENT, "winner_key", "loser_key"])
    .where(ofBoth(sides))
    .where("standing", "!=", Standing.void)
    .execute();
  const duels = rows.map((row) => {
    return { ...eventOf(row, sides), pair: [row.winner_key, row.loser_key] as const };
  });
  await change(
    tx,
    "duels",
    sides,
    surplusDuels(duels),
    sql`standing = ${Standing.void}, weight = 0`
  );
}

async function settleOffers(tx: Queries, sides: SideKeys): Promise<void> {
  const rows = await tx.selectFrom("duel_offers").selectAll().where(ofBoth(sides)).execute();
  const offers = rows.map((row) => ({
    ...eventOf(row, sides),
    pair: [row.left_key, row.right_key] as const,
    at: row.answered_at ?? row.created_at,
    isOpen: row.closed === 0,
  }));
  await change(tx, "duel_offers", sides, surplusOffers(offers), sql`closed = 1`);
}

/** Call with both sides locked. */
export async function settleClashes(tx: Queries, sides: SideKeys): Promise<void> {
  await joinBallots(tx, sides);
  await settleCheckIns(tx, sides);
  await settleDuels(tx, sides);
  await settleOffers(tx, sides);
}
