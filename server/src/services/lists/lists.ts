import { isoTime } from "@pulse/domain/rules/time";
import type { ListsAnswer, UserList } from "@pulse/domain/schemas/lists";
import type { Queries } from "../../infrastructure/database/database";
import { mapInTurns } from "../../infrastructure/turns";
import type { Caller } from "../accounts/sessions";
import type { Context } from "../context";
import type { Guide } from "../guide/guide";
import { keysIn, unknownList, venueKeysColumn } from "./list-items";
import { isTakenDown } from "./take-downs";

export const listsOf = (db: Queries, userKey: number, deleted: 0 | 1 = 0) =>
  db.selectFrom("user_lists").where("user_key", "=", userKey).where("deleted", "=", deleted);

/** One statement, so that a list's time and its venues never come from different writes. */
const listsWithVenues = (db: Queries, userKey: number) =>
  listsOf(db, userKey).selectAll().select(venueKeysColumn("list_items", "user_lists.id"));

export const ownList = (db: Queries, userKey: number, id: string) =>
  listsWithVenues(db, userKey).where("id", "=", id).executeTakeFirstOrThrow(unknownList);

export function presentList(guide: Guide, row: Awaited<ReturnType<typeof ownList>>): UserList {
  const venues = guide.presentAll(keysIn(row.venue_keys));
  return {
    id: row.id,
    title: row.title,
    position: row.position,
    venue_ids: venues.map(({ id }) => id),
    updated_at: isoTime(row.updated_at),
    share_token: row.share_token,
    taken_down: isTakenDown(row),
    venues,
  };
}

export async function listLists(ctx: Context, caller: Caller): Promise<ListsAnswer> {
  const rows = await listsWithVenues(ctx.db.read, caller.key)
    .orderBy("position")
    .orderBy("id")
    .execute();
  const guide = await ctx.guide.current();
  return { lists: await mapInTurns(rows, (row) => presentList(guide, row)) };
}

/** Call when a locked user's bookmark goes. The lists keep their times: no device has edited them. */
export async function leaveLists(tx: Queries, userKey: number, venueKey: number): Promise<void> {
  await tx
    .deleteFrom("list_items")
    .where("venue_key", "=", venueKey)
    .where("list_id", "in", listsOf(tx, userKey).select("id"))
    .execute();
}
