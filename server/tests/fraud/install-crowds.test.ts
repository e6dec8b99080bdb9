import { randomUUID } from "node:crypto";
import { HOUR } from "@pulse/domain/rules/time";
import { expect, test } from "vitest";
import { startWorld, times } from "../support";

async function oneInstall(identities) {
  const world = await startWorld();
  const installId = randomUUID();
  const people = await times(identities, () => world.visitor({ installId }));
  const flagged = async () => (await world.rows("fraud_flags")).map((flag) => flag.user_key);
  return { world, people, flagged, venue: await world.addVenue() };
}

test("the 21st identity to vote flags all 21 once, and each further one is flagged", async () => {
  const { people, flagged, venue } = await oneInstall(23);
  await times(20, (n) => people[n].vote(venue));
  expect(await flagged()).toEqual([]);
  expect((await people[20].vote(venue)).body.vote.weight).toBe(0.28);
  expect(new Set(await flagged()).size).toBe(21);
  await Promise.all([people[21].vote(venue), people[0].vote(venue, "skip")]);
  expect(await flagged()).toHaveLength(22);
  expect((await people[0].export()).profile.trust).toBe(0.7);
  expect((await people[22].export()).flags).toEqual([]);
});

test.each([
  { after: HOUR, flags: 21 },
  { after: HOUR + 1, flags: 0 },
])("a 21st vote $after ms after the others raises $flags flags", async ({ after, flags }) => {
  const { world, people, flagged, venue } = await oneInstall(21);
  await times(20, (n) => people[n].vote(venue));
  world.clock.advance(after);
  await people[20].vote(venue);
  expect(await flagged()).toHaveLength(flags);
});

test("21 identities that vote at once through two servers are all flagged", async () => {
  const { world, people, flagged, venue } = await oneInstall(21);
  const other = await startWorld({ beside: world });
  await times(21, (n) => (n % 2 ? world : other).as(people[n].token).vote(venue));
  expect(await flagged()).toHaveLength(21);
});
