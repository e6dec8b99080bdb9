import type { Done } from "@pulse/domain/schemas/common";
import { SHARED_PAGES } from "@pulse/domain/rules/links";
import type { ShareAnswer, SharedList } from "@pulse/domain/schemas/lists";
import type { Queries } from "../../infrastructure/database/database";
import { randomToken } from "../../infrastructure/secrets";
import type { Caller } from "../accounts/sessions";
import { lockUser } from "../accounts/users";
import type { Context } from "../context";
import { keysIn, unknownList, venueKeysColumn } from "./list-items";
import { ownList } from "./lists";
import { checkMayBePublic } from "./take-downs";

/** A list that is already shared keeps its link. */
export function shareList(
  ctx: Context,
  caller: Caller,
  id: string,
  origin: string
): Promise<ShareAnswer> {
  return ctx.db.write(async (tx) => {
    const owner = await lockUser(tx, caller.key);
    const list = await ownList(tx, owner.key, id);
    checkMayBePublic(owner, list);
    const token = list.share_token ?? randomToken();
    await tx.updateTable("user_lists").set({ share_token: token }).where("id", "=", id).execute();
    return { token, url: origin + SHARED_PAGES.list + token };
  });
}

/** For lists whose owner is locked. */
export async function endLinks(tx: Queries, ids: readonly string[]): Promise<void> {
  if (ids.length === 0) return;
  await tx.updateTable("user_lists").set({ share_token: null }).where("id", "in", ids).execute();
}

export function unshareList(ctx: Context, caller: Caller, id: string): Promise<Done> {
  return ctx.db.write(async (tx) => {
    await lockUser(tx, caller.key);
    await endLinks(tx, [(await ownList(tx, caller.key, id)).id]);
    return { ok: true };
  });
}

export async function sharedList(ctx: Context, token: string): Promise<SharedList> {
  // PostgreSQL would answer a NUL in the token with an error.
  if (!/^[\w-]+$/.test(token)) throw unknownList();
  const list = await ctx.db.read
    .selectFrom("user_lists")
    .innerJoin("profiles", "profiles.key", "user_key")
    .select(["title", venueKeysColumn("list_items", "user_lists.id")])
    .where("share_token", "=", token)
    .where("blocked", "=", 0)
    .executeTakeFirst();
  if (!list) throw unknownList();
  const guide = await ctx.guide.current();
  return { title: list.title, venues: guide.presentAll(keysIn(list.venue_keys)) };
}
