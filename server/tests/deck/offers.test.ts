import { DAY } from "@pulse/domain/rules/time";
import { expect, test } from "vitest";
import { hand, idsOf, pass, withVenues } from "./support";

const ask = async (person, query) =>
  (await person.get("/duels/next", { city: "izmir", ...query })).body;
const offersOf = async (person) => (await ask(person)).offers;
const pairOf = ({ left, right }) => idsOf([left, right]);
const pick = (person, offer) =>
  person.post("/duels", { offer_id: offer.id, winner_id: offer.left.id });

test("pairs that the user knows displace open offers, which can still be answered", async () => {
  const { venues, me } = await withVenues(60);
  const strangers = await offersOf(me);
  const [liked, skipped, visited, saved] = venues.filter(
    ({ id }) => !strangers.flatMap(pairOf).includes(id)
  );
  await me.vote(liked);
  await me.vote(liked, "save");
  await me.vote(skipped, "skip");
  await me.checkIn(visited);
  await me.vote(saved, "save");

  const offers = await offersOf(me);
  expect(new Set(offers.slice(0, 3).flatMap(pairOf))).toEqual(
    new Set(idsOf([liked, skipped, visited]))
  );
  expect([offers.length, await offersOf(me)]).toEqual([5, offers]);
  const displaced = strangers.find(({ id }) => !offers.some((offer) => offer.id === id));
  expect((await pick(me, displaced)).status).toBe(200);
});

test("two liked venues meet before all, also after one of them has met skipped ones", async () => {
  const { venues, me } = await withVenues(60);
  const [first, second, ...skipped] = venues.slice(0, 5);
  await me.vote(first);
  await me.checkIn(first);
  for (const venue of skipped) await me.vote(venue, "skip");
  expect(new Set((await offersOf(me)).flatMap(pairOf))).toEqual(
    new Set(idsOf([first, ...skipped]))
  );
  await me.vote(second);
  await me.vote(second, "save");
  expect(pairOf((await offersOf(me))[0])).toEqual(idsOf([first, second]));
});

test("without such a pair, saved venues come before seen ones, and those before any", async () => {
  const { venues, me } = await withVenues(60);
  for (const venue of venues.slice(0, 2)) await me.vote(venue, "save");
  const seen = await hand(me, { limit: 8 });
  const [first, ...others] = await offersOf(me);
  expect(pairOf(first)).toEqual(idsOf(venues.slice(0, 2)));
  expect(others.flatMap(pairOf).sort()).toEqual(idsOf(seen));
});

test("a pass withdraws its venue's offers, and keeps it out of new ones", async () => {
  const { venues, me } = await withVenues(4);
  const withdrawn = (await offersOf(me)).find((offer) => pairOf(offer).includes(venues[0].id));
  await pass(me, venues[0]);
  expect((await pick(me, withdrawn)).body.reason).toBe("unknown_offer");
  expect(new Set((await offersOf(me)).flatMap(pairOf))).toEqual(new Set(idsOf(venues.slice(1))));
});

test("a run of passes does not use up the offers of a liked venue", async () => {
  const { venues, me } = await withVenues(80);
  await me.vote(venues[0]);
  const exclude = venues[1].id;
  for (let round = 0; round < 5; round++) {
    const cards = await hand(me, { limit: 10, exclude });
    await offersOf(me);
    await pass(me, cards);
  }
  await me.vote(venues[1]);
  expect(pairOf((await offersOf(me))[0])).toEqual(idsOf(venues.slice(0, 2)));
});

test.each([8, 30])(
  "a duel left open for %d days stays away for a week once answered",
  async (days) => {
    const { world, me } = await withVenues(2);
    const offers = await offersOf(me);
    world.clock.advance(days * DAY);
    expect(await offersOf(me)).toEqual(offers);
    expect((await pick(me, offers[0])).status).toBe(200);
    world.clock.advance(7 * DAY - 1);
    await world.recompute();
    expect(await offersOf(me)).toEqual([]);
    world.clock.advance(1);
    expect(await offersOf(me)).toHaveLength(1);
  }
);

test("spares pair the cards in hand, stay the same, and leave each card an offer", async () => {
  const { me } = await withVenues(60);
  const cards = await hand(me, { limit: 30 });
  expect(await ask(me)).not.toHaveProperty("spares");
  const answer = await ask(me, { spares: 40 });
  expect(await ask(me, { spares: 40 })).toEqual(answer);
  const paired = [...answer.offers, ...answer.spares].flatMap(pairOf);
  expect(new Set(paired)).toEqual(new Set(idsOf(cards)));
  expect(Math.max(...paired.map((id) => paired.filter((other) => other === id).length))).toBe(2);

  const spare = answer.spares.at(-1);
  for (const venue of [spare.left, spare.right]) await me.vote(venue);
  expect((await offersOf(me))[0]).toEqual(spare);
  expect((await pick(me, spare)).status).toBe(200);
});

test("after seven votes, a spare pairs a voted venue with its category's next card", async () => {
  const { world, venues, me } = await withVenues(60);
  const [liked] = await world.addVenues(4, { category: "pide" });
  const cards = await hand(me, { limit: 70, exclude: liked.id });
  await ask(me, { spares: 20 });
  for (const venue of [liked, ...venues.slice(0, 6)]) await me.vote(venue);
  const { offers, spares } = await ask(me, { spares: 40 });
  const next = cards.find(({ category }) => category === "pide");
  expect([...offers, ...spares].map(pairOf)).toContainEqual(idsOf([liked, next]));
});
