import { copyFileSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { DAY } from "@pulse/domain/rules/time";
import { sql } from "kysely";
import sharp from "sharp";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { addList, duel, EMAIL, suggest } from "../accounts/support";
import { flag, upload } from "../review/support";
import { startWorld } from "../support";
import { runPulse, servePulse } from "../support/cli";
import { emptyDatabase, POSTGRES_URL } from "../support/databases";
import { clientAt } from "../support/http";
import { startMailServer } from "../support/mail";
import { createWorld, testClock } from "../support/world";

async function embedded() {
  const { env, remove } = await emptyDatabase({ embedded: true });
  onTestFinished(remove);
  return env;
}

/** A world on a database that outlives it, with rows in every table. */
async function filledWorld(env) {
  const mail = await startMailServer();
  onTestFinished(() => mail.close());
  const world = await createWorld({
    beside: { env },
    env: mail.env,
    clock: testClock({ running: true }),
  });
  const venues = await world.addVenues(3);
  const [me] = await world.addVotes(venues[0], 5, "save");
  await me.checkIn(venues[0]);
  await duel(me);
  await suggest(me, "Boyozcu 🥐");
  await addList(world, me, "Akşam turu", [venues[0]]);
  await flag(world, me);

  const guest = await world.visitor({ from: "203.0.113.7" });
  await guest.get("/venues", { city: "izmir" });
  await guest.vote(venues[1]);
  await guest.post("/events", { screen: "Top10", session_id: "one" });
  for (const email of [me.email, EMAIL]) await guest.post("/auth/email/start", { email });
  await guest.post("/auth/email/verify", { email: me.email, code: mail.codeFor(me.email) });

  const list = { city: "izmir", title: "Best", venue_ids: [venues[0].id], status: "published" };
  await (await world.curator()).put(`/curator-lists/${venues[0].id}`, list);
  const create = { width: 9, height: 9, channels: 3, background: "red" };
  await upload(await world.reviewer(), venues[0], await sharp({ create }).jpeg().toBuffer());
  await world.recompute();

  const tables = Object.entries(await everyRow(world));
  expect(tables.filter(([, rows]) => rows.length === 0)).toEqual([]);
  return { world, me, venues };
}

async function everyRow(world) {
  const tables = await world.db.read.introspection.getTables();
  const entries = tables.map(async ({ name }) => {
    const rows = await world.rows(name);
    return [name, rows.map((row) => JSON.stringify(row)).sort()];
  });
  return Object.fromEntries(await Promise.all(entries));
}

function expectOneLine({ status, stderr }, pattern) {
  expect(status).toBe(1);
  expect(stderr.trimEnd().split("\n")).toEqual([expect.stringMatching(pattern)]);
}

test.for([
  [["serve"], { PORT: "eighty" }, /PORT/],
  [["recompute"], { DATABASE_URL: "mysql://user:hunter2@db" }, /DATABASE_URL(?!.*hunter2)/],
  [["recompute", "--fast"], {}, /unknown option/],
  [["backup", "copy.db"], {}, /no database at/],
  [["move-to-postgres"], {}, /DATABASE_URL/],
])("pulse %j with %j fails in one line", async ([args, env, pattern]) => {
  expectOneLine(await runPulse(args, { ...(await embedded()), ...env }), pattern);
});

test("a port that is taken fails in one line", async () => {
  const world = await startWorld();
  const PORT = new URL(await world.listen()).port;
  expectOneLine(await runPulse(["serve"], { ...world.env, PORT }), /already in use/);
});

test("a running server ranks at start, and shows what pulse recompute finds", async () => {
  const world = await startWorld();
  const venues = await world.addVenues(2);
  await world.addVotes(venues[0], 5);
  const api = clientAt((await servePulse(world.env)).origin);
  const query = { city: "izmir", category: "cafe", view: "all_time" };
  const ranked = (count) =>
    vi.waitFor(
      async () => expect((await api.get("/top10", query)).body.entries).toHaveLength(count),
      60_000
    );
  await ranked(1);
  await world.addVotes(venues[1], 5);
  expect((await runPulse(["recompute"], world.env)).status).toBe(0);
  await ranked(2);
});

test("a database from a newer release is refused untouched", async () => {
  const { env, remove } = await emptyDatabase();
  onTestFinished(remove);
  const { world } = await filledWorld(env);
  await sql`insert into kysely_migration values ('9999-future', '2030')`.execute(world.db.writer);
  const before = await everyRow(world);
  for (const command of ["serve", "recompute"]) {
    expectOneLine(await runPulse([command], env), /newer release/);
  }
  expect(await everyRow(world)).toEqual(before);
  await world.close();
});

test("a backup taken beside a live server restores whole, and replaces no file", async () => {
  const [env, restoredEnv] = [await embedded(), await embedded()];
  const { world, me, venues } = await filledWorld(env);
  const copy = join(env.PULSE_DATA_DIR, "copy of 'it'.db");
  expect((await runPulse(["backup", copy], env)).status).toBe(0);
  const [before, bytes] = [await everyRow(world), readFileSync(copy)];
  await me.vote(venues[1]);
  expectOneLine(await runPulse(["backup", copy], env), /already exists/);
  expect(readFileSync(copy).equals(bytes)).toBe(true);
  await world.close();

  copyFileSync(copy, join(restoredEnv.PULSE_DATA_DIR, "pulse.db"));
  const restored = await startWorld({ beside: { env: restoredEnv, clock: world.clock } });
  expect(await everyRow(restored)).toEqual(before);
  await restored.ctx.guide.settled();
  // A recompute reads at length as soon as a server starts, and the first vote must not wait for it.
  const vote = await restored.db.snapshot(async (tx) => {
    await tx.selectFrom("votes").selectAll().execute();
    return restored.as(me.token).vote(venues[2]);
  });
  expect(vote.status).toBe(200);
  for (const file of [copy, join(env.PULSE_DATA_DIR, "pulse.db")])
    expect(statSync(file).mode & 0o077).toBe(0);
});

describe.runIf(POSTGRES_URL)("move-to-postgres", () => {
  test("moves every row once the server is stopped, into an unused database only", async () => {
    const [from, to] = [await embedded(), await emptyDatabase()];
    onTestFinished(to.remove);
    const { world, me, venues } = await filledWorld(from);
    const move = () =>
      runPulse(["move-to-postgres"], { ...from, DATABASE_URL: to.env.DATABASE_URL });
    expectOneLine(await move(), /Stop the server/);
    const before = await everyRow(world);
    await world.close();

    expect(await move()).toMatchObject({ status: 0, stderr: "" });
    const moved = await startWorld({ beside: { env: to.env, clock: world.clock } });
    expect(await everyRow(moved)).toEqual(before);
    expect((await moved.as(me.token).vote(venues[1])).status).toBe(200);
    expect((await (await moved.visitor()).vote(await moved.addVenue())).status).toBe(200);
    expectOneLine(await move(), /already in use/);
  });
});

/** What a killed server leaves behind when only sample.db is then deleted. */
async function logOfAnotherDatabase() {
  const env = await embedded();
  await startWorld({ beside: { env, clock: testClock() } });
  return readFileSync(join(env.PULSE_DATA_DIR, "pulse.db-wal"));
}

test("the sample has its own database, with full lists and arrows however old it gets", async () => {
  const env = await embedded();
  writeFileSync(join(env.PULSE_DATA_DIR, "sample.db-wal"), await logOfAnotherDatabase());
  expect((await runPulse(["recompute", "--sample"], env)).status).toBe(0);
  expect(readdirSync(env.PULSE_DATA_DIR)).not.toContain("pulse.db");
  const world = await startWorld({
    beside: { env, clock: testClock({ running: true }) },
    isSample: true,
  });
  world.clock.advance(100 * DAY);
  await world.recompute();

  const { cities, is_sample } = (await world.nobody.get("/cities")).body;
  const { categories } = (await world.nobody.get("/categories")).body;
  for (const { slug: city } of cities.filter(({ status }) => status === "live")) {
    const movements = [];
    for (const { slug: category } of categories) {
      const [trend, allTime] = await Promise.all(
        ["trend", "all_time"].map((view) => world.top10(view, { city, category }))
      );
      expect([trend.entries.length, allTime.entries.length]).toEqual([10, 10]);
      movements.push(...trend.entries.map(({ movement }) => Math.sign(movement)));
    }
    expect(movements).toEqual(expect.arrayContaining([1, -1, 0]));
  }
  const found = await world.nobody.get("/venues/search", { city: "izmir", q: "Kordon Meze" });
  expect([is_sample, found.body.venues.length]).toEqual([true, 1]);
  expect(await world.rows("fraud_flags")).toEqual([]);
});
