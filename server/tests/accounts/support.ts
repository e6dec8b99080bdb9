import { onTestFinished } from "vitest";
import { startWorld } from "../support";
import { startMailServer } from "../support/mail";

export const EMAIL = "deniz@example.com";

export const outcome = ({ status, body }) => `${status} ${body.reason ?? body.status ?? "ok"}`;
export const otherThan = (code) => String((Number(code) + 1) % 1e6).padStart(6, "0");

/** A world that sends its mail to a real SMTP server. */
export async function startMailWorld(env = {}) {
  const mail = await startMailServer();
  onTestFinished(() => mail.close());
  const world = await startWorld({ env: { ...mail.env, ...env } });
  const ask = (email = EMAIL, options = {}) =>
    world.nobody.post("/auth/email/start", { email }, options);
  const enter = (person, code, email = EMAIL) => person.post("/auth/email/verify", { email, code });
  async function newCode(email = EMAIL) {
    const { status } = await ask(email);
    if (status !== 200) throw new Error(`No code was sent: ${status}`);
    return mail.codeFor(mail.messages.at(-1).to);
  }
  const prove = async (person, email = EMAIL) => enter(person, await newCode(email), email);
  async function merge(guest, email = EMAIL) {
    const { merge_token } = (await prove(guest, email)).body;
    const { body } = await guest.post("/auth/merge", { merge_token });
    return { ...world.as(body.token), profile: body.profile };
  }
  return { world, mail, ask, enter, newCode, prove, merge };
}
