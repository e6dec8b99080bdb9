import { badgesEarned, type Achievements } from "@pulse/domain/rules/badges";
import { isoTime } from "@pulse/domain/rules/time";
import { APPROVALS } from "@pulse/domain/rules/votes";
import { groupBy } from "../../infrastructure/collections";
import type { Queries } from "../../infrastructure/database/database";
import type { User } from "../accounts/users";

/** Gives a locked user the badges that these counts earn. A badge is never taken back. */
export async function awardBadges(
  tx: Queries,
  user: User,
  achievements: Partial<Achievements>,
  now: number
): Promise<void> {
  const fresh = badgesEarned(achievements).filter((id) => !user.badges.some((b) => b.id === id));
  if (fresh.length === 0) return;
  await tx
    .insertInto("user_badges")
    .values(fresh.map((badge_id) => ({ user_key: user.key, badge_id, earned_at: now })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  user.badges = [...user.badges, ...fresh.map((id) => ({ id, earned_at: isoTime(now) }))];
}

/** Whether a like in this category can bring the user nearer to the badge for liking many. */
export function mayBroadenTaste(user: User, categoryKey: number): boolean {
  if (user.badges.some(({ id }) => id === "five_categories")) return false;
  return !(JSON.parse(user.liked_categories) as number[]).includes(categoryKey);
}

/** Awards the badge where due, and sets `liked_categories` on the objects for the caller to store. */
export async function recountLikedCategories(
  tx: Queries,
  users: readonly User[],
  now: number
): Promise<void> {
  if (users.length === 0) return;
  const rows = await tx
    .selectFrom("votes")
    .innerJoin("venues", "venues.key", "votes.venue_key")
    .select(["user_key", "category_key"])
    .distinct()
    .where(
      "user_key",
      "in",
      users.map((user) => user.key)
    )
    .where("kind", "in", APPROVALS)
    .execute();
  const liked = groupBy(rows, (row) => row.user_key);
  for (const user of users) {
    const categories = (liked.get(user.key) ?? []).map((row) => row.category_key);
    user.liked_categories = JSON.stringify(categories);
    await awardBadges(tx, user, { likedCategories: categories.length }, now);
  }
}
