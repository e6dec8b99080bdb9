import { expect, test } from "vitest";
import { everyTable } from "../accounts/support";
import { startWorld } from "../support";
import { hand, idsOf, pass, withVenues } from "./support";

test("deals the city's listed venues that the user has neither voted on nor holds", async () => {
  const world = await startWorld();
  const [voted, held, ...rest] = await world.addVenues(6);
  const burger = await world.addVenue({ category: "burger" });
  await world.addVenues([{ city: "ankara" }, { status: "hidden" }]);
  const me = await world.visitor();
  await me.vote(voted, "skip");
  expect(idsOf(await hand(me, { exclude: held.id }))).toEqual(idsOf([...rest, burger]));
  expect(await hand(me, { category: "burger" })).toEqual([burger]);
  expect(await hand(me, { category: "pizza" })).toEqual([]);
});

test("deals 20 cards unless asked, and at most 100", async () => {
  const world = await startWorld();
  const venues = await world.addVenues(120);
  const me = await world.visitor();
  expect(await hand(me)).toHaveLength(20);
  expect(await hand(me, { limit: 100 })).toHaveLength(100);
  expect(await hand(me, { exclude: idsOf(venues).slice(20).join(), limit: 100 })).toHaveLength(20);
  for (const query of [{ limit: 101 }, { limit: 0 }, { exclude: idsOf(venues).slice(19).join() }]) {
    expect((await me.get("/venues", { city: "izmir", ...query })).status).toBe(400);
  }
});

test("drops a hidden venue at once, on another server too", async () => {
  const world = await startWorld();
  const [kept, hidden] = await world.addVenues(2);
  const me = await (await startWorld({ beside: world })).visitor();
  expect(await hand(me)).toHaveLength(2);
  await world.changeVenue(hidden, { status: "hidden" });
  expect(await hand(me)).toEqual([kept]);
});

const KARSIYAKA = { district: "Karşıyaka", lat: 38.456, lng: 27.119 };

test.each([
  { districts: "Karşıyaka" },
  { districts: "KARSIYAKA,Karşıyaka" },
  { near: "38.457,27.118" },
])("deals %j first, from the very next card, and the rest of the city after it", async (area) => {
  const { world, me } = await withVenues(60);
  await world.addVenues(10, KARSIYAKA);
  await world.addVenues(10, { ...KARSIYAKA, district: "Karsiyaka", category: "pide" });
  await hand(me, { districts: "Konak" });
  const isLocal = (await hand(me, { ...area, limit: 100 })).map(({ lat }) => lat === KARSIYAKA.lat);
  expect([isLocal.length, isLocal[0]]).toEqual([80, true]);
  expect(isLocal.slice(0, 20).filter(Boolean).length).toBeGreaterThanOrEqual(15);
});

test("finds a district whose name has a comma, when that is sent as a space", async () => {
  const { world, me } = await withVenues(30);
  const there = await world.addVenue({ district: "Alsancak, Kordon" });
  expect(await hand(me, { districts: "Alsancak  Kordon", limit: 1 })).toEqual([there]);
});

test("refuses a bad area with a reason, and deals nothing", async () => {
  const { world, me } = await withVenues(3);
  const reasonFor = async (query) =>
    (await me.get("/venues", { city: "izmir", ...query })).body.reason;
  expect(await reasonFor({ districts: "Konak,Atlantis" })).toBe("unknown_district");
  for (const query of [
    { districts: "a,b,c,d,e,f" },
    { districts: "Konak", near: "38.4,27.1" },
    { order: "best" },
    { cursor: "1" },
    ...["-1", "1.5", "10000", "x"].map((cursor) => ({ order: "known", cursor })),
    ...["91,27", "38,-180.1", "38", "38,", "NaN,27", "38,27,1"].map((near) => ({ near })),
  ]) {
    expect(await reasonFor(query)).toBe("invalid_request");
  }
  expect(await world.rows("deals")).toEqual([]);
  expect(await hand(me, { near: "-90,180" })).toHaveLength(3);
});

test("neither stores nor logs a position", async () => {
  const { world, me } = await withVenues(3);
  await hand(me, { near: "38.777,27.333" });
  await hand(me, { near: "38.777,927.333" });
  expect(JSON.stringify([await everyTable(world), world.logs])).not.toMatch(/38\.777|27\.333/);
});

test.each(["held", "answered"])(
  "keeps namesakes 20 cards apart across hands that are %s",
  async (fate) => {
    const { world, me } = await withVenues(100);
    await world.addVenues(50, { name: "Vapur Kafe" });
    await world.addVenues(50, { name: "VAPUR KAFE", category: "dessert" });
    const cards = [];
    while (cards.length < 84) {
      const exclude = fate === "held" ? cards.map(({ id }) => id).join() : "";
      const next = await hand(me, { limit: 12, exclude });
      if (fate === "answered") await pass(me, next);
      cards.push(...next);
    }
    const positions = cards.flatMap(({ name }, position) => (/vapur/i.test(name) ? position : []));
    const gaps = positions.slice(1).map((position, at) => position - positions[at] - 1);
    expect(gaps.length).toBeGreaterThan(1);
    expect(Math.min(...gaps)).toBeGreaterThanOrEqual(20);
  }
);

test("rows of known places page past 100, on any server, while the user votes", async () => {
  const { world, venues, me } = await withVenues(130);
  const servers = [me, (await startWorld({ beside: world })).as(me.token)];
  await pass(me, venues[0]);
  const rows = [];
  for (let cursor = "0"; cursor !== null; servers.reverse()) {
    const query = { city: "izmir", order: "known", limit: 30, cursor };
    const { body } = await servers[0].get("/venues", query);
    await me.vote(body.venues.at(-1));
    rows.push(...body.venues);
    cursor = body.next_cursor;
  }
  expect(idsOf(rows)).toEqual(idsOf(venues.slice(1)));
});
