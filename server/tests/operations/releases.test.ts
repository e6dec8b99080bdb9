import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import Sqlite from "better-sqlite3";
import { sql } from "kysely";
import { expect, onTestFinished, test } from "vitest";
import { startWorld } from "../support";
import { emptyDatabase } from "../support/databases";

// Each release leaves a dump of a filled database here, and what the API answered from it.
const FOLDER = join(import.meta.dirname, "releases");
const RELEASES = readdirSync(FOLDER).flatMap((name) => /.*(?=\.sql$)/.exec(name) ?? []);
const read = (name) => readFileSync(join(FOLDER, name), "utf8");

async function openEmbedded(dump = "") {
  const { env, remove } = await emptyDatabase({ embedded: true });
  onTestFinished(remove);
  const file = new Sqlite(join(env.PULSE_DATA_DIR, "pulse.db"));
  file.exec(`pragma foreign_keys = off; ${dump}`).close();
  return startWorld({ beside: { env } });
}

const schemaOf = async ({ db }) =>
  (await sql`select name, sql from sqlite_schema order by name`.execute(db.read)).rows;

test.each(RELEASES)(
  "a database of release %s opens whole, with today's tables",
  async (release) => {
    const world = await openEmbedded(read(`${release}.sql`));
    const { token, answers } = JSON.parse(read(`${release}.json`));
    const me = world.as(token);
    for (const [path, answer] of Object.entries(answers)) {
      expect((await me.get(path)).body).toMatchObject(answer);
    }
    const [{ venue }] = (await world.top10()).entries;
    expect((await me.get(venue.photo_urls[0])).status).toBe(200);
    expect((await me.vote(venue, "skip")).status).toBe(200);
    expect(await schemaOf(world)).toEqual(await schemaOf(await openEmbedded()));
  }
);
