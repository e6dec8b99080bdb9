import { randomUUID } from "node:crypto";
import {
  OFFERS_AHEAD,
  pickPairs,
  REMATCH_AFTER,
  type Duellist,
  type Pair,
} from "@pulse/domain/rules/duels";
import { ACTION_LIFETIME, DUELS_PER_DAY } from "@pulse/domain/rules/limits";
import { calendarDay, isoTime } from "@pulse/domain/rules/time";
import { isApproval } from "@pulse/domain/rules/votes";
import type { OffersAnswer, OffersQuery } from "@pulse/domain/schemas/duels";
import type { Queries } from "../../infrastructure/database/database";
import { readAllowance } from "../voting/allowances";
import type { Context } from "../context";
import { perRankedBoard, type Guide } from "../guide/guide";
import type { Board } from "../guide/catalogue";
import type { Caller } from "../accounts/sessions";
import { lockUser } from "../accounts/users";

const FAMILIARITY = { dealt: 1, skipped: 2, liked: 3 };

/** How well the user knows each venue that they have met, best known first. */
async function readFamiliarity(db: Queries, userKey: number): Promise<Map<number, number>> {
  const votes = await db
    .selectFrom("votes")
    .select(["venue_key", "kind"])
    .where("user_key", "=", userKey)
    .orderBy("acted_at", "desc")
    .execute();
  const deals = await db
    .selectFrom("deals")
    .select("venue_key")
    .where("user_key", "=", userKey)
    .orderBy("created_at", "desc")
    .limit(200)
    .execute();
  const known = new Map<number, number>();
  for (const { venue_key, kind } of votes) {
    if (kind) known.set(venue_key, isApproval(kind) ? FAMILIARITY.liked : FAMILIARITY.skipped);
  }
  for (const { venue_key } of deals)
    known.set(venue_key, known.get(venue_key) ?? FAMILIARITY.dealt);
  return new Map([...known].sort(([, a], [, b]) => b - a));
}

const keysOf = perRankedBoard((_, board) => [...board.venues.keys()]);

/** The venues the user knows, then the rest from a random start, taking the boards in turn. */
function* duellists(guide: Guide, boards: Board[], known: Iterable<number>): Generator<Duellist> {
  for (const venue of known) {
    const category = boards.findIndex((board) => board.venues.has(venue));
    if (category >= 0) yield { venue, category };
  }
  const lists = boards.map((board) => keysOf(guide, board));
  const start = Math.floor(Math.random() * 2 ** 30);
  for (let step = 0; lists.some((keys) => step < keys.length); step++) {
    for (let turn = 0; turn < lists.length; turn++) {
      const category = (start + turn) % lists.length;
      const keys = lists[category]!;
      if (step < keys.length) yield { venue: keys[(start + step) % keys.length]!, category };
    }
  }
}

const pairOf = (offer: { left_key: number; right_key: number }): Pair => [
  offer.left_key,
  offer.right_key,
];

export async function offerDuels(
  ctx: Context,
  caller: Caller,
  query: OffersQuery
): Promise<OffersAnswer> {
  const guide = await ctx.guide.current();
  const boards = guide.catalogue.boardsIn(query.city, query.category);
  const familiarity = await readFamiliarity(ctx.db.read, caller.key);
  const isOnOneBoard = (pair: Pair) =>
    boards.some((board) => pair.every((venue) => board.venues.has(venue)));
  const lesserKnown = (pair: Pair) => Math.min(...pair.map((venue) => familiarity.get(venue) ?? 0));

  return ctx.db.write(async (tx) => {
    await lockUser(tx, caller.key);
    const now = ctx.clock.now();
    const offered = await tx
      .selectFrom("duel_offers")
      .selectAll()
      .where("user_key", "=", caller.key)
      .where("created_at", ">", now - REMATCH_AFTER)
      .execute();
    const open = offered.filter((offer) => !offer.closed && isOnOneBoard(pairOf(offer)));
    const added = pickPairs({
      duellists: duellists(guide, boards, familiarity.keys()),
      offered: offered.map(pairOf),
      count: OFFERS_AHEAD - open.length,
    }).map(([left_key, right_key]) => {
      const pair = { left_key, right_key };
      return { id: randomUUID(), user_key: caller.key, ...pair, closed: 0, created_at: now };
    });
    if (added.length > 0) await tx.insertInto("duel_offers").values(added).execute();

    const offers = [...open, ...added]
      .sort(
        (a, b) =>
          lesserKnown(pairOf(b)) - lesserKnown(pairOf(a)) ||
          a.created_at - b.created_at ||
          (a.id < b.id ? -1 : 1)
      )
      .slice(0, OFFERS_AHEAD)
      .map((offer) => {
        const [left, right] = guide.presentAll(pairOf(offer));
        const expires_at = isoTime(offer.created_at + ACTION_LIFETIME);
        return { id: offer.id, left: left!, right: right!, expires_at };
      });
    const { duels } = await readAllowance(tx, caller.key, calendarDay(now));
    return { offers, duels_left: Math.max(0, DUELS_PER_DAY - duels) };
  });
}
