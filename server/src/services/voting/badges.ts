import { badgesEarned, type Achievements } from "@pulse/domain/rules/badges";
import { isoTime } from "@pulse/domain/rules/time";
import { APPROVALS } from "@pulse/domain/rules/votes";
import { groupBy } from "../../infrastructure/collections";
import { insertRows } from "../../infrastructure/database/bulk";
import type { Queries } from "../../infrastructure/database/database";
import type { User } from "../accounts/users";

/** Adds to the object the badges that these counts earn, and returns their rows. */
function earn(user: User, achievements: Partial<Achievements>, now: number) {
  const fresh = badgesEarned(achievements).filter((id) => !user.badges.some((b) => b.id === id));
  user.badges = [...user.badges, ...fresh.map((id) => ({ id, earned_at: isoTime(now) }))];
  return fresh.map((badge_id) => ({ user_key: user.key, badge_id, earned_at: now }));
}

/** A merge has handed over badges that the object does not know of. */
const UNLESS_EARNED = { key: ["user_key", "badge_id"], update: [] } as const;

/** Gives a locked user the badges that these counts earn. Only Undo takes one back. */
export function awardBadges(
  tx: Queries,
  user: User,
  achievements: Partial<Achievements>,
  now: number
): Promise<void> {
  return insertRows(tx, "user_badges", earn(user, achievements, now), UNLESS_EARNED);
}

function likedCategories(user: User): number[] {
  return JSON.parse(user.liked_categories);
}

export const hasTasteBadge = ({ badges }: User): boolean =>
  badges.some(({ id }) => id === "five_categories");

/** Whether a like in this category can bring the user nearer to the badge for liking many. */
export function mayBroadenTaste(user: User, categoryKey: number): boolean {
  return !hasTasteBadge(user) && !likedCategories(user).includes(categoryKey);
}

/** Sets `liked_categories` on the objects for the caller to store. */
async function recountLikedCategories(tx: Queries, users: readonly User[]): Promise<void> {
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
  }
}

/** Awards the badge for liking many categories, naming for each locked user the swipe that earns it. */
export async function awardForTaste(
  tx: Queries,
  swipes: ReadonlyMap<User, string | null>,
  now: number
): Promise<void> {
  await recountLikedCategories(tx, [...swipes.keys()]);
  const rows = [...swipes].flatMap(([user, action_id]) =>
    earn(user, { likedCategories: likedCategories(user).length }, now).map((row) => ({
      ...row,
      action_id,
    }))
  );
  await insertRows(tx, "user_badges", rows, UNLESS_EARNED);
}

/** Takes back the badge that an undone swipe earned, unless the user's other likes earn it too. */
export async function takeBackBadge(tx: Queries, user: User, actionId: string): Promise<void> {
  const badge = await tx
    .selectFrom("user_badges")
    .select("badge_id")
    .where((eb) => eb.and({ user_key: user.key, action_id: actionId }))
    .executeTakeFirst();
  if (!badge) return;
  await recountLikedCategories(tx, [user]);
  if (badgesEarned({ likedCategories: likedCategories(user).length }).length > 0) return;
  await tx
    .deleteFrom("user_badges")
    .where((eb) => eb.and({ user_key: user.key, badge_id: badge.badge_id }))
    .execute();
  await tx
    .updateTable("profiles")
    .set({ liked_categories: user.liked_categories })
    .where("key", "=", user.key)
    .execute();
  user.badges = user.badges.filter(({ id }) => id !== badge.badge_id);
}
