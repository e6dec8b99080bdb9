import { insertRows } from "../../infrastructure/database/bulk";
import type { Queries } from "../../infrastructure/database/database";
import type { Tables } from "../../infrastructure/database/tables";

/** How many swipes and duels a user has made on one day. */
type Allowance = Tables["allowances"];
export type SwipeCount = Omit<Allowance, "duels">;

export async function readAllowance(db: Queries, userKey: number, day: number): Promise<Allowance> {
  const row = await db
    .selectFrom("allowances")
    .selectAll()
    .where("user_key", "=", userKey)
    .where("day", "=", day)
    .executeTakeFirst();
  return row ?? { user_key: userKey, day, swipes: 0, duels: 0 };
}

/** Call with the users locked. Sets one of the two counts, and leaves the other as it is. */
export function storeAllowances<Count extends "swipes" | "duels">(
  tx: Queries,
  count: Count,
  counts: readonly Pick<Allowance, "user_key" | "day" | Count>[]
): Promise<void> {
  const rows = counts.map((row) => ({ swipes: 0, duels: 0, ...row }));
  return insertRows(tx, "allowances", rows, { key: ["user_key", "day"], update: [count] });
}
