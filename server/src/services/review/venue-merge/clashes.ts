import { USER_POINTS } from "@pulse/domain/rules/points";
import { Standing } from "@pulse/domain/rules/weight";
import { sql } from "kysely";
import { groupBy, inChunks } from "../../../infrastructure/collections";
import type { Queries } from "../../../infrastructure/database/database";
import { given } from "../../../infrastructure/database/values";
import { settleClashes, type Joining, type Overpaid } from "../../voting/clashes";
import { ROWS_PER_STATEMENT } from "./references";

async function dropDuelsBetween(tx: Queries, both: number[]): Promise<Overpaid[]> {
  await tx
    .deleteFrom("duel_offers")
    .where("left_key", "in", both)
    .where("right_key", "in", both)
    .execute();
  const duels = await tx
    .deleteFrom("duels")
    .where("winner_key", "in", both)
    .where("loser_key", "in", both)
    .returning(["user_key", "standing"])
    .execute();
  return duels
    .filter(({ standing }) => standing !== Standing.void)
    .map(({ user_key }) => ({ user_key, points: USER_POINTS.duel }));
}

async function takeBack(tx: Queries, overpaid: readonly Overpaid[]): Promise<void> {
  const totals = [...groupBy(overpaid, ({ user_key }) => user_key)].map(([user_key, items]) => ({
    user_key,
    points: items.reduce((sum, { points }) => sum + points, 0),
  }));
  for (const some of inChunks(totals, ROWS_PER_STATEMENT)) {
    await tx
      .updateTable("profiles")
      .from(given({ user_key: "bigint", points: "bigint" }, some))
      .set({ points: sql`profiles.points - given.points` })
      .whereRef("profiles.key", "=", "given.user_key")
      .execute();
  }
}

/** Call with the leaving venue and its voters locked, before its rows move. */
export async function settleVenues(tx: Queries, venues: Joining): Promise<void> {
  const keys = [venues.leaving, venues.staying];
  const both = sql`(${sql.join(keys)})`;
  const dropped = await dropDuelsBetween(tx, keys);
  const voided = await settleClashes(tx, {
    venues,
    where: {
      votes: sql`venue_key in ${both}`,
      check_ins: sql`venue_key in ${both}`,
      duels: sql`(winner_key in ${both} or loser_key in ${both})`,
      duel_offers: sql`(left_key in ${both} or right_key in ${both})`,
    },
  });
  await takeBack(tx, [...dropped, ...voided]);
}
