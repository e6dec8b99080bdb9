import { LAST_LIST_POSITION } from "@pulse/domain/rules/limits";
import { USER_POINTS } from "@pulse/domain/rules/points";
import { isSameSuggestion } from "@pulse/domain/rules/suggestions";
import { Standing } from "@pulse/domain/rules/weight";
import { sql } from "kysely";
import type { Queries } from "../../infrastructure/database/database";
import type { Derive } from "../../infrastructure/database/derived";
import { awardBadges, awardForTaste, hasTasteBadge } from "../voting/badges";
import { mergePasses } from "../deck/stored-passes";
import { refreshTrust } from "../fraud/flags";
import { pendingSuggestions } from "../guide/suggestions";
import { handOver } from "./handover";
import type { User } from "./users";
import { findClashes, settleClashes } from "./merge-clashes";

/** Both are locked. The guest is the anonymous identity that ends with the merge. */
export interface Sides {
  account: User;
  guest: User;
}

/** Prepares the guest's rows that would clash with the account's. */
async function makeRoom(tx: Queries, { account, guest }: Sides): Promise<void> {
  // Both flags count, although one user gets only one per reason and occasion.
  await sql`
    update fraud_flags set occasion = id
    where user_key = ${guest.key} and (reason, occasion) in
      (select reason, occasion from fraud_flags where user_key = ${account.key})`.execute(tx);

  // The guest's lists come after the account's, and all are kept, even past the limit on lists.
  const lists = tx.selectFrom("user_lists").where("deleted", "=", 0).orderBy("position");
  const own = await lists.select("position").where("user_key", "=", account.key).execute();
  const joining = await lists.select("id").where("user_key", "=", guest.key).execute();
  const next = (own.at(-1)?.position ?? -1) + 1;
  for (const [index, { id }] of joining.entries()) {
    await tx
      .updateTable("user_lists")
      .set({ position: Math.min(next + index, LAST_LIST_POSITION) })
      .where("id", "=", id)
      .execute();
  }

  const pending = await pendingSuggestions(tx, account.key);
  for (const suggestion of await pendingSuggestions(tx, guest.key)) {
    if (!pending.some((other) => isSameSuggestion(suggestion, other))) continue;
    await tx.deleteFrom("suggestions").where("id", "=", suggestion.id).execute();
  }
}

async function addUpAllowances(tx: Queries, { account, guest }: Sides): Promise<void> {
  await sql`
    insert into allowances (user_key, day, swipes, duels)
    select ${sql.lit(account.key)}, day, swipes, duels from allowances where user_key = ${guest.key}
    on conflict (user_key, day) do update
    set swipes = allowances.swipes + excluded.swipes, duels = allowances.duels + excluded.duels
  `.execute(tx);
}

/** Awards the badges that the joined rows earn, and returns their points. */
async function recount(tx: Queries, account: User, now: number): Promise<number> {
  const mine = sql`user_key = ${account.key}`;
  const counting = sql`${mine} and standing != ${Standing.void}`;
  const { votePoints, ...done } = await tx
    .selectNoFrom([
      sql<number>`(select coalesce(sum(points), 0) from votes where ${mine})`.as("votePoints"),
      sql<number>`(select count(*) from duels where ${counting})`.as("duels"),
      sql<number>`(select count(*) from check_ins where ${counting})`.as("checkIns"),
      sql<number>`(select count(distinct venue_key) from suggestions where ${mine} and status = 'added')`.as(
        "acceptedSuggestions"
      ),
    ])
    .executeTakeFirstOrThrow();
  await awardBadges(tx, account, done, now);
  if (!hasTasteBadge(account)) await awardForTaste(tx, new Map([[account, null]]), now);
  return (
    votePoints +
    done.duels * USER_POINTS.duel +
    done.checkIns * USER_POINTS.checkin +
    done.acceptedSuggestions * USER_POINTS.suggestion
  );
}

/**
 * Gives the account all that the guest had, and deletes the guest with their sessions.
 * The stored weights are left as they were.
 */
export async function mergeUsers(
  tx: Queries,
  sides: Sides,
  now: number,
  derive: Derive
): Promise<void> {
  const { account, guest } = sides;
  const keys = { account: account.key, guest: guest.key };
  await settleClashes(tx, keys, await findClashes(derive, keys));
  await makeRoom(tx, sides);
  await handOver(tx, keys);
  await addUpAllowances(tx, sides);
  account.blocked = Math.max(account.blocked, guest.blocked);
  await refreshTrust(tx, [account]);
  await mergePasses(tx, sides, now);

  const points = await recount(tx, account, now);
  await tx
    .updateTable("profiles")
    .set({
      points,
      liked_categories: account.liked_categories,
      blocked: account.blocked,
      install_id: account.install_id ?? guest.install_id,
      last_voted_at: Math.max(account.last_voted_at, guest.last_voted_at),
      // Queued actions are never dated before this.
      created_at: Math.min(account.created_at, guest.created_at),
    })
    .where("key", "=", account.key)
    .execute();
  await tx.deleteFrom("profiles").where("key", "=", guest.key).execute();
}
