import { readFileSync } from "node:fs";
import { join } from "node:path";
import Sqlite from "better-sqlite3";
import { expect, onTestFinished, test } from "vitest";
import { startWorld } from "../support";
import { emptyDatabase } from "../support/databases";

test("a database of release 0.1.0 keeps what its deck had learnt, and when duels were answered", async () => {
  const { env, remove } = await emptyDatabase({ embedded: true });
  onTestFinished(remove);
  const dump = readFileSync(join(import.meta.dirname, "../operations/releases/0.1.0.sql"), "utf8");
  const file = new Sqlite(join(env.PULSE_DATA_DIR, "pulse.db"));
  file.exec(`pragma foreign_keys = off; ${dump}`).close();
  const world = await startWorld({ beside: { env } });

  const learnt = { venue_key: 1, showings: 1, likes: 1 };
  expect((await world.rows("deck_counts"))[0]).toMatchObject(learnt);
  await world.recompute();
  expect((await world.rows("deck_counts"))[0]).toEqual({ ...learnt, trial_likes: 4 });

  const [duel] = await world.rows("duels");
  const answered = (await world.rows("duel_offers")).filter(({ closed }) => closed);
  expect(answered).toMatchObject([{ answered_at: duel.created_at }]);
});
