// Where the two sides of a merge meet: a venue that both voted on, or check-ins and duels that one
// account could not have made.
import { REMATCH_AFTER } from "@pulse/domain/rules/duels";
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
/** Many more than a device holds. A script can ask for so many that comparing them takes seconds. */
const UNANSWERED_OFFERS_KEPT = 1000;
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

async function settleDuels(tx: Queries, sides: SideKeys): Promise<void> {
  const guestsFirst = sql`select min(created_at) from duels where user_key = ${sides.guest}`;
  const rows = await tx
    .selectFrom("duels")
    .select([...EVENT, "winner_key", "loser_key"])
    .where(ofBoth(sides))
    .where("created_at", ">", sql<number>`(${guestsFirst}) - ${REMATCH_AFTER}`)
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
  for (const key of [sides.account, sides.guest]) {
    const unanswered = sql`from duel_offers where user_key = ${key} and answered_at is null`;
    await sql`
      delete ${unanswered} and created_at <= (
        select created_at ${unanswered} order by created_at desc limit 1 offset ${UNANSWERED_OFFERS_KEPT}
      )`.execute(tx);
  }
  const guests = sql`from duel_offers where user_key = ${sides.guest}`;
  const met = sql`select left_key ${guests} union select right_key ${guests}`;
  const rows = await tx
    .selectFrom("duel_offers")
    .selectAll()
    .where(ofBoth(sides))
    .where(sql<boolean>`(left_key in (${met}) or right_key in (${met}))`)
    .execute();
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
