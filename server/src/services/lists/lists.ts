import { isoTime } from "@pulse/domain/rules/time";
import type { ListsAnswer } from "@pulse/domain/schemas/lists";
import { sql } from "kysely";
import type { Queries } from "../../infrastructure/database/database";
import type { Caller } from "../accounts/sessions";
import type { Context } from "../context";

export const listsOf = (db: Queries, userKey: number, deleted: 0 | 1 = 0) =>
  db.selectFrom("user_lists").where("user_key", "=", userKey).where("deleted", "=", deleted);

/** A list's venue keys, in order. A join would repeat the list for each of up to 200. */
const ITEMS = sql<string | null>`(
  select string_agg(cast(venue_key as text), ',' order by list_items.position)
  from list_items where list_id = user_lists.id)`;

/** All of the caller's lists, or the one named. */
export async function listLists(ctx: Context, caller: Caller, id?: string): Promise<ListsAnswer> {
  // One statement, so that a list's time and its venues never come from different writes.
  const rows = await listsOf(ctx.db.read, caller.key)
    .$if(id !== undefined, (query) => query.where("id", "=", id!))
    .select(["id", "title", "position", "updated_at", "share_token", ITEMS.as("items")])
    .orderBy("position")
    .orderBy("id")
    .execute();
  const guide = await ctx.guide.current();
  const lists = rows.map(({ id, title, position, updated_at, share_token, items }) => {
    const venues = guide.presentAll(items?.split(",").map(Number) ?? []);
    const venue_ids = venues.map((venue) => venue.id);
    return { id, title, position, venue_ids, updated_at: isoTime(updated_at), share_token, venues };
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
