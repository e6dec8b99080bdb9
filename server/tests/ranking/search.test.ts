import { foldName } from "@pulse/domain/rules/names";
import fc from "fast-check";
import { expect, test } from "vitest";
import { NameIndex } from "../../src/services/guide/name-index";
import { startWorld } from "../support";

const search = async (world, query) =>
  (await world.nobody.get("/venues/search", { city: "izmir", ...query })).body;
const names = async (world, q) => (await search(world, { q })).venues.map(({ name }) => name);

test("finds any part of a name whatever its case, diacritics and spacing, beginnings first", async () => {
  const world = await startWorld();
  const all = ["Eski İskele", "İskele Kahvesi", "Kırçiçeği", "Ali'nin Yeri", "100% Pizza"];
  await world.addVenues(all.map((name) => ({ name })));
  await world.addVenues([{ city: "bodrum" }, { status: "hidden" }], { name: "İskele" });
  expect(await names(world, "ISKELE")).toEqual(["İskele Kahvesi", "Eski İskele"]);
  expect(await names(world, "kir cicegi")).toEqual(["Kırçiçeği"]);
  expect(await names(world, "alinin")).toEqual(["Ali'nin Yeri"]);
  expect(await names(world, "z")).toEqual(["100% Pizza"]);
  for (const q of ["%", "_", "' or 1=1 --"]) expect(await names(world, q)).toEqual([]);
});

test("follows a rename and a move to another city", async () => {
  const world = await startWorld();
  const venue = await world.addVenue({ name: "Lodos" });
  await world.changeVenue(venue, { name: "Poyraz" });
  expect([await names(world, "lodos"), await names(world, "poyraz")]).toEqual([[], ["Poyraz"]]);
  await world.changeVenue(venue, { city_key: 1 });
  expect(await names(world, "poyraz")).toEqual([]);
  expect((await search(world, { city: "istanbul" })).venues).toHaveLength(1);
});

test("without a query it pages through every venue once", async () => {
  const world = await startWorld();
  const venues = await world.addVenues(1100);
  await world.addVenue({ category: "pide" });
  const seen = [];
  let page = { next_cursor: undefined };
  while (page.next_cursor !== null) {
    const cursor = page.next_cursor && { cursor: page.next_cursor };
    page = await search(world, { category: "cafe", limit: 100, ...cursor });
    seen.push(...page.venues);
  }
  expect(seen).toEqual(venues);
});

test("the index finds what reading every name would, through any renames", () => {
  const name = fc.string({ unit: fc.constantFrom(..."aİık "), maxLength: 8 }).map(foldName);
  const writes = fc.array(fc.record({ key: fc.nat(8), foldedName: name }), { maxLength: 40 });
  fc.assert(
    fc.property(writes, name, (entries, query) => {
      const index = new NameIndex();
      for (const entry of entries) index.set(entry);
      const latest = [...new Map(entries.map((entry) => [entry.key, entry])).values()];
      const keys = (found) => found.map(({ key }) => key).sort();
      const expected = latest.filter(({ foldedName }) => foldedName.includes(query));
      expect(keys([...index.find(query)])).toEqual(keys(expected));
    }),
    { seed: 7, numRuns: 500 }
  );
});

test("a server that starts after an edit pages in the same order as the others", async () => {
  const world = await startWorld();
  const venues = await world.addVenues(3);
  await world.changeVenue(venues[0], { district: "Urla" });
  const later = await startWorld({ beside: world });
  for (const q of ["", "venue", "enu"])
    expect(await names(later, q)).toEqual(await names(world, q));
});

test("a cursor goes on where the page ended, though venues before it have gone", async () => {
  const world = await startWorld();
  const all = ["Eski Liman", "Liman A", "Yeni Liman", "Liman B", "Liman C"];
  const venues = await world.addVenues(all.map((name) => ({ name })));
  const first = await search(world, { q: "liman", limit: 2 });
  await world.changeVenue(venues[1], { status: "hidden" });
  const second = await search(world, { q: "liman", limit: 2, cursor: first.next_cursor });
  const third = await search(world, { q: "liman", limit: 2, cursor: second.next_cursor });
  expect([first, second, third].map((page) => page.venues.map(({ name }) => name))).toEqual([
    ["Liman A", "Liman B"],
    ["Liman C", "Eski Liman"],
    ["Yeni Liman"],
  ]);
  expect(third.next_cursor).toBeNull();
});
