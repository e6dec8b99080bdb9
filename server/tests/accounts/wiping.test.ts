import { spawnSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import Sqlite from "better-sqlite3";
import { expect, onTestFinished, test, vi } from "vitest";
import { seededDice } from "../../src/catalogue/sample/dice";
import { inChunks } from "../../src/infrastructure/collections";
import { vacuum } from "../../src/infrastructure/database/wipe";
import { wipeDeletedUsers } from "../../src/jobs/wipe";
import { linkedTo } from "../../src/services/accounts/accounts";
import { startWorld } from "../support";
import { runPulse } from "../support/cli";
import { emptyDatabase, POSTGRES_URL } from "../support/databases";
import { addBusyUser } from "./busy-user";
import { startMailWorld } from "./support";

vi.mock("../../src/infrastructure/database/wipe", { spy: true });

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
async function churnedWorld() {
  const world = await startWorld();
  const dice = seededDice(1);
  const emails = Array.from({ length: 3000 }, () => `${dice.roll()}@example.com`);
  const leavers = emails.filter((_, n) => n % 4 === 0);
  await world.db.write(async (tx) => {
    for (const chunk of inChunks(emails, 500)) {
      const rows = chunk.map((email) => ({ ...linkedTo(email, 0), user_id: email, created_at: 0 }));
      await tx.insertInto("profiles").values(rows).execute();
    }
    for (let n = 0; n < 6000; n++) {
      const change = tx
        .updateTable("profiles")
        .set({ display_name: "a".repeat(dice.roll() * 400) });
      await change.where("mailbox", "=", dice.pick(emails)).execute();
    }
    await tx.deleteFrom("profiles").where("mailbox", "in", leavers).execute();
  });
  await (await world.visitor()).delete("/me");
  async function straysAt(time) {
    world.clock.set(Date.parse(`2027-03-${time}+03:00`));
    await wipeDeletedUsers(world.ctx);
    return textsFoundIn(world.env, leavers).length;
  }
  return { world, straysAt };
}

test.skipIf(POSTGRES_URL)(
  "stray copies go before dawn, or after a failure, the next day",
  async () => {
    const { world, straysAt } = await churnedWorld();
    for (const time of ["01T12:00", "02T04:59"]) expect(await straysAt(time)).toBeGreaterThan(0);
    vacuum.mockImplementationOnce(() => {
      throw new Error("disk is full");
    });
    await expect(straysAt("02T05:00")).rejects.toThrow("disk is full");
    for (const time of ["02T05:15", "03T06:00"]) expect(await straysAt(time)).toBeGreaterThan(0);

    const before = await world.rows("profiles");
    for (const time of ["04T05:59", "05T05:00"]) expect(await straysAt(time)).toBe(0);
    expect(vacuum).toHaveBeenCalledTimes(2);
    expect(await world.rows("profiles")).toEqual(before);
    expect((await (await world.visitor()).vote(await world.addVenue())).status).toBe(200);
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
