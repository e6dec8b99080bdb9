import { Dealt } from "@pulse/domain/rules/deck-counts";
import { ADDRESS_CROWD } from "@pulse/domain/rules/limits";
import { takesPass } from "@pulse/domain/rules/passes";
import { calendarDay, isoTime } from "@pulse/domain/rules/time";
import type { MyPassesAnswer, PassRequest } from "@pulse/domain/schemas/deck";
import type { ProfileAnswer } from "@pulse/domain/schemas/profile";
import type { UndoQuery } from "@pulse/domain/schemas/votes";
import { sql } from "kysely";
import { insertRows } from "../../infrastructure/database/bulk";
import type { Queries } from "../../infrastructure/database/database";
import { given } from "../../infrastructure/database/values";
import type { Network } from "../../infrastructure/network";
import { keyedHash } from "../../infrastructure/secrets";
import type { Caller } from "../accounts/sessions";
import { presentProfile, type User } from "../accounts/users";
import type { Context } from "../context";
import { unknownVenue } from "../refusal";
import { actedAt, performOnce } from "../voting/actions";
import { teachDeck } from "./piles";
import { withdrawOffers } from "./stored-offers";
import { passesInForce } from "./stored-passes";

interface HistoryRow {
  venue_key: number;
  kind: string | null;
  voted_at: number | null;
  passed_at: number | null;
  checked_in_at: number | null;
  dealt: Dealt | null;
  dealt_when_passed: Dealt | null;
}

async function readHistories(tx: Queries, user: User, venues: number[]): Promise<HistoryRow[]> {
  const keys = venues.map((venue_key) => ({ venue_key }));
  const here = (table: string) =>
    sql`${sql.raw(table)}.user_key = ${user.key} and ${sql.raw(table)}.venue_key = given.venue_key`;
  const { rows } = await sql<HistoryRow>`
    select given.venue_key, votes.kind, votes.acted_at as voted_at, deals.dealt,
      passes.created_at as passed_at, passes.dealt as dealt_when_passed,
      (select max(created_at) from check_ins where ${here("check_ins")}) as checked_in_at
    from ${given({ venue_key: "bigint" }, keys)}
    left join votes on ${here("votes")}
    left join passes on ${here("passes")}
    left join deals on ${here("deals")}
    order by given.venue_key`.execute(tx);
  return rows;
}

/**
 * Counts one more identity from this network at each venue, and gives those that had too many.
 * These crowds are apart from the ones that hold votes, since a pass must never change a score.
 */
async function joinCrowds(
  ctx: Context,
  tx: Queries,
  network: Network,
  venues: number[],
  now: number
): Promise<Set<number>> {
  if (network.isLocal || venues.length === 0) return new Set();
  const crowd = { day: calendarDay(now), address_hash: keyedHash(ctx.secret, network.name) };
  const crowds = await tx
    .insertInto("pass_crowds")
    .values(venues.map((venue_key) => ({ ...crowd, venue_key, identities: 1 })))
    .onConflict((on) =>
      on
        .columns(["day", "address_hash", "venue_key"])
        .doUpdateSet((eb) => ({ identities: eb("pass_crowds.identities", "+", 1) }))
    )
    .returning(["venue_key", "identities"])
    .execute();
  const overfull = crowds.filter(({ identities }) => identities > ADDRESS_CROWD.identities);
  return new Set(overfull.map(({ venue_key }) => venue_key));
}

interface Batch {
  user: User;
  venues: number[];
  actedAt: number;
  actionId: string | undefined;
  network: Network;
}

/** Stores a locked user's passes, and gives those that the deck has yet to learn from. */
export async function applyPasses(
  ctx: Context,
  tx: Queries,
  { user, venues, actedAt, actionId, network }: Batch,
  now: number
): Promise<{ venue_key: number; dealt: Dealt }[]> {
  if (venues.length === 0) return [];
  const taken = (await readHistories(tx, user, venues)).filter((row) => {
    const times = [row.voted_at, row.passed_at, row.checked_in_at];
    return takesPass({ hasVote: row.kind !== null, times }, actedAt, now);
  });
  if (taken.length === 0) return [];

  const keysOf = (rows: HistoryRow[]) => rows.map((row) => row.venue_key);
  const showings = taken.filter((row) => row.dealt && !row.dealt_when_passed);
  const crowded = await joinCrowds(ctx, tx, network, keysOf(showings), now);
  const pass = { undone: 0, created_at: actedAt, action_id: actionId ?? null };
  const rows = taken.map(({ venue_key, dealt, dealt_when_passed }) => ({
    ...pass,
    user_key: user.key,
    venue_key,
    dealt: crowded.has(venue_key) ? Dealt.never : dealt_when_passed || dealt || Dealt.never,
  }));
  await insertRows(tx, "passes", rows, {
    key: ["user_key", "venue_key"],
    update: ["dealt", "undone", "created_at", "action_id"],
  });
  await withdrawOffers(tx, user.key, keysOf(taken));

  const isFirstAnswer = ({ voted_at, passed_at }: HistoryRow) => (voted_at ?? passed_at) === null;
  return user.trust > 0 ? rows.filter((_, index) => isFirstAnswer(taken[index]!)) : [];
}

export async function recordPasses(
  ctx: Context,
  caller: Caller,
  request: PassRequest,
  network: Network
): Promise<ProfileAnswer> {
  const { catalogue } = await ctx.guide.current();
  const named = new Set(request.venue_ids.map((id) => catalogue.findVenue(id)));
  const venues = [...named].flatMap((venue) => (catalogue.isListed(venue) ? venue.key : []));
  const action = { kind: "pass", actionId: request.action_id } as const;

  let firstAnswers: Awaited<ReturnType<typeof applyPasses>> = [];
  const answer = await performOnce(ctx, caller, action, async (tx, user, now) => {
    const batch = {
      ...action,
      user,
      venues,
      network,
      actedAt: actedAt(request.acted_at, user, now),
    };
    firstAnswers = await applyPasses(ctx, tx, batch, now);
    return { profile: presentProfile(user) };
  });
  for (const { venue_key, dealt } of firstAnswers) {
    teachDeck(ctx, catalogue.venueAt(venue_key)!, { dealt, answer: "pass" });
  }
  return answer;
}

/** `undoes` names the batch that the pass came in. The rest of that batch stays. */
export async function undoPass(
  ctx: Context,
  caller: Caller,
  venueId: string,
  { action_id, undoes }: UndoQuery
): Promise<ProfileAnswer> {
  const venue = (await ctx.guide.current()).catalogue.findVenue(venueId);
  return performOnce(ctx, caller, { kind: "undo", actionId: action_id }, async (tx, user) => {
    if (!venue) throw unknownVenue();
    await tx
      .updateTable("passes")
      .set({ undone: 1 })
      .where((eb) => eb.and({ user_key: user.key, venue_key: venue.key, action_id: undoes }))
      .execute();
    return { profile: presentProfile(user) };
  });
}

export async function listMyPasses(ctx: Context, caller: Caller): Promise<MyPassesAnswer> {
  const rows = await passesInForce(ctx.db.read, caller.key, ctx.clock.now())
    .select(["venue_key", "created_at"])
    .execute();
  const { catalogue } = await ctx.guide.current();
  const passes = rows.flatMap(({ venue_key, created_at }) => {
    const venue = catalogue.venueAt(venue_key);
    if (!catalogue.isListed(venue)) return [];
    return {
      venue_id: venue.id,
      city: catalogue.cityAt(venue.city_key).slug,
      category: catalogue.categoryAt(venue.category_key).slug,
      acted_at: isoTime(created_at),
    };
  });
  return { passes };
}
