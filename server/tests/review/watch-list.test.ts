import { HOUR } from "@pulse/domain/rules/time";
import { expect, test } from "vitest";
import { FARM, winDuels } from "../fraud/support";
import { startWorld, times } from "../support";
import { items, scoreOf, voteAsGuest } from "./support";

// A new reviewer each time, since these tests outlast a sign-in.
async function watchList(world) {
  await world.recompute();
  return items(await world.reviewer(), "/review/watch-list");
}
const named = ({ identities }) => identities.map(({ user_id }) => user_id).sort();
const idsOf = (people) => people.map(({ id }) => id).sort();

const check = async (world, entry) =>
  (await world.reviewer()).post(`/review/watch-list/${entry.venue.id}/check`, {
    reason: entry.reason,
    user_ids: named(entry),
  });
const block = async (world, entry) =>
  (await world.reviewer()).post("/review/blocks", { user_ids: named(entry) });

const dealAll = (person) => person.get("/venues", { city: "izmir", limit: 100 });

/** Cafés that the given numbers of long-standing accounts, who vote widely, like when dealt. */
async function honestList(likes) {
  const world = await startWorld();
  const venues = await world.addVenues(likes.length);
  const elsewhere = await world.addVenues(4, { category: "pide" });
  const people = await times(likes[0], async (n) => {
    const person = await world.linked({ created_at: 0 });
    await dealAll(person);
    const liked = [...elsewhere, ...venues.filter((_, index) => n < likes[index])];
    await Promise.all(liked.map((venue) => person.vote(venue)));
    return person;
  });
  return { world, venues, elsewhere, people };
}

test("a score that the deck does not bear out is listed, whatever else its backers like", async () => {
  const { world, venues, elsewhere, people } = await honestList([6, 1]);
  const bought = venues[1];
  await people[1].vote(bought, "skip");
  await people[2].put("/passes", { venue_ids: [bought.id] });
  expect(await watchList(world)).toEqual([]);

  const fakes = await world.addVotes(bought, 5);
  for (const venue of elsewhere) await Promise.all(fakes.map((fake) => fake.vote(venue)));
  world.clock.advance(1);
  const pager = await world.visitor();
  await dealAll(pager);
  await pager.vote(bought, "save");
  await pager.checkIn(bought);

  const [entry, ...rest] = await watchList(world);
  expect(entry).toMatchObject({
    reason: "unconfirmed_score",
    venue: { id: bought.id },
    score: 7.7,
    points: 7,
    deck: { dealt: 3, liked: 1, left_out: 1 },
    stake: { view: "all_time", rank_with: 1, rank_without: null },
  });
  expect(entry.identities[0]).toMatchObject({
    user_id: pager.id,
    gave: { points: 2, vote: "save", was_dealt: true, checkins: 1 },
  });
  expect([named(entry), rest]).toEqual([idsOf([...fakes, pager]), []]);
  expect(await scoreOf(world, bought)).toBe(7.7);

  await block(world, entry);
  expect(await watchList(world)).toEqual([]);
  expect((await world.top10()).entries).toMatchObject([{ venue: { id: venues[0].id } }]);
});

test("a like on a row of Places you know confirms nothing", async () => {
  const world = await startWorld();
  const venues = await world.addVenues(5);
  await times(5, async () => {
    const person = await world.linked();
    await person.get("/venues", { city: "izmir", order: "known" });
    await Promise.all(venues.map((venue) => person.vote(venue)));
  });
  expect(await watchList(world)).toHaveLength(5);
});

test.each([
  ["blocked", block],
  ["checked", check],
])("one identity behind over half of a ranked score is named until %s", async (_, dismiss) => {
  const { world, venues, people } = await honestList([5]);
  const visit = () => (world.clock.advance(12 * HOUR), people[0].checkIn(venues[0]));
  await visit();
  await visit();
  expect(await watchList(world)).toEqual([]);

  await visit();
  const entries = await watchList(world);
  expect(entries).toMatchObject([
    {
      reason: "dominant_identity",
      venue: { id: venues[0].id },
      score: 12,
      identities: [{ user_id: people[0].id, gave: { points: 8, checkins: 3 } }],
      stake: { rank_with: 1, rank_without: null },
    },
  ]);

  await dismiss(world, entries[0]);
  expect(await watchList(world)).toEqual([]);
});

test("skips are listed once they could cost a rank, held ones too", async () => {
  const { world, venues } = await honestList([9, 6]);
  const skip = () => voteAsGuest(world, venues[0], { kind: "skip", from: FARM });
  await times(24, skip);
  expect(await watchList(world)).toEqual([]);

  await times(2, skip);
  const entries = await watchList(world);
  expect(entries).toMatchObject([
    {
      reason: "skip_burst",
      venue: { id: venues[0].id },
      identity_count: 26,
      stake: { view: "all_time", rank_with: 2, rank_without: 1 },
    },
  ]);
  expect(entries[0].identities.filter(({ gave }) => gave.is_held)).toHaveLength(6);
});

test("a rival that was sunk out of the ranking is listed", async () => {
  const { world, venues } = await honestList([5]);
  await world.addVotes(venues[0], 17, "skip");
  expect(await watchList(world)).toMatchObject([
    { reason: "skip_burst", stake: { rank_with: null, rank_without: 1 } },
  ]);
});

test("guests who skip a venue and then win its duels are its backers", async () => {
  const world = await startWorld();
  const [venue] = await world.addVenues(2);
  await times(7, async () => winDuels(await voteAsGuest(world, venue, { kind: "skip" }), venue));
  const [entry, ...rest] = await watchList(world);
  expect([entry.reason, entry.identity_count, rest]).toEqual(["unconfirmed_score", 7, []]);
  expect(entry.identities[0].gave).toMatchObject({ points: 0.2, vote: "skip", duel_wins: 1 });
});

test("a score is listed only once it is in the Top 10", async () => {
  const { world, venues } = await honestList([...Array(10).fill(5), 0]);
  await times(12, () => voteAsGuest(world, venues[10]));
  expect(await watchList(world)).toEqual([]);
  await voteAsGuest(world, venues[10]);
  expect(await watchList(world)).toMatchObject([{ stake: { rank_with: 1, rank_without: null } }]);
});

test("a check covers the identities that the page showed, and no later ones", async () => {
  const world = await startWorld();
  const venue = await world.addVenue();
  await times(5, () => voteAsGuest(world, venue));
  const [entry] = await watchList(world);
  const later = await times(4, () => voteAsGuest(world, venue));
  for (let repeat = 0; repeat < 2; repeat++) expect((await check(world, entry)).status).toBe(200);
  expect(await world.rows("activity_log")).toMatchObject([{ action: "check_watched" }]);

  const entries = await watchList(world);
  expect(entries.map(named)).toEqual([idsOf(later)]);
  await check(world, entries[0]);
  expect(await watchList(world)).toEqual([]);
});
