import { canBeHeld } from "@pulse/domain/rules/weight";
import { groupBy } from "../../infrastructure/collections";
import type { Queries } from "../../infrastructure/database/database";

/** By user key, the venues at which each is held now. */
export async function readHolds(
  db: Queries,
  users: readonly { key: number; email_linked_at: number | null }[],
  now: number
): Promise<Map<number, Set<number>>> {
  const keys = users.filter((user) => canBeHeld(user.email_linked_at, now)).map(({ key }) => key);
  if (keys.length === 0) return new Map();
  const rows = await db
    .selectFrom("holds")
    .select(["user_key", "venue_key"])
    .where("user_key", "in", keys)
    .where("released", "=", 0)
    .execute();
  const byUser = [...groupBy(rows, (row) => row.user_key)];
  return new Map(byUser.map(([key, holds]) => [key, new Set(holds.map((row) => row.venue_key))]));
}
