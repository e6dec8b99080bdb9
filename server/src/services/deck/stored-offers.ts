import { ACTION_LIFETIME } from "@pulse/domain/rules/limits";
import type { SelectQueryBuilder } from "kysely";
import type { Queries } from "../../infrastructure/database/database";
import type { Tables } from "../../infrastructure/database/tables";

/** Marks a locked user's offer as answered. Undefined if it is not theirs, or is no longer open. */
export async function closeOffer(
  tx: Queries,
  userKey: number,
  offerId: string,
  now: number
): Promise<{ left_key: number; right_key: number } | undefined> {
  return tx
    .updateTable("duel_offers")
    .set({ closed: 1, answered_at: now })
    .where((eb) => eb.and({ id: offerId, user_key: userKey, closed: 0 }))
    .where("created_at", ">=", now - ACTION_LIFETIME)
    .returning(["left_key", "right_key"])
    .executeTakeFirst();
}

export async function withdrawOffers(
  tx: Queries,
  userKey: number,
  venues: readonly number[] | SelectQueryBuilder<Tables, "passes", { venue_key: number }>
): Promise<void> {
  await tx
    .updateTable("duel_offers")
    .set({ closed: 1 })
    .where("user_key", "=", userKey)
    .where("closed", "=", 0)
    .where((eb) => eb.or([eb("left_key", "in", venues), eb("right_key", "in", venues)]))
    .execute();
}
