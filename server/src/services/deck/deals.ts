import { NAMESAKE_GAP } from "@pulse/domain/rules/deck-hand";
import type { Dealt } from "@pulse/domain/rules/deck-counts";
import { MAX_EXCLUDED_CARDS } from "@pulse/domain/rules/limits";
import { batchedWrites } from "../../infrastructure/batching";
import { inChunks } from "../../infrastructure/collections";
import { insertRows } from "../../infrastructure/database/bulk";
import type { Queries } from "../../infrastructure/database/database";
import { perContext, type Context } from "../context";

const DEALS_PER_STATEMENT = 1000;
/** A full hand, and the answered cards before it that still keep a namesake away. */
const RECENT_CARDS = MAX_EXCLUDED_CARDS + NAMESAKE_GAP;

export interface Deal {
  userKey: number;
  cards: { venue_key: number; dealt: Dealt }[];
  /** The keys of the venues that the user met before these, oldest first. */
  after: number[];
}

export async function readRecentCards(db: Queries, userKey: number): Promise<number[]> {
  const row = await db
    .selectFrom("recent_cards")
    .select("venue_keys")
    .where("user_key", "=", userKey)
    .executeTakeFirst();
  return row ? JSON.parse(row.venue_keys) : [];
}

export async function storeDeals(tx: Queries, deals: readonly Deal[], now: number): Promise<void> {
  // Keyed, since one statement may not write a row twice.
  const cards = new Map<string, Deal["cards"][number] & { user_key: number; created_at: number }>();
  const recent = new Map<number, { user_key: number; venue_keys: string; created_at: number }>();
  for (const { userKey: user_key, after, cards: dealt } of deals) {
    for (const card of dealt) {
      cards.set(`${user_key} ${card.venue_key}`, { ...card, user_key, created_at: now });
    }
    const keys = [...after, ...dealt.map((card) => card.venue_key)].slice(-RECENT_CARDS);
    recent.set(user_key, { user_key, venue_keys: JSON.stringify(keys), created_at: now });
  }

  for (const rows of inChunks(cards.values(), DEALS_PER_STATEMENT)) {
    await insertRows(tx, "deals", rows, {
      key: ["user_key", "venue_key"],
      update: ["dealt", "created_at"],
    });
  }
  await insertRows(tx, "recent_cards", [...recent.values()], {
    key: ["user_key"],
    update: ["venue_keys", "created_at"],
  });
}

/** Hands that are dealt together share one transaction, and so one wait for the disk. */
const dealQueue = perContext((ctx) =>
  batchedWrites<Deal, boolean>(
    ctx.db,
    ({ userKey }) => userKey,
    (deals, write) =>
      write(async (tx) => {
        const userKeys = deals.map((deal) => deal.userKey);
        const users = await tx
          .selectFrom("profiles")
          .select("key")
          .where("key", "in", userKeys)
          .orderBy("key")
          .forUpdate()
          .execute();
        const present = new Set(users.map(({ key }) => key));
        const toPresent = deals.filter((deal) => present.has(deal.userKey));
        await storeDeals(tx, toPresent, ctx.clock.now());
        return deals.map(() => true);
      })
  )
);

export async function recordDeal(ctx: Context, deal: Deal): Promise<void> {
  if (deal.cards.length > 0) await dealQueue(ctx)(deal);
}
