import { DAY } from "@pulse/domain/rules/time";
import { expect, test } from "vitest";
import { startMailWorld } from "../accounts/support";
import { startWorld, times } from "../support";

// Requests are injected into the server, so these documentation addresses never meet a network.
const FARM = "203.0.113.7";

async function crowded(from = FARM, env = {}) {
  const world = await startWorld({ env });
  const venue = await world.addVenue();
  const like = async (address = from, headers = {}) => {
    const vote = { venue_id: venue.id, kind: "like" };
    const person = await world.visitor();
    return (await person.put("/votes", vote, { from: address, headers })).body.vote.weight;
  };
  return { world, venue, like };
}

test("20 visitors from one address count at a venue, and the next is held with no flag", async () => {
  const { world, venue, like } = await crowded();
  expect(await times(20, () => like())).toEqual(Array(20).fill(0.4));
  const late = await world.visitor({ from: FARM });
  expect((await late.vote(venue, "save")).body.vote.weight).toBe(0);
  await late.checkIn(venue);
  await world.recompute();
  expect((await world.top10()).entries).toMatchObject([{ score: 8, distinct_voters: 20 }]);
  expect((await late.export()).flags).toEqual([]);

  expect((await late.vote(await world.addVenue())).body.vote.weight).toBe(0.4);
  expect((await late.vote(venue, "skip")).body.vote.weight).toBe(0.4);
  expect(await like("203.0.113.8")).toBe(0.4);
  const linked = world.as((await world.linked()).token, { from: FARM });
  expect((await linked.vote(venue)).body.vote.weight).toBe(1);
});

test("exactly 20 count when 30 reach two servers at once", async () => {
  const { world, venue } = await crowded();
  const other = await startWorld({ beside: world });
  const people = await times(30, (n) => (n % 2 ? world : other).visitor({ from: FARM }));
  const answers = await Promise.all(people.map((person) => person.vote(venue)));
  expect(answers.filter(({ body }) => body.vote.weight > 0)).toHaveLength(20);
});

test("the crowd is remembered for 24 hours, only as a hash, and a hold outlasts it", async () => {
  const { world, venue, like } = await crowded();
  await times(20, () => like());
  const held = await world.visitor({ from: FARM });
  await held.vote(venue);
  const stored = [await world.rows("address_marks"), await world.rows("rate_hits"), world.logs];
  expect(JSON.stringify(stored)).not.toContain(FARM);
  world.clock.advance(DAY);
  expect(await like()).toBe(0);
  world.clock.advance(1);
  expect(await like()).toBe(0.4);
  expect((await held.vote(venue, "save")).body.vote.weight).toBe(0);
  world.clock.advance(DAY + 1);
  await world.recompute();
  expect(await world.rows("address_marks")).toEqual([]);
});

test.each([
  ["2001:db8:1:2::1", "2001:db8:1:2:ffff::9", 0],
  ["2001:db8:1:2::1", "2001:db8:1:3::1", 0.4],
  [FARM, `::ffff:${FARM}`, 0],
  ["127.0.0.1", "127.0.0.1", 0.4],
  ["192.168.1.5", "192.168.1.5", 0.4],
])("after 20 from %s, one from %s weighs %d", async (first, next, weight) => {
  const { like } = await crowded(first);
  await times(20, () => like());
  expect(await like(next)).toBe(weight);
});

test("a forged proxy header escapes nothing, with or without a proxy in front", async () => {
  const direct = await crowded();
  const forged = await times(21, (n) =>
    direct.like(FARM, { "x-forwarded-for": `198.51.100.${n}` })
  );
  expect(forged.filter((weight) => weight === 0)).toHaveLength(1);

  const proxied = await crowded("127.0.0.1", { TRUST_PROXY: "1" });
  const through = (chain) => proxied.like("127.0.0.1", { "x-forwarded-for": chain });
  const weights = await times(21, (n) => through(`198.51.100.${n}, ${FARM}`));
  expect(weights.filter((weight) => weight === 0)).toHaveLength(1);
  expect(await through("198.51.100.99")).toBe(0.4);
});

test("linked users are no part of a crowd", async () => {
  const { world, venue, like } = await crowded();
  await times(20, async () => world.as((await world.linked()).token, { from: FARM }).vote(venue));
  expect(await like()).toBe(0.4);
});

test("a held check-in doubles a vote only once its user has linked an address", async () => {
  const { world, prove } = await startMailWorld();
  const venue = await world.addVenue();
  await times(20, async () => (await world.visitor({ from: FARM })).vote(venue));
  const held = await world.visitor({ from: FARM });
  await held.checkIn(venue);
  expect((await held.vote(venue, "skip")).body.vote.weight).toBe(0.4);
  await prove(held);
  expect((await held.vote(venue, "skip")).body.vote.weight).toBe(2);
});
