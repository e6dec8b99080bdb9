import { isoTime } from "@pulse/domain/rules/time";
import type { ListsAnswer } from "@pulse/domain/schemas/lists";
import type { Queries } from "../../infrastructure/database/database";
import type { Caller } from "../accounts/sessions";
import type { Context } from "../context";
import { keysIn, venueKeysColumn } from "./list-items";

export const listsOf = (db: Queries, userKey: number, deleted: 0 | 1 = 0) =>
  db.selectFrom("user_lists").where("user_key", "=", userKey).where("deleted", "=", deleted);

/** All of the caller's lists, or the one named. */
export async function listLists(ctx: Context, caller: Caller, id?: string): Promise<ListsAnswer> {
  // One statement, so that a list's time and its venues never come from different writes.
  const rows = await listsOf(ctx.db.read, caller.key)
    .$if(id !== undefined, (query) => query.where("id", "=", id!))
    .select([
      "id",
      "title",
      "position",
      "updated_at",
      "share_token",
      venueKeysColumn("list_items", "user_lists.id"),
    ])
    .orderBy("position")
    .orderBy("id")
    .execute();
  const guide = await ctx.guide.current();
  const lists = rows.map(({ updated_at, venue_keys, ...list }) => {
    const venues = guide.presentAll(keysIn(venue_keys));
    const venue_ids = venues.map((venue) => venue.id);
    return { ...list, venue_ids, updated_at: isoTime(updated_at), venues };
  });
  return { lists };
}

/** Call when a locked user's bookmark goes. The lists keep their times: no device has edited them. */
export async function leaveLists(tx: Queries, userKey: number, venueKey: number): Promise<void> {
  await tx
    .deleteFrom("list_items")
    .where("venue_key", "=", venueKey)
    .where("list_id", "in", listsOf(tx, userKey).select("id"))
    .execute();
}
