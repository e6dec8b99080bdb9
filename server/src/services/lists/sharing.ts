import type { Done } from "@pulse/domain/schemas/common";
import type { ShareAnswer, SharedList } from "@pulse/domain/schemas/lists";
import { randomToken } from "../../infrastructure/secrets";
import type { Context } from "../context";
import { keysIn, unknownList, venueKeysColumn } from "./list-items";
import type { Caller } from "../accounts/sessions";
import { lockUser } from "../accounts/users";

export const SHARED_PAGE_PATH = "/s/";

function changeToken<Token extends string | null>(
  ctx: Context,
  caller: Caller,
  listId: string,
  change: (token: string | null) => Token
): Promise<Token> {
  return ctx.db.write(async (tx) => {
    await lockUser(tx, caller.key);
    const list = await tx
      .selectFrom("user_lists")
      .select("share_token")
      .where("id", "=", listId)
      .where("user_key", "=", caller.key)
      .where("deleted", "=", 0)
      .executeTakeFirst();
    if (!list) throw unknownList();
    const share_token = change(list.share_token);
    await tx.updateTable("user_lists").set({ share_token }).where("id", "=", listId).execute();
    return share_token;
  });
}

/** A list that is already shared keeps its link. */
export async function shareList(
  ctx: Context,
  caller: Caller,
  listId: string,
  origin: string
): Promise<ShareAnswer> {
  const token = await changeToken(ctx, caller, listId, (present) => present ?? randomToken());
  return { token, url: origin + SHARED_PAGE_PATH + token };
}

export async function unshareList(ctx: Context, caller: Caller, listId: string): Promise<Done> {
  await changeToken(ctx, caller, listId, () => null);
  return { ok: true };
}

export async function sharedList(ctx: Context, token: string): Promise<SharedList> {
  // PostgreSQL would answer a NUL in the token with an error.
  if (!/^[\w-]+$/.test(token)) throw unknownList();
  const list = await ctx.db.read
    .selectFrom("user_lists")
    .select(["title", venueKeysColumn("list_items", "user_lists.id")])
    .where("share_token", "=", token)
    .executeTakeFirst();
  if (!list) throw unknownList();
  const guide = await ctx.guide.current();
  return { title: list.title, venues: guide.presentAll(keysIn(list.venue_keys)) };
}
