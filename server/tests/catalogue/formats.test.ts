import fc from "fast-check";
import Papa from "papaparse";
import { describe, expect, test } from "vitest";
import { emptyCatalogue } from "./catalogue";
import { csv, fileWith, geoJson, point, polygon, ring, workbook } from "./files";

const CLEAN = [
  ["name", "city", "category", "district", "lat", "lng"],
  ["Köfteci Şakir", "istanbul", "kofte", "Kadıköy", 40.9901, 29.0254],
  ['Çınar; "Moda", 2', "istanbul", "breakfast", "Kadıköy", 40.9812, 29.0261],
  ["Iğdır Sofrası", "izmir", "seafood", "Karşıyaka", 38.455, 27.119],
  ["Taş Ev", "alacati", "cafe", "Çeşme", 38.2825, 26.374],
];
const TURKISH = [
  ["AD", "ŞEHİR", "Kategori ", "ilçe", "Enlem (derece)", "BOYLAM"],
  ["Köfteci Şakir", "İSTANBUL", "Köfte", "Kadıköy", 40.9901, 29.0254],
  ['Çınar; "Moda", 2', "Istanbul", "KAHVALTI", "Kadıköy", 40.9812, 29.0261],
  ["Iğdır Sofrası", "İzmir", "balık", "Karşıyaka", 38.455, 27.119],
  ["Taş Ev", "Alaçatı/İzmir", "Kafe", "Çeşme", 38.2825, 26.374],
];
const decimalCommas = (rows) =>
  rows.map((row) =>
    row.map((cell) => (Number.isFinite(cell) ? `${cell}`.replace(".", ",") : cell))
  );
const ALL_UNCHANGED = { added: 0, updated: 0, unchanged: 4, skipped: [] };

async function withCleanFile() {
  const catalogue = await emptyCatalogue();
  await catalogue.run(fileWith(Papa.unparse(CLEAN)));
  return catalogue;
}

test("the plain CSV is stored as written", async () => {
  const venues = await (await withCleanFile()).venues();
  expect(venues.map((venue) => CLEAN[0].map((column) => venue[column]))).toEqual(CLEAN.slice(1));
  expect(venues.map(({ from_osm }) => from_osm)).toEqual([0, 0, 0, 0]);
});

describe("the same venues as the clean file", () => {
  test("from Turkish Excel's CSV", async () => {
    const rows = [["Mekânlar, 2027", ...Array(5).fill("")], Array(6).fill(""), ...TURKISH];
    const path = fileWith(`\uFEFF${Papa.unparse(decimalCommas(rows), { delimiter: ";" })}\r\n`);
    const fresh = await emptyCatalogue();
    await fresh.run(path);
    expect(await fresh.contents()).toEqual(await (await withCleanFile()).contents());
  });

  test.each([
    ["numbers", TURKISH],
    ["numbers stored as text", decimalCommas(TURKISH)],
  ])("from a workbook with %s", async (_, rows) => {
    const path = await workbook({ Liste: [["Mekânlar"], [], ...rows] });
    expect(await (await withCleanFile()).run(path)).toEqual(ALL_UNCHANGED);
  });

  test("from any mix of the ways in which a table is saved", async () => {
    const catalogue = await withCleanFile();
    const saving = fc.record({
      table: fc.constantFrom(CLEAN, TURKISH, decimalCommas(TURKISH)),
      order: fc.shuffledSubarray([0, 1, 2, 3, 4, 5], { minLength: 6 }),
      delimiter: fc.constantFrom(",", ";", "\t"),
      newline: fc.constantFrom("\n", "\r\n", "\r"),
      quotes: fc.boolean(),
      bom: fc.constantFrom("", "\uFEFF"),
      form: fc.constantFrom("NFC", "NFD"),
      padding: fc.constantFrom("", " ", "\u00A0"),
      above: fc.subarray([["Liste; taslak, 2027"], [""], ["Ad"]]),
      blankAt: fc.nat(5),
    });
    await fc.assert(
      fc.asyncProperty(saving, async (how) => {
        const rows = how.table.map((row) => how.order.map((at) => `${row[at]}${how.padding}`));
        const text = Papa.unparse([...how.above, ...rows.toSpliced(how.blankAt, 0, ["", ""])], how);
        const path = fileWith(how.bom + text.normalize(how.form));
        expect(await catalogue.run(path)).toEqual(ALL_UNCHANGED);
      }),
      { seed: 2, numRuns: 60 }
    );
  });
});

test.each([['"38.4311, 27.1402"'], ['"38,4311; 27,1402"'], ['"38°25\'51.96""N 27°08\'24.72""E"']])(
  "coordinates pasted from a map as %s",
  async (cell) => {
    const catalogue = await emptyCatalogue();
    await catalogue.run(csv("Mekan Adı,Tür,Koordinat", `Vapur,Kafe,${cell}`));
    expect(await catalogue.venues()).toMatchObject([{ city: "izmir", lat: 38.4311, lng: 27.1402 }]);
  }
);

test("one OpenStreetMap object is one venue in every kind of export", async () => {
  const catalogue = await emptyCatalogue();
  const tags = { name: "Vapur", amenity: "cafe" };
  await catalogue.run(
    geoJson(polygon({ "@id": "way/7", ...tags }, ring(38.42, 27.14, 38.44, 27.16)))
  );
  expect(await catalogue.venues()).toMatchObject([
    { source_id: "way/7", from_osm: 1, category: "cafe", lat: 38.43, lng: 27.15 },
  ]);

  // Each has its own name, so only the id can match it.
  for (const path of [
    geoJson(
      point({ element_type: "way", osmid: 7, ...tags, name: "OSMnx", shop: null }, 38.43, 27.15)
    ),
    geoJson({ ...point({ ...tags, name: "Bare" }, 38.43, 27.15), id: "way/7" }),
    csv("type,id,lat,lon,name,amenity,shop,cuisine", "way,7,38.43,27.15,Flat,cafe,,"),
    csv("@id\t@type\t@lat\t@lon\tname\tamenity", "7\tway\t38.43\t27.15\tTabs\tcafe"),
  ]) {
    expect(await catalogue.run(path)).toMatchObject({ added: 0, updated: 1 });
  }

  const node = csv("type,id,lat,lon,name,amenity", "node,7,38.44,27.15,Flat,cafe");
  expect(await catalogue.run(node)).toMatchObject({ added: 1, updated: 0 });
});

test("a sheet's own type and id columns are a category and a line number", async () => {
  const catalogue = await emptyCatalogue();
  await catalogue.run(csv("id,name,type,lat,lng", "1,Vapur,meyhane,38.43,27.14"));
  await catalogue.run(csv("id,name,type,lat,lng", "1,Mola,pide,38.44,27.15"));
  expect(await catalogue.venues()).toMatchObject([{ category: "meyhane" }, { category: "pide" }]);
});
