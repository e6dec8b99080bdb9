import { MAX_JUDGED } from "@pulse/domain/rules/review";
import { isoTime } from "@pulse/domain/rules/time";
import type { Page, PageQuery } from "@pulse/domain/schemas/review";
import type { BlockGroup, Crowd, Identity } from "@pulse/domain/schemas/review-fraud";
import type { Queries } from "../../infrastructure/database/database";
import { refreshTrust } from "../fraud/flags";
import type { Guide } from "../guide/guide";
import { askForRecompute } from "../ranking/recompute";
import { Refusal } from "../refusal";
import { lockUsers, type User } from "../accounts/users";
import type { ReviewContext } from "./review-context";
import { readPage } from "./paging";

export const IDENTITY_COLUMNS = [
  "profiles.user_id",
  "profiles.is_anonymous",
  "profiles.trust",
  "profiles.blocked",
  "profiles.created_at",
] as const;

export type IdentityRow = Pick<
  User,
  "user_id" | "is_anonymous" | "trust" | "blocked" | "created_at"
>;

export function presentIdentity(row: IdentityRow): Identity {
  return {
    user_id: row.user_id,
    is_anonymous: row.is_anonymous === 1,
    trust: row.trust,
    blocked: row.blocked === 1,
    created_at: isoTime(row.created_at),
  };
}

export function presentCrowd(guide: Guide, venueKey: number, rows: readonly IdentityRow[]): Crowd {
  return {
    venue: guide.present(guide.catalogue.venueAt(venueKey)!),
    identity_count: rows.length,
    identities: rows.slice(0, MAX_JUDGED).map(presentIdentity),
  };
}

/** Passes over those that were deleted or merged meanwhile, and refuses if none is left. */
export async function lockIdentities(tx: Queries, userIds: readonly string[]): Promise<User[]> {
  const rows = await tx
    .selectFrom("profiles")
    .select("key")
    .where("user_id", "in", userIds)
    .execute();
  const keys = rows.map(({ key }) => key);
  const users = keys.length > 0 ? [...(await lockUsers(tx, keys)).values()] : [];
  if (users.length === 0) throw new Refusal(404, "not_found", "There is no such identity.");
  return users;
}

const blockedIdentities = ({ read }: ReviewContext) =>
  read.selectFrom("profiles").where("blocked", "=", 1);
const newestBlocked = (review: ReviewContext) =>
  blockedIdentities(review).select(IDENTITY_COLUMNS).orderBy("key", "desc");

export async function listBlocked(
  review: ReviewContext,
  query: PageQuery
): Promise<Page<Identity>> {
  const page = await readPage(newestBlocked(review), query);
  return { ...page, items: page.items.map(presentIdentity) };
}

export async function listBlockGroups(
  review: ReviewContext,
  query: PageQuery
): Promise<Page<BlockGroup>> {
  const page = await readPage(
    blockedIdentities(review)
      .select((eb) => ["blocked_at", eb.fn.countAll<number>().as("identity_count")])
      .groupBy("blocked_at")
      .orderBy("blocked_at", "desc"),
    query
  );
  const items: BlockGroup[] = [];
  for (const { blocked_at, identity_count } of page.items) {
    const rows = newestBlocked(review).where("blocked_at", "=", blocked_at).limit(MAX_JUDGED);
    const identities = (await rows.execute()).map(presentIdentity);
    items.push({ blocked_at: blocked_at ? isoTime(blocked_at) : null, identity_count, identities });
  }
  return { ...page, items };
}

/** Whoever is blocked already stays with their earlier block. */
export async function setBlocked(
  review: ReviewContext,
  userIds: readonly string[],
  isBlocked: boolean
): Promise<void> {
  await review.write(async (tx, now) => {
    const blocked = Number(isBlocked);
    const users = (await lockIdentities(tx, userIds)).filter((user) => user.blocked !== blocked);
    if (users.length === 0) return { isRepeat: true };
    const userKeys = users.map(({ key }) => key);
    await tx
      .updateTable("profiles")
      .set({ blocked, blocked_at: isBlocked ? now : 0 })
      .where("key", "in", userKeys)
      .execute();
    await refreshTrust(
      tx,
      users.map((user) => ({ ...user, blocked }))
    );
    await askForRecompute(tx);
    return { userKeys };
  });
}
