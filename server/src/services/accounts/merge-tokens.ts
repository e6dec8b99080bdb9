import { MERGE_TOKEN_LIFETIME } from "@pulse/domain/rules/merge";
import type { SessionAnswer } from "@pulse/domain/schemas/profile";
import type { Queries } from "../../infrastructure/database/database";
import { hashToken, keyedHash, randomToken } from "../../infrastructure/secrets";
import type { Context } from "../context";
import { Refusal, unauthorized } from "../refusal";
import { openSession, type Caller } from "./sessions";
import { lockUsers, presentProfile, readUser, type User } from "./users";
import { mergeUsers } from "./merge";

export async function issueMergeToken(
  tx: Queries,
  guest: Caller,
  account: User,
  now: number
): Promise<string> {
  const token = randomToken();
  await tx
    .insertInto("merge_tokens")
    .values({
      token_hash: hashToken(token),
      user_key: account.key,
      guest_key: guest.key,
      guest_session: guest.tokenHash,
      expires_at: now + MERGE_TOKEN_LIFETIME,
    })
    .execute();
  return token;
}

const tokensOf = (db: Queries, sessionHash: string, now: number) =>
  db
    .selectFrom("merge_tokens")
    .selectAll()
    .where("guest_session", "=", sessionHash)
    .where("expires_at", ">=", now);

export async function wasEndedByMerge(ctx: Context, sessionHash: string): Promise<boolean> {
  const merged = tokensOf(ctx.db.read, sessionHash, ctx.clock.now()).where("guest_key", "is", null);
  return (await merged.executeTakeFirst()) !== undefined;
}

const expired = () =>
  new Refusal(422, "merge_expired", "This merge token is old or not yours. Ask for a new code.");

export function redeemMergeToken(
  ctx: Context,
  sessionHash: string,
  mergeToken: string
): Promise<SessionAnswer> {
  // Derived from the random merge token, so that a retry gets the same answer with none stored.
  const token = keyedHash(ctx.secret, `session ${mergeToken}`);
  const thisToken = ["token_hash", "=", hashToken(mergeToken)] as const;
  const now = ctx.clock.now();

  return ctx.db.write(async (tx) => {
    const offer = await tokensOf(tx, sessionHash, now)
      .where(...thisToken)
      .forUpdate()
      .executeTakeFirst();
    if (!offer) throw expired();

    if (offer.guest_key === null) {
      const session = await tx
        .selectFrom("sessions")
        .select("user_key")
        .where("token_hash", "=", hashToken(token))
        .executeTakeFirst();
      if (!session) throw unauthorized();
    } else {
      const users = await lockUsers(tx, [offer.guest_key, offer.user_key]);
      const [guest, account] = [users.get(offer.guest_key), users.get(offer.user_key)];
      if (!guest?.isAnonymous || !account) throw expired();
      await tx
        .updateTable("merge_tokens")
        .set({ guest_key: null, expires_at: now + MERGE_TOKEN_LIFETIME })
        .where(...thisToken)
        .execute();
      await mergeUsers(tx, { account, guest }, now);
      await openSession(tx, account, now, token);
    }
    return { token, profile: presentProfile(await readUser(tx, offer.user_key)) };
  });
}
