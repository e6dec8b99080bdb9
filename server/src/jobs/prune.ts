import { REMATCH_AFTER } from "@pulse/domain/rules/duels";
import { ACTION_LIFETIME, ADDRESS_CROWD } from "@pulse/domain/rules/limits";
import { PASS_LIFETIME } from "@pulse/domain/rules/passes";
import { calendarDay } from "@pulse/domain/rules/time";
import { sql } from "kysely";
import type { Database } from "../infrastructure/database/database";
import type { Tables } from "../infrastructure/database/tables";
import { writeInPieces } from "../infrastructure/database/pieces";

const ROWS_PER_PIECE = 500;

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

/** Rising cut-offs, each some rows past the last, until nothing is left below `before`. */
async function* cutOffs(db: Database, table: string, column: string, before: number) {
  const age = sql.ref(column);
  for (;;) {
    const { rows } = await sql<{ age: number }>`
      select ${age} as age from ${sql.table(table)} where ${age} < ${before}
      order by ${age} limit ${ROWS_PER_PIECE}`.execute(db.read);
    if (rows.length === 0) return;
    yield rows.at(-1)!.age;
  }
}

export async function prune(db: Database, now: number): Promise<void> {
  for (const [table, column, before] of expiries(now)) {
    await writeInPieces(db, cutOffs(db, table, column, before), (tx, cutOff) =>
      sql`delete from ${sql.table(table)} where ${sql.ref(column)} <= ${cutOff}`.execute(tx)
    );
  }
}
