import { calendarDay, DAY, MINUTE } from "@pulse/domain/rules/time";
import { expect, test, vi } from "vitest";
import { insertRows } from "../../src/infrastructure/database/bulk";
import { prune } from "../../src/jobs/prune";
import { recomputeWhenDue } from "../../src/jobs/schedule";
import { runUpkeep } from "../../src/jobs/upkeep";
import { askForRecompute } from "../../src/services/ranking/recompute";
import { EMAIL, everyTable, startMailWorld } from "../accounts/support";
import { startWorld } from "../support";

test("action ids and dealt cards are pruned after 30 days, offers after 37, passes after 90, votes never", async () => {
  const world = await startWorld();
  const [me, venues] = [await world.visitor(), await world.addVenues(2)];
  await Promise.all(["/venues", "/duels/next"].map((path) => me.get(path, { city: "izmir" })));
  await me.vote(venues[0]);
  await me.put("/passes", { venue_ids: [venues[1].id] });
  const countsAfter = async (ms) => {
    world.clock.advance(ms);
    await world.recompute();
    const tables = ["actions", "deals", "recent_cards", "duel_offers", "passes", "votes"];
    return Promise.all(tables.map(async (table) => (await world.rows(table)).length));
  };
  expect(await countsAfter(30 * DAY)).toEqual([1, 2, 1, 1, 1, 1]);
  expect(await countsAfter(1)).toEqual([0, 0, 0, 1, 1, 1]);
  expect(await countsAfter(7 * DAY)).toEqual([0, 0, 0, 0, 1, 1]);
  expect(await countsAfter(53 * DAY - 1)).toEqual([0, 0, 0, 0, 1, 1]);
  expect(await countsAfter(1)).toEqual([0, 0, 0, 0, 0, 1]);
});

test("rows that expire at one moment are still pruned a piece at a time", async () => {
  const world = await startWorld();
  await world.addVenue();
  const today = calendarDay(world.clock.now());
  const crowds = Array.from({ length: 2501 }, (_, n) => {
    return { day: n === 0 ? today : today - 1, address_hash: `${n}`, venue_key: 1, identities: 1 };
  });
  await world.db.write((tx) => insertRows(tx, "pass_crowds", crowds));
  const write = vi.spyOn(world.db, "write");
  await prune(world.db, world.clock.now());
  expect(write).toHaveBeenCalledTimes(3);
  expect(await world.rows("pass_crowds")).toEqual([crowds[0]]);
});

test("a recompute reweighs more of one user's votes than fit a transaction", async () => {
  const world = await startWorld();
  const [me, venues] = [await world.visitor(), await world.addVenues(2100)];
  const stale = { user_key: 1, kind: "like", standing: 1, dealt: 0, weight: 9, points: 1 };
  const votes = venues.map(({ id }, n) => ({
    ...stale,
    id,
    venue_key: n + 1,
    created_at: 0,
    acted_at: 0,
  }));
  await world.db.write((tx) => insertRows(tx, "votes", votes));
  await world.recompute();
  expect(new Set((await me.export()).votes.map(({ weight }) => weight))).toEqual(new Set([0.4]));
});

function steppedSchedule(world, run = (last) => runUpkeep(world.ctx, last)) {
  const ifDue = recomputeWhenDue(world.ctx, run);
  let elapsed = 0;
  return async (ms) => {
    await ifDue((elapsed += ms));
    return (await world.rows("meta"))[0].generation;
  };
}

test("the schedule runs at start, every 15 minutes, and soon after it is asked", async () => {
  const world = await startWorld();
  const generationAfter = steppedSchedule(world);
  expect(await generationAfter(0)).toBe(1);
  expect(await generationAfter(15 * MINUTE - 1)).toBe(1);
  expect(await generationAfter(1)).toBe(2);
  await world.db.write(askForRecompute);
  expect(await generationAfter(0)).toBe(3);
  expect(await generationAfter(0)).toBe(3);
});

test("a run by another server restarts the quarter of an hour", async () => {
  const world = await startWorld();
  const generationAfter = steppedSchedule(world);
  await generationAfter(0);
  await world.recompute();
  await generationAfter(10 * MINUTE);
  expect(await generationAfter(14 * MINUTE)).toBe(2);
  expect(await runUpkeep(world.ctx, 1)).toBe("skipped");
});

test("a failed run is tried again", async () => {
  const world = await startWorld();
  let runs = 0;
  const generationAfter = steppedSchedule(world, async (last) => {
    if (++runs === 1) throw new Error("out of memory");
    await runUpkeep(world.ctx, last);
  });
  await expect(generationAfter(0)).rejects.toThrow("out of memory");
  expect(await generationAfter(0)).toBe(1);
});

test("nothing else is pruned while it still counts, or kept once it does not", async () => {
  const { world, ask, prove } = await startMailWorld();
  await world.linked({ email: EMAIL });
  const me = await world.visitor({ from: "203.0.113.7" });
  await me.vote(await world.addVenue());
  await prove(me);
  await ask();
  const start = world.clock.now();
  const keptAt = async (age) => {
    world.clock.set(start + age);
    await world.recompute();
    const tables = await everyTable(world);
    const brief = ["email_codes", "merge_tokens", "rate_hits", "address_marks", "allowances"];
    return brief.filter((name) => tables[name].length > 0).join(" ");
  };
  expect(await keptAt(10 * MINUTE)).toBe(
    "email_codes merge_tokens rate_hits address_marks allowances"
  );
  expect(await keptAt(10 * MINUTE + 1)).toBe("rate_hits address_marks allowances");
  expect(await keptAt(DAY)).toBe("address_marks allowances");
  expect(await keptAt(DAY + 1)).toBe("allowances");
  expect(await keptAt(30 * DAY)).toBe("allowances");
  expect(await keptAt(31 * DAY)).toBe("");
});
