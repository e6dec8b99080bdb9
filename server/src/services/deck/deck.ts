import { deal, howDealt, knownRows } from "@pulse/domain/rules/deck";
import type { DeckQuery } from "@pulse/domain/schemas/deck";
import type { SearchAnswer, VenuesAnswer } from "@pulse/domain/schemas/venues";
import { sql } from "kysely";
import { selectTuples } from "../../infrastructure/database/bulk";
import type { Caller } from "../accounts/sessions";
import type { Context } from "../context";
import { areaOfDistricts } from "../guide/area";
import { readRecentCards, recordDeal } from "./deals";
import { pilesOf } from "./piles";
import { readPassed } from "./stored-passes";

/** The keys of the venues that the user has voted on or passed. */
async function readAnswered({ db, clock }: Context, userKey: number): Promise<Set<number>> {
  const isVote = sql`user_key = ${userKey} and kind is not null`;
  const votes = await selectTuples(db.read, "votes", ["venue_key"], isVote);
  const answered = new Set(await readPassed(db.read, userKey, clock.now()));
  for (const [key] of votes) answered.add(key);
  return answered;
}

export async function dealCards(
  ctx: Context,
  caller: Caller,
  query: DeckQuery
): Promise<VenuesAnswer | SearchAnswer> {
  const guide = await ctx.guide.current();
  const { catalogue } = guide;
  const piles = await pilesOf(ctx, guide, catalogue.boardsIn(query.city, query.category));
  const area = query.near
    ? { near: query.near }
    : await areaOfDistricts(ctx, catalogue, query.city, query.districts);
  const answered = await readAnswered(ctx, caller.key);
  const held = new Set(query.exclude?.flatMap((id) => catalogue.findVenue(id)?.key ?? []));
  const canDeal = (key: number) => !answered.has(key) && !held.has(key);
  const request = { count: query.limit, canDeal, area };
  if (query.order === "known") {
    // Rows are not recorded as dealt: people answer only those that they know.
    const from = Number(query.cursor ?? 0);
    const { keys, next } = knownRows(piles, { ...request, from });
    return { venues: guide.presentAll(keys), next_cursor: next === null ? null : `${next}` };
  }

  const recent = await readRecentCards(ctx.db.read, caller.key);
  const after = [...recent.filter((key) => answered.has(key) && !held.has(key)), ...held];

  const venues = deal(piles, {
    ...request,
    random: Math.random,
    after: after.flatMap((key) => catalogue.venueAt(key) ?? []),
  });
  const cards = venues.map((venue) => ({ venue_key: venue.key, dealt: howDealt(venue, area) }));
  await recordDeal(ctx, { userKey: caller.key, cards, after });
  return { venues: guide.presentAll(venues.map(({ key }) => key)) };
}
