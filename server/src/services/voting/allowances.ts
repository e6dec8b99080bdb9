import type { Queries } from "../../infrastructure/database/database";
import type { Tables } from "../../infrastructure/database/tables";

/** How many swipes and duels a user has made on one day. */
export type Allowance = Tables["allowances"];

export async function readAllowance(db: Queries, userKey: number, day: number): Promise<Allowance> {
  const row = await db
    .selectFrom("allowances")
    .selectAll()
    .where("user_key", "=", userKey)
    .where("day", "=", day)
    .executeTakeFirst();
  return row ?? { user_key: userKey, day, swipes: 0, duels: 0 };
}

/** Call with the users locked. */
export async function storeAllowances(tx: Queries, rows: readonly Allowance[]): Promise<void> {
  await tx
    .insertInto("allowances")
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(["user_key", "day"]).doUpdateSet((eb) => ({
        swipes: eb.ref("excluded.swipes"),
        duels: eb.ref("excluded.duels"),
      }))
    )
    .execute();
}
