import { randomUUID } from "node:crypto";
import type { Done } from "@pulse/domain/schemas/common";
import type { Queries } from "../../infrastructure/database/database";
import type { Context } from "../context";
import { setRole } from "./roles";
import type { Caller } from "./sessions";
import { lockUser, type User } from "./users";
import { mailboxOf, normalizedAddress, refuseIfThrowaway } from "./mailbox";

/** The columns of a profile that make it an account. */
export const linkedTo = (email: string, now: number) => ({
  is_anonymous: 0,
  email: email.trim(),
  mailbox: mailboxOf(email),
  email_linked_at: now,
});

/**
 * The account of an address, locked. Accounts that were made before their addresses counted as one
 * mailbox are stored apart, and each is found by its own address.
 */
export async function findAccount(tx: Queries, email: string): Promise<User | undefined> {
  const row = await tx
    .selectFrom("profiles")
    .select("key")
    .where("mailbox", "in", [normalizedAddress(email), mailboxOf(email)])
    .orderBy((eb) => eb("mailbox", "=", normalizedAddress(email)), "desc")
    .limit(1)
    .forUpdate()
    .executeTakeFirst();
  return row && lockUser(tx, row.key);
}

/** The account of an address, locked. A new one has no session until its owner signs in. */
export async function findOrCreateAccount(tx: Queries, email: string, now: number): Promise<User> {
  const existing = await findAccount(tx, email);
  if (existing) return existing;
  refuseIfThrowaway(email);
  await tx
    .insertInto("profiles")
    .values({ ...linkedTo(email, now), user_id: randomUUID(), created_at: now })
    .onConflict((conflict) => conflict.column("mailbox").doNothing())
    .execute();
  return (await findAccount(tx, email))!;
}

export function addReviewer(ctx: Context, email: string): Promise<void> {
  return ctx.db.write(async (tx) => {
    await setRole(tx, await findOrCreateAccount(tx, email, ctx.clock.now()), "reviewer");
  });
}

/** The account stays, as an ordinary user's. Gives false if it was no reviewer's. */
export function removeReviewer(ctx: Context, email: string): Promise<boolean> {
  return ctx.db.write(async (tx) => {
    const account = await findAccount(tx, email);
    if (account?.role !== "reviewer") return false;
    await setRole(tx, account, "user");
    return true;
  });
}

export async function signOut(ctx: Context, caller: Caller): Promise<Done> {
  await ctx.db.write((tx) =>
    tx.deleteFrom("sessions").where("token_hash", "=", caller.tokenHash).execute()
  );
  return { ok: true };
}
