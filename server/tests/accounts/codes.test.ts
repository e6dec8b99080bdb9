import { DAY, HOUR, MINUTE } from "@pulse/domain/rules/time";
import { describe, expect, test } from "vitest";
import { senderOf } from "../../src/infrastructure/mail";
import { readSettings } from "../../src/infrastructure/settings";
import { startWorld, times } from "../support";
import { EMAIL, otherThan, outcome, startMailWorld } from "./support";

const tally = (answers) =>
  answers.map(outcome).reduce((all, one) => ({ ...all, [one]: (all[one] ?? 0) + 1 }), {});

describe("the mail", () => {
  test.each([
    ["tr-TR,tr;q=0.9,en;q=0.8", "Pulse doğrulama kodun"],
    ["de, en;q=0.4, tr;q=0.5", "Pulse doğrulama kodun"],
    ["en-GB,tr;q=0.9", "Your Pulse code"],
    ["de", "Your Pulse code"],
    ["", "Your Pulse code"],
  ])("follows Accept-Language %j and holds one run of six digits", async (language, subject) => {
    const { ask, mail } = await startMailWorld({ MAIL_FROM: "Pulse <codes@example.org>" });
    await ask(EMAIL, { headers: { "accept-language": language } });
    expect(mail.messages).toMatchObject([{ from: "codes@example.org", to: EMAIL, subject }]);
    expect(mail.messages[0].text.match(/\d{3,}/g)).toEqual([expect.stringMatching(/^\d{6}$/)]);
  });

  test.each([
    [{ PUBLIC_URL: "https://pulse.example" }, "smtp://mail.example", "no-reply@pulse.example"],
    [
      { PUBLIC_URL: "http://localhost:3000" },
      "smtp://a%40b.example:pw@mail.example",
      "a@b.example",
    ],
    [{ OPERATOR_EMAIL: "team@pulse.example" }, "smtp://key:pw@mail.example", "team@pulse.example"],
  ])("with %j and %s comes from %s", (env, url, sender) => {
    expect(senderOf(readSettings(env), url)).toBe(`Pulse <${sender}>`);
  });

  test("is not sent to anything but one plain address", async () => {
    const { ask, mail } = await startMailWorld();
    for (const email of [
      "",
      "deniz",
      "deniz@example",
      "a@example.com,b@example.com",
      "a@example.com\r\nBcc: b@example.com",
      "Deniz <a@example.com>",
      `${"a".repeat(250)}@example.com`,
    ]) {
      expect(outcome(await ask(email))).toBe("400 invalid_request");
    }
    expect(mail.messages).toEqual([]);
  });
});

describe("a code", () => {
  test("lasts ten minutes", async () => {
    const { world, newCode, enter } = await startMailWorld();
    const visitor = await world.visitor();
    const old = await newCode();
    world.clock.advance(10 * MINUTE + 1);
    expect(outcome(await enter(visitor, old))).toBe("422 code_expired");
    const code = await newCode();
    world.clock.advance(10 * MINUTE);
    expect(outcome(await enter(visitor, code))).toBe("200 linked");
  });

  test("works once, also for two identities at the same moment", async () => {
    const { world, newCode, enter } = await startMailWorld();
    const visitors = await times(2, () => world.visitor());
    const code = await newCode();
    const answers = await times(2, (n) => enter(visitors[n], code));
    expect(tally(answers)).toEqual({ "200 linked": 1, "422 code_expired": 1 });
    expect((await world.rows("profiles")).filter((row) => row.email)).toHaveLength(1);
  });

  test("stays good beside later ones, also once no more are sent, until one is used", async () => {
    const { world, ask, newCode, enter } = await startMailWorld();
    const [first, second] = [await newCode(), await newCode()];
    expect(tally(await times(4, () => ask()))).toEqual({ "200 ok": 3, "429 rate_limited": 1 });
    expect(outcome(await enter(await world.visitor(), first))).toBe("200 linked");
    expect(outcome(await enter(world.nobody, second))).toBe("422 code_expired");
  });

  test("gains neither time nor tries from a later one", async () => {
    const { world, newCode, enter } = await startMailWorld();
    const visitor = await world.visitor();
    const aged = await newCode();
    world.clock.advance(9 * MINUTE);
    const tried = await newCode();
    world.clock.advance(2 * MINUTE);
    expect(outcome(await enter(visitor, aged))).toBe("422 wrong_code");
    await times(3, () => enter(visitor, "000000"));
    const last = await newCode();
    await enter(visitor, "000000");
    expect(outcome(await enter(visitor, tried))).toBe("422 wrong_code");
    expect(outcome(await enter(visitor, last))).toBe("200 linked");
  });

  test("is good for its own mailbox only", async () => {
    const { world, newCode, enter } = await startMailWorld();
    const [visitor, code] = [await world.visitor(), await newCode()];
    expect(outcome(await enter(visitor, code, "other@example.com"))).toBe("422 code_expired");
    expect(outcome(await enter(visitor, code))).toBe("200 linked");
  });

  test("with link: false, says that there is no account and is still good for linking", async () => {
    const { world, newCode, enter } = await startMailWorld();
    const signIn = (person, code) =>
      person.post("/auth/email/verify", { email: EMAIL, code, link: false });
    const [visitor, code] = [await world.visitor(), await newCode()];
    expect(outcome(await signIn(visitor, otherThan(code)))).toBe("422 wrong_code");
    expect(tally(await times(6, () => signIn(visitor, code)))).toEqual({ "404 no_account": 6 });
    expect(outcome(await enter(world.nobody, code))).toBe("404 no_account");
    expect((await visitor.me()).is_anonymous).toBe(true);

    expect(outcome(await enter(visitor, code))).toBe("200 linked");
    const other = await world.visitor();
    expect(outcome(await signIn(other, await newCode()))).toBe("200 existing_account");
  });

  test.each([
    [4, "200 linked"],
    [5, "422 code_expired"],
  ])("after %i wrong tries gives %s", async (tries, expected) => {
    const { world, newCode, enter } = await startMailWorld();
    const visitor = await world.visitor();
    const code = await newCode();
    await times(tries, () => enter(visitor, otherThan(code)));
    expect(outcome(await enter(visitor, code))).toBe(expected);
  });

  test("allows five guesses however many come at once, on two servers", async () => {
    const { world, newCode, enter } = await startMailWorld();
    const servers = [world, await startWorld({ beside: world })];
    const wrong = otherThan(await newCode());
    const answers = await times(12, (n) => enter(servers[n % 2].nobody, wrong));
    expect(tally(answers)).toEqual({ "422 wrong_code": 5, "422 code_expired": 7 });
  });

  test("is stored only as a hash, and is pruned with its address when old", async () => {
    const { world, newCode } = await startMailWorld();
    const code = await newCode();
    const [row] = await world.rows("email_codes");
    expect(row.code_hash).not.toContain(code);
    expect(Object.values(row)).not.toContain(code);
    world.clock.advance(11 * MINUTE);
    await world.recompute();
    expect(await world.rows("email_codes")).toEqual([]);
  });
});

describe("limits", () => {
  test("a mailbox gets five codes an hour, under any alias and all at once", async () => {
    const { world, mail, ask } = await startMailWorld();
    const answers = await times(8, (n) => ask(`de.niz+${n}@gmail.com`));
    expect(tally(answers)).toEqual({ "200 ok": 5, "429 rate_limited": 3 });
    expect(mail.messages).toHaveLength(5);
    world.clock.advance(HOUR);
    expect(outcome(await ask("deniz@gmail.com"))).toBe("200 ok");
  });

  test("a network address has its own limit", async () => {
    const { ask } = await startMailWorld({ CODES_PER_ADDRESS_HOUR: "2" });
    const answers = await times(3, (n) => ask(`${n}@example.com`, { from: "203.0.113.7" }));
    expect(tally(answers)).toEqual({ "200 ok": 2, "429 rate_limited": 1 });
    expect(outcome(await ask(EMAIL, { from: "203.0.113.8" }))).toBe("200 ok");
  });

  test("twenty wrong tries close a mailbox for a day, to the right code too", async () => {
    const { world, ask, newCode, enter, prove } = await startMailWorld();
    const visitor = await world.visitor();
    let code;
    for (let round = 0; round < 5; round++) {
      code = await newCode();
      await times(4, () => enter(visitor, otherThan(code)));
    }
    expect(outcome(await enter(visitor, code))).toBe("429 rate_limited");
    expect((await ask()).body).toMatchObject({
      field: "code",
      retry_at: "2027-03-02T09:00:00.000Z",
    });
    world.clock.advance(DAY - 1);
    expect(outcome(await ask())).toBe("429 rate_limited");
    world.clock.advance(1);
    expect(outcome(await prove(visitor))).toBe("200 linked");
  });
});

describe("without working mail", () => {
  test.each(["refusing", "silent"])(
    "a %s server costs the mailbox no allowance and no earlier code",
    { timeout: 30_000 },
    async (mood) => {
      const { world, mail, ask, newCode, enter } = await startMailWorld();
      const code = await newCode();
      mail.mood = mood;
      expect(tally(await times(4, () => ask()))).toEqual({ "503 mail_unavailable": 4 });
      expect(outcome(await enter(await world.visitor(), code))).toBe("200 linked");
      mail.mood = "working";
      expect(tally(await times(5, () => ask()))).toEqual({ "200 ok": 4, "429 rate_limited": 1 });
      expect(world.logs.join()).toContain("mail not sent");
      expect(world.logs.join()).not.toContain(EMAIL);
    }
  );

  test.each([
    [550, "5.1.1 User unknown", "422 email_rejected"],
    [450, "4.1.2 Domain not found", "422 email_rejected"],
    [550, "relay not permitted", "503 mail_unavailable"],
    [553, "5.7.1 Not owned by this login", "503 mail_unavailable"],
  ])("a recipient turned down with %i %s gives %s", async (code, words, expected) => {
    const { mail, ask } = await startMailWorld();
    Object.assign(mail, { mood: "refusing", refusal: [code, words] });
    expect(outcome(await ask("author@example.com"))).toBe(expected);
  });

  test("a network address still has its limit, which bounds the rows left behind", async () => {
    const { world, mail, ask } = await startMailWorld({ CODES_PER_ADDRESS_HOUR: "3" });
    await mail.close();
    const answers = [];
    for (let n = 0; n < 8; n++) answers.push(await ask(`${n}@example.com`));
    expect(tally(answers)).toEqual({ "503 mail_unavailable": 3, "429 rate_limited": 5 });
    expect(await world.rows("rate_hits")).toHaveLength(3);
    expect(await world.rows("email_codes")).toEqual([]);
  });
});
