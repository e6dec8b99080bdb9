import { randomUUID } from "node:crypto";
import { onTestFinished } from "vitest";
import { startWorld } from "../support";
import { startMailServer } from "../support/mail";

export const EMAIL = "deniz@example.com";

export const outcome = ({ status, body }) => `${status} ${body.reason ?? body.status ?? "ok"}`;
export const otherThan = (code) => String((Number(code) + 1) % 1e6).padStart(6, "0");

/** A world that sends its mail to a real SMTP server. `start` may make it another way. */
export async function startMailWorld(env = {}, start = startWorld) {
  const mail = await startMailServer();
  onTestFinished(() => mail.close());
  const world = await start({ env: { ...mail.env, ...env } });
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

/** Picks the left venue of the next open duel. */
export async function duel(person) {
  const [offer] = (await person.get("/duels/next", { city: "izmir" })).body.offers;
  return person.post("/duels", { offer_id: offer.id, winner_id: offer.left.id });
}

export const suggest = (person, name, more = {}) =>
  person.post("/suggestions", { name, city: "izmir", category: "cafe", ...more });

export async function addList(world, person, title, venues = [], position = 0) {
  const updated_at = new Date(world.clock.now()).toISOString();
  const list = {
    id: randomUUID(),
    title,
    position,
    venue_ids: venues.map((v) => v.id),
    updated_at,
  };
  await person.put("/lists", { lists: [list] });
  return list;
}

/** The rows of every table that the database itself lists. */
export async function everyTable(world) {
  const tables = (await world.db.read.introspection.getTables()).map(({ name }) => name);
  const rows = await Promise.all(tables.map((name) => world.rows(name)));
  return Object.fromEntries(tables.map((name, index) => [name, rows[index]]));
}

export const profileRow = async (world, person) =>
  (await world.rows("profiles")).find((row) => row.user_id === person.id);
