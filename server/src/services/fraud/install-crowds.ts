import { INSTALL_CROWD } from "@pulse/domain/rules/limits";
import { groupBy } from "../../infrastructure/collections";
import type { Queries } from "../../infrastructure/database/database";
import type { Context } from "../context";
import { raiseFlag } from "./flags";
import { lockUsers, type User } from "../accounts/users";

/** Each first vote reads them all. A script gains nothing past this: it could invent installs. */
export const IDENTITIES_PER_INSTALL = 1000;

/** Call before an install gets another identity. Its oldest may cease to count as its own. */
export async function makeRoomOnInstall(tx: Queries, installId: string): Promise<void> {
  const oneTooMany = tx
    .selectFrom("profiles")
    .select("key")
    .where("install_id", "=", installId)
    .orderBy("key", "desc")
    .limit(1)
    .offset(IDENTITIES_PER_INSTALL - 1);
  await tx
    .updateTable("profiles")
    .set({ install_id: null })
    .where("key", "=", oneTooMany)
    .execute();
}

/** Flags every identity of an install on which too many have voted lately, now that these vote. */
export async function flagInstallCrowds(
  ctx: Context,
  tx: Queries,
  voters: readonly User[],
  now: number
): Promise<void> {
  const since = now - INSTALL_CROWD.window;
  // A crowd grows only by someone who was not part of it.
  const joining = voters.filter((user) => user.install_id && user.last_voted_at < since);
  if (joining.length === 0) return;

  const installs = [...new Set(joining.map((user) => user.install_id!))];
  await ctx.db.lock(tx, installs);
  const voterKeys = voters.map((user) => user.key);
  const members = await tx
    .selectFrom("profiles")
    .select(["key", "install_id"])
    .select((eb) =>
      eb
        .selectFrom("fraud_flags")
        .select("id")
        .whereRef("user_key", "=", "profiles.key")
        .where("reason", "=", "install_crowd")
        .limit(1)
        .as("flag")
    )
    .where("install_id", "in", installs)
    .where((eb) => eb("last_voted_at", ">=", since).or("key", "in", voterKeys))
    .execute();
  const unflagged = [...groupBy(members, (member) => member.install_id).values()]
    .filter((crowd) => crowd.length > INSTALL_CROWD.identities)
    .flatMap((crowd) => crowd.filter((member) => !member.flag).map((member) => member.key));
  if (unflagged.length === 0) return;

  for (const [key, locked] of await lockUsers(tx, unflagged)) {
    const user = voters.find((voter) => voter.key === key) ?? locked;
    await raiseFlag(tx, user, { reason: "install_crowd", occasion: "once", created_at: now });
  }
}
