import { setImmediate as letOthersRun } from "node:timers/promises";
import { isRankingLate } from "@pulse/domain/rules/ranking";
import { calendarDay, DAY, isoTime } from "@pulse/domain/rules/time";
import type { ScreenCounts } from "@pulse/domain/schemas/review";
import type { Connection, Overview } from "@pulse/domain/schemas/review-overview";
import { sql } from "kysely";
import type { Queries } from "../../infrastructure/database/database";
import type { ReviewContext } from "./review-context";
import { countWaiting } from "./waiting";

const USERS_PER_PAGE = 500;

/** A page of users at a time, since SQLite would hold up everybody for a count of all votes. */
async function countVotes(db: Queries, cityKey: number, now: number) {
  const counts = { people: 0, votes: 0, last_week: { people: 0, votes: 0 } };
  const last = await db
    .selectFrom("profiles")
    .select("key")
    .orderBy("key", "desc")
    .limit(1)
    .executeTakeFirst();
  for (let after = 0; after < (last?.key ?? 0); after += USERS_PER_PAGE) {
    const { rows } = await sql<{ votes: number; recent: number }>`
      select count(*) as votes, count(*) filter (where created_at >= ${now - 7 * DAY}) as recent
      from votes
      where user_key > ${after} and user_key <= ${after + USERS_PER_PAGE} and kind is not null
        and (select city_key from venues where key = venue_key) = ${cityKey}
      group by user_key`.execute(db);
    for (const { votes, recent } of rows) {
      counts.people += 1;
      counts.votes += votes;
      counts.last_week.people += Number(recent > 0);
      counts.last_week.votes += recent;
    }
    await letOthersRun();
  }
  return counts;
}

export async function readOverview(
  review: ReviewContext,
  citySlug: string,
  connection: Connection
): Promise<Overview> {
  const guide = await review.guide.current();
  const { catalogue } = guide;
  const { computedAt } = guide.scores;
  const city_key = catalogue.city(citySlug).key;
  const now = review.clock.now();
  return {
    ...(await countVotes(review.read, city_key, now)),
    lists: catalogue.openCategories.map(({ key, slug }) => {
      const board = catalogue.boardOf({ city_key, category_key: key });
      const ranked = guide.ranking(board, "all_time").size;
      return { category: slug, venue_count: board.venues.size, ranked };
    }),
    computed_at: computedAt === null ? null : isoTime(computedAt),
    is_ranking_late: computedAt === null || isRankingLate(computedAt, now),
    ...(await countWaiting(review, guide, city_key)),
    connection,
    is_mail_set_up: review.settings.SMTP_URL !== undefined,
  };
}

/** Views of each screen over the last `days` calendar days, today included. */
export async function countScreens(review: ReviewContext, days: number): Promise<ScreenCounts> {
  const screens = await review.read
    .selectFrom("screen_counts")
    .select((eb) => ["screen", eb.cast<number>(eb.fn.sum("views"), "bigint").as("views")])
    .where("day", ">", calendarDay(review.clock.now()) - days)
    .groupBy("screen")
    .orderBy("views", "desc")
    .orderBy("screen")
    .execute();
  return { screens };
}
