import { sql, type AliasedRawBuilder } from "kysely";
import { insertRows } from "../../infrastructure/database/bulk";
import type { Queries } from "../../infrastructure/database/database";
import type { Context } from "../context";
import type { StoredVenue, Catalogue } from "../guide/catalogue";
import { Refusal, unknownVenue } from "../refusal";
import type { User } from "../accounts/users";

/** Users' lists and curators' lists keep their venues in tables of one shape. */
type ItemTable = "list_items" | "curator_items";

export const unknownList = (): Refusal => new Refusal(404, "not_found", "There is no such list.");

/** Hidden ones too. Two ids that a merge has made one venue give it once. */
export function venuesById(catalogue: Catalogue, ids: readonly string[]): StoredVenue[] {
  const venues = ids.map((id) => {
    const venue = catalogue.findVenue(id);
    if (!venue) throw unknownVenue();
    return venue;
  });
  return [...new Set(venues)];
}

/** Devices choose the ids of lists, so two users may name the same one, even at the same moment. */
export async function claimLists(
  ctx: Context,
  tx: Queries,
  table: "user_lists" | "curator_lists",
  user: User,
  ids: readonly string[]
): Promise<void> {
  const names = ids.map((id) => `${table} ${id}`);
  await ctx.db.lock(tx, names);
  const taken = await tx
    .selectFrom(table)
    .select("id")
    .where("id", "in", ids)
    .where("user_key", "!=", user.key)
    .executeTakeFirst();
  if (taken) throw new Refusal(403, "not_your_list", `The list ${taken.id} is someone else's.`);
}

/** A column of a list's venue keys, in order. A join would repeat the list for each of up to 200. */
export function venueKeysColumn(
  table: ItemTable,
  listId: string
): AliasedRawBuilder<string | null, "venue_keys"> {
  return sql<string | null>`(
    select string_agg(cast(venue_key as text), ',' order by items.position)
    from ${sql.table(table)} as items where list_id = ${sql.ref(listId)}
  )`.as("venue_keys");
}

export const keysIn = (column: string | null): number[] => column?.split(",").map(Number) ?? [];

export async function replaceItems(
  tx: Queries,
  table: ItemTable,
  lists: readonly { id: string; venues: readonly StoredVenue[] }[]
): Promise<void> {
  const ids = lists.map(({ id }) => id);
  await tx.deleteFrom(table).where("list_id", "in", ids).execute();
  const items = lists.flatMap(({ id, venues }) =>
    venues.map(({ key }, position) => ({ list_id: id, venue_key: key, position }))
  );
  await insertRows(tx, table, items);
}
