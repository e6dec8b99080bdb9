import { sql } from "kysely";
import { insertRows } from "../../infrastructure/database/bulk";
import type { Database, Queries } from "../../infrastructure/database/database";
import { deleteInPieces } from "../../infrastructure/database/pieces";
import type { Tables } from "../../infrastructure/database/tables";
import type { SideKeys } from "./merge-clashes";
import { FEW_ROWS } from "./users";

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

/** Nobody sees these rows, so moving them ahead of the merge shows no half of it. */
const BOOKKEEPING = ["actions", "address_marks", "deals"] as const;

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

export async function handOverAhead(
  db: Database,
  { account, guest }: SideKeys,
  lock: (tx: Queries) => Promise<unknown>
): Promise<void> {
  for (const table of BOOKKEEPING) {
    const unlessThere = { key: ["user_key", ...HANDED_OVER[table]] as never[], update: [] };
    await deleteInPieces(db, {
      table,
      where: sql`user_key = ${guest}`,
      leaving: FEW_ROWS,
      lock,
      onRows: (tx, rows) =>
        insertRows(
          tx,
          table,
          rows.map((row) => ({ ...row, user_key: account })),
          unlessThere
        ),
    });
  }
}
