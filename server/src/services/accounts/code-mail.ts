import { CODE } from "@pulse/domain/rules/codes";
import { MINUTE } from "@pulse/domain/rules/time";
import { AddressRejected, senderOf, sendMail } from "../../infrastructure/mail";
import type { Context } from "../context";
import type { Language } from "../language";
import { Refusal } from "../refusal";

const MINUTES = CODE.lifetime / MINUTE;

const WORDING = {
  en: (code: string) => ({
    subject: "Your Pulse code",
    text:
      `Your Pulse code is ${code}\n\n` +
      `Enter it in the app within ${MINUTES} minutes, and give it to nobody else. ` +
      "If you did not ask for it, you can ignore this message.\n",
  }),
  tr: (code: string) => ({
    subject: "Pulse doğrulama kodun",
    text:
      `Pulse doğrulama kodun: ${code}\n\n` +
      `Kodu ${MINUTES} dakika içinde uygulamaya gir ve kimseyle paylaşma. ` +
      "Kodu sen istemediysen bu e-postayı dikkate almana gerek yok.\n",
  }),
};

const mailUnavailable = () =>
  new Refusal(503, "mail_unavailable", "E-mail cannot be sent just now. Try again later.");

export async function mailCode(
  ctx: Context,
  to: string,
  code: string,
  language: Language
): Promise<void> {
  const { SMTP_URL } = ctx.settings;
  if (!SMTP_URL) {
    if (!ctx.isSample) throw mailUnavailable();
    console.log(`Sign-in code for ${to}: ${code}`);
    return;
  }
  const from = senderOf(ctx.settings, SMTP_URL);
  try {
    await sendMail(SMTP_URL, { from, to, ...WORDING[language](code) });
  } catch (error) {
    ctx.log.error({ cause: (error as Error).message }, "mail not sent");
    if (!(error instanceof AddressRejected)) throw mailUnavailable();
    const message = "The mail server rejected this address. Check it.";
    throw new Refusal(422, "email_rejected", message, { field: "email" });
  }
}
