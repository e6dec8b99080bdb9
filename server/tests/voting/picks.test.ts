import { randomUUID } from "node:crypto";
import { calendarDay, DAY, isoTime, MINUTE } from "@pulse/domain/rules/time";
import { expect, test } from "vitest";
import { duel } from "../accounts/support";
import { startWorld } from "../support";

const picksOf = async (person, query) => (await person.get("/picks", query)).body.picks;

test("picks are the listed likes, also under a save: duel winners first, then the latest", async () => {
  const world = await startWorld();
  const me = await world.visitor();
  const [first, second] = await world.addVenues(2);
  const [offer] = (await me.get("/duels/next", { city: "izmir" })).body.offers;
  await me.post("/duels", { offer_id: offer.id, winner_id: first.id });
  const [onlySaved, skipped, hidden] = await world.addVenues(3);
  const elsewhere = await world.addVenue({ city: "ankara" });
  for (const venue of [first, second, elsewhere, skipped, hidden]) {
    world.clock.advance(MINUTE);
    await me.vote(venue);
  }
  for (const venue of [second, onlySaved]) await me.vote(venue, "save");
  await me.vote(skipped, "skip");
  await world.changeVenue(hidden, { status: "hidden" });

  expect((await picksOf(me)).map(({ venue, duels_won }) => [venue.id, duels_won])).toEqual([
    [first.id, 1],
    [elsewhere.id, 0],
    [second.id, 0],
  ]);
  expect(await picksOf(me, { city: "ankara" })).toMatchObject([{ venue: { id: elsewhere.id } }]);
  expect(await picksOf(await world.visitor())).toEqual([]);
});

test("a withdrawn vote keeps its points, and a repeat or a late one spares the next vote", async () => {
  const world = await startWorld();
  const [me, venue] = [await world.visitor(), await world.addVenue()];
  const withdrawal = { action_id: randomUUID(), acted_at: isoTime(world.clock.now()) };
  await me.vote(venue);
  const { body } = await me.delete(`/picks/${venue.id}`, withdrawal);
  expect([body.profile.points, (await me.export()).votes]).toEqual([1, []]);

  world.clock.advance(MINUTE);
  expect((await me.vote(venue)).body.profile.points).toBe(1);
  await me.delete(`/picks/${venue.id}`, withdrawal);
  await me.delete(`/picks/${venue.id}`, { ...withdrawal, action_id: randomUUID() });
  expect(await picksOf(me)).toHaveLength(1);
  expect((await me.delete(`/picks/${randomUUID()}`)).body.reason).toBe("unknown_venue");
});

test("my votes come with the day's used allowance, which Undo does not give back", async () => {
  const world = await startWorld();
  const [me, [venue]] = [await world.visitor(), await world.addVenues(2)];
  const today = async () => (await me.get("/votes")).body.today;
  await duel(me);
  await me.vote(venue);
  await me.delete(`/votes/${venue.id}`);
  expect(await today()).toEqual({ day: calendarDay(world.clock.now()), swipes: 1, duels: 1 });
  world.clock.advance(DAY);
  expect(await today()).toMatchObject({ swipes: 0, duels: 0 });
});
