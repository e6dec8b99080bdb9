import { spawnSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import Sqlite from "better-sqlite3";
import { expect, onTestFinished, test } from "vitest";
import { seededDice } from "../../src/catalogue/sample/dice";
import { chunked } from "../../src/infrastructure/collections";
import { linkedTo } from "../../src/services/accounts/accounts";
import { startWorld } from "../support";
import { runPulse, startPulse } from "../support/cli";
import { emptyDatabase, POSTGRES_URL } from "../support/databases";
import { addBusyUser } from "./busy-user";
import { startMailWorld } from "./support";

/** Read by another process: closing a file would drop this one's locks on it. */
function textsFoundIn({ PULSE_DATA_DIR }, texts) {
  const { stdout } = spawnSync("cat", readdirSync(PULSE_DATA_DIR), {
    cwd: PULSE_DATA_DIR,
    maxBuffer: Infinity,
  });
  return texts.filter((text) => stdout.includes(text));
}

const asStored = (number) => Buffer.from(new Float64Array([number]).buffer).reverse();

test.skipIf(POSTGRES_URL)("after the next recompute, no file holds a deleted user", async () => {
  const kit = await startMailWorld();
  const { user, venues, words } = await addBusyUser(kit);
  const lat = venues[3].lat + 0.000123456;
  await user.checkIn(venues[3], { lat });
  const traces = [...words, `${lat}`, asStored(lat)];
  expect(textsFoundIn(kit.world.env, traces)).toEqual(expect.arrayContaining(words));

  await user.delete("/me");
  await runPulse(["recompute"], kit.world.env);
  expect(textsFoundIn(kit.world.env, traces)).toEqual([]);
  expect((await (await kit.world.visitor()).vote(venues[0])).status).toBe(200);
});

/** Profiles that keep changing size, which makes rows move between pages. A quarter have left. */
async function churnedWorld(setUp = "") {
  const world = await startWorld();
  const file = new Sqlite(join(world.env.PULSE_DATA_DIR, "pulse.db"));
  onTestFinished(() => file.close());
  file.exec(setUp);
  const dice = seededDice(1);
  const emails = Array.from({ length: 3000 }, () => `${dice.roll()}@example.com`);
  const leavers = emails.filter((_, n) => n % 4 === 0);
  const names = new Map(emails.map((email) => [email, null]));
  const churn = (count) =>
    world.db.write(async (tx) => {
      for (let n = 0; n < count; n++) {
        // Now and then longer than a page, and of bytes that would pass for a page's header.
        const display_name = "\r".repeat(dice.roll() * (n % 100 === 0 ? 20_000 : 400));
        const email = dice.pick(emails);
        if (names.has(email)) names.set(email, display_name);
        await tx
          .updateTable("profiles")
          .set({ display_name })
          .where("mailbox", "=", email)
          .execute();
      }
    });
  await world.db.write(async (tx) => {
    for (const chunk of chunked(emails, 500)) {
      const rows = chunk.map((email) => ({ ...linkedTo(email, 0), user_id: email, created_at: 0 }));
      await tx.insertInto("profiles").values(rows).execute();
    }
  });
  await churn(6000);
  await world.db.write((tx) => tx.deleteFrom("profiles").where("mailbox", "in", leavers).execute());
  for (const email of leavers) names.delete(email);
  await (await world.visitor()).delete("/me");
  file.pragma("wal_checkpoint(TRUNCATE)");
  return { world, file, leavers, names, churn };
}

test.skipIf(POSTGRES_URL).each([
  ["as Pulse makes it", ""],
  ["that an operator has set to shrink by itself", "pragma auto_vacuum = FULL; vacuum"],
])(
  "nor does the spare room of a file %s, while writes go on and lose nothing",
  async (_, setUp) => {
    const { world, file, leavers, names, churn } = await churnedWorld(setUp);
    expect(textsFoundIn(world.env, leavers)).not.toEqual([]);

    const wipe = startPulse(["recompute"], world.env);
    while (wipe.child.exitCode === null) await Promise.all([churn(5), sleep(5)]);
    expect(await wipe.ended).toMatchObject({ status: 0 });
    // The server must not write back the pages that it held.
    await world.db.write((tx) => tx.updateTable("profiles").set({ points: 1 }).execute());

    expect(textsFoundIn(world.env, leavers)).toEqual([]);
    expect(file.pragma("integrity_check", { simple: true })).toBe("ok");
    const stored = file.prepare("select mailbox, display_name from profiles").raw().all();
    expect(new Map(stored)).toEqual(names);
  }
);

test.skipIf(POSTGRES_URL)("an upgrade zeroes the pages that 0.1.0 freed", async () => {
  const { env, remove } = await emptyDatabase();
  onTestFinished(remove);
  const released = readFileSync(join(import.meta.dirname, "../operations/releases/0.1.0.sql"));
  const file = new Sqlite(join(env.PULSE_DATA_DIR, "pulse.db"));
  file.exec(`
    pragma foreign_keys = off; pragma secure_delete = FAST; ${released};
    update profiles set display_name = '${"Deniz Kaya ".repeat(50_000)}';
    update profiles set display_name = null`);
  file.close();
  expect(textsFoundIn(env, ["Deniz Kaya"])).toEqual(["Deniz Kaya"]);
  await runPulse(["recompute"], env);
  expect(textsFoundIn(env, ["Deniz Kaya"])).toEqual([]);
});
