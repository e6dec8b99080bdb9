import { randomUUID } from "node:crypto";
import { DAY, isoTime, MINUTE } from "@pulse/domain/rules/time";
import fc from "fast-check";
import { expect, test } from "vitest";
import { EMAIL, startMailWorld } from "../accounts/support";
import { startWorld, times } from "../support";
import { hand, idsOf, pass, passedBy, withVenues } from "./support";

test("a pass keeps a venue out of the deck for 90 days, but not out of search, and earns nothing", async () => {
  const { world, venues, me } = await withVenues(2);
  const acted_at = isoTime(world.clock.now());
  expect((await pass(me, venues[0])).body.profile.points).toBe(0);
  expect([await world.rows("votes"), await world.rows("allowances")]).toEqual([[], []]);
  expect((await me.get("/passes")).body.passes).toEqual([
    { venue_id: venues[0].id, city: "izmir", category: "cafe", acted_at },
  ]);
  expect((await me.get("/venues/search", { city: "izmir" })).body.venues).toHaveLength(2);

  world.clock.advance(90 * DAY - 1);
  expect(await hand(me)).toEqual([venues[1]]);
  world.clock.advance(1);
  expect([idsOf(await hand(me)), await passedBy(me)]).toEqual([idsOf(venues), []]);
  await pass(me, venues[0]);
  expect(await hand(me)).toEqual([venues[1]]);
});

test("a batch holds 1 to 100 ids, of which unknown, hidden and doubled ones do no harm", async () => {
  const { world, venues, me } = await withVenues(101);
  for (const refused of [[], venues, [{ id: "cafe" }]]) {
    expect((await pass(me, refused)).body.reason).toBe("invalid_request");
  }
  expect(await passedBy(me)).toEqual([]);
  const hidden = await world.addVenue({ status: "hidden" });
  expect((await pass(me, [hidden, { id: randomUUID() }])).status).toBe(200);
  await pass(me, [venues[0], venues[0]]);
  await pass(me, venues.slice(1));
  expect(await passedBy(me)).toEqual(idsOf(venues));
});

test("a vote or a check-in replaces a pass, and passing a voted venue changes nothing", async () => {
  const { venues, me } = await withVenues(3);
  const [voted, visited, votedFirst] = venues;
  await me.vote(votedFirst);
  await pass(me, venues);
  await me.vote(voted, "skip");
  await me.checkIn(visited);
  expect(await passedBy(me)).toEqual([]);
  expect((await me.export()).votes).toHaveLength(2);
  await me.delete(`/votes/${votedFirst.id}`);
  expect(idsOf(await hand(me))).toEqual(idsOf([visited, votedFirst]));
});

test("undo takes back one venue of the batch that it names, once", async () => {
  const { venues, me } = await withVenues(3);
  const [action_id, undo] = [randomUUID(), randomUUID()];
  await pass(me, venues, { action_id });
  await me.delete(`/passes/${venues[0].id}`, { undoes: randomUUID() });
  await me.delete(`/passes/${venues[1].id}`, { undoes: action_id, action_id: undo });
  await me.delete(`/passes/${venues[2].id}`);
  await pass(me, venues, { action_id });
  expect(idsOf(await hand(me))).toEqual(idsOf(venues.slice(1)));

  await pass(me, venues[1]);
  await me.delete(`/passes/${venues[1].id}`, { action_id: undo });
  await me.delete(`/passes/${venues[1].id}`, { undoes: action_id });
  expect(await passedBy(me)).toEqual(idsOf(venues.slice(0, 2)));
  expect((await me.delete(`/passes/${randomUUID()}`)).body.reason).toBe("unknown_venue");
});

test("a pass that arrives after a later action changes nothing", async () => {
  const { world, venues, me } = await withVenues(4);
  const [passed, unpassed, unvoted, visited] = venues;
  const earlier = isoTime(world.clock.now());
  world.clock.advance(MINUTE);
  await pass(me, [passed, unpassed]);
  await me.delete(`/passes/${unpassed.id}`);
  await me.vote(unvoted);
  await me.delete(`/votes/${unvoted.id}`);
  await me.checkIn(visited);
  const before = (await me.get("/passes")).body;
  await pass(me, venues, { acted_at: earlier });
  expect((await me.get("/passes")).body).toEqual(before);
  expect(before.passes).toHaveLength(1);
});

test("a merge unites passes, keeps the newer, and drops those that the other side knows", async () => {
  const { world, merge } = await startMailWorld();
  const [both, guests, votedByAccount, votedByGuest, visited] = await world.addVenues(5);
  const [account, guest] = [await world.linked({ email: EMAIL }), await world.visitor()];
  await pass(account, [both, votedByGuest, visited]);
  await account.vote(votedByAccount);
  await account.get("/duels/next", { city: "izmir" });
  world.clock.advance(MINUTE);
  await pass(guest, [both, guests, votedByAccount]);
  await guest.vote(votedByGuest);
  await guest.checkIn(visited);

  const merged = await merge(guest);
  expect(await passedBy(merged)).toEqual(idsOf([both, guests]));
  const { passes } = (await merged.get("/passes")).body;
  expect(passes.map(({ acted_at }) => acted_at)).toEqual(Array(2).fill(isoTime(world.clock.now())));
  expect(await world.rows("duel_offers")).toMatchObject([{ closed: 1 }]);
});

test("no sequence of passes changes a score, even from the voters' own address", async () => {
  const step = fc.record({
    person: fc.nat(24),
    does: fc.constantFrom("pass", "pass", "undo", "deal", "like", "skip", "save", "check in"),
    venues: fc.uniqueArray(fc.nat(2), { minLength: 1 }),
  });
  const everybodyPasses = Array.from({ length: 25 }, (_, person) =>
    ["deal", "pass"].map((does) => ({ person, does, venues: [0, 1, 2] }))
  ).flat();
  const world = await startWorld();
  const people = await times(25, () => world.visitor({ from: "203.0.113.7" }));

  const property = fc.asyncProperty(fc.array(step, { minLength: 30 }), async (steps) => {
    const [withPasses, without] = [await world.addVenues(3), await world.addVenues(3)];
    for (const { person, does, venues } of [...everybodyPasses, ...steps]) {
      const me = people[person];
      const twins = [withPasses[venues[0]], without[venues[0]]];
      if (does === "deal") await hand(me);
      else if (does === "pass")
        await pass(
          me,
          venues.map((at) => withPasses[at])
        );
      else if (does === "undo") await me.delete(`/passes/${twins[0].id}`);
      else
        for (const twin of twins)
          await (does === "check in" ? me.checkIn(twin) : me.vote(twin, does));
    }
    await world.recompute();
    const scoresOf = (venues) =>
      times(3, async (at) => {
        const { pulse } = (await world.nobody.get(`/venues/${venues[at].id}`)).body;
        return [pulse.trend, pulse.all_time].map((view) => ({ ...view, rank: undefined }));
      });
    const scores = await scoresOf(without);
    expect(await scoresOf(withPasses)).toEqual(scores);
    expect(scores.flat().some(({ score }) => score !== 0)).toBe(true);
  });
  await fc.assert(property, { seed: 1, numRuns: 4 });
});
