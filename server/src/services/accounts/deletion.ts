import { ACTION_LIFETIME } from "@pulse/domain/rules/limits";
import type { Done } from "@pulse/domain/schemas/common";
import type { Queries } from "../../infrastructure/database/database";
import { keyedHash } from "../../infrastructure/secrets";
import type { Context } from "../context";
import { askForRecompute } from "../ranking/recompute";
import { unauthorized } from "../refusal";
import { endCodes } from "./codes";
import type { Caller } from "./sessions";
import { lockUsers } from "./users";

/** Says nothing about the user, and can be found only with the token that asked for the deletion. */
const receiptOf = (ctx: Context, tokenHash: string): string =>
  keyedHash(ctx.secret, `deleted ${tokenHash}`);

export async function wasEndedByDeletion(
  ctx: Context,
  tokenHash: string,
  db: Queries = ctx.db.read
): Promise<boolean> {
  const receipt = await db
    .selectFrom("deletion_receipts")
    .select("receipt")
    .where("receipt", "=", receiptOf(ctx, tokenHash))
    .where("expires_at", ">=", ctx.clock.now())
    .executeTakeFirst();
  return receipt !== undefined;
}

/** All other rows about the user go with the profile, by their foreign keys. */
export function deleteUser(ctx: Context, { key, tokenHash }: Caller): Promise<Done> {
  return ctx.db.write(async (tx) => {
    const user = (await lockUsers(tx, [key])).get(key);
    if (!user) {
      // A retry that overtook the first request.
      if (await wasEndedByDeletion(ctx, tokenHash, tx)) return { ok: true };
      throw unauthorized();
    }
    if (user.email) await endCodes(tx, user.email);
    await tx.deleteFrom("profiles").where("key", "=", key).execute();
    await tx
      .insertInto("deletion_receipts")
      .values({ receipt: receiptOf(ctx, tokenHash), expires_at: ctx.clock.now() + ACTION_LIFETIME })
      .execute();
    await askForRecompute(tx);
    return { ok: true };
  });
}
