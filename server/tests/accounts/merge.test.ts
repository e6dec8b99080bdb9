import { randomUUID } from "node:crypto";
import { DAY, HOUR, isoTime, MINUTE } from "@pulse/domain/rules/time";
import { describe, expect, test } from "vitest";
import { times } from "../support";
import { addList, duel, EMAIL, everyTable, profileRow, startMailWorld, suggest } from "./support";

async function twoSides(venueCount = 4) {
  const kit = await startMailWorld();
  const { world } = kit;
  const venues = await world.addVenues(venueCount);
  const account = await world.linked({ email: EMAIL });
  const guest = await world.visitor({ from: "203.0.113.7" });
  const nameOf = (id) => venues.find((venue) => venue.id === id).name;
  const byName = (rows, field) =>
    Object.fromEntries(rows.map((r) => [nameOf(r.venue_id), r[field]]));
  return { ...kit, venues, account, guest, byName };
}

test("the newer vote stays, bookmarks are united and each venue pays once", async () => {
  const { world, venues, account, guest, merge, byName } = await twoSides();
  const [a, b, c, d] = venues;
  await account.vote(a, "save");
  await guest.vote(b, "save");
  await account.vote(d, "like");
  world.clock.advance(MINUTE);
  await guest.vote(a, "skip");
  await account.vote(b, "like");
  await guest.vote(c, "like");
  await guest.vote(d, "skip");
  await guest.delete(`/votes/${d.id}`);

  const merged = await merge(guest);
  expect(merged.profile).toMatchObject({ user_id: account.id, points: 2 + 2 + 1 + 1 });
  const { votes, saved } = await merged.export();
  expect(byName(votes, "kind")).toEqual({
    "Venue 1": "skip",
    "Venue 2": "like",
    "Venue 3": "like",
    "Venue 4": "like",
  });
  expect(votes.map((vote) => vote.weight)).toEqual([1, 1, 1, 1]);
  expect(saved.map((row) => row.venue_id).sort()).toEqual([a.id, b.id].sort());
  expect((await merged.vote(a, "save")).body.profile.points).toBe(6);
});

test("the guest's lists follow the account's with their links, also past the limit", async () => {
  const { world, venues, account, guest, merge } = await twoSides();
  await times(100, (n) => addList(world, account, `List ${n}`, [], n));
  const list = await addList(world, guest, "Burger tour", [venues[1], venues[0]]);
  const { token } = (await guest.post(`/lists/${list.id}/share`)).body;

  const { lists } = (await (await merge(guest)).get("/lists")).body;
  expect(lists).toHaveLength(101);
  expect(lists.at(-1)).toMatchObject({ title: "Burger tour", venue_ids: list.venue_ids });
  expect((await world.nobody.get(`/shared/${token}`)).status).toBe(200);
});

test("suggestions are united, and one that both made waits once", async () => {
  const { account, guest, merge } = await twoSides();
  await suggest(account, "Kordon Meze");
  await suggest(guest, "kordon meze");
  await suggest(guest, "Boyozcu");
  const { suggestions } = (await (await merge(guest)).get("/suggestions")).body;
  expect(suggestions.map(({ name }) => name).sort()).toEqual(["Boyozcu", "Kordon Meze"]);
});

test("flags carry over, both of a kind too, and so does a block", async () => {
  const { world, account, guest, merge } = await twoSides();
  const flag = { reason: "install_crowd", occasion: "once", created_at: world.clock.now() };
  for (const person of [account, guest]) {
    const row = { ...flag, id: randomUUID(), user_key: (await profileRow(world, person)).key };
    await world.db.write((tx) => tx.insertInto("fraud_flags").values(row).execute());
  }
  await merge(guest);
  expect(await account.export()).toMatchObject({ profile: { trust: 0.4 }, flags: [{}, {}] });

  const blocked = await world.visitor();
  await world.db.write((tx) =>
    tx.updateTable("profiles").set({ blocked: 1 }).where("user_id", "=", blocked.id).execute()
  );
  await merge(blocked);
  expect(await profileRow(world, account)).toMatchObject({ blocked: 1, trust: 0 });
});

describe("what one account could not have done weighs nothing", () => {
  test("a check-in within the other's cooldown", async () => {
    const { world, venues, account, guest, merge } = await twoSides();
    await account.checkIn(venues[0]);
    world.clock.advance(HOUR);
    await guest.checkIn(venues[0]);
    await guest.checkIn(venues[1]);
    expect((await merge(guest)).profile.points).toBe(20);
    await world.recompute();
    const scoreOf = async ({ id }) =>
      (await world.nobody.get(`/venues/${id}`)).body.pulse.all_time.score;
    expect([await scoreOf(venues[0]), await scoreOf(venues[1])]).toEqual([2, 2]);
    expect((await account.export()).checkins).toHaveLength(3);
  });

  test("a second duel of one pair", async () => {
    const { world, account, guest, merge } = await twoSides(2);
    await duel(account);
    world.clock.advance(DAY);
    await duel(guest);
    expect((await merge(guest)).profile.points).toBe(2);
    await world.recompute();
    expect((await account.export()).duels.map((row) => row.weight)).toEqual([1, 0]);
  });

  test("an open offer of a pair that the other has decided is closed", async () => {
    const { account, guest, merge } = await twoSides(2);
    await duel(account);
    expect((await guest.get("/duels/next", { city: "izmir" })).body.offers).toHaveLength(1);
    const merged = await merge(guest);
    expect((await merged.get("/duels/next", { city: "izmir" })).body.offers).toEqual([]);
  });

  test("duels past the day's thirty", async () => {
    const { world, account, guest, merge } = await twoSides(0);
    const fight = async (person, category) => {
      await world.addVenues(40, { category });
      for (let n = 0; n < 17; n++) {
        const [{ id, left }] = (await person.get("/duels/next", { city: "izmir", category })).body
          .offers;
        await person.post("/duels", { offer_id: id, winner_id: left.id });
      }
    };
    await fight(account, "cafe");
    await fight(guest, "burger");
    const merged = await merge(guest);
    await world.recompute();
    const { duels, profile } = await merged.export();
    expect([duels.length, duels.filter((row) => row.weight > 0).length]).toEqual([34, 30]);
    expect(profile.points).toBe(60);
    expect(await world.rows("allowances")).toMatchObject([{ duels: 34 }]);
  });
});

test("badges carry over, and those that the two earn together are awarded", async () => {
  const { world, venues, account, guest, merge } = await twoSides();
  const categories = ["burger", "kebab", "pizza", "dessert", "pide"];
  for (const [n, category] of categories.entries()) {
    await (n < 3 ? account : guest).vote(await world.addVenue({ category }));
  }
  await guest.checkIn(venues[0]);
  const { badges } = (await merge(guest)).profile;
  expect(badges.map(({ id }) => id).sort()).toEqual(["first_checkin", "five_categories"]);
});

test("what the device still has queued goes through as it would have", async () => {
  const { world, merge } = await startMailWorld();
  const [a, b] = await world.addVenues(2);
  const guest = await world.visitor();
  await guest.get("/venues", { city: "izmir" });
  const [offer] = (await guest.get("/duels/next", { city: "izmir" })).body.offers;
  const sentOnce = { action_id: randomUUID() };
  await guest.vote(a, "like", sentOnce);
  const acted_at = isoTime(world.clock.now());
  world.clock.advance(2 * DAY);
  await world.linked({ email: EMAIL });

  const merged = await merge(guest);
  await merged.vote(a, "like", sentOnce);
  await merged.vote(b, "skip", { acted_at });
  await merged.post("/duels", { offer_id: offer.id, winner_id: a.id, acted_at });
  const { votes, duels } = await merged.export();
  expect([...votes, ...duels].map((row) => row.created_at)).toEqual([acted_at, acted_at, acted_at]);
  expect(await world.rows("allowances")).toMatchObject([{ swipes: 2, duels: 1 }]);
  expect(await world.rows("votes")).toMatchObject([{ dealt: 1 }, { dealt: 1 }]);
});

test("every table of the guest's rows passes them on", async () => {
  const { world, venues, account, guest, merge } = await twoSides();
  await guest.get("/venues", { city: "izmir" });
  await guest.vote(venues[0], "save");
  await guest.checkIn(venues[0]);
  await duel(guest);
  await suggest(guest, "Boyozcu");
  await addList(world, guest, "Mine");
  await guest.put("/passes", { venue_ids: [venues[3].id] });
  await guest.post("/reports", { venue_id: venues[0].id, reason: "closed" });
  const here = { user_key: (await profileRow(world, guest)).key, venue_key: 2 };
  for (const table of ["holds", "watch_checks"]) {
    await world.db.write((tx) => tx.insertInto(table).values(here).execute());
  }
  const rowCounts = async (person) => {
    const { key } = await profileRow(world, person);
    const tables = Object.entries(await everyTable(world));
    const endWithTheGuest = ["sessions", "merge_tokens", "recent_cards"];
    return tables
      .filter(([name]) => !endWithTheGuest.includes(name))
      .map(([name, rows]) => [name, rows.filter((row) => row.user_key === key).length]);
  };
  const before = await rowCounts(guest);
  expect(before.filter(([, count]) => count > 0)).toHaveLength(15);
  await merge(guest);
  expect(await rowCounts(account)).toEqual(before);
  expect(await profileRow(world, guest)).toBeUndefined();
});
