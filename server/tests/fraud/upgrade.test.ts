import { readFileSync } from "node:fs";
import { join } from "node:path";
import { DAY, isoTime } from "@pulse/domain/rules/time";
import Sqlite from "better-sqlite3";
import { Migrator, sql } from "kysely";
import { expect, onTestFinished, test } from "vitest";
import { createFirstRelease } from "../../src/infrastructure/database/migrations/first-release";
import { openPostgres } from "../../src/infrastructure/database/postgres";
import { openSession } from "../../src/services/accounts/sessions";
import { readUser } from "../../src/services/accounts/users";
import { items, scoreOf } from "../review/support";
import { startWorld, times } from "../support";
import { emptyDatabase } from "../support/databases";
import { START } from "../support/world";
import { FARM } from "./support";

const DUMP = readFileSync(join(import.meta.dirname, "../operations/releases/0.1.0.sql"), "utf8");
const [COUNTED, HELD, VOID] = [0, 1, 2];

const guest = (key) => `insert into profiles (key, user_id, is_anonymous, created_at)
  values (${key}, '00000000-0000-4000-8000-0000000000${key}', 1, ${START});`;
const vote = (user, kind, standing, beforeSave = null) => `insert into votes values
  (${user}, 3, '${kind}', ${standing}, 0, 0, ${START}, ${START}, 1, ${beforeSave && START},
   ${beforeSave && `'${JSON.stringify(beforeSave)}'`}, '00000000-0000-4000-8000-000000000000', null);`;
const checkIn = (user, standing, day = 0) => `insert into check_ins values
  (${user}, 'day ${day}', 3, 38, 26, 20, 0, ${standing}, ${START - day * DAY});`;

/** At venue 3, which the dump itself gives 1.96, with what release 0.1.0 counts of each. */
const MORE = [
  // 0.4 × (−0.3 + 0.8): a held guest's skip and duel were not held.
  [guest(10), checkIn(10, HELD), vote(10, "skip", COUNTED)],
  `insert into duels values (10, 'duel', 3, 2, ${COUNTED}, 0.4, ${START});`,
  // 0: a held like, and one under a save past the day's limit.
  [guest(11), vote(11, "like", HELD)],
  [guest(12), vote(12, "save", VOID, { kind: "like", at: START, standing: HELD })],
  // 1: a held like whose user has linked an address since, today.
  vote(2, "like", HELD),
  // 14: seven check-ins in a week.
  [0, 1, 2, 3, 4, 5, 6].map((day) => checkIn(3, COUNTED, day)),
];
const SCORE = 17.16;

async function copyToPostgres(source, url) {
  const db = openPostgres(url, 8000);
  const first = { "0001-first-release": { up: (tx) => createFirstRelease(tx, "postgres") } };
  await new Migrator({ db: db.writer, provider: { getMigrations: () => first } }).migrateToLatest();
  await db.write(async (tx) => {
    await sql`truncate meta, cities, categories cascade`.execute(tx);
    const tables =
      "meta cities categories venues profiles votes duels check_ins pulse_scores activity_log";
    for (const table of tables.split(" ")) {
      await tx
        .insertInto(table)
        .values(source.prepare(`select * from ${table}`).all())
        .execute();
    }
    await sql`alter table profiles alter column key restart with 100`.execute(tx);
    await sql`alter table activity_log alter column key restart with 100`.execute(tx);
  });
  await db.close();
}

async function upgraded(more = MORE) {
  const { env, remove } = await emptyDatabase();
  onTestFinished(remove);
  const file = new Sqlite(env.DATABASE_URL ? ":memory:" : join(env.PULSE_DATA_DIR, "pulse.db"));
  file.exec(`pragma foreign_keys = off; ${DUMP} ${more.flat().join("\n")}`);
  if (env.DATABASE_URL) await copyToPostgres(file, env.DATABASE_URL);
  file.close();
  const world = await startWorld({ beside: { env } });
  const venue = (await world.rows("venues")).find(({ key }) => key === 3);
  const signIn = async (key, options) => {
    const session = await world.db.write(async (tx) =>
      openSession(tx, await readUser(tx, key), START)
    );
    return world.as(session.token, options);
  };
  return { world, venue, signIn };
}

test("what counted under 0.1.0 still counts, and what it held is held until released", async () => {
  const { world, venue, signIn } = await upgraded();
  const stored = (await world.ctx.guide.settled()).scores.all_time.get(1);
  expect(stored).toMatchObject({ score: 7.5, likes: 4, saves: 1 });
  await (await signIn(12)).delete(`/saved/${venue.id}`);
  expect(await scoreOf(world, venue)).toBe(SCORE);

  const reviewer = await world.reviewer();
  expect(await items(reviewer, "/review/holds")).toMatchObject([{ identity_count: 3 }]);
  const until = (await reviewer.get("/review/holds")).body.latest_at;
  await reviewer.post("/review/holds/release", { until });
  // Two likes, and a check-in that also doubles its user's skip.
  expect(await scoreOf(world, venue)).toBeCloseTo(SCORE + 0.8 + 0.8 - 0.12, 6);
});

test("a later hold takes nothing that 0.1.0 had counted", async () => {
  const { world, venue, signIn } = await upgraded();
  await times(20, async () => (await world.visitor({ from: FARM })).vote(venue));
  const regular = await signIn(3, { from: FARM });
  expect((await regular.vote(venue)).body.vote.weight).toBe(0);
  expect(await scoreOf(world, venue)).toBeCloseTo(SCORE + 8, 6);
});

test("identities that an earlier release blocked at once are one block", async () => {
  const logged = (key) => `insert into activity_log (id, action, user_key, subject_ids, created_at)
    values ('00000000-0000-4000-8000-0000000000${key}', 'block', ${key}, '[]', ${START});`;
  const blocks = "update profiles set blocked = 1 where key >= 10;";
  const { world } = await upgraded([[10, 11, 12].map(guest), [10, 11].map(logged), blocks]);
  expect(await items(await world.reviewer(), "/review/block-groups")).toMatchObject([
    { blocked_at: isoTime(START), identity_count: 2 },
    { blocked_at: null, identity_count: 1 },
  ]);
});
