import { randomUUID } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import Sqlite from "better-sqlite3";
import { sql } from "kysely";
import pg from "pg";
import { expect, onTestFinished, test } from "vitest";
import { everyTable, outcome, startMailWorld } from "../accounts/support";
import { startWorld } from "../support";
import { emptyDatabase, POSTGRES_URL } from "../support/databases";

// Each release leaves dumps of a filled database here, and what the API answered from it.
const FOLDER = join(import.meta.dirname, "releases");
const RELEASES = readdirSync(FOLDER).flatMap((name) => /.*(?=\.json$)/.exec(name) ?? []);
const read = (name) => readFileSync(join(FOLDER, name), "utf8");

const SQLITE = {
  ending: "sql",
  async restore(env, dump) {
    const file = new Sqlite(join(env.PULSE_DATA_DIR, "pulse.db"));
    file.exec(`pragma foreign_keys = off; ${dump}`).close();
  },
  schema: sql`select name, sql from sqlite_schema order by name`,
};

const POSTGRES = {
  ending: "postgres.sql",
  async restore(env, dump) {
    const client = new pg.Client(env.DATABASE_URL);
    await client.connect();
    await client
      .query(`drop schema public cascade; create schema public; ${dump}`)
      .finally(() => client.end());
  },
  schema: sql`
    select concat_ws(' ', table_name, column_name, data_type, is_nullable, column_default) as part
    from information_schema.columns where table_schema = 'public'
    union all select indexdef from pg_indexes where schemaname = 'public'
    union all select conname || pg_get_constraintdef(oid) from pg_constraint
    union all select pg_get_triggerdef(oid) from pg_trigger where not tgisinternal
    order by part`,
};

const engine = POSTGRES_URL ? POSTGRES : SQLITE;

async function openDump(dump, options) {
  const { env, remove } = await emptyDatabase();
  onTestFinished(remove);
  await engine.restore(env, dump);
  return startWorld({ ...options, beside: { env } });
}

const schemaOf = async ({ db }) => (await engine.schema.execute(db.read)).rows;

/** How many rows the embedded dump, which has one on each line, gives to each table. */
function rowCounts(dump) {
  const counts = {};
  for (const [, table] of dump.matchAll(/^INSERT INTO "(?!kysely_|sqlite_)(\w+)"/gm)) {
    counts[table] = (counts[table] ?? 0) + 1;
  }
  return Object.entries(counts);
}

test.each(RELEASES)(
  "a database of release %s opens whole, with today's tables",
  async (release) => {
    const world = await openDump(read(`${release}.${engine.ending}`));
    const tables = await everyTable(world);
    for (const [table, count] of rowCounts(read(`${release}.sql`))) {
      expect(tables[table].length, table).toBeGreaterThanOrEqual(count);
    }
    const { token, answers } = JSON.parse(read(`${release}.json`));
    const me = world.as(token);
    for (const [path, answer] of Object.entries(answers)) {
      expect((await me.get(path)).body).toMatchObject(answer);
    }
    const [{ venue }] = (await world.top10()).entries;
    expect((await me.get(venue.photo_urls[0])).status).toBe(200);

    await world.recompute();
    expect((await world.top10()).entries).toMatchObject([{ venue: { id: venue.id } }]);
    expect((await me.vote(venue, "skip")).status).toBe(200);
    expect((await (await world.visitor()).vote(await world.addVenue())).status).toBe(200);
    expect(await schemaOf(world)).toEqual(await schemaOf(await startWorld()));
  }
);

test("accounts of 0.2.0 that are now one mailbox each sign in, and it gives no more", async () => {
  const emails = ["a+1@own.example", "a+2@own.example", "b+1@own.example", "b@own.example"];
  emails.push("c.c@pm.me", "cc@protonmail.com");
  const accounts = emails.map(
    (email) => `insert into ${POSTGRES_URL ? "public." : ""}profiles
      (user_id, is_anonymous, email, mailbox, email_linked_at, created_at)
      values ('${randomUUID()}', 0, '${email}', '${email}', 0, 0);`
  );
  const dump = [read(`0.2.0.${engine.ending}`), ...accounts].join("\n");
  const { world, mail, prove } = await startMailWorld({}, (options) => openDump(dump, options));
  const sessions = [];
  for (const email of emails) sessions.push((await prove(world.nobody, email)).body);
  expect(sessions.map(({ profile }) => profile.email)).toEqual(emails);
  expect(mail.messages.map(({ to }) => to)).toEqual(emails);

  expect(outcome(await prove(world.as(sessions[1].token), emails[0]))).toBe("409 already_linked");
  for (const alias of ["a+3@own.example", "c_c@proton.me"]) {
    expect(outcome(await prove(await world.visitor(), alias))).toBe("200 existing_account");
  }
});
