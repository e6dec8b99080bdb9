import {
  extraCheckIns,
  mergeBallots,
  surplusCheckIns,
  surplusDuels,
  surplusOffers,
} from "@pulse/domain/rules/merge";
import { Standing } from "@pulse/domain/rules/weight";
import { chunked } from "../../infrastructure/collections";
import type { Queries } from "../../infrastructure/database/database";
import { ballotOf, openBallots, storeBallots } from "../voting/ballots";
import type { User } from "./users";

const ROWS_PER_STATEMENT = 500;

/** Both are locked. The guest is the anonymous identity that ends with the merge. */
export interface Sides {
  account: User;
  guest: User;
}

const idBatches = (rows: readonly { id: string }[]): string[][] =>
  chunked(
    rows.map((row) => row.id),
    ROWS_PER_STATEMENT
  );

/** Writes each of the guest's ballots to the account, joined with the account's own at that venue. */
export async function uniteBallots(
  tx: Queries,
  { account, guest }: Sides,
  now: number
): Promise<void> {
  const all = await tx.selectFrom("votes").selectAll().where("user_key", "=", guest.key).execute();
  for (const rows of chunked(all, ROWS_PER_STATEMENT)) {
    const wanted = rows.map((row) => ({ user: account, venueKey: row.venue_key, day: 0 }));
    const united = (await openBallots(tx, wanted, now)).map(({ open }, index) => {
      const row = rows[index]!;
      return {
        ...open,
        id: row.id,
        ballot: mergeBallots(open.ballot, ballotOf(row)),
        savedAt: open.savedAt ?? row.saved_at,
        dealt: open.dealt || row.dealt,
      };
    });
    await storeBallots(tx, united);
  }
}

/** Voids what one account could not have done. Call while the rows still name their sides. */
export async function voidSurplus(tx: Queries, { account, guest }: Sides): Promise<void> {
  const ofBoth = ["user_key", "in", [account.key, guest.key]] as const;
  const notVoid = ["standing", "!=", Standing.void] as const;
  const deed = (row: { id: string; user_key: number; created_at: number }) => ({
    id: row.id,
    byGuest: row.user_key === guest.key,
    at: row.created_at,
  });

  const checkIns = await tx
    .selectFrom("check_ins")
    .selectAll()
    .where(...ofBoth)
    .where(...notVoid)
    .execute();
  const visits = checkIns.map((row) => ({
    ...deed(row),
    venue: row.venue_key,
    standing: row.standing,
  }));
  const tooSoon = new Set(surplusCheckIns(visits));
  const counting = visits.filter((one) => !tooSoon.has(one) && one.standing !== Standing.extra);
  const extra = extraCheckIns(counting).filter(({ standing }) => standing !== Standing.cleared);
  for (const [standing, rows] of [
    [Standing.void, [...tooSoon]],
    [Standing.extra, extra],
  ] as const) {
    for (const ids of idBatches(rows)) {
      await tx
        .updateTable("check_ins")
        .set({ standing })
        .where(...ofBoth)
        .where("id", "in", ids)
        .execute();
    }
  }

  const duels = await tx
    .selectFrom("duels")
    .selectAll()
    .where(...ofBoth)
    .where(...notVoid)
    .execute();
  const fought = duels.map((row) => ({
    ...deed(row),
    pair: [row.winner_key, row.loser_key] as const,
  }));
  for (const ids of idBatches(surplusDuels(fought))) {
    await tx
      .updateTable("duels")
      .set({ standing: Standing.void, weight: 0 })
      .where(...ofBoth)
      .where("id", "in", ids)
      .execute();
  }

  const offers = await tx
    .selectFrom("duel_offers")
    .selectAll()
    .where(...ofBoth)
    .execute();
  const offered = offers.map((row) => ({
    ...deed(row),
    pair: [row.left_key, row.right_key] as const,
    at: row.answered_at ?? row.created_at,
    isOpen: row.closed === 0,
  }));
  for (const ids of idBatches(surplusOffers(offered))) {
    await tx.updateTable("duel_offers").set({ closed: 1 }).where("id", "in", ids).execute();
  }
}
