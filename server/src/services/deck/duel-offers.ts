import { randomUUID } from "node:crypto";
import { Familiarity, familiarityOf, planOffers } from "@pulse/domain/rules/duel-offers";
import { REMATCH_AFTER, type Pair } from "@pulse/domain/rules/duels";
import { ACTION_LIFETIME, DUELS_PER_DAY } from "@pulse/domain/rules/limits";
import { calendarDay, isoTime } from "@pulse/domain/rules/time";
import { EMPTY_BALLOT } from "@pulse/domain/rules/votes";
import type { DuelOffer, OffersAnswer, OffersQuery } from "@pulse/domain/schemas/duels";
import { sql } from "kysely";
import { selectTuples } from "../../infrastructure/database/bulk";
import type { Queries } from "../../infrastructure/database/database";
import type { Caller } from "../accounts/sessions";
import { lockUser } from "../accounts/users";
import type { Context } from "../context";
import type { Board, StoredVenue } from "../guide/catalogue";
import { perRankedBoard, type Guide } from "../guide/guide";
import { readAllowance } from "../voting/allowances";
import { readRecentCards } from "./deals";
import { readPassed } from "./stored-passes";

const VOTE = ["venue_key", "kind", "before_save", "acted_at", "standing"] as const;
const OFFER = ["left_key", "right_key", "id", "closed", "created_at"] as const;

/** How well the user knows each venue that they have met, and which cards they have yet to answer. */
async function readAcquaintance(tx: Queries, userKey: number) {
  const theirs = sql`user_key = ${userKey}`;
  const votes = await selectTuples(tx, "votes", VOTE, sql`${theirs} and kind is not null`);
  const checkIns = await selectTuples(tx, "check_ins", ["venue_key"], theirs);
  const familiarities = new Map<number, Familiarity>();
  votes.sort((a, b) => b[3] - a[3] || a[0] - b[0]);
  for (const [key, kind, beforeSave, at, standing] of votes) {
    const vote = { kind: kind!, at, standing };
    const ballot = { ...EMPTY_BALLOT, vote, beforeSave: beforeSave && JSON.parse(beforeSave) };
    familiarities.set(key, familiarityOf(ballot));
  }
  const inHand = (await readRecentCards(tx, userKey)).filter((key) => !familiarities.has(key));
  for (const key of inHand) familiarities.set(key, Familiarity.seen);
  for (const [key] of checkIns) {
    if (familiarities.get(key) !== Familiarity.liked) familiarities.set(key, Familiarity.known);
  }
  return { familiarities, inHand };
}

/** The offers that keep their pair from being offered anew. */
async function readOffers(tx: Queries, userKey: number, now: number) {
  const where = sql`user_key = ${userKey} and (
    (closed = 0 and created_at >= ${now - ACTION_LIFETIME})
    or created_at > ${now - REMATCH_AFTER} or answered_at > ${now - REMATCH_AFTER}
  )`;
  const rows = await selectTuples(tx, "duel_offers", OFFER, where);
  return new Map(
    rows.map(([left, right, id, closed, created_at]) => [
      [left, right] as Pair,
      { id, closed, created_at },
    ])
  );
}

const venuesOf = perRankedBoard((_, board) => [...board.venues.values()]);

/** The venues that were not passed, from a random start, taking the boards in rotation. */
function* venuesBut(passed: Set<number>, guide: Guide, boards: Board[]): Generator<StoredVenue> {
  const lists = boards.map((board) => venuesOf(guide, board));
  const start = Math.floor(Math.random() * 2 ** 30);
  for (let step = 0; lists.some((list) => step < list.length); step++) {
    for (let index = 0; index < lists.length; index++) {
      const list = lists[(start + index) % lists.length]!;
      const venue = step < list.length && list[(start + step) % list.length];
      if (venue && !passed.has(venue.key)) yield venue;
    }
  }
}

export async function offerDuels(
  ctx: Context,
  caller: Caller,
  query: OffersQuery
): Promise<OffersAnswer> {
  const guide = await ctx.guide.current();
  const boards = guide.catalogue.boardsIn(query.city, query.category);

  // All is read under the user's lock, so that no pass comes between the reading and the offer.
  return ctx.db.write(async (tx) => {
    const { key: user_key } = await lockUser(tx, caller.key);
    const now = ctx.clock.now();
    const passed = new Set(await readPassed(tx, user_key, now));
    const { familiarities, inHand } = await readAcquaintance(tx, user_key);
    const boardOf = (key: number) =>
      passed.has(key) ? undefined : boards.find((board) => board.venues.has(key));
    const venuesAt = (keys: Iterable<number>) =>
      [...keys].flatMap((key) => boardOf(key)?.venues.get(key) ?? []);

    const stored = await readOffers(tx, user_key, now);
    const isOpenHere = (pair: Pair) => {
      const board = boardOf(pair[0]);
      return !stored.get(pair)!.closed && board !== undefined && board === boardOf(pair[1]);
    };
    const plan = planOffers({
      met: venuesAt(familiarities.keys()).map(({ key, category_key }) => {
        return { key, category_key, familiarity: familiarities.get(key)! };
      }),
      all: () => venuesBut(passed, guide, boards),
      inHand: venuesAt(inHand),
      open: [...stored.keys()].filter(isOpenHere),
      offered: [...stored.keys()],
      spares: query.spares ?? 0,
    });

    const added = [...plan.offers, ...plan.spares]
      .filter((pair) => !stored.has(pair))
      .map((pair) => {
        const [left_key, right_key] = pair;
        const row = { id: randomUUID(), user_key, left_key, right_key, closed: 0, created_at: now };
        stored.set(pair, row);
        return row;
      });
    if (added.length > 0) await tx.insertInto("duel_offers").values(added).execute();

    const present = (pair: Pair): DuelOffer => {
      const { id, created_at } = stored.get(pair)!;
      const [left, right] = guide.presentAll(pair);
      return { id, left: left!, right: right!, expires_at: isoTime(created_at + ACTION_LIFETIME) };
    };
    const { duels } = await readAllowance(tx, user_key, calendarDay(now));
    return {
      offers: plan.offers.map(present),
      spares: query.spares ? plan.spares.map(present) : undefined,
      duels_left: Math.max(0, DUELS_PER_DAY - duels),
    };
  });
}
