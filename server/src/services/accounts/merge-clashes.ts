import { REMATCH_AFTER } from "@pulse/domain/rules/duels";
import { sql } from "kysely";
import type { Queries } from "../../infrastructure/database/database";
import { settleClashes } from "../voting/clashes";

/** Many more than a device holds. A script can ask for so many that comparing them takes seconds. */
const UNANSWERED_OFFERS_KEPT = 1000;

/** The keys of the account, and of the anonymous guest who ends with the merge. */
export interface SideKeys {
  account: number;
  guest: number;
}

async function dropOldestOffers(tx: Queries, userKey: number): Promise<void> {
  const unanswered = sql`from duel_offers where user_key = ${userKey} and answered_at is null`;
  await sql`
    delete ${unanswered} and created_at <= (
      select created_at ${unanswered} order by created_at desc limit 1 offset ${UNANSWERED_OFFERS_KEPT}
    )`.execute(tx);
}

/** Reads only where the two sides meet. Call with both locked. */
export async function settleSides(tx: Queries, { account, guest }: SideKeys): Promise<void> {
  for (const key of [account, guest]) await dropOldestOffers(tx, key);
  const ofBoth = sql`user_key in (${account}, ${guest})`;
  const guests = (column: string, table: string) =>
    sql`select ${sql.raw(column)} from ${sql.table(table)} where user_key = ${guest}`;
  const atSharedVenues = (table: string) => sql<boolean>`
    ${ofBoth} and venue_key in (
      ${guests("venue_key", table)} intersect
      select venue_key from ${sql.table(table)} where user_key = ${account}
    )`;
  const firstDuel = guests("min(created_at)", "duels");
  const offered = sql`${guests("left_key", "duel_offers")} union ${guests("right_key", "duel_offers")}`;
  await settleClashes(tx, {
    users: { leaving: guest, staying: account },
    where: {
      votes: atSharedVenues("votes"),
      check_ins: atSharedVenues("check_ins"),
      duels: sql`${ofBoth} and created_at > (${firstDuel}) - ${REMATCH_AFTER}`,
      duel_offers: sql`${ofBoth} and (left_key in (${offered}) or right_key in (${offered}))`,
    },
  });
}
