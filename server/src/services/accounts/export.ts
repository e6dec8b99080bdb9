import { isoTime } from "@pulse/domain/rules/time";
import { canBeHeld } from "@pulse/domain/rules/weight";
import type { ExportAnswer } from "@pulse/domain/schemas/export";
import { sql, type Selectable } from "kysely";
import type { Queries } from "../../infrastructure/database/database";
import type { Tables } from "../../infrastructure/database/tables";
import { mapInTurns } from "../../infrastructure/turns";
import { presentCheckIn } from "../voting/check-ins";
import type { Context } from "../context";
import { passesInForce } from "../deck/stored-passes";
import type { Catalogue } from "../guide/catalogue";
import { keysIn, venueKeysColumn } from "../lists/list-items";
import { reportsOf } from "../review/reporting";
import type { Caller } from "./sessions";
import { presentProfile, readUser } from "./users";

type Dated = "votes" | "duels" | "check_ins" | "fraud_flags" | "suggestions";

async function readRows(tx: Queries, catalogue: Catalogue, key: number, now: number) {
  const oldestFirst = async <Table extends Dated>(table: Table) => {
    const { rows } = await sql<Selectable<Tables[Table]>>`
      select * from ${sql.table(table)} where user_key = ${key} order by created_at`.execute(tx);
    return rows;
  };
  return {
    user: await readUser(tx, key),
    votes: await oldestFirst("votes"),
    passes: await passesInForce(tx, key, now).selectAll().orderBy("created_at").execute(),
    duels: await oldestFirst("duels"),
    checkIns: await oldestFirst("check_ins"),
    flags: await oldestFirst("fraud_flags"),
    suggestions: await oldestFirst("suggestions"),
    holds: await tx.selectFrom("holds").selectAll().where("user_key", "=", key).execute(),
    reports: await reportsOf(tx, catalogue, key),
    lists: await tx
      .selectFrom("user_lists as list")
      .selectAll()
      .select(venueKeysColumn("list_items", "list.id"))
      .where("user_key", "=", key)
      .where("deleted", "=", 0)
      .orderBy("position")
      .execute(),
    curatorLists: await tx
      .selectFrom("curator_lists as list")
      .selectAll()
      .select(venueKeysColumn("curator_items", "list.id"))
      .where("user_key", "=", key)
      .execute(),
  };
}

export async function exportUser(ctx: Context, caller: Caller): Promise<ExportAnswer> {
  const { catalogue } = await ctx.guide.current();
  const { user, ...rows } = await ctx.db.snapshot((tx) =>
    readRows(tx, catalogue, caller.key, ctx.clock.now())
  );
  const idOf = (key: number) => catalogue.venueAt(key)!.id;
  const nameOf = (key: number) => catalogue.venueAt(key)!.name;
  const venue = (key: number) => ({ venue_id: idOf(key), venue_name: nameOf(key) });
  const venues = (keys: string | null) => ({
    venue_ids: keysIn(keys).map(idOf),
    venue_names: keysIn(keys).map(nameOf),
  });
  const stamp = (row: { id: string; created_at: number }) => ({
    id: row.id,
    user_id: user.user_id,
    created_at: isoTime(row.created_at),
  });
  const voted = rows.votes.filter(({ kind }) => kind !== null);
  const saved = rows.votes.filter(({ saved_at }) => saved_at !== null);

  return {
    profile: {
      ...presentProfile(user),
      trust: user.trust,
      email_linked_at: user.email_linked_at === null ? null : isoTime(user.email_linked_at),
      install_id: user.install_id,
      created_at: isoTime(user.created_at),
    },
    votes: await mapInTurns(voted, (row) => ({
      ...stamp(row),
      ...venue(row.venue_key),
      kind: row.kind!,
      weight: row.weight,
    })),
    passes: await mapInTurns(rows.passes, (row) => ({
      ...venue(row.venue_key),
      created_at: isoTime(row.created_at),
    })),
    duels: await mapInTurns(rows.duels, (row) => ({
      ...stamp(row),
      winner_id: idOf(row.winner_key),
      winner_name: nameOf(row.winner_key),
      loser_id: idOf(row.loser_key),
      loser_name: nameOf(row.loser_key),
      weight: row.weight,
    })),
    checkins: rows.checkIns.map((row) => ({
      ...presentCheckIn(row, user, idOf(row.venue_key)),
      venue_name: nameOf(row.venue_key),
    })),
    saved: await mapInTurns(saved, (row) => ({
      ...venue(row.venue_key),
      created_at: isoTime(row.saved_at!),
    })),
    lists: rows.lists.map(({ id, title, share_token, position, updated_at, venue_keys }) => ({
      id,
      user_id: user.user_id,
      title,
      share_token,
      position,
      updated_at: isoTime(updated_at),
      ...venues(venue_keys),
    })),
    curator_lists: rows.curatorLists.map(({ id, city_key, title, intro, status, venue_keys }) => ({
      id,
      city: catalogue.cityAt(city_key).slug,
      title,
      intro,
      status,
      ...venues(venue_keys),
    })),
    suggestions: rows.suggestions.map((row) => ({
      ...stamp(row),
      name: row.name,
      city_id: catalogue.cityAt(row.city_key).id,
      category_id: catalogue.categoryAt(row.category_key).id,
      status: row.status,
      venue_id: row.venue_key === null ? null : idOf(row.venue_key),
    })),
    reports: rows.reports.map((report) => ({
      ...report,
      venue_name: report.venue_id && catalogue.findVenue(report.venue_id)!.name,
    })),
    holds: rows.holds.map((row) => ({
      ...venue(row.venue_key),
      in_force: row.released === 0 && canBeHeld(user.email_linked_at, ctx.clock.now()),
    })),
    flags: rows.flags.map(({ reason, status, ...row }) => ({
      ...stamp(row),
      reason,
      resolved: status !== "open",
      status,
    })),
  };
}
