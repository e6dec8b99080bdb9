import type { EmailVerifyAnswer, EmailVerifyRequest } from "@pulse/domain/schemas/accounts";
import type { Queries } from "../../infrastructure/database/database";
import type { Context } from "../context";
import { Refusal } from "../refusal";
import { openSession, type Caller } from "./sessions";
import { lockUser, presentProfile, readUser } from "./users";
import { findAccount, linkedTo } from "./accounts";
import { checkCode, codeExpired, endCodes } from "./codes";
import { mailboxOf, refuseIfThrowaway } from "./mailbox";
import { issueMergeToken } from "./merge-tokens";

const alreadyLinked = (): Refusal =>
  new Refusal(409, "already_linked", "This account has another address. Sign out first.");

async function verify(
  ctx: Context,
  tx: Queries,
  caller: Caller | undefined,
  request: EmailVerifyRequest
): Promise<EmailVerifyAnswer | Refusal> {
  const user = caller && (await lockUser(tx, caller.key));
  const isLinked = user && !user.isAnonymous;
  if (isLinked && mailboxOf(user.email!) !== mailboxOf(request.email)) return alreadyLinked();
  const proven = await checkCode(ctx, tx, request);
  if (proven instanceof Refusal) return proven;

  const now = ctx.clock.now();
  const account = await findAccount(tx, proven);
  // The account was made after the code went out, and what passes for an alias may be a stranger's.
  if (account && account.email!.toLowerCase() !== proven.toLowerCase()) return codeExpired();
  if (isLinked && account?.key !== user.key) return alreadyLinked();
  if (!account && (!caller || request.link === false)) {
    return new Refusal(404, "no_account", "No account has this address.");
  }
  await endCodes(tx, proven);
  if (!caller) return { status: "signed_in", ...(await openSession(tx, account!, now)) };
  if (!account) {
    refuseIfThrowaway(proven);
    await tx
      .updateTable("profiles")
      .set(linkedTo(proven, now))
      .where("key", "=", caller.key)
      .execute();
  } else if (account.key !== caller.key) {
    const merge_token = await issueMergeToken(tx, caller, account, now);
    return { status: "existing_account", merge_token };
  }
  // The code was as good as a sign-in, which is what a reviewer's twelve hours count from.
  await tx
    .updateTable("sessions")
    .set({ created_at: now })
    .where("token_hash", "=", caller.tokenHash)
    .execute();
  return { status: "linked", profile: presentProfile(await readUser(tx, caller.key)) };
}

/** Links the caller, offers them a merge, or with no caller, signs in. */
export async function verifyEmail(
  ctx: Context,
  caller: Caller | undefined,
  request: EmailVerifyRequest
): Promise<EmailVerifyAnswer> {
  const outcome = await ctx.db.write((tx) => verify(ctx, tx, caller, request));
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
