import { DAY, HOUR } from "@pulse/domain/rules/time";
import { expect, test } from "vitest";
import { startWorld, times } from "../support";
import { items, scoreOf } from "./support";

// A new reviewer each time, since these tests outlast a sign-in.
const watchList = async (world) => items(await world.reviewer(), "/review/watch-list");
const named = ({ identities }) => identities.map(({ user_id }) => user_id).sort();

async function like(world, venue, before = async () => {}) {
  const person = await world.visitor();
  await before(person);
  await person.vote(venue);
  return person.id;
}

test("a burst is named, changes no score, and leaves the list when blocked", async () => {
  const world = await startWorld();
  const [venue, other] = await world.addVenues(2);
  const burst = await times(4, () => like(world, venue));
  await like(world, venue, (person) => person.vote(other));
  await like(world, venue, (person) => person.get("/venues", { city: "izmir" }));
  expect(await watchList(world)).toEqual([]);

  burst.push(await like(world, venue, (person) => person.vote(other, "skip")));
  const [entry, ...rest] = await watchList(world);
  expect(entry).toMatchObject({ reason: "burst", venue: { id: venue.id }, identity_count: 5 });
  expect([named(entry), rest]).toEqual([burst.sort(), []]);
  expect(await scoreOf(world, venue)).toBe(2.8);

  await (await world.reviewer()).post("/review/blocks", { user_ids: burst });
  expect(await watchList(world)).toEqual([]);
});

test.each([
  [DAY, 1],
  [DAY + 1, 0],
])("a fifth identity made %i ms after the first gives %i entries", async (delay, entries) => {
  const world = await startWorld();
  const venue = await world.addVenue();
  await times(4, () => like(world, venue));
  world.clock.advance(delay);
  await like(world, venue);
  expect(await watchList(world)).toHaveLength(entries);
});

test("a burst is listed for 14 days", async () => {
  const world = await startWorld();
  const venue = await world.addVenue();
  await times(5, () => like(world, venue));
  world.clock.advance(14 * DAY);
  expect(await watchList(world)).toHaveLength(1);
  world.clock.advance(1);
  expect(await watchList(world)).toEqual([]);
});

test("one identity is named once it is behind over half of a ranked score", async () => {
  const world = await startWorld();
  const [venue, unranked] = await world.addVenues(2);
  const [regular, ...others] = await times(5, () => world.linked({ created_at: 0 }));
  for (const person of [regular, ...others]) await person.vote(venue);
  await regular.checkIn(venue);
  await regular.vote(unranked);
  expect(await scoreOf(world, venue)).toBe(8);
  expect(await watchList(world)).toEqual([]);

  world.clock.advance(12 * HOUR);
  await regular.checkIn(venue);
  await world.recompute();
  const entries = await watchList(world);
  expect(entries.map(named)).toEqual([[regular.id], [regular.id]]);
  expect(entries).toMatchObject([
    { reason: "dominant_identity", venue: { id: venue.id }, dominance: { view: "trend" } },
    { dominance: { view: "all_time", score: 10, points: 6 } },
  ]);

  await (await world.reviewer()).post("/review/blocks", { user_ids: [regular.id] });
  expect(await watchList(world)).toEqual([]);
});
