import { setImmediate as letOthersRun } from "node:timers/promises";
import { APPROVALS } from "@pulse/domain/rules/votes";
import { madeInBursts, NEW_IDENTITY_AGE } from "@pulse/domain/rules/watch-list";
import { sql } from "kysely";
import { groupBy } from "../../infrastructure/collections";
import type { Queries } from "../../infrastructure/database/database";
import { IDENTITY_COLUMNS, type IdentityRow } from "./identities";

const USERS_PER_PAGE = 1000;

/** Stops at a user's second like, so that the cost follows the users and not their votes. */
const LIKES_ONE_VENUE = sql<boolean>`1 = (
  select count(*) from (
    select 1 from votes where user_key = profiles.key and kind in (${sql.join(APPROVALS)}) limit 2
  ) as likes
)`;

async function readSingleMinded(db: Queries, since: number) {
  const { first, last } = await db
    .selectFrom("profiles")
    .select((eb) => [
      eb.fn.min<number | null>("key").as("first"),
      eb.fn.max<number | null>("key").as("last"),
    ])
    .where("created_at", ">=", since)
    .executeTakeFirstOrThrow();
  const found: (IdentityRow & { venue_key: number })[] = [];
  for (let from = first ?? 1; from <= (last ?? 0); from += USERS_PER_PAGE) {
    const users = db
      .selectFrom("profiles")
      .select("key")
      .where((eb) => eb.between("key", from, from + USERS_PER_PAGE - 1))
      .where("created_at", ">=", since)
      .where("blocked", "=", 0)
      .where(LIKES_ONE_VENUE);
    const rows = await db
      .selectFrom("votes")
      .innerJoin("profiles", "profiles.key", "votes.user_key")
      .select(["venue_key", ...IDENTITY_COLUMNS])
      .where("user_key", "in", users)
      .where("kind", "in", APPROVALS)
      .where("dealt", "=", 0)
      .execute();
    found.push(...rows);
    await letOthersRun();
  }
  return found;
}

/** Venues backed by a burst of new identities that like nothing else and were not dealt the card. */
export async function findBursts(
  db: Queries,
  now: number
): Promise<{ venueKey: number; identities: IdentityRow[] }[]> {
  const rows = await readSingleMinded(db, now - NEW_IDENTITY_AGE);
  return [...groupBy(rows, (row) => row.venue_key)]
    .map(([venueKey, backers]) => ({ venueKey, identities: madeInBursts(backers) }))
    .filter(({ identities }) => identities.length > 0)
    .sort((a, b) => b.identities.length - a.identities.length || a.venueKey - b.venueKey);
}
