import { PASS_LIFETIME } from "@pulse/domain/rules/passes";
import { sql, type RawBuilder, type SelectQueryBuilder } from "kysely";
import { selectTuples } from "../../infrastructure/database/bulk";
import type { Queries } from "../../infrastructure/database/database";
import type { Tables } from "../../infrastructure/database/tables";
import { given } from "../../infrastructure/database/values";
import { withdrawOffers } from "./stored-offers";

function isInForce(userKey: number, now: number): RawBuilder<boolean> {
  return sql`passes.user_key = ${userKey} and passes.undone = 0
    and passes.created_at > ${now - PASS_LIFETIME}`;
}

export function passesInForce(
  db: Queries,
  userKey: number,
  now: number
): SelectQueryBuilder<Tables, "passes", object> {
  return db.selectFrom("passes").where(isInForce(userKey, now));
}

/** The keys of the venues. */
export async function readPassed(db: Queries, userKey: number, now: number): Promise<number[]> {
  const rows = await selectTuples(db, "passes", ["venue_key"], isInForce(userKey, now));
  return rows.map(([key]) => key);
}

/** For venues that their locked users have just voted on or checked in at. */
export async function replacePasses(
  tx: Queries,
  known: readonly { user_key: number; venue_key: number }[]
): Promise<void> {
  if (known.length === 0) return;
  const keys = given({ user_key: "bigint", venue_key: "bigint" }, known);
  await sql`
    delete from passes where (user_key, venue_key) in (select user_key, venue_key from ${keys})
  `.execute(tx);
}

/** Call once the account has the guest's votes, check-ins and offers. The newer pass stays. */
export async function mergePasses(
  tx: Queries,
  { account, guest }: Record<"account" | "guest", { key: number }>,
  now: number
): Promise<void> {
  await sql`
    insert into passes (user_key, venue_key, dealt, undone, created_at, action_id)
    select ${sql.lit(account.key)}, venue_key, dealt, undone, created_at, action_id
    from passes where user_key = ${guest.key}
    on conflict (user_key, venue_key) do update
    set dealt = excluded.dealt, undone = excluded.undone,
      created_at = excluded.created_at, action_id = excluded.action_id
    where (passes.undone = excluded.undone and passes.created_at <= excluded.created_at)
      or passes.undone > excluded.undone`.execute(tx);
  const here = sql`user_key = passes.user_key and venue_key = passes.venue_key`;
  await sql`
    delete from passes where user_key = ${account.key} and (
      exists (select 1 from votes where ${here} and kind is not null)
      or exists (select 1 from check_ins where ${here} and created_at >= passes.created_at)
    )`.execute(tx);
  await withdrawOffers(tx, account.key, passesInForce(tx, account.key, now).select("venue_key"));
}
