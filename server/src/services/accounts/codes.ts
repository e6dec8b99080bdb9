import { randomInt } from "node:crypto";
import { CODE } from "@pulse/domain/rules/codes";
import { DAY, HOUR } from "@pulse/domain/rules/time";
import type { EmailVerifyRequest } from "@pulse/domain/schemas/accounts";
import type { Done } from "@pulse/domain/schemas/common";
import type { Queries } from "../../infrastructure/database/database";
import type { Network } from "../../infrastructure/network";
import { keyedHash } from "../../infrastructure/secrets";
import type { Context } from "../context";
import type { Language } from "../language";
import { addHits, refuseIfSpent, spendRate, type Rate } from "../fraud/rate-limits";
import { Refusal } from "../refusal";
import { findAccount } from "./accounts";
import { mailCode } from "./code-mail";
import { mailboxOf } from "./mailbox";

const hashCode = (ctx: Context, mailbox: string, code: string): string =>
  keyedHash(ctx.secret, `code ${mailbox} ${code}`);

/** Checking this rate also locks it, which puts all work on one mailbox's code in one order. */
const wrongTries = (ctx: Context, mailbox: string): Rate => ({
  name: `wrong codes ${mailbox}`,
  limit: ctx.settings.WRONG_CODES_PER_MAILBOX_DAY,
  window: DAY,
});

export const codeExpired = (): Refusal =>
  new Refusal(422, "code_expired", "This code is old, used or tried too often. Ask for a new one.");

/**
 * The allowance is taken before the mail goes, so that requests at once cannot overdraw it, and is
 * given back if it fails. The code is stored afterwards, so that a failure spares the earlier one.
 */
export async function sendCode(
  ctx: Context,
  email: string,
  network: Network,
  language: Language
): Promise<Done> {
  const mailbox = mailboxOf(email);
  const { CODES_PER_ADDRESS_HOUR, CODES_PER_MAILBOX_HOUR } = ctx.settings;
  const rates = [
    { name: `codes from ${network.name}`, limit: CODES_PER_ADDRESS_HOUR, window: HOUR },
    { name: `codes to ${mailbox}`, limit: CODES_PER_MAILBOX_HOUR, window: HOUR },
  ];
  const askedAt = ctx.clock.now();
  const charge = async (tx: Queries, amount: number) => {
    for (const { name, window } of rates) await addHits(ctx, tx, name, amount, askedAt + window);
  };

  const recipient = await ctx.db.write(async (tx) => {
    for (const rate of [...rates, wrongTries(ctx, mailbox)]) await refuseIfSpent(ctx, tx, rate);
    await charge(tx, 1);
    return (await findAccount(tx, email))?.email ?? email;
  });

  const code = String(randomInt(10 ** CODE.digits)).padStart(CODE.digits, "0");
  try {
    await mailCode(ctx, recipient, code, language);
  } catch (error) {
    await ctx.db.write((tx) => charge(tx, -1));
    throw error;
  }

  const fresh = {
    recipient,
    code_hash: hashCode(ctx, mailbox, code),
    tries_left: CODE.tries,
    expires_at: ctx.clock.now() + CODE.lifetime,
  };
  await ctx.db.write((tx) =>
    tx
      .insertInto("email_codes")
      .values({ mailbox, ...fresh })
      .onConflict((conflict) => conflict.column("mailbox").doUpdateSet(fresh))
      .execute()
  );
  return { ok: true };
}

/**
 * Uses up a right code and gives the address that it went to. The refusal of a wrong one is
 * returned, not thrown, since the try must be committed.
 */
export async function redeemCode(
  ctx: Context,
  tx: Queries,
  { email, code }: EmailVerifyRequest
): Promise<string | Refusal> {
  const mailbox = mailboxOf(email);
  await refuseIfSpent(ctx, tx, wrongTries(ctx, mailbox));
  const tried = await tx
    .updateTable("email_codes")
    .set((eb) => ({ tries_left: eb("tries_left", "-", 1) }))
    .where("mailbox", "=", mailbox)
    .where("tries_left", ">", 0)
    .where("expires_at", ">=", ctx.clock.now())
    .returning(["recipient", "code_hash"])
    .executeTakeFirst();
  if (!tried) return codeExpired();
  if (tried.code_hash !== hashCode(ctx, mailbox, code)) {
    await spendRate(ctx, tx, wrongTries(ctx, mailbox));
    return new Refusal(422, "wrong_code", "This is not the code that was sent last.");
  }
  await tx.deleteFrom("email_codes").where("mailbox", "=", mailbox).execute();
  return tried.recipient;
}
