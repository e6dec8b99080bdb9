import { setImmediate as letOthersRun } from "node:timers/promises";
import { APPROVALS, type VoteKind } from "@pulse/domain/rules/votes";
import { madeInBursts, NEW_IDENTITY_AGE } from "@pulse/domain/rules/watch-list";
import type { Watched } from "@pulse/domain/schemas/review-fraud";
import { sql } from "kysely";
import { groupBy } from "../../infrastructure/collections";
import type { Queries } from "../../infrastructure/database/database";
import { SUSPECT_COLUMNS, type Suspect } from "./identities";

type Signals = NonNullable<Watched["signals"]>;
type Row = Suspect & { venue_key: number; signal: keyof Signals };

export interface Burst {
  venueKey: number;
  reason: "burst" | "skip_burst";
  identities: Suspect[];
  signals: Signals;
}

const USERS_PER_PAGE = 500;

/** Stops at a user's second such vote, so that the cost follows the users and not their votes. */
const atMostOne = (kinds: readonly VoteKind[]) => sql`(
  select count(*) from (
    select 1 from votes where user_key = profiles.key and kind in (${sql.join(kinds)}) limit 2
  ) as few
) < 2`;

const ALWAYS_THE_SAME_WINNER = sql`(
  select count(*) > 1 and min(winner_key) = max(winner_key) from duels where user_key = profiles.key
)`;

/** What a page of new identities did that care about one venue only. Votes on dealt cards are no sign. */
async function readSingleMinded(db: Queries, from: number, since: number): Promise<Row[]> {
  const { rows } = await sql<Row>`
    with newcomers as materialized (
      select key, ${atMostOne(APPROVALS)} as one_like, ${atMostOne(["skip"])} as one_skip,
        ${ALWAYS_THE_SAME_WINNER} as one_winner
      from profiles
      where key between ${from} and ${from + USERS_PER_PAGE - 1}
        and created_at >= ${since} and trust > 0
    ), signals as (
      select user_key, venue_key, 'like' as signal from votes
      where user_key in (select key from newcomers where one_like)
        and kind in (${sql.join(APPROVALS)}) and dealt = 0
      union select user_key, venue_key, 'skip' from votes
      where user_key in (select key from newcomers where one_like or one_skip)
        and kind = 'skip' and dealt = 0
      union select user_key, winner_key, 'duel_win' from duels
      where user_key in (select key from newcomers where one_like or one_winner)
      union select user_key, venue_key, 'checkin' from check_ins
      where user_key in (select key from newcomers where one_like)
    )
    select venue_key, signal, ${sql.join(SUSPECT_COLUMNS.map((column) => sql.ref(column)))}
    from signals join profiles on profiles.key = signals.user_key
    where not exists (
      select 1 from watch_checks
      where user_key = signals.user_key and venue_key = signals.venue_key
    )`.execute(db);
  return rows;
}

/** Whoever skipped the venue but also backed it, say to be offered its duels, is among its backers. */
function burstsAt(venueKey: number, rows: readonly Row[]): Burst[] {
  const people = [...groupBy(rows, (row) => row.key).values()].map((own) => ({
    ...own[0]!,
    gave: own.map((row) => row.signal),
  }));
  const sides = groupBy(people, ({ gave }) =>
    gave.every((signal) => signal === "skip") ? "skip_burst" : "burst"
  );
  return [...sides].flatMap(([reason, side]) => {
    const identities = madeInBursts(side);
    const signals = { like: 0, skip: 0, duel_win: 0, checkin: 0 };
    for (const signal of identities.flatMap(({ gave }) => gave)) signals[signal]++;
    return identities.length > 0 ? [{ venueKey, reason, identities, signals }] : [];
  });
}

/** The largest first. */
export async function findBursts(db: Queries, now: number): Promise<Burst[]> {
  const since = now - NEW_IDENTITY_AGE;
  const { first, last } = await db
    .selectFrom("profiles")
    .select((eb) => [
      eb.fn.min<number | null>("key").as("first"),
      eb.fn.max<number | null>("key").as("last"),
    ])
    .where("created_at", ">=", since)
    .executeTakeFirstOrThrow();
  const pages: Row[][] = [];
  for (let from = first ?? 1; from <= (last ?? 0); from += USERS_PER_PAGE) {
    pages.push(await readSingleMinded(db, from, since));
    await letOthersRun();
  }
  return [...groupBy(pages.flat(), (row) => row.venue_key)]
    .flatMap(([venueKey, rows]) => burstsAt(venueKey, rows))
    .sort((a, b) => b.identities.length - a.identities.length || a.venueKey - b.venueKey);
}
