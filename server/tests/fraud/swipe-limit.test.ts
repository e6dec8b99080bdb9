import { DAY, HOUR, isoTime } from "@pulse/domain/rules/time";
import { expect, test } from "vitest";
import { startWorld, times } from "../support";

async function withVenues(count) {
  const world = await startWorld();
  const [me, venues] = [await world.visitor(), await world.addVenues(count)];
  const swipe = (swipes, more) => times(swipes, () => me.vote(venues.pop(), "like", more));
  return { world, me, venues, swipe };
}

test("swipe 300 counts; later ones are accepted at weight 0 for good, with one flag", async () => {
  const { world, me, swipe } = await withVenues(304);
  await swipe(299);
  expect((await swipe(1))[0].body.vote.weight).toBe(0.4);
  expect((await me.export()).flags).toEqual([]);
  for (const { status, body } of await swipe(3)) {
    expect([status, body.vote.weight, body.profile.points]).toEqual([200, 0, 300]);
  }

  world.clock.advance(DAY);
  await world.recompute();
  const { votes, flags } = await me.export();
  expect(flags).toMatchObject([{ reason: "swipe_limit", resolved: false }]);
  expect(votes.filter(({ weight }) => weight === 0)).toHaveLength(3);
  expect(votes.filter(({ weight }) => weight === 0.28)).toHaveLength(300);
});

test("exactly 300 count when 340 reach two servers at once", async () => {
  const { world, me, venues } = await withVenues(340);
  const elsewhere = (await startWorld({ beside: world })).as(me.token);
  await times(340, (n) => (n % 2 ? me : elsewhere).vote(venues[n]));
  const { votes, flags, profile } = await me.export();
  expect(votes.filter(({ weight }) => weight > 0)).toHaveLength(300);
  expect([votes.length, flags.length, profile.points]).toEqual([340, 1, 300]);
});

test("the day ends at midnight in Istanbul, and undo gives no swipe back", async () => {
  const { world, me, swipe } = await withVenues(302);
  const [{ body }] = await swipe(300);
  await me.delete(`/votes/${body.vote.venue_id}`);
  world.clock.advance(12 * HOUR - 1);
  expect((await swipe(1))[0].body.vote.weight).toBe(0);
  world.clock.advance(1);
  expect((await swipe(1))[0].body.vote.weight).toBe(0.28);
});

test.each([
  { daysAgo: [3, 2, 1], flags: 0 },
  { daysAgo: [8, 7, 0], flags: 0 },
  { daysAgo: [9, 8, 0], flags: 1 },
])("150 swipes each from $daysAgo days ago raise $flags flags", async ({ daysAgo, flags }) => {
  const { world, me, swipe } = await withVenues(450);
  world.clock.advance(10 * DAY);
  for (const days of daysAgo)
    await swipe(150, { acted_at: isoTime(world.clock.now() - days * DAY) });
  expect((await me.export()).flags).toHaveLength(flags);
});

test("a late-arriving older vote uses none of the day's swipes", async () => {
  const world = await startWorld();
  const [me, venue] = [await world.visitor(), await world.addVenue()];
  const acted_at = isoTime(world.clock.now());
  world.clock.advance(1);
  await me.vote(venue, "like");
  await me.vote(venue, "skip", { acted_at });
  expect(await world.rows("allowances")).toMatchObject([{ swipes: 1 }]);
});
