import { distanceMetres } from "@pulse/domain/rules/geo";
import fc from "fast-check";
import { expect, test } from "vitest";
import { changeCatalogue } from "../../src/services/guide/catalogue-changes";
import { startWorld } from "../support";

const search = async (world, query) =>
  (await world.nobody.get("/venues/search", { city: "izmir", ...query })).body;
const names = async (world, q, more) =>
  (await search(world, { q, ...more })).venues.map(({ name }) => name);

/** Each page from the next of `worlds`. */
async function allPages(worlds, query) {
  const venues = [];
  for (let [page, cursor] = [0, ""]; cursor !== null; page++) {
    const answer = await search(worlds[page % worlds.length], { ...query, cursor });
    venues.push(...answer.venues);
    cursor = answer.next_cursor;
  }
  return venues;
}

test("finds a venue as people type it", async () => {
  const world = await startWorld();
  await world.addVenues([
    { name: "Van Kahvaltı Evi", category: "breakfast" },
    { name: "Çiya Kebap", category: "kebab", address: "Güneşlibahçe Sokağı 48" },
    { name: "Kurukahveci Yavuz" },
    { name: "Starbucks", district: "Karşıyaka", neighbourhood: "Bostanlı" },
    { name: "Caffè Nero", branch: "Kordon" },
    { name: "Turna", category: "meyhane", district: "Karşıyaka" },
    { name: "Et & Ekmek", category: "burger" },
    { name: "Tuz ve Biber", category: "lokanta" },
    { name: "Ali'nin Yeri", category: "pide", near_neighbourhood: "Alsancak" },
    { name: "Kırçiçeği", category: "pide" },
    { name: "100% Pizza", category: "pizza" },
    { name: "Turna", city: "bodrum" },
    { name: "Turna", status: "hidden" },
  ]);
  const expected = {
    "Van Kahvaltı Evi": ["van evi", "EVİ VAN", "vankahvaltievi", "vna evi", "van kahv"],
    "Çiya Kebap": ["çiya", "kebap ciya", "ciya kebapçısı", "guneslibahce 48"],
    Starbucks: ["starbuks", "satrbucks", "starbuk", "star bucks karsiyaka", "bostanlı'da kafe"],
    "Caffè Nero": ["cafe nero", "nero kordon"],
    Turna: ["karşıyaka meyhane", "karsi yaka turna"],
    "Et & Ekmek": ["et ve ekmek", "et ekmek", "et and ekmek", "etveekmek"],
    "Tuz ve Biber": ["tuz & biber", "tuzbiber"],
    "Ali'nin Yeri": ["alinin", "ali nin yeri", "alsancak pide"],
    Kırçiçeği: ["kir cicegi", "KIRCICEGI"],
    "100% Pizza": ["100", "pizza"],
  };
  for (const [name, queries] of Object.entries(expected)) {
    for (const q of queries) expect([q, await names(world, q)]).toEqual([q, [name]]);
  }
  for (const q of ["%", "' or 1=1 --", "101", "starbucks konak", "stxrbxcks"]) {
    expect([q, await names(world, q)]).toEqual([q, []]);
  }
});

test("forgives a word too many, but not a telling word that matches nothing", async () => {
  const world = await startWorld();
  await world.addVenues(
    [
      { name: "Çiya Sofrası", category: "lokanta" },
      { name: "Mado", category: "dessert" },
      { name: "The İzmir Coffee House" },
      { name: "Lodos", tags: JSON.stringify(["turkish_coffee", "live_music"]) },
    ],
    { tags: "[]" }
  );
  const expected = {
    "Çiya Sofrası": ["ciya restaurant", "ciya resturant", "ciya rest", "çiya kebapçısı"],
    Mado: ["the mado", "mado izmir", "İzmir'de mado", "mado coffee", "mado ice cream"],
    Lodos: ["turkish coffee", "türk kahvesi", "canlı müzik konak"],
  };
  for (const [name, queries] of Object.entries(expected)) {
    for (const q of queries) expect([q, await names(world, q)]).toEqual([q, [name]]);
  }
  await world.addVenue({ name: "House of Mado and Friends" });
  expect(await names(world, "mado house")).toEqual(["House of Mado and Friends", "Mado"]);
  expect(await names(world, "izmir tatlı")).toEqual(["Mado"]);
  for (const q of ["poyraz cafe", "the poyraz", "poyraz izmir", "poyraz konak", "poyraz mado"]) {
    expect([q, await names(world, q)]).toEqual([q, []]);
  }
});

test("a vague word lifts no typo above the very name, and a mere stem forgives no word", async () => {
  const world = await startWorld();
  const all = ["Çifa Cafe & Restaurant", "Çiya Sofrası", "İzmir Fuar Mado", "Mado", "Çay Karak"];
  await world.addVenues(all.map((name) => ({ name })));
  expect(await names(world, "ciya restaurant")).toEqual(["Çiya Sofrası", "Çifa Cafe & Restaurant"]);
  expect(await names(world, "mado izmir")).toEqual(["Mado", "İzmir Fuar Mado"]);
  expect(await names(world, "karakoy ciya")).toEqual([]);
});

test("the whole name comes first, then a word of it, its beginning, the district, a typo and the street", async () => {
  const world = await startWorld();
  const venues = [
    { name: "Liman" },
    { name: "Eski Liman" },
    { name: "Limanköy Balık" },
    { name: "Turna", district: "Liman" },
    { name: "Lima" },
    { name: "Taze Limon" },
    { name: "Lodos", address: "Limanlar Caddesi" },
  ];
  await world.addVenues(venues.toReversed());
  expect(await names(world, "liman")).toEqual(venues.map(({ name }) => name));
});

test("equal matches come nearest first, or else best ranked first", async () => {
  const world = await startWorld();
  const branches = ["Far", "Ranked", "Near"].map((branch, n) => ({ branch, lat: 38.5 - n / 100 }));
  const venues = await world.addVenues(branches, { name: "Lodos", lng: 27 });
  await world.addVotes(venues[1], 5);
  await world.recompute();
  const order = async (query) => (await search(world, query)).venues.map(({ branch }) => branch);
  for (const query of [{ q: "lodos" }, { category: "cafe" }]) {
    expect(await order({ ...query, near: "38.4,27" })).toEqual(["Near", "Ranked", "Far"]);
    expect(await order({ ...query, order: "rank" })).toEqual(["Ranked", "Far", "Near"]);
  }
  expect(await order({ q: "lodos" })).toEqual(["Ranked", "Far", "Near"]);
  expect(await order({})).toEqual(["Far", "Ranked", "Near"]);
});

test("the best are the ranked of any category, then by Pulse, then the nearest", async () => {
  const world = await startWorld();
  const wanted = [
    { name: "Best pide", category: "pide", votes: [7] },
    { name: "Second pide", category: "pide", votes: [6] },
    { name: "Best café", votes: [5] },
    { name: "Saved by four", votes: [4, "save"] },
    { name: "Near", lat: 38.401, votes: [0] },
    { name: "Far", lat: 38.41, votes: [0] },
    { name: "Skipped", votes: [1, "skip"] },
  ];
  for (const { votes, ...venue } of wanted.toReversed()) {
    await world.addVotes(await world.addVenue({ lat: 38.4, lng: 27, ...venue }), ...votes);
  }
  await world.recompute();
  const found = await allPages([world], { near: "38.4,27", order: "score", limit: 1 });
  expect(found.map(({ name }) => name)).toEqual(wanted.map(({ name }) => name));
});

test("browsing from anywhere gives what sorting every venue would", async () => {
  const world = await startWorld();
  const around = (middle, reach) =>
    fc.integer({ min: -reach, max: reach }).map((steps) => (middle + steps) / 1000);
  const inTown = fc.record({ lat: around(38_420, 30), lng: around(27_140, 30) });
  const anywhere = fc.record({ lat: around(0, 90_000), lng: around(0, 180_000) });
  const places = fc.sample(inTown, { seed: 23, numRuns: 40 });
  const venues = await world.addVenues(
    places.map((place, n) => ({ ...place, category: n % 2 ? "cafe" : "pide" }))
  );
  const likesOf = (venue) => Number(venues.indexOf(venue) < 10);
  const me = await world.visitor();
  for (const venue of venues.filter(likesOf)) await me.vote(venue);
  await world.recompute();
  const asked = fc.record({
    within_m: fc.constantFrom("", 2000),
    order: fc.constantFrom("", "score"),
    limit: fc.integer({ min: 5, max: 20 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.oneof(inTown, anywhere), asked, async (near, query) => {
      const metres = (venue) => Math.round(distanceMetres(near, venue));
      const expected = venues
        .filter((venue) => distanceMetres(near, venue) <= (query.within_m || Infinity))
        .sort((a, b) => (query.order && likesOf(b) - likesOf(a)) || metres(a) - metres(b));
      const found = await allPages([world], { ...query, near: `${near.lat},${near.lng}` });
      expect(found.map(({ id }) => id)).toEqual(expected.map(({ id }) => id));
    }),
    { seed: 23, numRuns: 30 }
  );
});

test("an area filters without a query, and with one comes first among equals", async () => {
  const world = await startWorld();
  const [far] = await world.addVenues(
    [
      { name: "Lodos", branch: "Far", lat: 38.42 },
      { name: "Lodos", branch: "Inside", lat: 38.417, district: "Urla" },
      { name: "Lodos Meze", branch: "Longer", lat: 38.4, district: "Urla" },
    ],
    { lng: 27 }
  );
  await world.addVotes(far, 5);
  await world.recompute();
  const order = async (query) => (await search(world, query)).venues.map(({ branch }) => branch);
  for (const area of [{ districts: "URLA" }, { within_m: 2000 }]) {
    const query = { ...area, near: "38.4,27", order: "score" };
    expect(await order(query)).toEqual(["Longer", "Inside"]);
    expect(await order({ ...query, q: "lodos" })).toEqual(["Inside", "Far", "Longer"]);
  }
  expect(await search(world, { districts: "Moda" })).toMatchObject({ reason: "unknown_district" });
  for (const bad of [
    {},
    { near: "38.4,27", districts: "Urla" },
    { near: "38.4,27", within_m: -1 },
  ]) {
    expect(await search(world, { within_m: 2000, ...bad })).toMatchObject({ field: "within_m" });
  }
});

test("follows a rename, a hiding, a move to another city and a renamed category", async () => {
  const world = await startWorld();
  const venue = await world.addVenue({ name: "Lodos" });
  await world.addVenues(3, { category: "pide" });
  expect(await names(world, "lodos")).toEqual(["Lodos"]);
  await world.changeVenue(venue, { name: "Poyraz" });
  expect([await names(world, "lodos"), await names(world, "poyraz")]).toEqual([[], ["Poyraz"]]);
  await world.changeVenue(venue, { status: "hidden" });
  expect(await names(world, "poyraz")).toEqual([]);
  await changeCatalogue(world.db, (tx) =>
    tx.updateTable("categories").set({ name_en: "Flatbread" }).where("slug", "=", "pide").execute()
  );
  expect(await names(world, "flatbread")).toHaveLength(3);
  await world.changeVenue(venue, { status: "active", city_key: 1 });
  expect(await names(world, "poyraz")).toEqual([]);
  expect(await names(world, "poyraz", { city: "istanbul" })).toEqual(["Poyraz"]);
});

test("a namesake is of just that name, and of no former one", async () => {
  const world = await startWorld();
  const all = ["Kordon Meze", "KORDONMEZE", "Kordon Mezem", "Kordon Meze"];
  const venues = await world.addVenues(all.map((name) => ({ name })));
  await world.addVenue({ name: "Kordon Meze", city: "bodrum" });
  await world.changeVenue(venues[3], { name: "Lodos" });
  const { catalogue } = await world.ctx.guide.current();
  const found = catalogue.namesakes(catalogue.city("izmir"), "kordon meze");
  expect(found.map(({ name }) => name)).toEqual(all.slice(0, 2));
});

test("without a query it pages through every venue of a category once", async () => {
  const world = await startWorld();
  const venues = await world.addVenues(1100);
  await world.addVenue({ category: "pide" });
  expect(await allPages([world], { category: "cafe", limit: 100 })).toEqual(venues);
});

test("pages taken from two servers in turn are the one long answer", async () => {
  const world = await startWorld();
  const words = ["liman", "limon", "eski", "kafe"];
  const venues = await world.addVenues(
    Array.from({ length: 16 }, (_, n) => ({
      name: `${words[n % 4]} ${words[n >> 2]}`,
      lat: 38.4 + (n % 3) / 100,
    }))
  );
  await search(world, { q: "liman" });
  await world.changeVenue(venues[0], { district: "Urla" });
  const later = await startWorld({ beside: world });
  const query = fc.record({
    q: fc.subarray([...words, "li"], { maxLength: 2 }).map((typed) => typed.join(" ")),
    near: fc.constantFrom("", "38.41,27.1"),
    districts: fc.constantFrom("", "Urla", "Konak"),
    order: fc.constantFrom("", "rank", "score"),
    limit: fc.integer({ min: 1, max: 7 }),
  });
  await fc.assert(
    fc.asyncProperty(query, async (asked) => {
      const whole = await search(later, { ...asked, limit: 100 });
      expect(await allPages([world, later], asked)).toEqual(whole.venues);
    }),
    { seed: 14, numRuns: 30 }
  );
});

test("a cursor goes on where the page ended, though venues before it have gone", async () => {
  const world = await startWorld();
  const venues = await world.addVenues(["Liman A", "Liman B", "Liman C"].map((name) => ({ name })));
  const { next_cursor } = await search(world, { q: "liman", limit: 2 });
  await world.changeVenue(venues[0], { status: "hidden" });
  expect(await search(world, { q: "liman", limit: 2, cursor: next_cursor })).toEqual({
    venues: [venues[2]],
    next_cursor: null,
  });
  expect(await search(world, { cursor: "abc" })).toMatchObject({ field: "cursor" });
});
