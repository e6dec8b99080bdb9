// Where the two sides of a merge meet: a venue that both voted on, or deeds that one account
// could not have done. They can meet only at venues that both know, so only those rows are read.
import {
  extraCheckIns,
  mergeBallots,
  surplusCheckIns,
  surplusDuels,
  surplusOffers,
} from "@pulse/domain/rules/merge";
import { Standing } from "@pulse/domain/rules/weight";
import { sql, type Updateable } from "kysely";
import { chunked, groupBy } from "../../infrastructure/collections";
import type { Queries } from "../../infrastructure/database/database";
import type { Derive } from "../../infrastructure/database/derived";
import type { Tables } from "../../infrastructure/database/tables";
import { mapInTurns } from "../../infrastructure/turns";
import {
  ballotOf,
  CHANGING_COLUMNS,
  columnsOf,
  storeVoteRows,
  type VoteRow,
} from "../voting/ballots";

const ROWS_PER_STATEMENT = 500;
const DEED = ["id", "user_key", "created_at"] as const;

/** The keys of the account, and of the anonymous guest who ends with the merge. */
export interface SideKeys {
  account: number;
  guest: number;
}

export interface Clashes {
  /** The account's rows, each joined with the guest's at that venue. */
  ballots: VoteRow[];
  checkIns: Record<"tooSoon" | "extra", string[]>;
  duels: string[];
  offers: string[];
}

const ofBoth = ({ account, guest }: SideKeys) => sql`user_key in (${account}, ${guest})`;
const notVoid = sql`standing != ${Standing.void}`;
const idsOf = (rows: readonly { id: string }[]): string[] => rows.map(({ id }) => id);

const atSharedVenues = (table: "votes" | "check_ins", sides: SideKeys) => sql`
  ${ofBoth(sides)} and venue_key in (
    select venue_key from ${sql.table(table)} where user_key = ${sides.guest} intersect
    select venue_key from ${sql.table(table)} where user_key = ${sides.account}
  )`;

const deed = (row: Pick<Tables["duels"], (typeof DEED)[number]>, { guest }: SideKeys) => ({
  id: row.id,
  byGuest: row.user_key === guest,
  at: row.created_at,
});

function joinedBallots(derive: Derive, sides: SideKeys): Promise<VoteRow[]> {
  const columns = ["user_key", "venue_key", "id", ...CHANGING_COLUMNS] as const;
  return derive("votes", columns, atSharedVenues("votes", sides), (rows) =>
    mapInTurns([...groupBy(rows, (row) => row.venue_key).values()], (pair) => {
      const own = pair.find((row) => row.user_key === sides.account)!;
      const guests = pair.find((row) => row.user_key === sides.guest)!;
      const ballot = mergeBallots(ballotOf(own), ballotOf(guests));
      const joined = columnsOf(ballot, own.saved_at ?? guests.saved_at);
      return { ...own, ...joined, dealt: own.dealt || guests.dealt };
    })
  );
}

function clashingCheckIns(derive: Derive, sides: SideKeys): Promise<Clashes["checkIns"]> {
  const where = sql`${atSharedVenues("check_ins", sides)} and ${notVoid}`;
  return derive("check_ins", [...DEED, "venue_key", "standing"], where, (rows) => {
    const visits = rows.map((row) => {
      return { ...deed(row, sides), venue: row.venue_key, standing: row.standing };
    });
    const tooSoon = new Set(surplusCheckIns(visits));
    const counting = visits.filter((one) => !tooSoon.has(one) && one.standing !== Standing.extra);
    const extra = extraCheckIns(counting).filter(({ standing }) => standing !== Standing.cleared);
    return { tooSoon: idsOf([...tooSoon]), extra: idsOf(extra) };
  });
}

/** All duels are read, since a day's limit holds across venues. */
function clashingDuels(derive: Derive, sides: SideKeys): Promise<string[]> {
  const where = sql`${ofBoth(sides)} and ${notVoid}`;
  return derive("duels", [...DEED, "winner_key", "loser_key"], where, (rows) => {
    const duels = rows.map((row) => {
      return { ...deed(row, sides), pair: [row.winner_key, row.loser_key] as const };
    });
    return idsOf(surplusDuels(duels));
  });
}

function clashingOffers(derive: Derive, sides: SideKeys): Promise<string[]> {
  const guests = sql`from duel_offers where user_key = ${sides.guest}`;
  const met = sql`select left_key ${guests} union select right_key ${guests}`;
  const where = sql`${ofBoth(sides)} and (left_key in (${met}) or right_key in (${met}))`;
  const columns = [...DEED, "left_key", "right_key", "answered_at", "closed"] as const;
  return derive("duel_offers", columns, where, (rows) => {
    const offers = rows.map((row) => ({
      ...deed(row, sides),
      pair: [row.left_key, row.right_key] as const,
      at: row.answered_at ?? row.created_at,
      isOpen: row.closed === 0,
    }));
    return idsOf(surplusOffers(offers));
  });
}

export async function findClashes(derive: Derive, sides: SideKeys): Promise<Clashes> {
  return {
    ballots: await joinedBallots(derive, sides),
    checkIns: await clashingCheckIns(derive, sides),
    duels: await clashingDuels(derive, sides),
    offers: await clashingOffers(derive, sides),
  };
}

/** Call with both sides locked, and with clashes that were found under that lock. */
export async function settleClashes(tx: Queries, sides: SideKeys, clashes: Clashes): Promise<void> {
  const change = async <Table extends "check_ins" | "duels" | "duel_offers">(
    table: Table,
    ids: string[],
    changes: Updateable<Tables[Table]>
  ) => {
    const settings = Object.entries(changes).map(
      ([name, value]) => sql`${sql.ref(name)} = ${value}`
    );
    for (const batch of chunked(ids, ROWS_PER_STATEMENT)) {
      await sql`
        update ${sql.table(table)} set ${sql.join(settings)}
        where ${ofBoth(sides)} and id in (${sql.join(batch)})`.execute(tx);
    }
  };
  for (const rows of chunked(clashes.ballots, ROWS_PER_STATEMENT)) await storeVoteRows(tx, rows);
  await change("check_ins", clashes.checkIns.tooSoon, { standing: Standing.void });
  await change("check_ins", clashes.checkIns.extra, { standing: Standing.extra });
  await change("duels", clashes.duels, { standing: Standing.void, weight: 0 });
  await change("duel_offers", clashes.offers, { closed: 1 });
}
