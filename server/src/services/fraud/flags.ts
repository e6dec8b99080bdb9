import { randomUUID } from "node:crypto";
import { trustOf } from "@pulse/domain/rules/weight";
import { groupBy } from "../../infrastructure/collections";
import type { Queries } from "../../infrastructure/database/database";
import type { FlagReason } from "../../infrastructure/database/tables/people";
import type { User } from "../accounts/users";

/** Call with the users locked, after any change to their flags or their blocks. */
export async function refreshTrust(tx: Queries, users: readonly User[]): Promise<void> {
  const rows = await tx
    .selectFrom("fraud_flags")
    .select((eb) => ["user_key", eb.fn.countAll<number>().as("flags")])
    .where(
      "user_key",
      "in",
      users.map(({ key }) => key)
    )
    .where("status", "!=", "dismissed")
    .groupBy("user_key")
    .execute();
  const flags = new Map(rows.map((row) => [row.user_key, row.flags]));
  for (const user of users) user.trust = trustOf(flags.get(user.key) ?? 0, user.blocked === 1);
  for (const [trust, alike] of groupBy(users, (user) => user.trust)) {
    const keys = alike.map(({ key }) => key);
    await tx.updateTable("profiles").set({ trust }).where("key", "in", keys).execute();
  }
}

/** Does nothing if the locked user already has a flag for this reason and occasion. */
export async function raiseFlag(
  tx: Queries,
  user: User,
  flag: { reason: FlagReason; occasion: string; created_at: number }
): Promise<void> {
  const raised = await tx
    .insertInto("fraud_flags")
    .values({ ...flag, id: randomUUID(), user_key: user.key })
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .executeTakeFirst();
  if (raised) await refreshTrust(tx, [user]);
}
