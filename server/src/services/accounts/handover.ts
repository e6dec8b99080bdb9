import { sql } from "kysely";
import type { Queries } from "../../infrastructure/database/database";
import type { Tables } from "../../infrastructure/database/tables";
import type { SideKeys } from "./merge-clashes";

/**
 * The tables whose rows change hands as they are, each with the columns in which both sides can
 * have the same values. Then the account's row stays.
 */
const HANDED_OVER = {
  actions: ["action_id"],
  address_marks: ["address_hash", "venue_key"],
  check_ins: [],
  deals: ["venue_key"],
  duel_offers: [],
  duels: [],
  fraud_flags: [],
  holds: ["venue_key"],
  reports: [],
  suggestions: [],
  user_badges: ["badge_id"],
  user_lists: [],
  votes: ["venue_key"],
  watch_checks: ["venue_key"],
} satisfies { [Table in keyof Tables]?: (keyof Tables[Table])[] };

export async function handOver(tx: Queries, { account, guest }: SideKeys): Promise<void> {
  for (const [name, unique] of Object.entries(HANDED_OVER)) {
    const table = sql.table(name);
    const same = unique.map((column) => sql`kept.${sql.ref(column)} = ${table}.${sql.ref(column)}`);
    const unlessKept = sql`and not exists (
      select 1 from ${table} as kept where kept.user_key = ${account} and ${sql.join(same, sql` and `)}
    )`;
    await sql`
      update ${table} set user_key = ${account}
      where user_key = ${guest} ${same.length > 0 ? unlessKept : sql``}`.execute(tx);
  }
}
