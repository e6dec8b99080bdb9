import { MAX_LISTS } from "@pulse/domain/rules/limits";
import { actionTime, isoTime } from "@pulse/domain/rules/time";
import type { ListChange, ListsAnswer } from "@pulse/domain/schemas/lists";
import { chunked, groupBy } from "../../infrastructure/collections";
import type { Queries } from "../../infrastructure/database/database";
import type { Network } from "../../infrastructure/network";
import type { Context } from "../context";
import type { StoredVenue, Catalogue } from "../guide/catalogue";
import { claimLists, replaceItems, venuesById, withVenueKeys } from "./list-items";
import { Refusal } from "../refusal";
import type { Caller } from "../accounts/sessions";
import { applySwipes, type Swipe } from "../voting/swipes";
import { lockUser, type User } from "../accounts/users";

const SWIPES_PER_BATCH = 500;
export const DELETIONS_REMEMBERED = 1000;

/** A change that is later than the server's copy. */
interface Winner {
  id: string;
  title: string;
  position: number;
  deleted: number;
  updated_at: number;
  venues: StoredVenue[];
  /** Those that the server's copy does not hold. */
  added: StoredVenue[];
}

const listsOf = (db: Queries, userKey: number, deleted: 0 | 1) =>
  db.selectFrom("user_lists").where("user_key", "=", userKey).where("deleted", "=", deleted);

export async function listLists(ctx: Context, caller: Caller): Promise<ListsAnswer> {
  // One statement, so that a list's time and its venues never come from different writes.
  const rows = await listsOf(ctx.db.read, caller.key, 0)
    .leftJoin("list_items", "list_items.list_id", "user_lists.id")
    .select(["id", "title", "user_lists.position", "updated_at", "share_token", "venue_key"])
    .orderBy("user_lists.position")
    .orderBy("id")
    .orderBy("list_items.position")
    .execute();
  const guide = await ctx.guide.current();
  const lists = [...groupBy(rows, (row) => row.id).values()].map((items) => {
    const { id, title, position, updated_at, share_token } = items[0]!;
    const venues = guide.presentAll(items.flatMap((item) => item.venue_key ?? []));
    const venue_ids = venues.map((venue) => venue.id);
    return { id, title, position, venue_ids, updated_at: isoTime(updated_at), share_token, venues };
  });
  return { lists };
}

async function findWinners(
  tx: Queries,
  catalogue: Catalogue,
  changes: readonly ListChange[],
  now: number
): Promise<Winner[]> {
  const ids = changes.map(({ id }) => id);
  const rows = await tx.selectFrom("user_lists").selectAll().where("id", "in", ids).execute();
  const copies = await withVenueKeys(tx, "list_items", rows);
  return changes.flatMap((change) => {
    const { id } = change;
    const copy = copies.find((list) => list.id === id);
    const updated_at = Math.min(Date.parse(change.updated_at), now);
    // A copy dated after now is from before the clock was set back, and would freeze the list.
    if (copy && copy.updated_at >= updated_at && copy.updated_at <= now) return [];
    if (change.deleted) {
      return { id, title: "", position: 0, deleted: 1, updated_at, venues: [], added: [] };
    }
    const held = new Set(copy?.venueKeys);
    const venues = venuesById(catalogue, change.venue_ids);
    const added = venues.filter(({ key }) => !held.has(key));
    const { title, position } = change;
    return { id, title, position, deleted: 0, updated_at, venues, added };
  });
}

async function countLists(tx: Queries, user: User): Promise<number> {
  return (await listsOf(tx, user.key, 0).select("id").execute()).length;
}

async function storeWinners(tx: Queries, user: User, winners: readonly Winner[]): Promise<void> {
  const rows = winners.map(({ id, title, position, deleted, updated_at }) => {
    return { id, user_key: user.key, title, position, deleted, updated_at };
  });
  await tx
    .insertInto("user_lists")
    .values(rows)
    .onConflict((conflict) =>
      conflict.column("id").doUpdateSet((eb) => ({
        title: eb.ref("excluded.title"),
        position: eb.ref("excluded.position"),
        deleted: eb.ref("excluded.deleted"),
        updated_at: eb.ref("excluded.updated_at"),
        // A later edit can bring a deleted list back, but never its link.
        share_token: eb
          .case()
          .when("excluded.deleted", "=", 0)
          .then(eb.ref("user_lists.share_token"))
          .end(),
      }))
    )
    .execute();
  await replaceItems(tx, "list_items", winners);
}

async function forgetOldDeletions(tx: Queries, user: User): Promise<void> {
  const markers = await listsOf(tx, user.key, 1)
    .select("id")
    .orderBy("updated_at", "desc")
    .execute();
  const oldest = markers.slice(DELETIONS_REMEMBERED).map(({ id }) => id);
  if (oldest.length > 0) await tx.deleteFrom("user_lists").where("id", "in", oldest).execute();
}

/** One save for each listed venue that is new to a list and has no bookmark, at that list's time. */
async function impliedSaves(
  tx: Queries,
  catalogue: Catalogue,
  winners: readonly Winner[],
  { user, network, now }: { user: User; network: Network; now: number }
): Promise<Swipe[]> {
  const addedAt = new Map<StoredVenue, number>();
  for (const { added, updated_at } of winners) {
    for (const venue of added.filter((one) => catalogue.isListed(one))) {
      addedAt.set(venue, Math.max(updated_at, addedAt.get(venue) ?? updated_at));
    }
  }
  if (addedAt.size === 0) return [];
  const keys = [...addedAt.keys()].map(({ key }) => key);
  const bookmarks = await tx
    .selectFrom("votes")
    .select("venue_key")
    .where("user_key", "=", user.key)
    .where("venue_key", "in", keys)
    .where("saved_at", "is not", null)
    .execute();
  const saved = new Set(bookmarks.map((row) => row.venue_key));
  return [...addedAt]
    .filter(([venue]) => !saved.has(venue.key))
    .map(([venue, time]) => {
      const actedAt = actionTime(time, user.created_at, now);
      return { user, actionId: undefined, venue, kind: "save", actedAt, network };
    });
}

/** Takes all the changes or none. Of two copies of a list the later stays; on a tie, the server's. */
export async function syncLists(
  ctx: Context,
  caller: Caller,
  changes: readonly ListChange[],
  network: Network
): Promise<ListsAnswer> {
  if (changes.length === 0) return listLists(ctx, caller);
  const { catalogue } = await ctx.guide.current();
  await ctx.db.write(async (tx) => {
    const user = await lockUser(tx, caller.key);
    const now = ctx.clock.now();
    const ids = changes.map(({ id }) => id);
    await claimLists(ctx, tx, "user_lists", user, ids);
    const winners = await findWinners(tx, catalogue, changes, now);
    if (winners.length === 0) return;

    // Merging two accounts can leave a user over the limit. They only cannot add to it.
    const allowed = Math.max(MAX_LISTS, await countLists(tx, user));
    await storeWinners(tx, user, winners);
    if ((await countLists(tx, user)) > allowed) {
      throw new Refusal(422, "list_limit", `One person can keep up to ${MAX_LISTS} lists.`);
    }
    if (winners.some(({ deleted }) => deleted)) await forgetOldDeletions(tx, user);

    const saves = await impliedSaves(tx, catalogue, winners, { user, network, now });
    for (const batch of chunked(saves, SWIPES_PER_BATCH)) await applySwipes(ctx, tx, batch, now);
  });
  return listLists(ctx, caller);
}
