import { isoTime } from "@pulse/domain/rules/time";
import type { ExportAnswer } from "@pulse/domain/schemas/export";
import { groupBy } from "../../infrastructure/collections";
import type { Queries } from "../../infrastructure/database/database";
import type { Tables } from "../../infrastructure/database/tables";
import { presentCheckIn } from "../voting/check-ins";
import type { Context } from "../context";
import type { Caller } from "./sessions";
import { presentProfile, readUser } from "./users";

async function readRows(tx: Queries, key: number) {
  const itemsOf = async (items: "list_items" | "curator_items", lists: keyof Tables) => {
    const owned = tx
      .selectFrom(lists as "user_lists")
      .select("id")
      .where("user_key", "=", key);
    const rows = await tx
      .selectFrom(items)
      .selectAll()
      .where("list_id", "in", owned)
      .orderBy("position")
      .execute();
    return groupBy(rows, (row) => row.list_id);
  };
  const mine = ["user_key", "=", key] as const;
  const byTime = "created_at";
  return {
    user: await readUser(tx, key),
    votes: await tx
      .selectFrom("votes")
      .selectAll()
      .where(...mine)
      .orderBy(byTime)
      .execute(),
    duels: await tx
      .selectFrom("duels")
      .selectAll()
      .where(...mine)
      .orderBy(byTime)
      .execute(),
    checkIns: await tx
      .selectFrom("check_ins")
      .selectAll()
      .where(...mine)
      .orderBy(byTime)
      .execute(),
    flags: await tx
      .selectFrom("fraud_flags")
      .selectAll()
      .where(...mine)
      .orderBy(byTime)
      .execute(),
    suggestions: await tx
      .selectFrom("suggestions")
      .selectAll()
      .where(...mine)
      .orderBy(byTime)
      .execute(),
    lists: await tx
      .selectFrom("user_lists")
      .selectAll()
      .where(...mine)
      .orderBy("position")
      .execute(),
    curatorLists: await tx
      .selectFrom("curator_lists")
      .selectAll()
      .where(...mine)
      .execute(),
    listItems: await itemsOf("list_items", "user_lists"),
    curatorItems: await itemsOf("curator_items", "curator_lists"),
  };
}

export async function exportUser(ctx: Context, caller: Caller): Promise<ExportAnswer> {
  const { user, ...rows } = await ctx.db.snapshot((tx) => readRows(tx, caller.key));
  const { catalogue } = await ctx.guide.current();
  const venueId = (key: number) => catalogue.venueAt(key)!.id;
  const venueIds = (items: { venue_key: number }[] = []) => items.map((i) => venueId(i.venue_key));
  const stamp = (row: { id: string; created_at: number }) => ({
    id: row.id,
    user_id: user.user_id,
    created_at: isoTime(row.created_at),
  });

  return {
    profile: {
      ...presentProfile(user),
      trust: user.trust,
      email_linked_at: user.email_linked_at === null ? null : isoTime(user.email_linked_at),
      install_id: user.install_id,
      created_at: isoTime(user.created_at),
    },
    votes: rows.votes.flatMap(({ kind, weight, ...row }) =>
      kind ? [{ ...stamp(row), venue_id: venueId(row.venue_key), kind, weight }] : []
    ),
    duels: rows.duels.map((row) => ({
      ...stamp(row),
      winner_id: venueId(row.winner_key),
      loser_id: venueId(row.loser_key),
      weight: row.weight,
    })),
    checkins: rows.checkIns.map((row) => presentCheckIn(row, user, venueId(row.venue_key))),
    saved: rows.votes.flatMap(({ venue_key, saved_at }) =>
      saved_at === null ? [] : [{ venue_id: venueId(venue_key), created_at: isoTime(saved_at) }]
    ),
    lists: rows.lists
      .filter((list) => !list.deleted)
      .map(({ id, title, share_token, position, updated_at }) => ({
        id,
        user_id: user.user_id,
        title,
        share_token,
        position,
        updated_at: isoTime(updated_at),
        venue_ids: venueIds(rows.listItems.get(id)),
      })),
    curator_lists: rows.curatorLists.map(({ id, city_key, title, intro, status }) => ({
      id,
      city: catalogue.cityAt(city_key).slug,
      title,
      intro,
      status,
      venue_ids: venueIds(rows.curatorItems.get(id)),
    })),
    suggestions: rows.suggestions.map((row) => ({
      ...stamp(row),
      name: row.name,
      city_id: catalogue.cityAt(row.city_key).id,
      category_id: catalogue.categoryAt(row.category_key).id,
      status: row.status,
      venue_id: row.venue_key === null ? null : venueId(row.venue_key),
    })),
    flags: rows.flags.map(({ reason, status, ...row }) => ({
      ...stamp(row),
      reason,
      resolved: status !== "open",
      status,
    })),
  };
}
