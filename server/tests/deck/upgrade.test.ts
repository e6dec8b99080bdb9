import { readFileSync } from "node:fs";
import { join } from "node:path";
import Sqlite from "better-sqlite3";
import { expect, onTestFinished, test } from "vitest";
import { startWorld } from "../support";
import { emptyDatabase } from "../support/databases";

async function openFirstRelease(changes = "") {
  const { env, remove } = await emptyDatabase({ embedded: true });
  onTestFinished(remove);
  const dump = readFileSync(join(import.meta.dirname, "../operations/releases/0.1.0.sql"), "utf8");
  const file = new Sqlite(join(env.PULSE_DATA_DIR, "pulse.db"));
  file.exec(`pragma foreign_keys = off; ${dump}; ${changes}`).close();
  return startWorld({ beside: { env } });
}

test("a database of release 0.1.0 keeps what its deck had learnt, and when duels were answered", async () => {
  const world = await openFirstRelease();
  const learnt = { venue_key: 1, showings: 1, likes: 1 };
  expect((await world.rows("deck_counts"))[0]).toMatchObject(learnt);
  await world.recompute();
  expect((await world.rows("deck_counts"))[0]).toEqual({ ...learnt, guesses: 1, trial_likes: 4 });

  const [duel] = await world.rows("duels");
  const answered = (await world.rows("duel_offers")).filter(({ closed }) => closed);
  expect(answered).toMatchObject([{ answered_at: duel.created_at }]);
});

test("a pair that release 0.1.0 left open twice keeps its newer offer", async () => {
  const world = await openFirstRelease(`
    insert into duel_offers (id, user_key, left_key, right_key, closed, created_at)
    select 'newer ' || id, user_key, right_key, left_key, 0, created_at + 1
    from duel_offers where closed = 0`);
  const offers = await world.rows("duel_offers");
  const newer = offers.filter(({ id }) => id.startsWith("newer"));
  expect(newer.length).toBeGreaterThan(1);
  expect(offers.filter(({ closed }) => !closed)).toEqual(newer);
});
