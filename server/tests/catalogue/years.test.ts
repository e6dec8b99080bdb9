import { describe, expect, test } from "vitest";
import { sameBusinessTest } from "../../src/catalogue/likeness";
import { CategoryPlacer } from "../../src/catalogue/placing/categories";
import { emptyCatalogue, startingCategories } from "./catalogue";
import { csv, geoJson, plainCsv, point } from "./files";

const north = (metres) => 38.43 + metres / 111_195;
const node = (id, name, metres = 0, tags = {}) =>
  point({ "@id": `node/${id}`, amenity: "restaurant", name, ...tags }, north(metres), 27.14);
const row = (name, metres, id = "") => `${name},izmir,cafe,,${north(metres)},27.14,,${id}`;
const isSameBusiness = sameBusinessTest(new CategoryPlacer(await startingCategories()));

test.each([
  ["Lodos Kafe", "Lodos Cafe & Bistro", true],
  ["Espresso Lab", "Espressolab Alsancak", true],
  ["Kahve Dünyası", "Kahve Dünyası Konak", true],
  ["Starbuks", "Starbucks Coffee", true],
  ["Ali'nin Yeri", "Köfteci Ali", true],
  ["Lodos Kebap", "Yakamoz Kebap", false],
  ["Ali Kebap Salonu", "Can Kebap Salonu", false],
  ["The Lodos", "The Yakamoz", false],
  ["Kahve Dünyası", "Kahve Diyarı", false],
  ["Deniz", "Denizli Kebapçısı", false],
])("%s, then %s, is one business: %s", (before, now, isSame) => {
  expect([isSameBusiness(before, now), isSameBusiness(now, before)]).toEqual([isSame, isSame]);
});

describe("a map's id that comes back under another name", () => {
  const before = geoJson(
    node(1, "Lodos Kebap", 0, { website: "lodos.example", opening_hours: "24/7" })
  );
  const after = geoJson(node(1, "Yakamoz Burger"));
  const successor = {
    name: "Yakamoz Burger",
    category: "burger",
    website: null,
    opening_hours: null,
    status: "active",
  };

  async function imported() {
    const catalogue = await emptyCatalogue();
    await catalogue.run(before);
    return { catalogue, venue: (await catalogue.venues())[0] };
  }

  test("replaces a venue that nobody knows, details and all", async () => {
    const { catalogue } = await imported();
    expect((await catalogue.run(after)).renamed).toEqual([
      { row: 1, name: "Yakamoz Burger", reason: 'replaces "Lodos Kebap"' },
    ]);
    expect(await catalogue.venues()).toMatchObject([successor]);
  });

  test("never gets the old one's votes: it waits until that is hidden, and is then added", async () => {
    const { catalogue, venue } = await imported();
    await catalogue.addVotes(venue, 1, "save");
    expect((await catalogue.run(after)).skipped[0].reason).toMatch(/Yakamoz Burger.*Lodos Kebap/);
    expect(await catalogue.venues()).toEqual([venue]);

    await catalogue.review(venue.name, { status: "hidden" });
    expect(await catalogue.run(after)).toMatchObject({ added: 1 });
    for (const file of [before, after])
      expect(await catalogue.run(file)).toMatchObject({ unchanged: 1 });
    expect(await catalogue.venues()).toMatchObject([{ ...venue, status: "hidden" }, successor]);
  });

  test("is a reported rename if the names share a word, whatever a reviewer calls the venue", async () => {
    const { catalogue, venue } = await imported();
    await catalogue.addVotes(venue, 1);
    const renamed = geoJson(node(1, "Lodos Ocakbaşı"));
    expect((await catalogue.run(renamed)).renamed).toEqual([
      { row: 1, name: "Lodos Ocakbaşı", reason: 'was "Lodos Kebap"' },
    ]);
    await catalogue.review("Lodos Ocakbaşı", { name: "Hasan Usta" });
    expect(await catalogue.run(renamed)).toMatchObject({ unchanged: 1 });
    expect((await catalogue.run(after)).skipped).toHaveLength(1);
  });

  test("finds the new business if another file has listed it already", async () => {
    const { catalogue } = await imported();
    await catalogue.run(plainCsv(row("Burger Yakamoz", 10, "overture:1")));
    await catalogue.run(after);
    expect(await catalogue.venues()).toMatchObject([
      { name: "Lodos Kebap" },
      { name: "Burger Yakamoz" },
    ]);
  });
});

describe("a second source", () => {
  test("finds a venue within 50 m by its words in any order, the vaguest aside", async () => {
    const catalogue = await emptyCatalogue();
    await catalogue.run(geoJson(node(1, "Lodos Balık Kafe")));
    for (const [name, metres, id, added] of [
      ["The Cafe BALIK & Lodos", 49, "", 0],
      ["Lodosbalık Restaurant", 49, "node/2", 0],
      ["Lodos Balık Kafe", 49, "foursquare:1", 0],
      ["Cafe Lodos Balık", 51, "", 1],
      ["Lodos Pastanesi", 1, "", 1],
    ]) {
      expect(
        await catalogue.run(plainCsv(row(name, metres, id)), { dryRun: true }),
        name
      ).toMatchObject({ added });
    }
  });

  test("finds one of its category whose name it only continues", async () => {
    const catalogue = await emptyCatalogue();
    await catalogue.run(geoJson(node(1, "Telve Kafe"), node(2, "Lodos")));
    const rows = plainCsv(row("Telve Alsancak", 10), row("Lodos Alsancak", 10));
    expect(await catalogue.run(rows)).toMatchObject({ added: 1 });
    expect(await catalogue.run(geoJson(node(3, "Telve Bahçe Kafe", 10)))).toMatchObject({
      added: 1,
    });
    expect((await catalogue.venues()).map(({ name }) => name)).not.toContain("Telve Alsancak");
  });

  test("only fills in what the venue lacks, is credited for that, and closes nothing", async () => {
    const catalogue = await emptyCatalogue();
    const first = geoJson(node(1, "Lodos Kafe", 0, { website: "lodos.example" }));
    const second = csv(
      "name,category,lat,lng,website,address,source_id",
      `Cafe Lodos,pub,${north(30)},27.14,other.example,Kale Sk. 3,overture:1`
    );
    await catalogue.run(first);
    const [venue] = await catalogue.venues();
    await catalogue.run(second);
    for (const file of [first, second])
      expect(await catalogue.run(file)).toMatchObject({ unchanged: 1 });
    await catalogue.run(csv("name,lat,lng,status", "Cafe Lodos,38.43,27.14,closed"));
    expect(await catalogue.venues()).toEqual([{ ...venue, address: "Kale Sokağı 3" }]);
    expect((await catalogue.nobody.get(`/v/${venue.id}?lang=en`)).body).toContain(
      "© OpenStreetMap contributors, Overture Maps<"
    );
  });

  test("is told by a place_id too, and still updates the venues that it added", async () => {
    const catalogue = await emptyCatalogue();
    const second = (name) =>
      csv("name,lat,lng,place_id", `LODOS KAFE,${north(30)},27.14,Ch1`, `${name},38.44,27.14,Ch2`);
    await catalogue.run(geoJson(node(1, "Lodos Kafe")));
    expect(await catalogue.run(second("telve kafe"))).toMatchObject({ added: 1, unchanged: 1 });
    await catalogue.run(second("Telve Kafe"));
    expect((await catalogue.venues()).map(({ name }) => name)).toEqual([
      "Lodos Kafe",
      "Telve Kafe",
    ]);
  });

  test("that holds a place twice lists it once", async () => {
    const catalogue = await emptyCatalogue();
    const twice = plainCsv(row("Lodos Cafe", 0, "overture:1"), row("Cafe Lodos", 40, "overture:2"));
    expect(await catalogue.run(twice)).toMatchObject({ added: 1, skipped: [{ row: 3 }] });
  });
});

test("closed for a while is not closed", async () => {
  const catalogue = await emptyCatalogue();
  for (const cells of [
    "Lodos Kafe,,",
    "Lodos Kafe,CLOSED_TEMPORARILY,",
    "Lodos Kafe,temporarily_closed,off",
    "Lodos Kafe,,Geçici olarak kapalı",
    "Lodos Kafe (geçici olarak kapandı),,",
    "Lodos Kafe - tadilat nedeniyle kapatıldı,,",
  ]) {
    await catalogue.run(csv("name,business_status,hours,lat,lng", `${cells},38.43,27.14`));
    expect(await catalogue.venues(), cells).toMatchObject([
      { name: "Lodos Kafe", status: "active" },
    ]);
  }
});

test("a retired category's venues go on joining the others, until it is brought back", async () => {
  const catalogue = await emptyCatalogue();
  const reviewer = await catalogue.reviewer();
  await reviewer.post("/review/categories/manti/retire", { move_to: "pide" });
  await reviewer.post("/review/categories/pide/retire", { move_to: "lokanta" });
  await catalogue.run(
    plainCsv("Sinop Mantı,izmir,,,38.43,27.14", "Bodrumlu,izmir,manti,,38.44,27.14")
  );
  await reviewer.post("/review/categories/manti/restore");
  await catalogue.run(plainCsv("Kayseri Mantıcısı,izmir,,,38.45,27.14"));
  expect((await catalogue.venues()).map(({ category }) => category)).toEqual([
    "lokanta",
    "lokanta",
    "manti",
  ]);
});
