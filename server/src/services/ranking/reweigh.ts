import { weighEvents, type AppliedWeights } from "@pulse/domain/rules/pulse";
import type { Database, Queries } from "../../infrastructure/database/database";
import { writeInPieces } from "../../infrastructure/database/pieces";
import { given } from "../../infrastructure/database/values";
import { lockUsers } from "../accounts/users";
import { readSignals, type StoredDuel, type StoredSignals } from "./signals";

const ROWS_PER_PIECE = 2000;

export function hasStaleWeights(user: StoredSignals, applied: AppliedWeights): boolean {
  return (
    user.votes.some((vote, index) => vote.weight !== applied.votes[index]) ||
    user.duels.some((duel, index) => duel.weight !== applied.duels[index])
  );
}

/** The signals are read afresh, since their users may have voted again. Says whether any are left. */
async function reweighSome(
  tx: Queries,
  userKeys: readonly number[],
  now: number
): Promise<boolean> {
  const locked = [...(await lockUsers(tx, userKeys)).values()];
  if (locked.length === 0) return false;
  const votes: { user_key: number; venue_key: number; weight: number }[] = [];
  const duels: (Pick<StoredDuel, "winner" | "loser" | "standing" | "weight"> & {
    user_key: number;
  })[] = [];
  for (const user of await readSignals(tx, locked, now)) {
    const applied = weighEvents(user, now, () => {});
    user.votes.forEach((vote, index) => {
      const weight = applied.votes[index]!;
      if (weight !== vote.weight) votes.push({ user_key: user.key, venue_key: vote.venue, weight });
    });
    user.duels.forEach((duel, index) => {
      const weight = applied.duels[index]!;
      if (weight !== duel.weight) duels.push({ ...duel, user_key: user.key, weight });
    });
  }

  if (votes.length > 0) {
    const rows = votes.splice(0, ROWS_PER_PIECE);
    await tx
      .updateTable("votes")
      .from(given({ user_key: "bigint", venue_key: "bigint", weight: "double precision" }, rows))
      .set((eb) => ({ weight: eb.ref("given.weight") }))
      .whereRef("votes.user_key", "=", "given.user_key")
      .whereRef("votes.venue_key", "=", "given.venue_key")
      .execute();
  }
  // A user's duels weigh the same when their venues and standing are the same.
  if (duels.length > 0) {
    const rows = duels.splice(0, ROWS_PER_PIECE);
    await tx
      .updateTable("duels")
      .from(
        given(
          {
            user_key: "bigint",
            winner: "bigint",
            loser: "bigint",
            standing: "bigint",
            weight: "double precision",
          },
          rows
        )
      )
      .set((eb) => ({ weight: eb.ref("given.weight") }))
      .whereRef("duels.user_key", "=", "given.user_key")
      .whereRef("duels.winner_key", "=", "given.winner")
      .whereRef("duels.loser_key", "=", "given.loser")
      .whereRef("duels.standing", "=", "given.standing")
      .execute();
  }
  return votes.length + duels.length > 0;
}

/** Stores the present weights of these users' signals, a group to a transaction unless it is large. */
export function reweigh(
  db: Database,
  groups: Iterable<readonly number[]>,
  now: number
): Promise<void> {
  let hasMore = false;
  function* pieces() {
    for (const keys of groups) {
      do yield keys;
      while (hasMore);
    }
  }
  return writeInPieces(
    db,
    pieces(),
    async (tx, keys) => (hasMore = await reweighSome(tx, keys, now))
  );
}
