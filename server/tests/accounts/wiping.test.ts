import { spawnSync } from "node:child_process";
import { readdirSync } from "node:fs";
import { expect, test } from "vitest";
import { seededDice } from "../../src/catalogue/sample/dice";
import { chunked } from "../../src/infrastructure/collections";
import { linkedTo } from "../../src/services/accounts/accounts";
import { startWorld } from "../support";
import { runPulse } from "../support/cli";
import { POSTGRES_URL } from "../support/databases";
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

test.skipIf(POSTGRES_URL)("nor does the spare room of pages that rows moved out of", async () => {
  const world = await startWorld();
  const dice = seededDice(1);
  const emails = Array.from({ length: 3000 }, () => `${dice.roll()}@example.com`);
  const leavers = emails.filter((_, n) => n % 4 === 0);
  await world.db.write(async (tx) => {
    for (const chunk of chunked(emails, 500)) {
      const rows = chunk.map((email) => ({ ...linkedTo(email, 0), user_id: email, created_at: 0 }));
      await tx.insertInto("profiles").values(rows).execute();
    }
    // Rows move when they grow.
    for (let n = 0; n < 6000; n++) {
      const display_name = "x".repeat(dice.roll() * 400);
      await tx
        .updateTable("profiles")
        .set({ display_name })
        .where("mailbox", "=", dice.pick(emails))
        .execute();
    }
    await tx.deleteFrom("profiles").where("mailbox", "in", leavers).execute();
  });
  await (await world.visitor()).delete("/me");
  await runPulse(["recompute"], world.env);
  expect(textsFoundIn(world.env, leavers)).toEqual([]);
});
