import { createHash } from "node:crypto";
import { MAX_LISTS, PAGE_SIZE } from "@pulse/domain/rules/limits";
import { isoTime } from "@pulse/domain/rules/time";
import type { Done } from "@pulse/domain/schemas/common";
import type {
  CuratorList,
  CuratorListAnswer,
  CuratorListRequest,
  CuratorListsAnswer,
} from "@pulse/domain/schemas/curators";
import type { Selectable } from "kysely";
import type { Queries } from "../../infrastructure/database/database";
import type { Tables } from "../../infrastructure/database/tables";
import type { Context } from "../context";
import type { Guide } from "../guide/guide";
import type { StoredVenue } from "../guide/catalogue";
import {
  claimLists,
  keysIn,
  replaceItems,
  unknownList,
  venueKeysColumn,
  venuesById,
} from "./list-items";
import { forbidden, Refusal, unknownVenue } from "../refusal";
import type { Caller } from "../accounts/sessions";
import { lockUser, type User } from "../accounts/users";
import { checkMayBePublic, isTakenDown } from "./take-downs";

type StoredList = Selectable<Tables["curator_lists"]> & {
  display_name: string | null;
  venueKeys: number[];
};

const allLists = (db: Queries) =>
  db
    .selectFrom("curator_lists")
    .innerJoin("profiles", "profiles.key", "curator_lists.user_key")
    .selectAll("curator_lists")
    .select("display_name");

const publishedLists = (db: Queries) =>
  allLists(db)
    .where("status", "=", "published")
    .where("role", "=", "curator")
    .where("blocked", "=", 0)
    .where("display_name", "is not", null);

async function read(query: ReturnType<typeof allLists>): Promise<StoredList[]> {
  const rows = await query.select(venueKeysColumn("curator_items", "curator_lists.id")).execute();
  return rows.map(({ venue_keys, ...list }) => ({ ...list, venueKeys: keysIn(venue_keys) }));
}

/** Made from the content, so that no way of changing a list can forget to raise it. */
function versionOf({ city_key, title, intro, status, venueKeys }: StoredList): string {
  const content = JSON.stringify([city_key, title, intro, status, venueKeys]);
  return createHash("sha256").update(content).digest("base64url");
}

function present(guide: Guide, list: StoredList, venueKeys = list.venueKeys): CuratorList {
  const venues = guide.presentAll(venueKeys);
  return {
    id: list.id,
    city: guide.catalogue.cityAt(list.city_key).slug,
    title: list.title,
    intro: list.intro,
    status: list.status,
    published_at: list.published_at === null ? null : isoTime(list.published_at),
    taken_down: isTakenDown(list),
    version: versionOf(list),
    curator_name: list.display_name,
    venue_count: venues.length,
    venues,
  };
}

/** Readers see no venue that has since been hidden or moved, and no list that is left with none. */
function presentToReaders(guide: Guide, lists: readonly StoredList[]): CuratorList[] {
  return lists.flatMap((list) => {
    const venueKeys = list.venueKeys.filter((key) => {
      const venue = guide.catalogue.venueAt(key);
      return guide.catalogue.isListed(venue) && venue.city_key === list.city_key;
    });
    return venueKeys.length > 0 ? present(guide, list, venueKeys) : [];
  });
}

export async function listPublished(ctx: Context, citySlug: string): Promise<CuratorListsAnswer> {
  const guide = await ctx.guide.current();
  const newest = publishedLists(ctx.db.read)
    .where("city_key", "=", guide.catalogue.city(citySlug).key)
    .orderBy("published_at", "desc")
    .orderBy("curator_lists.id")
    .limit(PAGE_SIZE.max);
  return { lists: presentToReaders(guide, await read(newest)) };
}

export async function publishedList(ctx: Context, id: string): Promise<CuratorListAnswer> {
  const query = publishedLists(ctx.db.read).where("curator_lists.id", "=", id);
  const stored = await read(query);
  const [list] = presentToReaders(await ctx.guide.current(), stored);
  if (!list) throw unknownList();
  return { list };
}

const ownLists = (db: Queries, userKey: number) =>
  read(allLists(db).where("user_key", "=", userKey).orderBy("title"));

export async function listOwn(ctx: Context, caller: Caller): Promise<CuratorListsAnswer> {
  const lists = await ownLists(ctx.db.read, caller.key);
  const guide = await ctx.guide.current();
  return { lists: lists.map((list) => present(guide, list)) };
}

function checkPublishable(curator: User, list: StoredList, listed: readonly StoredVenue[]): void {
  checkMayBePublic(curator, list);
  if (!curator.display_name) {
    throw new Refusal(422, "no_display_name", "A curator needs a display name to publish.");
  }
  if (listed.length === 0) {
    throw new Refusal(422, "empty_list", "A published list needs at least one listed venue.");
  }
}

export async function storeCuratorList(
  ctx: Context,
  caller: Caller,
  id: string,
  { city, title, intro, venue_ids, status, base_version }: CuratorListRequest
): Promise<CuratorListAnswer> {
  const guide = await ctx.guide.current();
  const { key: city_key, name: cityName } = guide.catalogue.liveCity(city);
  const venues = venuesById(guide.catalogue, venue_ids);
  const stranger = venues.find((venue) => venue.city_key !== city_key);
  if (stranger) throw new Refusal(422, "wrong_city", `${stranger.name} is not in ${cityName}.`);
  const listed = venues.filter((venue) => guide.catalogue.isListed(venue));

  return ctx.db.write(async (tx) => {
    const curator = await lockUser(tx, caller.key);
    // The role may have been taken away since the token was checked.
    if (curator.role !== "curator") throw forbidden("curator");
    await claimLists(ctx, tx, "curator_lists", curator, [id]);
    const own = await ownLists(tx, curator.key);
    const before = own.find((list) => list.id === id);
    if (!before && own.length >= MAX_LISTS) {
      throw new Refusal(422, "list_limit", `A curator can keep up to ${MAX_LISTS} lists.`);
    }
    // Editing a published list does not lift it back to the top of the tab.
    const publishedAt = before?.status === "published" ? before.published_at : ctx.clock.now();
    const published_at = status === "published" ? publishedAt : null;
    const row = { id, user_key: curator.key, city_key, title, intro, status, published_at };
    const venueKeys = venues.map(({ key }) => key);
    const after = {
      taken_down_words: "",
      ...before,
      ...row,
      display_name: curator.display_name,
      venueKeys,
    };
    // A repeat, whose first answer was lost, finds its own result.
    const expected = [base_version, versionOf(after)];
    if (base_version && !(before && expected.includes(versionOf(before)))) {
      throw new Refusal(409, "changed_meanwhile", "The list has been changed or deleted since.");
    }
    const mayStay = (venue: StoredVenue) =>
      listed.includes(venue) || before?.venueKeys.includes(venue.key);
    if (!venues.every(mayStay)) throw unknownVenue();
    if (status === "published") checkPublishable(curator, after, listed);

    await tx
      .insertInto("curator_lists")
      .values(row)
      .onConflict((conflict) => conflict.column("id").doUpdateSet(row))
      .execute();
    await replaceItems(tx, "curator_items", [{ id, venues }]);
    return { list: present(guide, after) };
  });
}

export const UNPUBLISHED = { status: "draft", published_at: null } as const;

async function lockOwnList(tx: Queries, caller: Caller, id: string) {
  await lockUser(tx, caller.key);
  return (await ownLists(tx, caller.key)).find((list) => list.id === id);
}

/** Unpublishes the list as it is stored, whatever its editor holds. */
export async function unpublishOwn(
  ctx: Context,
  caller: Caller,
  id: string
): Promise<CuratorListAnswer> {
  const guide = await ctx.guide.current();
  return ctx.db.write(async (tx) => {
    const list = await lockOwnList(tx, caller, id);
    if (!list) throw unknownList();
    await tx.updateTable("curator_lists").set(UNPUBLISHED).where("id", "=", id).execute();
    return { list: present(guide, { ...list, ...UNPUBLISHED }) };
  });
}

/** One that is gone already counts as deleted. */
export function deleteDraft(ctx: Context, caller: Caller, id: string): Promise<Done> {
  return ctx.db.write(async (tx) => {
    const list = await lockOwnList(tx, caller, id);
    if (list?.status === "published") {
      throw new Refusal(409, "still_published", "Unpublish the list before deleting it.");
    }
    if (list) await tx.deleteFrom("curator_lists").where("id", "=", id).execute();
    return { ok: true };
  });
}
