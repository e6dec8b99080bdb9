import { ACTION_LIFETIME } from "@pulse/domain/rules/limits";
import type { Done } from "@pulse/domain/schemas/common";
import { sql } from "kysely";
import type { Database, Queries } from "../../infrastructure/database/database";
import { deleteInPieces } from "../../infrastructure/database/pieces";
import { keyedHash } from "../../infrastructure/secrets";
import type { Context } from "../context";
import { askForRecompute } from "../ranking/recompute";
import { unauthorized } from "../refusal";
import { thinOutReports } from "../review/reporting";
import type { Caller } from "./sessions";
import { FEW_ROWS, lockUsers } from "./users";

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

const HARMLESS = ["actions", "deals", "passes"] as const;
/** Losing some of these could lift a limit, so the user is blocked first. A merge carries that over. */
const LIMITING = ["duel_offers", "duels", "check_ins", "fraud_flags", "address_marks"] as const;

/** Leaves few enough rows for one short transaction. A usual user has no more than that. */
async function thinOut(db: Database, key: number): Promise<void> {
  const theirs = { where: sql`user_key = ${key}`, leaving: FEW_ROWS };
  const lock = (tx: Queries) => lockUsers(tx, [key]);
  const block = (tx: Queries) =>
    tx.updateTable("profiles").set({ blocked: 1, trust: 0 }).where("key", "=", key).execute();
  for (const table of HARMLESS) await deleteInPieces(db, { ...theirs, table, lock });
  for (const table of LIMITING) await deleteInPieces(db, { ...theirs, table, lock: block });
  const lists = db.read.selectFrom("user_lists").select("id").where("user_key", "=", key);
  await thinOutReports(db, lists);
  await deleteInPieces(db, {
    ...theirs,
    table: "list_items",
    where: sql`list_id in ${lists}`,
    lock,
  });
}

/** All other rows about the user go with the profile, by their foreign keys. */
export async function deleteUser(ctx: Context, { key, tokenHash }: Caller): Promise<Done> {
  await thinOut(ctx.db, key);
  return ctx.db.write(async (tx) => {
    const user = (await lockUsers(tx, [key])).get(key);
    if (!user) {
      // A retry that overtook the first request.
      if (await wasEndedByDeletion(ctx, tokenHash, tx)) return { ok: true };
      throw unauthorized();
    }
    await tx.deleteFrom("email_codes").where("mailbox", "=", user.mailbox).execute();
    await tx.deleteFrom("profiles").where("key", "=", key).execute();
    await tx
      .insertInto("deletion_receipts")
      .values({ receipt: receiptOf(ctx, tokenHash), expires_at: ctx.clock.now() + ACTION_LIFETIME })
      .execute();
    await askForRecompute(tx);
    return { ok: true };
  });
}
