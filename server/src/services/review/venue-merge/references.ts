import { ADDRESS_CROWD } from "@pulse/domain/rules/limits";
import { sql } from "kysely";
import { inChunks } from "../../../infrastructure/collections";
import type { Queries } from "../../../infrastructure/database/database";
import type { Joining } from "../../voting/clashes";

export const ROWS_PER_STATEMENT = 500;

const PLAIN_REFERENCES = [
  ["check_ins", "venue_key"],
  ["duels", "winner_key"],
  ["duels", "loser_key"],
  ["duel_offers", "left_key"],
  ["duel_offers", "right_key"],
  ["photos", "venue_key"],
  ["reports", "venue_key"],
  ["suggestions", "venue_key"],
] as const;

const theLaterOf = (table: string): string =>
  `update set created_at = excluded.created_at where excluded.created_at > ${table}.created_at`;

/** Tables with the venue in their key: the rest of the key, and what to do if both have a row. */
const KEYED_REFERENCES = [
  ["votes", "user_key", "nothing"],
  ["list_items", "list_id", "nothing"],
  ["curator_items", "list_id", "nothing"],
  ["watch_checks", "user_key", "nothing"],
  [
    "holds",
    "user_key",
    "update set released = 0, created_at = excluded.created_at where excluded.released = 0",
  ],
  ["deals", "user_key", theLaterOf("deals")],
  ["address_marks", "address_hash, user_key", theLaterOf("address_marks")],
  [
    "pass_crowds",
    "day, address_hash",
    "update set identities = pass_crowds.identities + excluded.identities",
  ],
  [
    "passes",
    "user_key",
    `update set undone = excluded.undone, created_at = excluded.created_at, action_id = excluded.action_id
     where (passes.undone, excluded.created_at) > (excluded.undone, passes.created_at)`,
  ],
] as const;

/** A network may have filled its places at each venue. The earliest to come keep theirs. */
async function holdJoinedCrowds(tx: Queries, venueKey: number, now: number): Promise<void> {
  await sql`
    insert into holds (user_key, venue_key, created_at)
    select user_key, venue_key, ${sql.lit(now)} from (
      select user_key, venue_key,
        row_number() over (partition by address_hash order by created_at, user_key) as place
      from address_marks
      where venue_key = ${venueKey} and created_at >= ${now - ADDRESS_CROWD.window}
        and user_key not in (select user_key from holds where venue_key = ${venueKey})
    ) as crowd
    where place > ${ADDRESS_CROWD.identities}
    on conflict do nothing`.execute(tx);
}

/** Whoever voted on one of the two, or checked in there, knows the place. */
async function dropReplacedPasses(tx: Queries, venueKey: number): Promise<void> {
  await sql`
    delete from passes where venue_key = ${venueKey} and user_key in (
      select user_key from votes where venue_key = ${venueKey} and kind is not null
      union select user_key from check_ins where venue_key = ${venueKey})`.execute(tx);
}

/** Leaves no row that names the leaving venue. */
export async function moveReferences(
  tx: Queries,
  { leaving, staying }: Joining,
  now: number
): Promise<void> {
  for (const [table, column] of PLAIN_REFERENCES) {
    await sql`
      update ${sql.table(table)} set ${sql.ref(column)} = ${staying}
      where ${sql.ref(column)} = ${leaving}`.execute(tx);
  }
  for (const [table, rest, ifBoth] of KEYED_REFERENCES) {
    const taken = await tx
      .deleteFrom(table)
      .where("venue_key", "=", leaving)
      .returningAll()
      .execute();
    for (const rows of inChunks(taken, ROWS_PER_STATEMENT)) {
      await tx
        .insertInto(table)
        .values(rows.map((row) => ({ ...row, venue_key: staying })))
        .modifyEnd(sql.raw(`on conflict (${rest}, venue_key) do ${ifBoth}`))
        .execute();
    }
  }
  // The recompute that follows counts these anew.
  for (const table of ["deck_counts", "pulse_scores"] as const) {
    await tx.deleteFrom(table).where("venue_key", "=", leaving).execute();
  }
  await holdJoinedCrowds(tx, staying, now);
  await dropReplacedPasses(tx, staying);
}
