import { isoTime } from "@pulse/domain/rules/time";
import type { Flag, FlagsQuery, Page } from "@pulse/domain/schemas/review";
import { refreshTrust } from "../fraud/flags";
import { askForRecompute } from "../ranking/recompute";
import { Refusal } from "../refusal";
import { lockUsers } from "../accounts/users";
import type { Desk } from "./desk";
import { IDENTITY_COLUMNS, presentIdentity } from "./identities";
import { readPage } from "./paging";

export async function listFlags(desk: Desk, query: FlagsQuery): Promise<Page<Flag>> {
  const page = await readPage(
    desk.read
      .selectFrom("fraud_flags as flags")
      .innerJoin("profiles", "profiles.key", "flags.user_key")
      .select(["id", "reason", "status", "flags.created_at as raised_at", ...IDENTITY_COLUMNS])
      .where("status", "=", query.status)
      .orderBy("flags.created_at", "desc")
      .orderBy("id"),
    query
  );
  const items = page.items.map(({ id, reason, status, raised_at, ...identity }) => ({
    id,
    reason,
    status,
    created_at: isoTime(raised_at),
    identity: presentIdentity(identity),
  }));
  return { ...page, items };
}

/** A verdict can be changed later, and trust follows it. */
export async function judgeFlag(
  desk: Desk,
  id: string,
  status: "upheld" | "dismissed"
): Promise<void> {
  await desk.write(async (tx) => {
    const flag = await tx
      .updateTable("fraud_flags")
      .set({ status })
      .where("id", "=", id)
      .returning("user_key")
      .executeTakeFirst();
    const user = flag && (await lockUsers(tx, [flag.user_key])).get(flag.user_key);
    if (!user) throw new Refusal(404, "not_found", "There is no such flag.");
    const trustBefore = user.trust;
    await refreshTrust(tx, [user]);
    if (user.trust !== trustBefore) await askForRecompute(tx);
    return { ids: [id], userKeys: [user.key] };
  });
}
