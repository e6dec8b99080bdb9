import { expect, test } from "vitest";
import { startWorld, times } from "../support";

const ids = (venues) => venues.map(({ id }) => id).sort();
const hand = async (person, query) =>
  (await person.get("/venues", { city: "izmir", ...query })).body.venues;

test("deals the city's listed venues that the user has neither voted on nor holds", async () => {
  const world = await startWorld();
  const [voted, held, ...rest] = await world.addVenues(6);
  const burger = await world.addVenue({ category: "burger" });
  await world.addVenues([{ city: "ankara" }, { status: "hidden" }]);
  const me = await world.visitor();
  await me.vote(voted, "skip");
  expect(ids(await hand(me, { exclude: held.id }))).toEqual(ids([...rest, burger]));
  expect(await hand(me, { category: "burger" })).toEqual([burger]);
  expect(await hand(me, { category: "pizza" })).toEqual([]);
});

test("deals 20 cards unless asked, and at most 100", async () => {
  const world = await startWorld();
  const venues = await world.addVenues(120);
  const me = await world.visitor();
  expect(await hand(me)).toHaveLength(20);
  expect(await hand(me, { limit: 100 })).toHaveLength(100);
  expect(await hand(me, { exclude: ids(venues).slice(20).join(), limit: 100 })).toHaveLength(20);
  for (const query of [{ limit: 101 }, { limit: 0 }, { exclude: ids(venues).slice(19).join() }]) {
    expect((await me.get("/venues", { city: "izmir", ...query })).status).toBe(400);
  }
});

test("learns only from counted votes on cards that it dealt to that user", async () => {
  const world = await startWorld();
  const venue = await world.addVenue();
  await world.addVotes(venue, 5);
  const people = [await world.visitor(), await world.visitor(), await world.linked({ trust: 0 })];
  for (const [index, person] of people.entries()) {
    await hand(person);
    await person.vote(venue, index === 0 ? "skip" : "like");
  }
  await world.recompute();
  expect(await world.rows("deck_counts")).toMatchObject([
    { showings: 2, likes: 1, trial_likes: 5 },
  ]);
});

test("deals a liked venue early to the next people, without waiting for a recompute", async () => {
  const world = await startWorld();
  const [gem] = await world.addVenues(100);
  for (const person of await times(3, () => world.visitor())) {
    const cards = await hand(person, { limit: 100 });
    await Promise.all(cards.map((card) => person.vote(card, card.id === gem.id ? "like" : "skip")));
  }
  const newcomer = await world.visitor();
  const hands = await times(20, () => hand(newcomer));
  // By chance alone it would be in 4 of the 20 hands.
  expect(hands.filter((cards) => ids(cards).includes(gem.id)).length).toBeGreaterThan(14);
});

test("drops a hidden venue at once, on another server too", async () => {
  const world = await startWorld();
  const [kept, hidden] = await world.addVenues(2);
  const me = await (await startWorld({ beside: world })).visitor();
  expect(await hand(me)).toHaveLength(2);
  await world.changeVenue(hidden, { status: "hidden" });
  expect(await hand(me)).toEqual([kept]);
});
