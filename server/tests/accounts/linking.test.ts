import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { HOUR } from "@pulse/domain/rules/time";
import { describe, expect, test } from "vitest";
import { mailboxOf } from "../../src/services/accounts/mailbox";
import { startWorld } from "../support";
import { runPulse, servePulse } from "../support/cli";
import { emptyDatabase } from "../support/databases";
import { EMAIL, everyTable, otherThan, outcome, startMailWorld } from "./support";

const weights = async (person) => (await person.export()).votes.map((vote) => vote.weight);

test("linking upgrades the identity in place, and the next recompute reweighs its votes", async () => {
  const { world, prove } = await startMailWorld();
  const visitor = await world.visitor();
  for (const venue of await world.addVenues(3)) await visitor.vote(venue);
  expect(await weights(visitor)).toEqual([0.4, 0.4, 0.4]);

  const { body } = await prove(visitor);
  expect(body.profile).toMatchObject({ user_id: visitor.id, is_anonymous: false, points: 3 });
  await world.recompute();
  expect(await weights(visitor)).toEqual([1, 1, 1]);
  expect((await visitor.export()).profile.email_linked_at).toBe("2027-03-01T09:00:00.000Z");
});

describe("one mailbox is one account", () => {
  test.each([
    [" Deniz@Example.COM ", "deniz@example.com"],
    ["De.niz+pulse@googlemail.com", "deniz@gmail.com"],
    ["deniz+a@outlook.com", "deniz@outlook.com"],
    ["de.niz+a@example.com", "de.niz@example.com"],
    ["deniz+1+2@yandex.com.tr", "deniz@yandex.ru"],
    ["d.e-n_iz+a@pm.me", "deniz@proton.me"],
    ["deniz@me.com", "deniz@icloud.com"],
    ["+a@gmail.com", "+a@gmail.com"],
  ])("%j compares as %j", (typed, mailbox) => expect(mailboxOf(typed)).toBe(mailbox));

  test.each([
    ["mailinator.com", "422 throwaway_email"],
    ["any.YOPmail.com", "422 throwaway_email"],
    ["privaterelay.appleid.com", "200 linked"],
    ["duck.com", "200 linked"],
    ["mozmail.com", "200 linked"],
  ])("linking an address at %s gives %s", async (domain, expected) => {
    const { world, prove } = await startMailWorld();
    expect(outcome(await prove(await world.visitor(), `deniz@${domain}`))).toBe(expected);
  });

  test("a throwaway address that has an account still signs in", async () => {
    const { world, prove } = await startMailWorld();
    const { email } = await world.linked({ email: "deniz@mailinator.com" });
    expect(outcome(await prove(world.nobody, email))).toBe("200 signed_in");
  });

  test("an alias finds the account, whose code goes to the stored address", async () => {
    const { world, mail, prove } = await startMailWorld();
    await prove(await world.visitor(), "de.niz@gmail.com");
    expect(outcome(await prove(await world.visitor(), "Deniz+2@gmail.com"))).toBe(
      "200 existing_account"
    );
    expect(mail.messages.map(({ to }) => to)).toEqual(["de.niz@gmail.com", "de.niz@gmail.com"]);
  });

  test("a code links the address that it went to, whatever alias comes with it", async () => {
    const { world, newCode, enter } = await startMailWorld();
    const code = await newCode("deniz-shop@yahoo.com");
    const { body } = await enter(await world.visitor(), code, "deniz@yahoo.com");
    expect(body.profile.email).toBe("deniz-shop@yahoo.com");
  });

  test("a code sent to an alias does not open an account made afterwards", async () => {
    const { world, newCode, enter } = await startMailWorld();
    const code = await newCode("deniz-shop@yahoo.com");
    await world.reviewer({ email: "deniz@yahoo.com" });
    expect(outcome(await enter(world.nobody, code, "deniz@yahoo.com"))).toBe("422 code_expired");
  });

  test("nothing tells a taken address from a free one before the right code", async () => {
    const { world, mail, ask, enter } = await startMailWorld();
    await world.linked({ email: EMAIL });
    const seen = async (email) => {
      const answers = [await enter(world.nobody, "123456", email), await ask(email)];
      const wrong = otherThan(mail.codeFor(email));
      for (const person of [world.nobody, await world.visitor(), await world.linked()]) {
        answers.push(await enter(person, wrong, email));
      }
      return answers.map(({ status, body }) => ({ status, body }));
    };
    expect(await seen(EMAIL)).toEqual(await seen("free@example.com"));
  });

  test("a linked user cannot take a second address, and its code stays good", async () => {
    const { world, newCode, enter, prove } = await startMailWorld();
    const linked = await world.linked();
    const code = await newCode();
    expect(outcome(await enter(linked, code))).toBe("409 already_linked");
    expect(outcome(await enter(await world.visitor(), code))).toBe("200 linked");
    expect(outcome(await prove(linked, linked.email))).toBe("200 linked");
  });
});

describe("sessions", () => {
  test("with no token, a code signs in or finds no account", async () => {
    const { world, prove } = await startMailWorld();
    expect(outcome(await prove(world.nobody))).toBe("404 no_account");
    const account = await world.linked({ email: EMAIL });
    const { body } = await prove(world.nobody);
    expect(body.status).toBe("signed_in");
    expect((await world.as(body.token).me()).user_id).toBe(account.id);
  });

  test("signing out revokes that session alone, which then cannot spend a code", async () => {
    const { world, prove, newCode, enter } = await startMailWorld();
    const phone = await world.linked({ email: EMAIL });
    const tablet = world.as((await prove(world.nobody)).body.token);
    expect(outcome(await phone.post("/auth/signout"))).toBe("200 ok");
    expect(outcome(await phone.get("/me"))).toBe("401 unauthorized");
    expect(outcome(await tablet.get("/me"))).toBe("200 ok");
    const code = await newCode();
    expect(outcome(await enter(phone, code))).toBe("401 unauthorized");
    expect(outcome(await enter(world.nobody, code))).toBe("200 signed_in");
  });

  test("no token reaches the database, and no token, code or address the log", async () => {
    const { world, mail, prove } = await startMailWorld();
    const [first, second] = [await world.visitor(), await world.visitor({ from: "203.0.113.7" })];
    await prove(first);
    const { merge_token } = (await prove(second)).body;
    const { token } = (await second.post("/auth/merge", { merge_token })).body;

    const stored = JSON.stringify(await everyTable(world));
    const logged = world.logs
      .map((line) => JSON.stringify({ ...JSON.parse(line), pid: 0, hostname: "" }))
      .join();
    const tokens = [first.token, second.token, merge_token, token];
    expect(logged).toContain("/auth/merge");
    expect(tokens.filter((secret) => stored.includes(secret))).toEqual([]);
    const secrets = [...tokens, mail.codeFor(EMAIL), EMAIL, "203.0.113.7"];
    expect(secrets.filter((secret) => logged.includes(secret))).toEqual([]);
  });
});

describe("the command line", { timeout: 60_000 }, () => {
  test("reviewer add makes an account that signs in to review for twelve hours", async () => {
    const { world, prove } = await startMailWorld();
    expect((await runPulse(["reviewer", "add", EMAIL], world.env)).status).toBe(0);
    const reviewer = world.as((await prove(world.nobody)).body.token);
    const grant = () =>
      reviewer.put("/review/curators", { email: "c@example.com", display_name: "Curator" });
    expect((await grant()).status).toBe(200);
    world.clock.advance(12 * HOUR + 1);
    expect((await grant()).status).toBe(401);
  });

  test("reviewer add promotes the account of an alias, and refuses what is no address", async () => {
    const world = await startWorld();
    const account = await world.linked({ email: "deniz@gmail.com" });
    await runPulse(["reviewer", "add", "De.niz@gmail.com"], world.env);
    expect((await account.me()).role).toBe("reviewer");
    const { status, stderr } = await runPulse(["reviewer", "add", "deniz"], world.env);
    expect([status, stderr]).toEqual([1, expect.stringMatching(/^error: .*e-mail address\.\n$/)]);
    expect(await world.rows("profiles")).toHaveLength(1);
  });

  test.for([
    { args: ["--sample"], status: 200, printed: /code for deniz@example\.com: \d{6}\n/ },
    { args: [], status: 503, printed: /^(?![^]*deniz)[^]*"status":503/ },
  ])("without SMTP_URL, serve $args answers $status", async (expected, { onTestFinished }) => {
    const database = await emptyDatabase();
    onTestFinished(database.remove);
    // With a file there already, the sample is not filled, which would take seconds.
    writeFileSync(join(database.env.PULSE_DATA_DIR, "sample.db"), "");
    const { origin, output } = await servePulse({ ...database.env, SMTP_URL: "" }, expected.args);
    const { status } = await fetch(`${origin}/auth/email/start`, {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: JSON.stringify({ email: EMAIL }),
    });
    expect(status).toBe(expected.status);
    await expect.poll(() => output.stdout + output.stderr).toMatch(expected.printed);
  });
});
