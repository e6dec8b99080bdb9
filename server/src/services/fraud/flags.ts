import { randomUUID } from "node:crypto";
import { trustOf } from "@pulse/domain/rules/weight";
import type { Queries } from "../../infrastructure/database/database";
import type { FlagReason } from "../../infrastructure/database/tables/people";
import type { User } from "../accounts/users";

/** Call with the user locked, after any change to their flags or their block. */
export async function refreshTrust(tx: Queries, user: User): Promise<void> {
  const { flags } = await tx
    .selectFrom("fraud_flags")
    .select((eb) => eb.fn.countAll<number>().as("flags"))
    .where("user_key", "=", user.key)
    .where("status", "!=", "dismissed")
    .executeTakeFirstOrThrow();
  user.trust = trustOf(flags, user.blocked === 1);
  await tx.updateTable("profiles").set({ trust: user.trust }).where("key", "=", user.key).execute();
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
  if (raised) await refreshTrust(tx, user);
}
