import { LAST_LIST_POSITION } from "@pulse/domain/rules/limits";
import { MERGE_LIMITS } from "@pulse/domain/rules/merge";
import { USER_POINTS } from "@pulse/domain/rules/points";
import { isSameSuggestion } from "@pulse/domain/rules/suggestions";
import { Standing } from "@pulse/domain/rules/weight";
import { sql } from "kysely";
import type { Queries } from "../../infrastructure/database/database";
import { awardBadges, awardForTaste, hasTasteBadge } from "../voting/badges";
import { mergePasses } from "../deck/stored-passes";
import { refreshTrust } from "../fraud/flags";
import { pendingSuggestions } from "../guide/suggestions";
import { reweigh } from "../ranking/reweigh";
import { Refusal } from "../refusal";
import { handOver } from "./handover";
import type { User } from "./users";
import { settleSides } from "./merge-clashes";

/** Both are locked. The guest is the anonymous identity that ends with the merge. */
export interface Sides {
  account: User;
  guest: User;
}

/** A guest who brings none can always merge, so nobody is locked out of their account. */
function refuseIfOver(limit: number, own: unknown[], joining: unknown[], what: string): void {
  if (joining.length === 0 || own.length + joining.length <= limit) return;
  throw new Refusal(422, "merge_limit", `A merge may leave at most ${limit} ${what}.`);
}

/** The guest's lists come after the account's, and all are kept, even past the limit on lists. */
async function appendLists(tx: Queries, { account, guest }: Sides): Promise<void> {
  const lists = tx.selectFrom("user_lists").where("deleted", "=", 0).orderBy("position");
  const own = await lists.select("position").where("user_key", "=", account.key).execute();
  const joining = await lists.select("id").where("user_key", "=", guest.key).execute();
  refuseIfOver(MERGE_LIMITS.lists, own, joining, "lists");
  const next = (own.at(-1)?.position ?? -1) + 1;
  for (const [index, { id }] of joining.entries()) {
    await tx
      .updateTable("user_lists")
      .set({ position: Math.min(next + index, LAST_LIST_POSITION) })
      .where("id", "=", id)
      .execute();
  }
}

async function dropRepeatedSuggestions(tx: Queries, { account, guest }: Sides): Promise<void> {
  const own = await pendingSuggestions(tx, account.key);
  const joining = await pendingSuggestions(tx, guest.key);
  refuseIfOver(MERGE_LIMITS.pendingSuggestions, own, joining, "pending suggestions");
  for (const suggestion of joining) {
    if (!own.some((other) => isSameSuggestion(suggestion, other))) continue;
    await tx.deleteFrom("suggestions").where("id", "=", suggestion.id).execute();
  }
}

/** Both flags count, although one user gets only one per reason and occasion. */
async function keepFlagsApart(tx: Queries, { account, guest }: Sides): Promise<void> {
  await sql`
    update fraud_flags set occasion = id
    where user_key = ${guest.key} and (reason, occasion) in
      (select reason, occasion from fraud_flags where user_key = ${account.key})`.execute(tx);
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

/** Gives the account all that the guest had, and deletes the guest with their sessions. */
export async function mergeUsers(tx: Queries, sides: Sides, now: number): Promise<void> {
  const { account, guest } = sides;
  const keys = { account: account.key, guest: guest.key };
  await appendLists(tx, sides);
  await dropRepeatedSuggestions(tx, sides);
  await keepFlagsApart(tx, sides);
  await settleSides(tx, keys);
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
      blocked_at: Math.max(account.blocked_at, guest.blocked_at),
      install_id: account.install_id ?? guest.install_id,
      last_voted_at: Math.max(account.last_voted_at, guest.last_voted_at),
      // Queued actions are never dated before this.
      created_at: Math.min(account.created_at, guest.created_at),
    })
    .where("key", "=", account.key)
    .execute();
  await tx.deleteFrom("profiles").where("key", "=", guest.key).execute();
  await reweigh(tx, [account.key], now);
}
