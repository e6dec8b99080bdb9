import { randomUUID } from "node:crypto";
import { DUELS_PER_DAY, MAX_CHECK_INS } from "@pulse/domain/rules/limits";
import { MERGE_LIMITS } from "@pulse/domain/rules/merge";
import { DAY, isoTime, MINUTE } from "@pulse/domain/rules/time";
import { expect, test, vi } from "vitest";
import { inChunks } from "../../src/infrastructure/collections";
import { insertRows } from "../../src/infrastructure/database/bulk";
import { IDENTITIES_PER_INSTALL } from "../../src/services/fraud/install-crowds";
import { startWorld, times } from "../support";
import {
  addList,
  EMAIL,
  everyTable,
  outcome,
  profileRow,
  startMailWorld,
  suggest,
} from "./support";

const ROWS = {
  actions: (n) => ({ action_id: `action ${n}`, kind: "vote", answer: "{}" }),
  check_ins: () => {
    const position = { lat: 38, lng: 27, accuracy_m: 5, distance_m: 5 };
    return { id: randomUUID(), venue_key: 1, standing: 2, ...position };
  },
  fraud_flags: (n) => ({ id: randomUUID(), reason: "impossible_speed", occasion: `${n}` }),
  duel_offers: () => ({ id: randomUUID(), left_key: 1, right_key: 2, closed: 1 }),
  duels: (n) => {
    const pair = { winner_key: 1 + (n % 100), loser_key: 101 + (n % 99) };
    return { id: randomUUID(), ...pair, standing: 0, weight: 0.4 };
  },
};

async function twoSides() {
  const kit = await startMailWorld();
  const { world } = kit;
  const venues = await world.addVenues(200);
  const [account, guest] = [await world.linked({ email: EMAIL }), await world.visitor()];
  async function pileUp(person, table, count) {
    const { key } = await profileRow(world, person);
    const rows = Array.from({ length: count }, (_, n) => ({
      ...ROWS[table](n),
      user_key: key,
      created_at: world.clock.now() - DAY - (n * DAY) / DUELS_PER_DAY,
    }));
    for (const chunk of inChunks(rows, 1000))
      await world.db.write((tx) => insertRows(tx, table, chunk));
  }
  async function offerMerge(person = guest) {
    const { merge_token } = (await kit.prove(person)).body;
    return (through = person) => through.post("/auth/merge", { merge_token });
  }
  return { ...kit, venues, account, guest, pileUp, offerMerge };
}

test("a guest with a year of 30 duels a day merges, also when a retry runs beside", async () => {
  const { world, account, guest, pileUp, offerMerge } = await twoSides();
  const count = 365 * DUELS_PER_DAY;
  await pileUp(guest, "duels", count);
  const merge = await offerMerge();
  const elsewhere = (await startWorld({ beside: world })).as(guest.token);
  const answers = await Promise.all([merge(), merge(elsewhere)]);
  expect(answers.map(outcome)).toEqual(["200 ok", "200 ok"]);

  const { profile, duels } = await account.export();
  expect(profile.points).toBe(2 * count);
  expect(duels.filter(({ weight }) => weight === 1)).toHaveLength(count);
  expect(outcome(await account.delete("/me"))).toBe("200 ok");
  expect(await world.rows("duels")).toEqual([]);
});

test.each(["merge", "deletion"])(
  "a %s that fails at its last step changes nothing",
  async (what) => {
    const { world, guest, pileUp, offerMerge } = await twoSides();
    for (const table of Object.keys(ROWS)) await pileUp(guest, table, 1500);
    const request = what === "merge" ? await offerMerge() : () => guest.delete("/me");
    const before = await everyTable(world);
    const { write } = world.db;
    const failing = vi.spyOn(world.db, "write").mockImplementation((work) =>
      write(async (tx) => {
        const result = await work(tx);
        const left = tx.selectFrom("profiles").select("key").where("user_id", "=", guest.id);
        await left.executeTakeFirstOrThrow();
        return result;
      })
    );
    expect(outcome(await request())).toBe("500 internal_error");
    expect(await everyTable(world)).toEqual(before);
    failing.mockRestore();
    expect(outcome(await request())).toBe("200 ok");
  }
);

test("a merge keeps the newest unanswered offers, which can still be answered", async () => {
  const { world, guest, pileUp, offerMerge } = await twoSides();
  const { offers } = (await guest.get("/duels/next", { city: "izmir" })).body;
  await pileUp(guest, "duel_offers", 1500);
  const merged = world.as((await (await offerMerge())()).body.token);
  expect(await world.rows("duel_offers")).toHaveLength(1000);
  const answer = { offer_id: offers[0].id, winner_id: offers[0].left.id };
  expect(outcome(await merged.post("/duels", answer))).toBe("200 ok");
});

test("merging again and again cannot pile up lists", async () => {
  const { world, account, guest, offerMerge } = await twoSides();
  for (const person of [account, guest]) await times(100, (n) => addList(world, person, `${n}`));
  expect(outcome(await (await offerMerge())())).toBe("200 ok");

  const another = await world.visitor();
  const list = await addList(world, another, "One more");
  const merge = await offerMerge(another);
  expect(outcome(await merge())).toBe("422 merge_limit");
  world.clock.advance(MINUTE);
  const updated_at = isoTime(world.clock.now());
  await another.put("/lists", { lists: [{ ...list, deleted: true, updated_at }] });
  expect(outcome(await merge())).toBe("200 ok");
  expect((await account.get("/lists")).body.lists).toHaveLength(MERGE_LIMITS.lists);
});

test("check-ins end at their limit, after the spec's refusals, and all are exported", async () => {
  const { venues, guest, pileUp } = await twoSides();
  await pileUp(guest, "check_ins", MAX_CHECK_INS - 1);
  expect(outcome(await guest.checkIn(venues[0]))).toBe("200 ok");
  expect(outcome(await guest.checkIn(venues[0]))).toBe("422 too_soon");
  expect(outcome(await guest.checkIn(venues[1]))).toBe("422 check_in_limit");
  expect((await guest.export()).checkins).toHaveLength(MAX_CHECK_INS);
});

test("nor can it pile up suggestions", async () => {
  const { world, account, guest, offerMerge } = await twoSides();
  for (const { id, ...person } of [account, guest])
    await times(20, (n) => suggest(person, `${id} ${n}`));
  expect(outcome(await (await offerMerge())())).toBe("200 ok");
  const another = await world.visitor();
  await suggest(another, "One more");
  expect(outcome(await (await offerMerge(another))())).toBe("422 merge_limit");
});

test("an install keeps only its newest identities", async () => {
  const world = await startWorld();
  const profiles = Array.from({ length: IDENTITIES_PER_INSTALL - 1 }, () => {
    return { user_id: randomUUID(), install_id: "phone", is_anonymous: 1, created_at: 0 };
  });
  await world.db.write((tx) => insertRows(tx, "profiles", profiles));
  const released = async () => {
    await world.visitor({ installId: "phone" });
    return (await world.rows("profiles"))
      .filter((row) => row.install_id === null)
      .map(({ key }) => key);
  };
  expect([await released(), await released()]).toEqual([[], [1]]);
});
