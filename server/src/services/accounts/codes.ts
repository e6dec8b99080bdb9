import { randomInt } from "node:crypto";
import { CODE } from "@pulse/domain/rules/codes";
import { DAY, HOUR, isoTime } from "@pulse/domain/rules/time";
import type { EmailVerifyRequest } from "@pulse/domain/schemas/accounts";
import type { Done } from "@pulse/domain/schemas/common";
import type { Queries } from "../../infrastructure/database/database";
import type { Network } from "../../infrastructure/network";
import { keyedHash } from "../../infrastructure/secrets";
import type { Context } from "../context";
import type { Language } from "../language";
import { readHits, refundHit, spendRate, type Rate } from "../fraud/rate-limits";
import { Refusal } from "../refusal";
import { findAccount } from "./accounts";
import { mailCode } from "./code-mail";
import { mailboxOf } from "./mailbox";

const hashCode = (ctx: Context, mailbox: string, code: string): string =>
  keyedHash(ctx.secret, `code ${mailbox} ${code}`);

/** Checking this rate also locks it, which puts all work on one mailbox's codes in one order. */
const wrongTries = (ctx: Context, mailbox: string): Rate => ({
  name: `wrong codes ${mailbox}`,
  limit: ctx.settings.WRONG_CODES_PER_MAILBOX_DAY,
  window: DAY,
});

/** Its `field` tells it from the limits on asking, under which a code already sent still works. */
async function refuseIfLockedOut(ctx: Context, tx: Queries, mailbox: string): Promise<void> {
  const { name, limit } = wrongTries(ctx, mailbox);
  const { hits, easesAt } = await readHits(ctx, tx, name);
  if (hits < limit) return;
  const details = { field: "code", retry_at: isoTime(easesAt) };
  throw new Refusal(429, "rate_limited", "Too many wrong codes. Try again later.", details);
}

export const codeExpired = (): Refusal =>
  new Refusal(422, "code_expired", "This code is old, used or tried too often. Ask for a new one.");

/**
 * Earlier codes stay good, since any of them may still be on its way. A mail that fails costs the
 * mailbox nothing, but counts for the network address, which bounds what one client can set off.
 */
export async function sendCode(
  ctx: Context,
  email: string,
  network: Network,
  language: Language
): Promise<Done> {
  const mailbox = mailboxOf(email);
  const { CODES_PER_ADDRESS_HOUR, CODES_PER_MAILBOX_HOUR } = ctx.settings;
  const ofNetwork = {
    name: `codes from ${network.name}`,
    limit: CODES_PER_ADDRESS_HOUR,
    window: HOUR,
  };
  const ofMailbox = { name: `codes to ${mailbox}`, limit: CODES_PER_MAILBOX_HOUR, window: HOUR };

  // The allowances are taken before the mail goes, so that requests at once cannot overdraw them.
  const { recipient, hitEnds } = await ctx.db.write(async (tx) => {
    await refuseIfLockedOut(ctx, tx, mailbox);
    await spendRate(ctx, tx, ofNetwork);
    const hitEnds = await spendRate(ctx, tx, ofMailbox);
    return { hitEnds, recipient: (await findAccount(tx, email))?.email ?? email };
  });

  const code = String(randomInt(10 ** CODE.digits)).padStart(CODE.digits, "0");
  try {
    await mailCode(ctx, recipient, code, language);
  } catch (error) {
    await ctx.db.write((tx) => refundHit(ctx, tx, ofMailbox.name, hitEnds));
    throw error;
  }

  const fresh = { recipient, tries_left: CODE.tries, expires_at: ctx.clock.now() + CODE.lifetime };
  await ctx.db.write((tx) =>
    tx
      .insertInto("email_codes")
      .values({ mailbox, code_hash: hashCode(ctx, mailbox, code), ...fresh })
      .onConflict((conflict) => conflict.columns(["mailbox", "code_hash"]).doUpdateSet(fresh))
      .execute()
  );
  return { ok: true };
}

/**
 * Gives the address that a right code went to. A wrong one is a try at each of the mailbox's good
 * codes; its refusal is returned, not thrown, since those tries must be committed.
 */
export async function checkCode(
  ctx: Context,
  tx: Queries,
  { email, code }: EmailVerifyRequest
): Promise<string | Refusal> {
  const mailbox = mailboxOf(email);
  await refuseIfLockedOut(ctx, tx, mailbox);
  const good = await tx
    .selectFrom("email_codes")
    .select(["recipient", "code_hash"])
    .where("mailbox", "=", mailbox)
    .where("tries_left", ">", 0)
    .where("expires_at", ">=", ctx.clock.now())
    .execute();
  if (good.length === 0) return codeExpired();
  const match = good.find(({ code_hash }) => code_hash === hashCode(ctx, mailbox, code));
  if (match) return match.recipient;

  await tx
    .updateTable("email_codes")
    .set((eb) => ({ tries_left: eb("tries_left", "-", 1) }))
    .where("mailbox", "=", mailbox)
    .execute();
  await spendRate(ctx, tx, wrongTries(ctx, mailbox));
  return new Refusal(422, "wrong_code", "This code is wrong, or no longer good.");
}

/** Using one of a mailbox's codes ends them all. */
export async function endCodes(tx: Queries, email: string): Promise<void> {
  await tx.deleteFrom("email_codes").where("mailbox", "=", mailboxOf(email)).execute();
}
