import { REMATCH_AFTER } from "@pulse/domain/rules/duels";
import { ACTION_LIFETIME, ADDRESS_CROWD } from "@pulse/domain/rules/limits";
import { PASS_LIFETIME } from "@pulse/domain/rules/passes";
import { calendarDay } from "@pulse/domain/rules/time";
import { sql } from "kysely";
import type { Database } from "../infrastructure/database/database";
import type { Tables } from "../infrastructure/database/tables";

const PIECE = sql.raw("limit 1000");

/** Each table that holds something for a while: its column of age, and the value below which rows go. */
function expiries(now: number): [table: keyof Tables, column: string, before: number][] {
  return [
    ["actions", "created_at", now - ACTION_LIFETIME],
    // An offer that is answered on its last day still keeps its pair away for a week.
    ["duel_offers", "created_at", now - ACTION_LIFETIME - REMATCH_AFTER],
    ["deals", "created_at", now - ACTION_LIFETIME],
    ["recent_cards", "created_at", now - ACTION_LIFETIME],
    ["passes", "created_at", now - PASS_LIFETIME],
    ["pass_crowds", "day", calendarDay(now)],
    ["allowances", "day", calendarDay(now - ACTION_LIFETIME)],
    ["address_marks", "created_at", now - ADDRESS_CROWD.window],
    ["rate_hits", "expires_at", now],
    ["email_codes", "expires_at", now],
    ["deletion_receipts", "expires_at", now],
    ["merge_tokens", "expires_at", now],
  ];
}

export async function prune(db: Database, now: number): Promise<void> {
  for (const [table, column, before] of expiries(now)) {
    const expired = sql`from ${sql.table(table)} where ${sql.ref(column)} < ${before}`;
    const deletion =
      db.engine === "sqlite"
        ? sql`delete ${expired} ${PIECE}`
        : sql`delete from ${sql.table(table)}
            where ctid = any(array(select ctid ${expired} ${PIECE} for update))`;
    while ((await sql`select 1 ${expired} limit 1`.execute(db.read)).rows.length > 0) {
      await db.write((tx) => deletion.execute(tx));
    }
  }
}
