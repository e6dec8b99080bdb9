import { actionTime } from "@pulse/domain/rules/time";
import type { Profile } from "@pulse/domain/schemas/profile";
import { insertRows } from "../../infrastructure/database/bulk";
import type { Queries } from "../../infrastructure/database/database";
import { given } from "../../infrastructure/database/values";
import type { Context } from "../context";
import { Refusal } from "../refusal";
import type { Caller } from "../accounts/sessions";
import { lockUser, presentProfile, type User } from "../accounts/users";

export type ActionKind =
  | "vote"
  | "undo"
  | "withdraw"
  | "pass"
  | "unsave"
  | "report"
  | "list"
  | "duel"
  | "check-in"
  | "suggestion";

/** A write by a locked user, which the device may send more than once. */
export interface Action {
  user: User;
  actionId: string | undefined;
}

export function actedAt(stamp: string | undefined, user: User, now: number): number {
  return actionTime(stamp === undefined ? undefined : Date.parse(stamp), user.created_at, now);
}

interface StoredAnswer {
  profile?: Partial<Profile>;
  checkin?: object;
}

/** Leaves out who the user is, which would otherwise lie in the database once for every vote. */
function storedForm(answer: StoredAnswer): string {
  if (!answer.profile) return JSON.stringify(answer);
  const { is_anonymous, points, level, badges } = answer.profile;
  return JSON.stringify({ ...answer, profile: { is_anonymous, points, level, badges } });
}

function repeated(stored: string, user: User): unknown {
  const answer: StoredAnswer = JSON.parse(stored);
  if (!answer.profile) return answer;
  // An answer from before a link or a merge tells of an identity that the device must not go back to.
  const isSameIdentity = answer.profile.is_anonymous === user.isAnonymous;
  const profile = { ...presentProfile(user), ...(isSameIdentity && answer.profile) };
  const checkin = answer.checkin && { ...answer.checkin, user_id: user.user_id };
  return { ...answer, checkin, profile };
}

async function firstAnswers(tx: Queries, kind: ActionKind, actions: readonly Action[]) {
  const ids = actions.flatMap(({ user, actionId }) =>
    actionId ? [{ user_key: user.key, action_id: actionId }] : []
  );
  if (ids.length === 0) return [];
  const rows = await tx
    .selectFrom(given({ user_key: "bigint", action_id: "text" }, ids))
    .innerJoin("actions", (join) =>
      join
        .onRef("actions.user_key", "=", "given.user_key")
        .onRef("actions.action_id", "=", "given.action_id")
    )
    .select(["actions.user_key", "actions.action_id", "kind", "answer"])
    .execute();
  const users = new Map(actions.map(({ user }) => [user.key, user]));
  return rows.map((row): [string, unknown] => [
    `${row.user_key} ${row.action_id}`,
    row.kind === kind
      ? repeated(row.answer, users.get(row.user_key)!)
      : new Refusal(409, "action_reused", "This action_id already names another kind of action."),
  ]);
}

/** Performs the actions that are new, and gives each repeated one its first answer. */
export async function performEachOnce<A extends Action, Answer>(
  tx: Queries,
  { kind, now }: { kind: ActionKind; now: number },
  actions: readonly A[],
  perform: (fresh: A[]) => Promise<(Answer | Refusal)[]>
): Promise<(Answer | Refusal)[]> {
  const answers = new Map(await firstAnswers(tx, kind, actions));
  const names = actions.map(({ user, actionId }, index) => `${user.key} ${actionId ?? index}`);
  const fresh = new Map<string, A>();
  names.forEach((name, index) => {
    if (!answers.has(name) && !fresh.has(name)) fresh.set(name, actions[index]!);
  });

  const performed = fresh.size > 0 ? await perform([...fresh.values()]) : [];
  const rows = [...fresh].flatMap(([name, { user, actionId }], index) => {
    const answer = performed[index];
    answers.set(name, answer);
    if (!actionId || answer instanceof Refusal) return [];
    const row = { user_key: user.key, action_id: actionId, kind, created_at: now };
    return [{ ...row, answer: storedForm(answer as StoredAnswer) }];
  });
  await insertRows(tx, "actions", rows);
  return names.map((name) => answers.get(name) as Answer | Refusal);
}

/** One action in a transaction of its own, with its user locked. */
export function performOnce<Answer>(
  ctx: Context,
  caller: Caller,
  { kind, actionId }: { kind: ActionKind; actionId: string | undefined },
  perform: (tx: Queries, user: User, now: number) => Promise<Answer>
): Promise<Answer> {
  return ctx.db.write(async (tx) => {
    const user = await lockUser(tx, caller.key);
    const now = ctx.clock.now();
    const [answer] = await performEachOnce(tx, { kind, now }, [{ user, actionId }], async () => [
      await perform(tx, user, now),
    ]);
    if (answer instanceof Refusal) throw answer;
    return answer!;
  });
}
