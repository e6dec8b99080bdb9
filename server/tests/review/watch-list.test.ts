import { DAY, HOUR } from "@pulse/domain/rules/time";
import { expect, test } from "vitest";
import { FARM, winDuels } from "../fraud/support";
import { startWorld, times } from "../support";
import { items, scoreOf } from "./support";

// A new reviewer each time, since these tests outlast a sign-in.
const watchList = async (world) => items(await world.reviewer(), "/review/watch-list");
const named = ({ identities }) => identities.map(({ user_id }) => user_id).sort();

const check = async (world, { venue, reason }) =>
  (await world.reviewer()).post(`/review/watch-list/${venue.id}/check`, { reason });
const block = async (world, entry) =>
  (await world.reviewer()).post("/review/blocks", { user_ids: named(entry) });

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

  await block(world, entry);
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

test.each([
  ["blocked", block],
  ["checked", check],
])("one identity behind over half of a ranked score is named until %s", async (_, dismiss) => {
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
  expect(entries.map(named)).toEqual([[regular.id]]);
  expect(entries[0]).toMatchObject({
    reason: "dominant_identity",
    venue: { id: venue.id },
    dominance: { view: "trend" },
    stake: { rank_with: 1, rank_without: null },
  });

  await dismiss(world, entries[0]);
  expect(await watchList(world)).toEqual([]);
});

/** A list in which the given numbers of long-standing accounts like each venue. */
async function rankedList(likes) {
  const world = await startWorld();
  const venues = await world.addVenues(likes.length);
  const people = await times(likes[0], () => world.linked({ created_at: 0 }));
  for (const [index, venue] of venues.entries()) {
    await Promise.all(people.slice(0, likes[index]).map((person) => person.vote(venue)));
  }
  await world.recompute();
  world.clock.advance(1);
  return { world, venues };
}

test("skips are listed once they could cost a rank, held ones too, before and after a recompute", async () => {
  const { world, venues } = await rankedList([9, 6]);
  const skip = async () => (await world.visitor({ from: FARM })).vote(venues[0], "skip");
  await times(24, skip);
  expect(await watchList(world)).toEqual([]);

  await times(2, skip);
  const entry = {
    reason: "skip_burst",
    venue: { id: venues[0].id },
    signals: { like: 0, skip: 26, duel_win: 0, checkin: 0 },
    stake: { view: "all_time", rank_with: 2, rank_without: 1 },
  };
  expect(await watchList(world)).toMatchObject([entry]);
  await world.recompute();
  expect(await watchList(world)).toMatchObject([entry]);
});

test("guests who skip a venue and then win its duels are one entry, for the venue", async () => {
  const { world, venues } = await rankedList([6, 5]);
  await times(6, async () => {
    const guest = await world.visitor();
    await guest.vote(venues[1], "skip");
    await winDuels(guest, venues[1]);
  });
  expect(await watchList(world)).toMatchObject([
    {
      reason: "burst",
      venue: { id: venues[1].id },
      signals: { skip: 6, duel_win: 6 },
      stake: { rank_with: 1, rank_without: 2 },
    },
  ]);
});

test("a burst is listed only once it could reach the Top 10", async () => {
  const { world, venues } = await rankedList([...Array(10).fill(6), 2]);
  await times(9, () => like(world, venues[10]));
  expect(await watchList(world)).toEqual([]);
  await times(2, () => like(world, venues[10]));
  expect(await watchList(world)).toMatchObject([{ stake: { rank_with: 1, rank_without: null } }]);
});

test("a checked entry stays away, and comes back for other identities only", async () => {
  const world = await startWorld();
  const venue = await world.addVenue();
  await times(5, () => like(world, venue));
  const [entry] = await watchList(world);
  for (let repeat = 0; repeat < 2; repeat++) expect((await check(world, entry)).status).toBe(200);
  expect(await watchList(world)).toEqual([]);
  expect(await world.rows("activity_log")).toMatchObject([{ action: "check_watched" }]);

  const later = await times(5, () => like(world, venue));
  expect((await watchList(world)).map(named)).toEqual([later.sort()]);
});
