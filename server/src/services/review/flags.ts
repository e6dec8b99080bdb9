import { setImmediate as letOthersRun } from "node:timers/promises";
import { MAX_JUDGED } from "@pulse/domain/rules/review";
import { isoTime } from "@pulse/domain/rules/time";
import type { Page } from "@pulse/domain/schemas/review";
import type {
  Evidence,
  Flag,
  FlagGroup,
  FlagsQuery,
  FlagStatus,
} from "@pulse/domain/schemas/review-fraud";
import { sql } from "kysely";
import type { Queries } from "../../infrastructure/database/database";
import { lockUsers } from "../accounts/users";
import { refreshTrust } from "../fraud/flags";
import { askForRecompute } from "../ranking/recompute";
import { Refusal } from "../refusal";
import type { ReviewContext } from "./review-context";
import { evidenceReader } from "./evidence";
import { IDENTITY_COLUMNS, presentIdentity } from "./identities";
import { readPage } from "./paging";

type Verdict = Exclude<FlagStatus, "open">;

/** Flags belong together by install or, for an account made with none, by its key. */
interface Group {
  install_id: string | null;
  key: number;
}

const FLAGS_WITH_EVIDENCE = 5;

const unknownFlag = () => new Refusal(404, "not_found", "There is no such flag.");

const allFlags = (db: Queries) =>
  db.selectFrom("fraud_flags as flags").innerJoin("profiles", "profiles.key", "flags.user_key");

type Flags = ReturnType<typeof allFlags>;

function flagsOf(db: Queries, { install_id, key }: Group, status: FlagStatus): Flags {
  return allFlags(db).where((eb) =>
    eb.and(install_id === null ? { key, status } : { install_id, status })
  );
}

const latestFirst = (flags: Flags) =>
  flags
    .select(["id", "reason", "status", "occasion", "flags.created_at as raised_at"])
    .select(["user_key", "install_id", ...IDENTITY_COLUMNS])
    .orderBy("flags.created_at", "desc")
    .orderBy("id");

export async function listFlags(review: ReviewContext, query: FlagsQuery): Promise<Page<Flag>> {
  const flags = allFlags(review.read).where("status", "=", query.status);
  const page = await readPage(latestFirst(flags), query);
  const evidenceOf = evidenceReader(review.read, await review.guide.current());
  const items: Flag[] = [];
  for (const flag of page.items) {
    const { id, reason, status, raised_at } = flag;
    const about = { identity: presentIdentity(flag), evidence: await evidenceOf(flag) };
    items.push({ id, reason, status, created_at: isoTime(raised_at), ...about });
    await letOthersRun();
  }
  return { ...page, items };
}

export const flagGroups = (db: Queries, status: FlagStatus) =>
  allFlags(db)
    .select((eb) => [
      "install_id",
      eb.fn.min("key").as("key"),
      eb.fn.countAll<number>().as("flag_count"),
      eb.fn.count<number>("key").distinct().as("identity_count"),
    ])
    .where("status", "=", status)
    .groupBy(["install_id", sql`case when install_id is null then profiles.key end`]);

export async function listFlagGroups(
  review: ReviewContext,
  query: FlagsQuery
): Promise<Page<FlagGroup>> {
  const { status } = query;
  const page = await readPage(
    flagGroups(review.read, status)
      .orderBy((eb) => eb.fn.max("flags.created_at"), "desc")
      .orderBy((eb) => eb.fn.min("key")),
    query
  );
  const evidenceOf = evidenceReader(review.read, await review.guide.current());
  const items: FlagGroup[] = [];
  for (const { flag_count, identity_count, ...group } of page.items) {
    const flags = await latestFirst(flagsOf(review.read, group, status))
      .limit(MAX_JUDGED)
      .execute();
    const [latest] = flags;
    if (!latest) continue;
    const evidence = new Set<Evidence | null>();
    for (const flag of flags.slice(0, FLAGS_WITH_EVIDENCE)) evidence.add(await evidenceOf(flag));
    const identities = new Map(flags.map((flag) => [flag.user_key, presentIdentity(flag)]));
    items.push({
      id: latest.id,
      status,
      created_at: isoTime(latest.raised_at),
      flag_count,
      flag_ids: flags.map(({ id }) => id),
      identity_count,
      identities: [...identities.values()],
      evidence: [...evidence].filter((one) => one !== null),
    });
    await letOthersRun();
  }
  return { ...page, items };
}

/** Returns the keys of the flags' users. A verdict can be changed later, and trust follows it. */
async function judge(tx: Queries, flags: Flags, status: Verdict): Promise<number[]> {
  const rows = await flags.select(["id", "user_key"]).limit(MAX_JUDGED).execute();
  if (rows.length === 0) return [];
  const keys = rows.map((row) => row.user_key);
  const users = [...(await lockUsers(tx, keys)).values()];
  if (users.length === 0) return [];
  const ids = rows.map((row) => row.id);
  await tx.updateTable("fraud_flags").set({ status }).where("id", "in", ids).execute();
  const trustBefore = users.map((user) => user.trust);
  await refreshTrust(tx, users);
  if (users.some((user, index) => user.trust !== trustBefore[index])) await askForRecompute(tx);
  return users.map((user) => user.key);
}

export async function judgeFlag(
  review: ReviewContext,
  id: string,
  verdict: Verdict
): Promise<void> {
  await review.write(async (tx) => {
    const userKeys = await judge(tx, allFlags(tx).where("id", "=", id), verdict);
    if (userKeys.length === 0) throw unknownFlag();
    return { ids: [id], userKeys };
  });
}

/** Of the given flags, or else of those of its install that are no later than the named one. */
export async function judgeFlagGroup(
  review: ReviewContext,
  { id, status }: { id: string; status: FlagStatus },
  verdict: Verdict,
  flagIds?: string[]
): Promise<void> {
  await review.write(async (tx) => {
    const named = await allFlags(tx)
      .select(["install_id", "key", "flags.created_at"])
      .where("id", "=", id)
      .executeTakeFirst();
    if (!named) throw unknownFlag();
    const seen = flagIds
      ? allFlags(tx).where("id", "in", flagIds).where("status", "=", status)
      : flagsOf(tx, named, status).where("flags.created_at", "<=", named.created_at);
    const userKeys = await judge(tx, seen, verdict);
    return { userKeys, isRepeat: userKeys.length === 0 };
  });
}
