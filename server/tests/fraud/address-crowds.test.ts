import { DAY } from "@pulse/domain/rules/time";
import { expect, test } from "vitest";
import { EMAIL, startMailWorld } from "../accounts/support";
import { items, scoreOf } from "../review/support";
import { startWorld, times } from "../support";
import { FARM, winDuels } from "./support";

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
  expect((await world.as(late.token).vote(venue, "skip")).body.vote.weight).toBe(0);
  expect(await like("203.0.113.8")).toBe(0.4);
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

test("accounts linked for seven days are never held, and are no part of a crowd", async () => {
  const { world, venue, like } = await crowded();
  const email_linked_at = world.clock.now() - 7 * DAY;
  const vote = async () =>
    world.as((await world.linked({ email_linked_at })).token, { from: FARM }).vote(venue);
  await times(20, vote);
  expect(await times(20, () => like())).toEqual(Array(20).fill(0.4));
  expect((await vote()).body.vote.weight).toBe(1);
});

test("of 40 new mailboxes 20 count, and the rest once they are a week old", async () => {
  const { world, venue } = await crowded();
  await times(40, async () => world.as((await world.linked()).token, { from: FARM }).vote(venue));
  world.clock.advance(7 * DAY - 1);
  expect(await scoreOf(world, venue)).toBe(20);
  world.clock.advance(1);
  expect(await scoreOf(world, venue)).toBe(40);
});

test("a hold follows its guest through linking, and through a merge into a new account", async () => {
  const { world, prove, merge } = await startMailWorld();
  const venue = await world.addVenue();
  await times(20, async () => (await world.visitor({ from: FARM })).vote(venue));
  const [linking, merging] = await times(2, () => world.visitor({ from: FARM }));
  for (const guest of [linking, merging]) await guest.vote(venue);
  await prove(linking, "other@example.com");
  await world.linked({ email: EMAIL });
  await merge(merging);
  expect(await scoreOf(world, venue)).toBe(8);
  world.clock.advance(7 * DAY);
  expect(await scoreOf(world, venue)).toBe(10);
});

test("whoever stays active keeps one of the 20 places", async () => {
  const { world, venue, like } = await crowded();
  const first = await times(20, () => world.visitor({ from: FARM }));
  for (const kind of ["skip", "like"]) {
    await Promise.all(first.map((person) => person.vote(venue, kind)));
    world.clock.advance(0.75 * DAY);
  }
  expect(await like()).toBe(0);
});

test.each(["like", "skip", "no vote"])(
  "of 100 guests who give a venue %s and then win its duel, 20 count at either venue",
  async (kind) => {
    const { world, venue } = await crowded();
    const rival = await world.addVenue();
    const weights = [];
    for (let n = 0; n < 100; n++) {
      const guest = await world.visitor({ from: FARM });
      if (kind !== "no vote") await guest.vote(venue, kind);
      // After a held vote, the duel is held from any address.
      await winDuels(kind === "no vote" ? guest : world.as(guest.token), venue);
      weights.push((await guest.export()).duels[0].weight);
    }
    expect(weights).toEqual([...Array(20).fill(0.4), ...Array(80).fill(0)]);
    expect(await scoreOf(world, venue)).toBe({ like: 14.4, skip: 4, "no vote": 6.4 }[kind]);
    expect(await scoreOf(world, rival)).toBe(-3.2);
  }
);

test("of 260 guests who skip the leader 20 count, and reviewers see the other 240", async () => {
  const { world, venue } = await crowded();
  await world.addVotes(venue, 6);
  await times(260, async () => (await world.visitor({ from: FARM })).vote(venue, "skip"));
  expect(await scoreOf(world, venue)).toBe(3.6);
  expect(await items(await world.reviewer(), "/review/holds")).toMatchObject([
    { venue: { id: venue.id }, identity_count: 240 },
  ]);
});
