import { MAX_PICKS } from "@pulse/domain/rules/limits";
import { presentBallot } from "@pulse/domain/schemas/my-ballot";
import { calendarDay, isoTime } from "@pulse/domain/rules/time";
import { opinionOf, type Ballot } from "@pulse/domain/rules/votes";
import type { MyVotesAnswer, PicksAnswer, PicksQuery } from "@pulse/domain/schemas/votes";
import type { Queries } from "../../infrastructure/database/database";
import { mapInTurns } from "../../infrastructure/turns";
import type { Caller } from "../accounts/sessions";
import type { Context } from "../context";
import type { Catalogue, StoredVenue } from "../guide/catalogue";
import { readAllowance } from "./allowances";
import { ballotOf } from "./ballots";

async function listedBallots(
  db: Queries,
  catalogue: Catalogue,
  userKey: number
): Promise<{ venue: StoredVenue; ballot: Ballot }[]> {
  const rows = await db.selectFrom("votes").selectAll().where("user_key", "=", userKey).execute();
  return rows.flatMap((row) => {
    const venue = catalogue.venueAt(row.venue_key);
    return catalogue.isListed(venue) ? [{ venue, ballot: ballotOf(row) }] : [];
  });
}

export async function listMyVotes(ctx: Context, caller: Caller): Promise<MyVotesAnswer> {
  const { catalogue } = await ctx.guide.current();
  const ballots = await listedBallots(ctx.db.read, catalogue, caller.key);
  const votes = await mapInTurns(ballots, ({ venue, ballot }) => ({
    venue_id: venue.id,
    city: catalogue.cityAt(venue.city_key).slug,
    category: catalogue.categoryAt(venue.category_key).slug,
    ...presentBallot(ballot),
  }));
  const day = calendarDay(ctx.clock.now());
  const { swipes, duels } = await readAllowance(ctx.db.read, caller.key, day);
  return { votes, today: { day, swipes, duels } };
}

async function duelsWon(db: Queries, userKey: number): Promise<Map<number, number>> {
  const rows = await db
    .selectFrom("duels")
    .select((eb) => ["winner_key", eb.fn.countAll<number>().as("wins")])
    .where("user_key", "=", userKey)
    .groupBy("winner_key")
    .execute();
  return new Map(rows.map((row) => [row.winner_key, row.wins]));
}

/** A like under a save is a pick. A save alone is not, since people save what they have not tried. */
export async function listPicks(
  ctx: Context,
  caller: Caller,
  query: PicksQuery
): Promise<PicksAnswer> {
  const guide = await ctx.guide.current();
  const city = query.city && guide.catalogue.liveCity(query.city);
  const wins = await duelsWon(ctx.db.read, caller.key);
  const likes = (await listedBallots(ctx.db.read, guide.catalogue, caller.key))
    .flatMap(({ venue, ballot }) => {
      const opinion = opinionOf(ballot);
      const isPick = opinion?.kind === "like" && (!city || venue.city_key === city.key);
      return isPick ? [{ venue, at: opinion.at, won: wins.get(venue.key) ?? 0 }] : [];
    })
    .sort((a, b) => b.won - a.won || b.at - a.at || b.venue.key - a.venue.key);
  const picks = likes.slice(0, MAX_PICKS).map(({ venue, at, won }) => ({
    venue: guide.present(venue),
    duels_won: won,
    liked_at: isoTime(at),
  }));
  return { picks, total: likes.length };
}
