import { gzipSync } from "node:zlib";
import { describe, expect, test } from "vitest";
import { seeded } from "@pulse/domain/rules/random";
import { readBoundaries } from "../../src/catalogue/districts/boundaries";
import { OUTLINES_GZIPPED_BYTES, simplified } from "../../src/catalogue/districts/outlines";
import { DistrictFinder } from "../../src/services/guide/district-finder";
import { emptyCatalogue } from "./catalogue";
import { fileWith, geoJson, plainCsv, point, polygon, ring } from "./files";

async function readDistricts(path) {
  const boundaries = new DistrictFinder(await readBoundaries(path));
  return (at) => boundaries.districtAt(at);
}

const konak = ring(38.4, 27.1, 38.45, 27.15);

test("a hole in one district belongs to another", async () => {
  const hole = ring(38.41, 27.11, 38.42, 27.12);
  const find = await readDistricts(
    geoJson(polygon({ name: "Konak" }, konak, hole), polygon({ ILCE_ADI: "Balçova" }, hole))
  );
  expect(find({ lat: 38.44, lng: 27.14 })).toBe("Konak");
  expect(find({ lat: 38.415, lng: 27.115 })).toBe("Balçova");
});

test("islands count, and a Nominatim name is cut at its first comma", async () => {
  const coordinates = [[konak], [ring(38.5, 26.7, 38.52, 26.72)]];
  const properties = { display_name: "Urla, İzmir, Ege Bölgesi, Türkiye" };
  const find = await readDistricts(
    geoJson({ type: "Feature", properties, geometry: { type: "MultiPolygon", coordinates } })
  );
  expect(find({ lat: 38.51, lng: 26.71 })).toBe("Urla");
});

test("a pier belongs to its shore, and the open sea to none", async () => {
  const find = await readDistricts(geoJson(polygon({ name: "Konak" }, konak)));
  expect(find({ lat: 38.42, lng: 27.099 })).toBe("Konak");
  expect(find({ lat: 38.42, lng: 27.09 })).toBeUndefined();
});

test("provinces, neighbourhoods and label points in the same export are passed over", async () => {
  const find = await readDistricts(
    geoJson(
      polygon({ name: "İzmir", admin_level: "4" }, ring(38, 26, 39, 28)),
      polygon({ name: "Alsancak", admin_level: "8" }, ring(38.43, 27.13, 38.45, 27.15)),
      polygon({ name: "Konak", admin_level: "6" }, konak),
      point({ name: "Konak" }, 38.42, 27.13)
    )
  );
  expect(find({ lat: 38.44, lng: 27.14 })).toBe("Konak");
});

test.each([
  ["no boundary polygons", point({ name: "Konak" }, 38.42, 27.13)],
  ["feature 1 has no usable name", polygon({ code: 7 }, konak)],
  ["feature 1 has a broken polygon", polygon({ name: "Konak" }, [[27.1]])],
  [
    "feature 1 is not in degrees",
    polygon({ name: "Konak" }, ring(4254000, 510000, 4255000, 511000)),
  ],
])("a file is refused for: %s", async (message, feature) => {
  await expect(readDistricts(geoJson(feature))).rejects.toThrow(message);
});

test("boundaries may be KML, with label points and names in capitals", async () => {
  const area = `<Polygon><outerBoundaryIs><LinearRing><coordinates>${konak.join(" ")}</coordinates></LinearRing></outerBoundaryIs></Polygon>`;
  const kml = `<kml><Placemark><name>KARŞIYAKA</name><MultiGeometry><Point><coordinates>27.1,38.4</coordinates></Point>${area}</MultiGeometry></Placemark></kml>`;
  expect((await readDistricts(fileWith(kml, "kml")))({ lat: 38.42, lng: 27.12 })).toBe("Karşıyaka");
});

test("an ArcGIS district keeps its islands and its holes", async () => {
  const [island, lake] = [ring(38.5, 26.7, 38.6, 26.8), ring(38.53, 26.73, 38.57, 26.77)];
  const rings = [konak.toReversed(), island.toReversed(), lake];
  const find = await readDistricts(geoJson({ attributes: { ILCE: "Urla" }, geometry: { rings } }));
  expect(find({ lat: 38.42, lng: 27.12 })).toBe("Urla");
  expect(find({ lat: 38.51, lng: 26.71 })).toBe("Urla");
  expect(find({ lat: 38.55, lng: 26.75 })).toBeUndefined();
});

test("a later file's districts follow the stored outlines, or else the spelling in use", async () => {
  const catalogue = await emptyCatalogue();
  const districts = geoJson(polygon({ name: "Konak" }, konak));
  await catalogue.run(plainCsv("Vapur,izmir,cafe,Karşıyaka,38.5,27.1"), { districts });
  await catalogue.run(
    plainCsv(
      "Mola,izmir,cafe,,38.42,27.12",
      "Liman,izmir,cafe,Alsancak,38.43,27.12",
      "İskele,izmir,cafe,KARSIYAKA,38.51,27.1",
      "Çınar,izmir,cafe,Cigli,38.52,27.05",
      "Telve,izmir,cafe,Çiğli,38.53,27.05"
    )
  );
  expect((await catalogue.venues()).map(({ district }) => district).join()).toBe(
    "Karşıyaka,Konak,Konak,Karşıyaka,Çiğli,Çiğli"
  );
});

describe("outlines", () => {
  const outlinesOf = async ({ db }) =>
    (await db.read.selectFrom("district_outlines").selectAll().orderBy("name").execute()).map(
      ({ name, outline }) => [name, JSON.parse(outline).coordinates.length]
    );
  const districts = geoJson(
    polygon({ name: "Konak" }, konak),
    polygon({ name: "Konak" }, ring(38.46, 27.1, 38.47, 27.11)),
    polygon({ name: "Buca" }, ring(38.35, 27.15, 38.4, 27.2)),
    polygon({ name: "Çankaya" }, ring(39.8, 32.8, 39.95, 32.9))
  );
  const venues = plainCsv("Vapur,izmir,cafe,,38.43,27.14", "Açıkta,izmir,cafe,KONAK,38.43,27.05");

  test("are kept for the districts around the city, under the names that its venues get", async () => {
    const catalogue = await emptyCatalogue();
    await catalogue.run(venues, { districts, dryRun: true });
    expect(await outlinesOf(catalogue)).toEqual([]);

    await catalogue.run(venues, { districts });
    expect(await outlinesOf(catalogue)).toEqual([
      ["Buca", 1],
      ["Konak", 2],
    ]);
    expect(await catalogue.venues()).toMatchObject([{ district: "Konak" }, { district: "Konak" }]);
  });

  test("of another file replace them, but for districts that hold venues", async () => {
    const catalogue = await emptyCatalogue();
    await catalogue.run(venues, { districts });
    const revision = async () =>
      (await catalogue.db.read.selectFrom("meta").selectAll().execute())[0].catalogue_revision;
    const before = await revision();

    const urla = geoJson(polygon({ name: "Urla" }, ring(38.3, 26.7, 38.35, 26.8)));
    await catalogue.run(plainCsv(), { city: "izmir", districts: urla });
    expect(await outlinesOf(catalogue)).toEqual([
      ["Konak", 2],
      ["Urla", 1],
    ]);
    expect(await revision()).toBeGreaterThan(before);
  });

  test("of a very winding border fit the budget, and its two sides still meet", () => {
    const roll = seeded(3);
    let lng = 27;
    const border = Array.from({ length: 20_000 }, (_, at) => [
      (lng += (roll() - 0.5) / 300),
      37 + at / 7000,
    ]);
    const side = (far) => ({
      type: "MultiPolygon",
      coordinates: [[[...border, [far, 40], [far, 37], border[0]]]],
    });
    const outlines = simplified(
      new Map([
        ["West", side(25)],
        ["East", side(29)],
      ])
    );
    expect(gzipSync(JSON.stringify([...outlines])).length).toBeLessThanOrEqual(
      OUTLINES_GZIPPED_BYTES
    );

    const [west, east] = [...outlines.values()].map(
      ({ coordinates }) => new Set(coordinates[0][0].filter(([x]) => x > 25 && x < 29).map(String))
    );
    expect(west.size).toBeGreaterThan(1000);
    expect([...west].sort()).toEqual([...east].sort());
  });
});
