import { Socket } from "node:net";
import { SECOND } from "@pulse/domain/rules/time";
import { createTransport } from "nodemailer";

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
    const { code, responseCode } = error as { code?: string; responseCode?: number };
    throw new MailNotSent([code, responseCode].filter(Boolean).join(" "));
  } finally {
    clearTimeout(timer);
  }
}
