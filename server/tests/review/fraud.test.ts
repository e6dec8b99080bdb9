import { randomUUID } from "node:crypto";
import { DAY, HOUR } from "@pulse/domain/rules/time";
import { expect, test } from "vitest";
import { times } from "../support";
import { flag, items, refusal, scoreOf, startReview } from "./support";

test("an upheld flag goes on costing trust, and a dismissed one gives it back to past votes", async () => {
  const { world, reviewer } = await startReview();
  const venue = await world.addVenue();
  const [person] = await world.addVotes(venue, 1);
  const [first, second] = [await flag(world, person), await flag(world, person)];
  expect(await items(reviewer, "/review/flags")).toHaveLength(2);

  await reviewer.post(`/review/flags/${first.id}/uphold`);
  expect(await scoreOf(world, venue)).toBe(0.4);
  await reviewer.post(`/review/flags/${second.id}/dismiss`);
  expect(await scoreOf(world, venue)).toBe(0.7);

  expect(await items(reviewer, "/review/flags")).toEqual([]);
  expect(await items(reviewer, "/review/flags", { status: "upheld" })).toMatchObject([
    { id: first.id, reason: "swipe_limit", identity: { user_id: person.id, trust: 0.7 } },
  ]);
  const unknown = await reviewer.post(`/review/flags/${randomUUID()}/uphold`);
  expect(refusal(unknown)).toEqual([404, "not_found"]);
});

test("a block outlasts a dismissal, and lifting it leaves the flags that stand", async () => {
  const { world, reviewer } = await startReview();
  const venue = await world.addVenue();
  const [person, accomplice] = await world.addVotes(venue, 2);
  const [dismissed] = [await flag(world, person), await flag(world, person)];

  await reviewer.post("/review/blocks", { user_ids: [person.id, accomplice.id, randomUUID()] });
  await reviewer.post(`/review/flags/${dismissed.id}/dismiss`);
  expect(await scoreOf(world, venue)).toBe(0);

  await reviewer.delete(`/review/blocks/${person.id}`);
  expect(await scoreOf(world, venue)).toBe(0.7);
  expect(await items(reviewer, "/review/blocks")).toMatchObject([{ user_id: accomplice.id }]);
  expect((await reviewer.post("/review/blocks", { user_ids: [randomUUID()] })).status).toBe(404);
});

test("identities blocked at once are one row and one entry of the log, and are lifted as one", async () => {
  const { world, reviewer } = await startReview();
  const venue = await world.addVenue();
  const [earlier, ...user_ids] = (await world.addVotes(venue, 23)).map(({ id }) => id);
  await reviewer.post("/review/blocks", { user_ids: [earlier] });
  for (let repeat = 0; repeat < 2; repeat++) {
    world.clock.advance(1);
    await reviewer.post("/review/blocks", { user_ids: [earlier, ...user_ids] });
  }
  const groups = await items(reviewer, "/review/block-groups");
  expect(groups.map(({ identity_count }) => identity_count)).toEqual([22, 1]);

  await reviewer.post("/review/blocks/lift", {
    user_ids: groups[0].identities.map(({ user_id }) => user_id),
  });
  expect(await scoreOf(world, venue)).toBe(22);
  expect(await items(reviewer, "/review/activity")).toMatchObject([
    { action: "lift_blocks", user_id: null, user_ids: user_ids.sort() },
    { action: "block", user_id: null, user_ids },
    { action: "block", user_id: earlier, user_ids: [earlier] },
  ]);
});

/** Twenty identities of one network have liked each venue, so that the next ones are held. */
async function startCrowded(venueCount) {
  const { world, reviewer } = await startReview();
  const venues = await world.addVenues(venueCount);
  const neighbour = () => world.visitor({ from: "203.0.113.9" });
  await times(20, async () => {
    const person = await neighbour();
    for (const venue of venues) await person.vote(venue);
  });
  return { world, reviewer, venues, neighbour };
}

test("releasing a venue counts its held votes and check-ins, and no other venue's", async () => {
  const { world, reviewer, venues, neighbour } = await startCrowded(2);
  const [released, other] = venues;
  const [voter, guest] = [await neighbour(), await neighbour()];
  for (const venue of venues) await voter.vote(venue);
  await guest.checkIn(released);
  expect(await items(reviewer, "/review/holds")).toMatchObject([
    {
      venue: { id: released.id },
      identity_count: 2,
      identities: [{ user_id: voter.id }, { user_id: guest.id }],
    },
    { venue: { id: other.id }, identity_count: 1 },
  ]);

  await reviewer.post(`/review/venues/${released.id}/release`);

  expect([await scoreOf(world, released), await scoreOf(world, other)]).toEqual([9.2, 8]);
  expect(await items(reviewer, "/review/holds")).toMatchObject([{ venue: { id: other.id } }]);
  expect((await voter.vote(released, "save")).body.vote.weight).toBe(0.4);
  expect((await (await neighbour()).vote(released)).body.vote.weight).toBe(0);
});

test("a held like that a save replaced is released too", async () => {
  const { world, reviewer, venues, neighbour } = await startCrowded(1);
  const [venue] = venues;
  const person = await neighbour();
  await person.vote(venue, "like");
  await person.vote(venue, "save");
  world.clock.advance(HOUR);

  await reviewer.post(`/review/venues/${venue.id}/release`);
  await person.delete(`/saved/${venue.id}`, { action_id: randomUUID() });

  expect(await scoreOf(world, venue)).toBe(8.4);
});

test("a released identity is not held at that venue again", async () => {
  const { world, reviewer, venues, neighbour } = await startCrowded(1);
  const [person, [venue]] = [await neighbour(), venues];
  await person.vote(venue);
  await reviewer.post(`/review/venues/${venue.id}/release`);
  world.clock.advance(2 * DAY);
  await times(20, async () => (await neighbour()).vote(venue));
  expect((await person.vote(venue, "save")).body.vote.weight).toBe(0.4);
});

test("a blocked identity no longer waits for release", async () => {
  const { reviewer, venues, neighbour } = await startCrowded(1);
  const person = await neighbour();
  await person.vote(venues[0]);
  await reviewer.post("/review/blocks", { user_ids: [person.id] });
  expect(await items(reviewer, "/review/holds")).toEqual([]);
});

test("releasing the identities that a row showed leaves later ones held", async () => {
  const { reviewer, venues, neighbour } = await startCrowded(1);
  const [seen, later] = await times(2, neighbour);
  for (const person of [seen, later]) await person.vote(venues[0]);
  await reviewer.post(`/review/venues/${venues[0].id}/release`, { user_ids: [seen.id] });
  expect(await items(reviewer, "/review/holds")).toMatchObject([
    { identities: [{ user_id: later.id }] },
  ]);
});

test("releasing all reaches every page, but no hold that came later or that a block hid", async () => {
  const { world, reviewer, venues, neighbour } = await startCrowded(2);
  const [seen, blocked, later] = await times(3, neighbour);
  for (const venue of venues) for (const person of [seen, blocked]) await person.vote(venue);
  await reviewer.post("/review/blocks", { user_ids: [blocked.id] });
  const page = (await reviewer.get("/review/holds", { limit: 1 })).body;
  expect(page).toMatchObject({ hold_count: 2, venue_count: 2 });

  world.clock.advance(1);
  await later.vote(venues[0]);
  await reviewer.post("/review/holds/release", { until: page.latest_at });
  await reviewer.delete(`/review/blocks/${blocked.id}`);
  for (const venue of venues) expect(await scoreOf(world, venue)).toBe(8.4);
  expect((await reviewer.get("/review/holds")).body.hold_count).toBe(3);
});
