import {
  copyFileSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from "node:fs";
import { join } from "node:path";
import { DAY } from "@pulse/domain/rules/time";
import Sqlite from "better-sqlite3";
import { sql } from "kysely";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { fillEveryTable } from "../accounts/busy-user";
import { everyTable, startMailWorld } from "../accounts/support";
import { startWorld } from "../support";
import { runPulse, servePulse, startPulse } from "../support/cli";
import { emptyDatabase, POSTGRES_URL } from "../support/databases";
import { clientAt } from "../support/http";
import { createWorld, testClock } from "../support/world";

async function embedded() {
  const { env, remove } = await emptyDatabase({ embedded: true });
  onTestFinished(remove);
  return env;
}

/** A world on a database that outlives it, with rows in every table. */
async function filledWorld(env) {
  const kit = await startMailWorld({}, (options) =>
    createWorld({ ...options, beside: { env }, clock: testClock({ running: true }) })
  );
  const { user, venues } = await fillEveryTable(kit);
  const tables = Object.entries(await everyRow(kit.world));
  expect(tables.filter(([, rows]) => rows.length === 0)).toEqual([]);
  return { world: kit.world, me: user, venues };
}

/** But for `locks`, which only PostgreSQL has and which is always empty. */
async function everyRow(world) {
  const tables = Object.entries(await everyTable(world)).filter(([name]) => name !== "locks");
  const sorted = (rows) => rows.map((row) => JSON.stringify(row)).sort();
  return Object.fromEntries(tables.map(([name, rows]) => [name, sorted(rows)]));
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
  [["serve"], { SMTP_URL: "smtp://key:hunter2@mail.example" }, /MAIL_FROM(?!.*hunter2)/],
  [["reviewer", "remove", "a@example.com"], {}, /not a reviewer.*new database at/],
])("pulse %j with %j fails in one line", async ([args, env, pattern]) => {
  expectOneLine(await runPulse(args, { ...(await embedded()), ...env }), pattern);
});

test("a command that makes a database says where, and a backup says what it copied", async () => {
  const [env, either] = [await embedded(), await emptyDatabase()];
  onTestFinished(either.remove);
  const add = (settings) => runPulse(["reviewer", "add", "a@example.com"], settings);
  const file = join(env.PULSE_DATA_DIR, "pulse.db");
  expect((await add(env)).stderr).toBe(`Made a new database at ${file}.\n`);
  expect((await runPulse(["backup", `${file}.copy`], env)).stdout).toContain(
    `${file} (venues: 0, users: 1)`
  );
  expect((await add(either.env)).stderr).toMatch(/^Made a new database at [^@]*pulse[._]/);
  expect((await add(either.env)).stderr).toBe("");
});

test("pulse reviewer remove closes the admin to open sessions, and keeps the account", async () => {
  const world = await startWorld();
  const reviewer = await world.reviewer({ email: "a@example.com" });
  expect((await runPulse(["reviewer", "remove", "A@example.com"], world.env)).status).toBe(0);
  expect((await reviewer.get("/review/curators")).status).toBe(403);
  expect(await reviewer.me()).toMatchObject({ role: "user", email: "a@example.com" });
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

test("a backup clears what a killed one left, and leaves a running one alone", async () => {
  const [env, { PULSE_DATA_DIR: folder }] = [await embedded(), await embedded()];
  await runPulse(["reviewer", "add", "a@example.com"], env);
  for (const name of [".pulse-backup-killed", ".pulse-backup-running"]) {
    mkdirSync(join(folder, name));
    writeFileSync(join(folder, name, "pulse.db"), "a@example.com");
  }
  const running = new Sqlite(join(folder, ".pulse-backup-running/lock")).exec("begin immediate");
  await runPulse(["backup", join(folder, "copy.db")], env);
  running.close();
  expect(readdirSync(folder)).toEqual([".pulse-backup-running", "copy.db"]);
});

test("/health tells how old the ranking is", async () => {
  const world = await startWorld();
  const health = async () => (await world.nobody.get("/health")).body;
  expect(await health()).toEqual({ ok: true, computed_at: null });
  await world.recompute();
  world.clock.advance(20 * DAY);
  expect(await health()).toEqual({ ok: true, computed_at: "2027-03-01T09:00:00.000Z" });
});

describe.runIf(POSTGRES_URL)("move-to-postgres", () => {
  test.each([
    ["fails", "raise exception 'cut off'"],
    ["goes through", "return null"],
  ])("can be repeated when it is killed at a commit that then %s", async (_, ending) => {
    const [from, to] = [await embedded(), await startWorld()];
    const both = { ...from, DATABASE_URL: to.env.DATABASE_URL };
    await runPulse(["reviewer", "add", "a@example.com"], from);
    for (const command of [["serve"], ["reviewer", "add", "b@example.com"]]) {
      expectOneLine(await runPulse(command, both), /is empty.*Run move-to-postgres/);
    }
    const run = (statements) => sql.raw(statements).execute(to.db.read);
    await run(`
      create function stall() returns trigger language plpgsql as $$
        begin perform pg_advisory_xact_lock(hashtextextended('commit', 1)); ${ending}; end $$;
      create constraint trigger stall after insert on profiles initially deferred
        for each row execute function stall()`);
    await to.db.exclusively("commit", async () => {
      const move = startPulse(["move-to-postgres"], both);
      const stalled =
        "select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'";
      await vi.waitUntil(async () => (await run(stalled)).rows.length > 0, 60_000);
      move.child.kill("SIGKILL");
      await move.ended;
    });
    await run("drop trigger stall on profiles");

    expectOneLine(await runPulse(["serve"], from), /did not end: run move-to-postgres again/);
    expect(await runPulse(["move-to-postgres"], both)).toMatchObject({ status: 0 });
    expect(await to.rows("profiles")).toMatchObject([{ email: "a@example.com" }]);
  });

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
    for (const command of [["serve"], ["recompute"], ["backup", `${from.PULSE_DATA_DIR}/copy`]]) {
      expectOneLine(await runPulse(command, from), /moved to PostgreSQL: set DATABASE_URL/);
    }

    rmSync(join(from.PULSE_DATA_DIR, "pulse.db.moved"));
    expectOneLine(await move(), /already in use/);
    expect((await runPulse(["recompute"], from)).status).toBe(0);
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
