import { MAX_LISTS } from "@pulse/domain/rules/limits";
import { replacesCopy } from "@pulse/domain/rules/lists";
import type { ListChange, ListsAnswer } from "@pulse/domain/schemas/lists";
import type { Queries } from "../../infrastructure/database/database";
import type { Network } from "../../infrastructure/network";
import type { Caller } from "../accounts/sessions";
import { lockUser, type User } from "../accounts/users";
import type { Context } from "../context";
import type { StoredVenue } from "../guide/catalogue";
import { Refusal } from "../refusal";
import { saveListed, type ListWrite } from "./implied-saves";
import { claimLists, replaceItems, venuesById } from "./list-items";
import { listLists, listsOf } from "./lists";
import { endLinks } from "./sharing";
import { isTakenDown } from "./take-downs";

export const DELETIONS_REMEMBERED = 1000;

/** A change that is later than the server's copy. */
interface Winner {
  id: string;
  title: string;
  position: number;
  deleted: number;
  updated_at: number;
  venues: StoredVenue[];
}

async function findWinners(
  { tx, catalogue, now }: ListWrite,
  changes: readonly ListChange[]
): Promise<Winner[]> {
  const ids = changes.map(({ id }) => id);
  const copies = await tx.selectFrom("user_lists").selectAll().where("id", "in", ids).execute();
  return changes.flatMap((change) => {
    const { id } = change;
    const copy = copies.find((list) => list.id === id);
    const updated_at = Math.min(Date.parse(change.updated_at), now);
    if (copy && !replacesCopy(copy.updated_at, updated_at, now)) return [];
    if (change.deleted) return { id, title: "", position: 0, deleted: 1, updated_at, venues: [] };
    const { title, position } = change;
    const venues = venuesById(catalogue, change.venue_ids);
    return { id, title, position, deleted: 0, updated_at, venues };
  });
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

/** Takes all the changes or none. Of two copies of a list the later stays; on a tie, the server's. */
export async function syncLists(
  ctx: Context,
  caller: Caller,
  changes: readonly ListChange[],
  network: Network
): Promise<ListsAnswer> {
  if (changes.length === 0) return listLists(ctx, caller);
  const { catalogue } = await ctx.guide.current();
  const deleting = changes.filter(({ deleted }) => deleted).map(({ id }) => id);
  await ctx.db.write(async (tx) => {
    const user = await lockUser(tx, caller.key);
    const write = { ctx, tx, catalogue, user, network, now: ctx.clock.now() };
    const ids = changes.map(({ id }) => id);
    await claimLists(ctx, tx, "user_lists", user, ids);
    // Whether or not a deletion wins, its author believes the link to be dead.
    await endLinks(tx, deleting);
    const winners = await findWinners(write, changes);
    if (winners.length === 0) return;

    const lists = listsOf(tx, user.key).selectAll();
    // Merging two accounts can leave a user over the limit. They only cannot add to it.
    const allowed = Math.max(MAX_LISTS, (await lists.execute()).length);
    await storeWinners(tx, user, winners);
    const kept = await lists.execute();
    if (kept.length > allowed) {
      throw new Refusal(422, "list_limit", `One person can keep up to ${MAX_LISTS} lists.`);
    }
    await endLinks(
      tx,
      kept.filter(isTakenDown).map(({ id }) => id)
    );
    if (winners.some(({ deleted }) => deleted)) await forgetOldDeletions(tx, user);

    const times = winners
      .toSorted((a, b) => a.updated_at - b.updated_at)
      .flatMap(({ venues, updated_at }) => venues.map((venue) => [venue, updated_at] as const));
    await saveListed(write, new Map(times));
  });
  return listLists(ctx, caller);
}
