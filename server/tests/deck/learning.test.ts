import { DAY } from "@pulse/domain/rules/time";
import { expect, test } from "vitest";
import { startWorld, times } from "../support";
import { hand, idsOf, pass, withVenues } from "./support";

async function countsAfterRecompute(world) {
  await world.recompute();
  return (await world.rows("deck_counts")).map((row) => [row.showings, row.likes, row.trial_likes]);
}

async function dealAndPass(person, query) {
  await pass(person, await hand(person, query));
}

test("a dealt card counts once for its user, by where it was dealt", async () => {
  const { world, venues, me } = await withVenues(1);
  await world.addVenue({ category: "pide", district: "Buca" });
  const cafes = (districts) => ({ category: "cafe", districts });
  await dealAndPass(await world.visitor(), cafes("Buca"));
  await dealAndPass(await world.visitor(), cafes(""));
  await pass(await world.visitor(), venues);
  await dealAndPass(me, cafes("Konak"));
  await pass(me, venues);
  expect(await countsAfterRecompute(world)).toEqual([[0.7 + 1 + 3, 0, 0]]);
  await me.vote(venues[0]);
  await world.addVotes(venues[0], 2);
  expect(await countsAfterRecompute(world)).toEqual([[0.7 + 1 + 3, 1, 2]]);
});

test("a like on a row is no showing, and one by somebody who never passes is a guess", async () => {
  const { world, venues, me } = await withVenues(2);
  const [reader, guesser] = await times(2, () => world.visitor());
  await Promise.all([hand(reader, { order: "known" }), hand(guesser), hand(me)]);
  for (const person of [reader, guesser, me]) await person.vote(venues[0]);
  await pass(me, venues[1]);
  await world.recompute();
  expect(await world.rows("deck_counts")).toContainEqual(
    expect.objectContaining({ showings: 2, likes: 2, guesses: 1, trial_likes: 1 })
  );
});

test("what is undone, weighs nothing or comes from a blocked identity teaches nothing", async () => {
  const { world, venues, me } = await withVenues(1);
  const [passer, voter] = await times(2, () => world.visitor());
  for (const person of [me, passer]) await dealAndPass(person);
  await hand(voter);
  await voter.vote(venues[0]);
  expect(await countsAfterRecompute(world)).toEqual([[3, 1, 0]]);

  await me.delete(`/passes/${venues[0].id}`);
  await world.db.write((tx) =>
    tx
      .updateTable("profiles")
      .set({ blocked: 1, trust: 0 })
      .where("user_id", "in", [passer.id, voter.id])
      .execute()
  );
  expect(await countsAfterRecompute(world)).toEqual([[0, 0, 0]]);
});

test("passes of 20 identities per address and day teach, and the address is then forgotten", async () => {
  const { world, venues } = await withVenues(1);
  const arrive = async (from) => {
    const person = await world.visitor({ from });
    await dealAndPass(person);
    await pass(person, venues);
    expect(await hand(person)).toEqual([]);
  };
  await times(22, () => arrive("203.0.113.7"));
  await arrive("203.0.113.8");
  expect(await countsAfterRecompute(world)).toEqual([[21, 0, 0]]);
  world.clock.advance(DAY);
  await arrive("203.0.113.7");
  expect(await countsAfterRecompute(world)).toEqual([[22, 0, 0]]);
  expect(await world.rows("pass_crowds")).toHaveLength(1);
});

test("counts outlive the record of the deal, and fade with the passes", async () => {
  const { world, venues, me } = await withVenues(1);
  await dealAndPass(await world.visitor());
  await hand(me);
  await me.vote(venues[0]);
  world.clock.advance(89 * DAY);
  expect(await countsAfterRecompute(world)).toEqual([[2, 1, 0]]);
  world.clock.advance(2 * DAY);
  expect(await countsAfterRecompute(world)).toEqual([[0, 0, 0.1]]);
});

async function handsHolding(person, venue, query) {
  const hands = await times(20, () => hand(person, query));
  return hands.filter((cards) => idsOf(cards).includes(venue.id)).length;
}

test("a liked venue is dealt early at once here, and after a recompute on another server", async () => {
  const { world, venues, me } = await withVenues(300);
  const [gem] = venues;
  const elsewhere = (await startWorld({ beside: world })).as(me.token);
  await Promise.all([hand(me), hand(elsewhere)]);
  for (const person of await times(3, () => world.visitor())) {
    await person.vote(gem);
    await dealAndPass(person, { limit: 100 });
  }
  // By chance alone it would be in one or two of the 20 hands.
  expect(await handsHolding(me, gem)).toBeGreaterThan(14);
  await world.recompute();
  expect(await handsHolding(elsewhere, gem, { order: "known" })).toBeGreaterThan(14);
});

test("a short list's venues that lack one voter come before those that have their five", async () => {
  const { world, venues, me } = await withVenues(9);
  const lacking = await world.addVenues(30);
  const voters = await times(5, () => world.visitor());
  await Promise.all(
    voters.flatMap((voter, at) =>
      [...venues, ...(at < 4 ? lacking : [])].map((one) => voter.vote(one))
    )
  );
  await world.recompute();
  const cards = (await times(20, () => hand(me, { limit: 8 }))).flat();
  expect(cards.filter(({ ranks }) => ranks.all_time).length).toBeLessThanOrEqual(cards.length / 4);
});
