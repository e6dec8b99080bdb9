import { describe, expect, test } from "vitest";
import { importFile } from "../../src/catalogue/import";
import { describeImport } from "../../src/catalogue/report";
import { closure } from "../../src/catalogue/rows/closure";
import { emptyCatalogue } from "./catalogue";
import { csv, geoJson, plainCsv, point } from "./files";

const NOW = Date.UTC(2027, 5, 15);

test.each([
  { closed: "yes" },
  { formerly: "cafe" },
  { formerly: "cafe", amenity: "bank" },
  { shop: "vacant" },
  { hours: "closed" },
  { hours: "off" },
  { hours: "Kalıcı olarak kapalı" },
  { status: "CLOSED_PERMANENTLY" },
  { endDate: "2026" },
  { endDate: "2027-06-14" },
  { name: "Vapur (KAPANDI)" },
  { name: "Vapur - kapalı" },
  { name: "Dört Sezon (kapandı)" },
  { name: "[closed] Vapur" },
  { name: "Vapur Kafe kapanmıştır" },
  { name: "Vapur Kafe KAPALI" },
])("%j has closed", (fields) => expect(closure(fields, NOW)).toBeDefined());

test.each([
  { closed: "no" },
  { closed: "Pazartesi" },
  { formerly: "clothes", amenity: "cafe" },
  { hours: "Mo-Sa 09:00-18:00; Su off" },
  { hours: "Pazar kapalı" },
  { status: "OPERATIONAL" },
  { endDate: "2027" },
  { name: "Kapalı Çarşı Kahvecisi" },
  { name: "Mola (Kapalıçarşı)" },
  { name: "Never Closed" },
])("%j is open", (fields) => expect(closure(fields, NOW)).toBeUndefined());

describe("a venue that the file now marks closed", () => {
  const mapped = (tags) =>
    point({ "@id": "node/1", name: "Vapur", amenity: "cafe", ...tags }, 38.43, 27.14);
  const closed = mapped({ name: null, amenity: null, "disused:amenity": "cafe" });
  const statuses = async (catalogue) => (await catalogue.venues()).map(({ status }) => status);
  async function withVapur() {
    const catalogue = await emptyCatalogue();
    await catalogue.run(geoJson(mapped()));
    return catalogue;
  }

  test("is hidden once, as a dry run foretells, and leaves the deck", async () => {
    const catalogue = await withVapur();
    const foretold = await catalogue.run(geoJson(closed), { dryRun: true });
    expect(foretold.hidden).toMatchObject([{ row: 1, name: "Vapur" }]);
    expect(await statuses(catalogue)).toEqual(["active"]);

    expect(await catalogue.run(geoJson(closed))).toEqual(foretold);
    const visitor = await catalogue.visitor();
    expect((await visitor.get("/venues", { city: "izmir" })).body.venues).toEqual([]);
    expect((await catalogue.run(geoJson(closed))).hidden).toBeUndefined();
  });

  test("is found by its name without the remark", async () => {
    const catalogue = await emptyCatalogue();
    await catalogue.run(plainCsv("Vapur,izmir,cafe,,38.43,27.14", "Vapur,izmir,cafe,,38.44,27.14"));
    await catalogue.run(plainCsv("Vapur (kapandı),izmir,cafe,,38.43,27.14"));
    expect(await statuses(catalogue)).toEqual(["hidden", "active"]);
  });

  test("stays when a reviewer has listed it", async () => {
    const catalogue = await withVapur();
    await catalogue.review("Vapur", { status: "active" });
    await catalogue.run(geoJson(closed));
    expect(await statuses(catalogue)).toEqual(["active"]);
  });

  test("stays when it is mapped anew, or when only its namesake has closed", async () => {
    const catalogue = await withVapur();
    await catalogue.run(geoJson(closed, mapped({ "@id": "way/2" })));
    await catalogue.run(geoJson(mapped({ "@id": "node/3", disused: "yes" })));
    expect(await statuses(catalogue)).toEqual(["active"]);
  });

  test("is not another sheet's venue of the same number", async () => {
    const catalogue = await emptyCatalogue();
    await catalogue.run(plainCsv("Vapur,izmir,cafe,,38.43,27.14,,1"));
    await catalogue.run(csv("name,lat,lng,source_id,Durum", "Kuğulu Kafe,39.9,32.86,1,Kapalı"));
    expect(await statuses(catalogue)).toEqual(["active"]);
  });
});

test("moves between categories are told with examples, by a dry run too", async () => {
  const catalogue = await emptyCatalogue();
  const names = ["Ege Börek", "Tan Simit", "Liman Pub", "Sabah Börek"];
  const file = (category) =>
    plainCsv(...names.map((name) => `${name},izmir,${category},,38.43,27.14`));
  await catalogue.run(file("breakfast"));
  await catalogue.review("Sabah Börek", { category_key: 1 });

  const dry = await importFile(catalogue.ctx, file(""), { dryRun: true });
  expect(describeImport(dry)).toContain('2 from breakfast to bakery: "Ege Börek", "Tan Simit"');
  expect((await catalogue.run(file(""))).moved).toEqual([
    { from: "breakfast", to: "bakery", count: 2, examples: ["Ege Börek", "Tan Simit"] },
    { from: "breakfast", to: "pub", count: 1, examples: ["Liman Pub"] },
  ]);
});
