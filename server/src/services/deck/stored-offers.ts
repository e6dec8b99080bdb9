import { ACTION_LIFETIME } from "@pulse/domain/rules/limits";
import { sql, type SelectQueryBuilder } from "kysely";
import type { Database, Queries } from "../../infrastructure/database/database";
import { deleteInPieces } from "../../infrastructure/database/pieces";
import type { Tables } from "../../infrastructure/database/tables";
import { FEW_ROWS } from "../accounts/users";

/** Marks a locked user's offer as answered. Undefined if it is not theirs, or is no longer open. */
export async function closeOffer(
  tx: Queries,
  userKey: number,
  offerId: string,
  now: number
): Promise<{ left_key: number; right_key: number } | undefined> {
  const close = tx
    .updateTable("duel_offers")
    .set({ closed: 1, answered_at: now })
    .where("user_key", "=", userKey)
    .where("closed", "=", 0);
  const offer = await close
    .where("id", "=", offerId)
    .where("created_at", ">=", now - ACTION_LIFETIME)
    .returning(["left_key", "right_key"])
    .executeTakeFirst();
  if (!offer) return undefined;
  // A database from 0.1.0 can hold one pair open twice.
  const pair = [offer.left_key, offer.right_key];
  await close.where("left_key", "in", pair).where("right_key", "in", pair).execute();
  return offer;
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

/** Keeps a user's newest unanswered offers, which are many more than a device holds. */
export async function dropStaleOffers(db: Database, userKey: number): Promise<void> {
  const unanswered = sql<boolean>`user_key = ${userKey} and answered_at is null`;
  const firstStale = await db.read
    .selectFrom("duel_offers")
    .select("created_at")
    .where(unanswered)
    .orderBy("created_at", "desc")
    .limit(1)
    .offset(FEW_ROWS)
    .executeTakeFirst();
  if (!firstStale) return;
  const where = sql`${unanswered} and created_at <= ${firstStale.created_at}`;
  await deleteInPieces(db, { table: "duel_offers", where });
}
