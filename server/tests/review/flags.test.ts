import { randomUUID } from "node:crypto";
import { MINUTE } from "@pulse/domain/rules/time";
import { expect, test } from "vitest";
import { times } from "../support";
import { flag, items, refusal, startReview } from "./support";

const groups = (reviewer, status = "open") => items(reviewer, "/review/flag-groups", { status });

test("a flag for speed shows both venues, the distance and the speed", async () => {
  const { world, reviewer } = await startReview();
  const [izmir, ankara] = await world.addVenues([{}, { city: "ankara" }]);
  const person = await world.visitor();
  await person.checkIn(izmir);
  world.clock.advance(30 * MINUTE);
  await person.checkIn(ankara);

  const [{ evidence }] = await items(reviewer, "/review/flags");
  expect(evidence).toMatchObject({ from: { id: izmir.id }, to: { id: ankara.id }, seconds: 1800 });
  expect(evidence.distance_m / 1000).toBeCloseTo(520, -1);
  expect(evidence.speed_kmh).toBe(Math.round((2 * (evidence.distance_m - 300)) / 1000));
  expect(await groups(reviewer)).toMatchObject([{ flag_count: 1, evidence: [evidence] }]);
});

test("a flag for swipes shows the day and its count", async () => {
  const { world, reviewer } = await startReview();
  const [person, venue] = [await world.visitor(), await world.addVenue()];
  await times(302, () => person.vote(venue));
  expect(await items(reviewer, "/review/flags")).toMatchObject([
    { evidence: { reason: "swipe_limit", day: "2027-03-01", swipes: 302 } },
  ]);
});

test("one install's flags are one row, whose verdict spares later flags and other installs", async () => {
  const { world, reviewer } = await startReview();
  const [venue, other] = await world.addVenues(2);
  const join = async () => {
    const person = await world.visitor({ installId: "farm" });
    await person.vote(venue);
    return person;
  };
  for (const account of await times(2, () => world.linked())) await flag(world, account);
  world.clock.advance(MINUTE);
  const [first] = await times(22, join);
  await first.vote(other);

  const [row, ...others] = await groups(reviewer);
  expect(others.map(({ flag_count }) => flag_count)).toEqual([1, 1]);
  expect(row).toMatchObject({ flag_count: 22, identity_count: 22, identities: { length: 22 } });
  const venues = [
    { venue: { id: venue.id }, identity_count: 22 },
    { venue: { id: other.id }, identity_count: 1 },
  ];
  expect(row.evidence).toMatchObject([{ reason: "install_crowd", identity_count: 22, venues }]);

  world.clock.advance(MINUTE);
  const unseen = await join();
  for (let repeat = 0; repeat < 2; repeat++) {
    expect((await reviewer.post(`/review/flag-groups/${row.id}/dismiss`)).status).toBe(200);
  }
  expect((await first.export()).profile.trust).toBe(1);
  expect((await groups(reviewer))[0].identities).toMatchObject([
    { user_id: unseen.id, trust: 0.7 },
  ]);
  expect(await items(reviewer, "/review/activity")).toMatchObject([{ user_ids: { length: 22 } }]);

  await reviewer.post(`/review/flag-groups/${row.id}/uphold?status=dismissed`);
  expect(await groups(reviewer, "upheld")).toMatchObject([{ flag_count: 22 }]);
  expect((await first.export()).profile.trust).toBe(0.7);
  const unknown = await reviewer.post(`/review/flag-groups/${randomUUID()}/uphold`);
  expect(refusal(unknown)).toEqual([404, "not_found"]);
});

test("a verdict on the flags that a row showed spares one raised in the same instant", async () => {
  const { world, reviewer } = await startReview();
  const person = await world.visitor();
  await flag(world, person);
  const [{ id, flag_ids }] = await groups(reviewer);
  const unseen = await flag(world, person);
  await reviewer.post(`/review/flag-groups/${id}/dismiss`, { flag_ids });
  expect(await groups(reviewer)).toMatchObject([{ flag_ids: [unseen.id] }]);
});
