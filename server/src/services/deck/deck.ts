import { arrangePile, deal, type Card, type Pile } from "@pulse/domain/rules/deck";
import type { DeckQuery } from "@pulse/domain/schemas/deck";
import type { VenuesAnswer } from "@pulse/domain/schemas/venues";
import { batched } from "../../infrastructure/batching";
import { chunked } from "../../infrastructure/collections";
import { perContext, type Context } from "../context";
import { perRankedBoard, type Guide } from "../guide/guide";
import type { Board, StoredVenue } from "../guide/catalogue";
import { passesInForce } from "./stored-passes";
import type { Caller } from "../accounts/sessions";

/** A pile is arranged again after new votes on this share of its cards, which bounds the cost per vote. */
const STALE_SHARE = 1 / 20;
const DEALS_PER_STATEMENT = 1000;

/** The last recompute's counts, plus the votes that this server has taken since. */
const tableOf = perRankedBoard((guide, board) => {
  const cards = new Map<number, Card>();
  for (const venue of board.venues.keys()) {
    const row = guide.scores.all_time.get(venue);
    cards.set(venue, { venue, votes: row?.dealt_votes ?? 0, likes: row?.dealt_likes ?? 0 });
  }
  return { cards, pile: undefined as Pile | undefined, newVotes: 0 };
});

function pileOf(guide: Guide, board: Board): Pile {
  const table = tableOf(guide, board);
  if (!table.pile || table.newVotes >= Math.max(1, table.cards.size * STALE_SHARE)) {
    table.pile = arrangePile([...table.cards.values()], Math.random);
    table.newVotes = 0;
  }
  return table.pile;
}

export function teachDeck(guide: Guide, venue: StoredVenue, isLiked: boolean): void {
  const table = tableOf(guide, guide.catalogue.boardOf(venue));
  const card = table.cards.get(venue.key);
  if (!card) return;
  table.cards.set(venue.key, { ...card, votes: card.votes + 1, likes: card.likes + +isLiked });
  table.newVotes++;
}

const dealLog = perContext((ctx) =>
  batched((hands: readonly { userKey: number; venues: number[] }[]) =>
    ctx.db.write(async (tx) => {
      const created_at = ctx.clock.now();
      const userKeys = hands.map((hand) => hand.userKey);
      const present = await tx
        .selectFrom("profiles")
        .select("key")
        .where("key", "in", userKeys)
        .orderBy("key")
        .forUpdate()
        .execute();
      const rows = present.flatMap(({ key }) => {
        const venues = hands.flatMap((hand) => (hand.userKey === key ? hand.venues : []));
        return [...new Set(venues)].map((venue_key) => ({ user_key: key, venue_key, created_at }));
      });
      for (const chunk of chunked(rows, DEALS_PER_STATEMENT)) {
        await tx
          .insertInto("deals")
          .values(chunk)
          .onConflict((on) => on.columns(["user_key", "venue_key"]).doUpdateSet({ created_at }))
          .execute();
      }
      return hands.map(() => true);
    })
  )
);

export async function dealCards(
  ctx: Context,
  caller: Caller,
  query: DeckQuery
): Promise<VenuesAnswer> {
  const guide = await ctx.guide.current();
  const boards = guide.catalogue.boardsIn(query.city, query.category);
  const voted = await ctx.db.read
    .selectFrom("votes")
    .select("venue_key")
    .where("user_key", "=", caller.key)
    .where("kind", "is not", null)
    .execute();
  const passed = await passesInForce(ctx.db.read, caller.key, ctx.clock.now())
    .select("venue_key")
    .execute();
  const excluded = new Set<number | undefined>([...voted, ...passed].map((row) => row.venue_key));
  for (const id of query.exclude ?? []) excluded.add(guide.catalogue.findVenue(id)?.key);

  const venues = deal(
    boards.map((board) => pileOf(guide, board)),
    { count: query.limit, canDeal: (venue) => !excluded.has(venue), random: Math.random }
  );
  const answer = { venues: guide.presentAll(venues) };
  if (venues.length > 0) await dealLog(ctx)({ userKey: caller.key, venues });
  return answer;
}
