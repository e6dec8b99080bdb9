import { weighEvents, type AppliedWeights } from "@pulse/domain/rules/pulse";
import { inChunks } from "../../infrastructure/collections";
import type { Queries } from "../../infrastructure/database/database";
import { given } from "../../infrastructure/database/values";
import { lockUsers } from "../accounts/users";
import { readSignals, type StoredSignals } from "./signals";

const ROWS_PER_STATEMENT = 2000;

export function hasStaleWeights(user: StoredSignals, applied: AppliedWeights): boolean {
  return (
    user.votes.some((vote, index) => vote.weight !== applied.votes[index]) ||
    user.duels.some((duel, index) => duel.weight !== applied.duels[index])
  );
}

/** Stores the present weights of these users' signals. They are read afresh, under the users' locks. */
export async function reweigh(
  tx: Queries,
  userKeys: readonly number[],
  now: number
): Promise<void> {
  const locked = [...(await lockUsers(tx, userKeys)).values()];
  if (locked.length === 0) return;
  const votes: { user_key: number; venue_key: number; weight: number }[] = [];
  const duels: { user_key: number; id: string; weight: number }[] = [];
  for (const user of await readSignals(tx, locked, now)) {
    const applied = weighEvents(user, now, () => {});
    user.votes.forEach((vote, index) => {
      const weight = applied.votes[index]!;
      if (weight !== vote.weight) votes.push({ user_key: user.key, venue_key: vote.venue, weight });
    });
    user.duels.forEach((duel, index) => {
      const weight = applied.duels[index]!;
      if (weight !== duel.weight) duels.push({ user_key: user.key, id: duel.id, weight });
    });
  }

  for (const rows of inChunks(votes, ROWS_PER_STATEMENT)) {
    await tx
      .updateTable("votes")
      .from(given({ user_key: "bigint", venue_key: "bigint", weight: "double precision" }, rows))
      .set((eb) => ({ weight: eb.ref("given.weight") }))
      .whereRef("votes.user_key", "=", "given.user_key")
      .whereRef("votes.venue_key", "=", "given.venue_key")
      .execute();
  }
  for (const rows of inChunks(duels, ROWS_PER_STATEMENT)) {
    await tx
      .updateTable("duels")
      .from(given({ user_key: "bigint", id: "text", weight: "double precision" }, rows))
      .set((eb) => ({ weight: eb.ref("given.weight") }))
      .whereRef("duels.user_key", "=", "given.user_key")
      .whereRef("duels.id", "=", "given.id")
      .execute();
  }
}
