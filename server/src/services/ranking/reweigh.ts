import { weighEvents, type AppliedWeights } from "@pulse/domain/rules/pulse";
import { chunked } from "../../infrastructure/collections";
import type { Queries } from "../../infrastructure/database/database";
import { given } from "../../infrastructure/database/values";
import { lockUsers } from "../accounts/users";
import { readSignals, type StoredSignals } from "./signals";

const ROWS_PER_STATEMENT = 1000;

export function hasStaleWeights(user: StoredSignals, applied: AppliedWeights): boolean {
  return (
    user.votes.some((vote, index) => vote.weight !== applied.votes[index]) ||
    user.duels.some((duel, index) => duel.weight !== applied.duels[index])
  );
}

/** Stores the present weights of these users' signals, read afresh since they may have voted again. */
export async function reweigh(
  tx: Queries,
  userKeys: readonly number[],
  now: number
): Promise<void> {
  const locked = [...(await lockUsers(tx, userKeys)).values()];
  if (locked.length === 0) return;
  const votes: { user_key: number; venue_key: number; weight: number }[] = [];
  const duels: { user_key: number; standing: number; weight: number }[] = [];
  for (const user of await readSignals(tx, locked)) {
    const applied = weighEvents(user, now, () => {});
    user.votes.forEach((vote, index) => {
      const weight = applied.votes[index]!;
      if (weight !== vote.weight) votes.push({ user_key: user.key, venue_key: vote.venue, weight });
    });
    // All of a user's duels of one standing weigh the same.
    const duelWeights = new Map<number, number>();
    user.duels.forEach((duel, index) => {
      const weight = applied.duels[index]!;
      if (weight !== duel.weight) duelWeights.set(duel.standing, weight);
    });
    for (const [standing, weight] of duelWeights)
      duels.push({ user_key: user.key, standing, weight });
  }

  for (const rows of chunked(votes, ROWS_PER_STATEMENT)) {
    await tx
      .updateTable("votes")
      .from(given({ user_key: "bigint", venue_key: "bigint", weight: "double precision" }, rows))
      .set((eb) => ({ weight: eb.ref("given.weight") }))
      .whereRef("votes.user_key", "=", "given.user_key")
      .whereRef("votes.venue_key", "=", "given.venue_key")
      .execute();
  }
  for (const rows of chunked(duels, ROWS_PER_STATEMENT)) {
    await tx
      .updateTable("duels")
      .from(given({ user_key: "bigint", standing: "bigint", weight: "double precision" }, rows))
      .set((eb) => ({ weight: eb.ref("given.weight") }))
      .whereRef("duels.user_key", "=", "given.user_key")
      .whereRef("duels.standing", "=", "given.standing")
      .execute();
  }
}
