import { ADDRESS_CROWD } from "@pulse/domain/rules/limits";
import { canBeHeld } from "@pulse/domain/rules/weight";
import { sql } from "kysely";
import { groupBy } from "../../infrastructure/collections";
import { insertRows } from "../../infrastructure/database/bulk";
import type { Queries } from "../../infrastructure/database/database";
import { given } from "../../infrastructure/database/values";
import type { Network } from "../../infrastructure/network";
import { keyedHash } from "../../infrastructure/secrets";
import type { User } from "../accounts/users";
import type { Context } from "../context";

/** A locked user's vote, check-in or side of a duel, and where it came from. */
interface Signal {
  user: User;
  venue: { key: number };
  network: Network;
}

type Mark = { address_hash: string; venue_key: number; user_key: number };

const crowdOf = (mark: Mark): string => `${mark.address_hash} ${mark.venue_key}`;

function distinctMarks(ctx: Context, signals: readonly Signal[]): Mark[] {
  const networks = new Set(signals.map(({ network }) => network.name));
  const hashes = new Map([...networks].map((name) => [name, keyedHash(ctx.secret, name)]));
  const marks = signals.map(({ user, venue, network }): [string, Mark] => {
    const mark = {
      address_hash: hashes.get(network.name)!,
      venue_key: venue.key,
      user_key: user.key,
    };
    return [`${crowdOf(mark)} ${user.key}`, mark];
  });
  return [...new Map(marks).values()];
}

/** The marks of those who are new to their crowd, in order, each with the crowd's size up to the limit. */
async function readNewcomers(tx: Queries, marks: readonly Mark[], since: number) {
  const rows = given(
    { ordinal: "bigint", address_hash: "text", venue_key: "bigint", user_key: "bigint" },
    marks.map((mark, ordinal) => ({ ...mark, ordinal }))
  );
  const crowd = sql`
    select 1 from address_marks as marks
    where marks.address_hash = given.address_hash and marks.venue_key = given.venue_key
      and marks.created_at >= ${since}`;
  const newcomers = await sql<{ ordinal: number; size: number }>`
    select ordinal,
      (select count(*) from (${crowd} limit ${sql.lit(ADDRESS_CROWD.identities)}) as crowd) as size
    from ${rows}
    where (${crowd} and marks.user_key = given.user_key) is null
    order by ordinal`.execute(tx);
  return newcomers.rows.map(({ ordinal, size }) => ({ ...marks[ordinal]!, size }));
}

/** Records the signals, and holds at a venue whoever comes after too many from the same network. */
export async function holdAddressCrowds(
  ctx: Context,
  tx: Queries,
  signals: readonly Signal[],
  now: number
): Promise<void> {
  const marks = distinctMarks(
    ctx,
    signals.filter(({ user, network }) => !network.isLocal && canBeHeld(user.email_linked_at, now))
  );
  if (marks.length === 0) return;

  await ctx.db.lock(tx, marks.map(crowdOf));
  const newcomers = await readNewcomers(tx, marks, now - ADDRESS_CROWD.window);
  const held = [...groupBy(newcomers, crowdOf).values()].flatMap((joining) =>
    joining.slice(ADDRESS_CROWD.identities - joining[0]!.size)
  );

  // Each signal renews its mark, so that whoever stays active keeps taking one of the places.
  await insertRows(
    tx,
    "address_marks",
    marks.map((mark) => ({ ...mark, created_at: now })),
    {
      key: ["address_hash", "venue_key", "user_key"],
      update: ["created_at"],
    }
  );
  const holds = held.map(({ user_key, venue_key }) => ({ user_key, venue_key, created_at: now }));
  await insertRows(tx, "holds", holds, { key: ["user_key", "venue_key"], update: [] });
}
