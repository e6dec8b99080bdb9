import { Socket } from "node:net";
import { hostname } from "node:os";
import { SECOND } from "@pulse/domain/rules/time";
import { createTransport } from "nodemailer";
import { isPrivateAddress } from "./network";
import type { Settings } from "./settings";

/** Under the phone's own timeout, so that it hears a refusal and not silence. */
const PATIENCE = 7 * SECOND;

export interface Mail {
  from: string;
  to: string;
  subject: string;
  text: string;
}

/** Holds only error codes, since a mail server's own words may quote the recipient. */
class MailNotSent extends Error {
  override name = "MailNotSent";
}

export class AddressRejected extends MailNotSent {}

interface SmtpError {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

/** A server also turns a recipient down when it will not relay for us, which no user can mend. */
function blamesAddress({ command, response = "" }: SmtpError, address: string): boolean {
  const words = response.replaceAll(address, "");
  const isAboutUs = /\b5\.7\.\d|relaying|relay (access|not)|auth|sender/i.test(words);
  return command === "RCPT TO" && /^(501|55[0136]|450 4\.1\.[12])\b/.test(words) && !isAboutUs;
}

const isLocal = (host: string): boolean => /(^|\.)localhost$/.test(host) || isPrivateAddress(host);

/**
 * Mail from a made-up address is refused or lands in spam, so without a known one this fails. A
 * relay of the operator's own completes the machine's name, as it does for any local mail.
 */
export function senderOf(settings: Settings, smtpUrl: string): string {
  if (settings.MAIL_FROM) return settings.MAIL_FROM;
  const smtp = new URL(smtpUrl);
  const publicHost = settings.PUBLIC_URL && new URL(settings.PUBLIC_URL).hostname;
  const login = decodeURIComponent(smtp.username);
  if (publicHost && !isLocal(publicHost)) return `Pulse <no-reply@${publicHost}>`;
  if (login.includes("@")) return `Pulse <${login}>`;
  if (settings.OPERATOR_EMAIL) return `Pulse <${settings.OPERATOR_EMAIL}>`;
  if (isLocal(smtp.hostname) && !isLocal(hostname())) return `Pulse <no-reply@${hostname()}>`;
  throw new Error("SMTP_URL is set, but codes have no sender. Set MAIL_FROM.");
}

/** Resolves once the SMTP server has taken the mail. */
export async function sendMail(url: string, mail: Mail): Promise<void> {
  // Nodemailer's timeouts are per step. Owning the socket lets one deadline end them all.
  const socket = new Socket();
  let timer: NodeJS.Timeout | undefined;
  const deadline = new Promise<never>((_, reject) => {
    timer = setTimeout(reject, PATIENCE, { code: "ETIMEDOUT" });
  });
  try {
    await Promise.race([createTransport({ url, socket }).sendMail(mail), deadline]);
  } catch (error) {
    socket.destroy();
    const { code, responseCode } = error as SmtpError;
    const Failure = blamesAddress(error as SmtpError, mail.to) ? AddressRejected : MailNotSent;
    throw new Failure([code, responseCode].filter(Boolean).join(" "));
  } finally {
    clearTimeout(timer);
  }
}
