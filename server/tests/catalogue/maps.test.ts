import { strToU8, zipSync } from "fflate";
import { describe, expect, test } from "vitest";
import { IMPORT_LIMITS } from "../../src/catalogue/limits";
import { readVenueFile } from "../../src/catalogue/readers/venue-file";
import { emptyCatalogue } from "./catalogue";
import { csv, fileWith, geoJson, point, ring } from "./files";

const json = (value) => fileWith(JSON.stringify(value), "json");
const kmlText = (inner) =>
  `<?xml version="1.0" encoding="UTF-8"?>\n<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${inner}</Document></kml>`;
const kml = (inner) => fileWith(kmlText(inner), "kml");
const PIN = "<Point><coordinates>\n  27.14,38.43,0\n</coordinates></Point>";
const LINE = "<LineString><coordinates>27.1,38.4 27.2,38.5</coordinates></LineString>";
const placemark = (name, inner = PIN) => `<Placemark><name>${name}</name>${inner}</Placemark>`;

const NAME = "Çınar Köftecisi";
const named = point({ name: NAME }, 38.43, 27.14);
const withCrs = (name) => json({ crs: { type: "name", properties: { name } }, features: [named] });

test("one venue is read alike from every kind of map", async () => {
  const files = {
    takeout: geoJson(point({ date: "2026-05-01", location: { name: NAME } }, 38.43, 27.14)),
    oldTakeout: geoJson(point({ Title: "Pin", Location: { "Business Name": NAME } }, 38.43, 27.14)),
    googleList: csv(
      "Başlık,Not,URL",
      `${NAME},,"https://www.google.com/maps/place/x/@38.5,27.2,12z/data=!3d38.43!4d27.14"`
    ),
    myMaps: csv("WKT,ad,açıklama", `"POINT (27.14 38.43)",${NAME},`),
    wktBuilding: csv(
      "name;geom",
      `${NAME};"SRID=4326;MultiPolygon Z (((27.13 38.42 0, 27.15 38.42 0, 27.15 38.44 0, 27.13 38.42 0)))"`
    ),
    qgis: csv("X,Y,name", `27.14,38.43,${NAME}`),
    qgisGeoJson: withCrs("urn:ogc:def:crs:OGC:1.3:CRS84"),
    arcGis: json({
      spatialReference: { wkid: 4326 },
      features: [{ attributes: { ADI: NAME }, geometry: { x: 27.14, y: 38.43 } }],
    }),
    kml: kml(
      placemark(`<![CDATA[${NAME}]]>`, `<description><![CDATA[a<br>b]]></description>${PIN}`)
    ),
    kmz: fileWith(
      zipSync({ "doc.kml": strToU8(kmlText(placemark(NAME))), "a.png": strToU8("") }),
      "kmz"
    ),
    gpx: fileWith(
      `<gpx><wpt lat="38.43" lon="27.14"><name>${NAME}</name><type>Favori</type></wpt></gpx>`,
      "gpx"
    ),
    overpass: json({
      elements: [{ type: "node", id: 1, lat: 38.43, lon: 27.14, tags: { name: NAME } }],
    }),
  };
  const catalogue = await emptyCatalogue();
  for (const [kind, path] of Object.entries(files)) {
    await catalogue.db.write((tx) => tx.deleteFrom("venues").execute());
    await catalogue.run(path);
    expect(await catalogue.venues(), kind).toMatchObject([
      { name: NAME, category: "kofte", lat: 38.43, lng: 27.14 },
    ]);
  }
});

test("a map's layers, data and addresses are used, and its routes are no venues", async () => {
  const catalogue = await emptyCatalogue();
  const data = '<ExtendedData><Data name="Adres"><value>Kale Sk. 3</value></Data></ExtendedData>';
  const { skipped } = await catalogue.run(
    kml(
      `<Folder><name>Kahvaltı</name>${placemark("Müjgan", data + PIN)}${placemark("Mola Pide", "<address>Konak</address>")}</Folder>` +
        placemark("Kebap turu", LINE) +
        placemark("Pide turu", `<MultiGeometry>${LINE}${LINE}</MultiGeometry>`)
    )
  );
  expect(skipped).toEqual([
    { row: 2, name: "Mola Pide", reason: "missing coordinates" },
    { row: 3, name: "Kebap turu", reason: "a route, not a place" },
    { row: 4, name: "Pide turu", reason: "a route, not a place" },
  ]);
  expect(await catalogue.venues()).toMatchObject([
    { category: "breakfast", address: "Kale Sokağı 3" },
  ]);
});

test("a line is a route in any format, unless it is tagged as a building's wall", async () => {
  const catalogue = await emptyCatalogue();
  const line = (properties) => ({
    properties,
    geometry: { type: "LineString", coordinates: ring(38.43, 27.14, 38.431, 27.141) },
  });
  await catalogue.run(csv("WKT,name", '"LINESTRING (27.1 38.4, 27.2 38.5)",Kebap turu'));
  await catalogue.run(
    geoJson(line({ name: "Pide turu" }), line({ name: "Vapur", amenity: "cafe" }))
  );
  expect(await catalogue.venues()).toMatchObject([{ name: "Vapur" }]);
});

test("a place that Google has no position for is skipped", async () => {
  const catalogue = await emptyCatalogue();
  const { skipped } = await catalogue.run(geoJson(point({ location: { name: NAME } }, 0, 0)));
  expect(skipped).toMatchObject([{ reason: "missing coordinates" }]);
});

test("Overpass's own answer holds the same venues as its GeoJSON export", async () => {
  const catalogue = await emptyCatalogue();
  const tags = (name) => ({ name, amenity: "restaurant" });
  const bounds = { minlat: 38.44, minlon: 27.14, maxlat: 38.46, maxlon: 27.16 };
  const elements = [
    { type: "way", id: 7, center: { lat: 38.43, lon: 27.14 }, tags: tags("Vapur") },
    { type: "relation", id: 8, bounds, tags: { ...tags("Mola"), type: "multipolygon" } },
    { type: "node", id: 9, lat: 38.43, lon: 27.14 },
  ];
  expect(await catalogue.run(json({ elements }))).toMatchObject({ added: 2, skipped: [] });
  const exported = geoJson(
    point({ "@id": "way/7", ...tags("Vapur") }, 38.43, 27.14),
    point({ "@id": "relation/8", ...tags("Mola") }, 38.45, 27.15)
  );
  expect(await catalogue.run(exported)).toMatchObject({ added: 0, unchanged: 2 });
});

describe("a file is refused with the cause", () => {
  const long = "a".repeat(IMPORT_LIMITS.cellLength + 1);
  const huge = "a".repeat(IMPORT_LIMITS.recordLength + 600_000);

  test.each([
    ['reference system "EPSG:5254"', withCrs("urn:ogc:def:crs:EPSG::5254")],
    [
      'reference system "EPSG:3857"',
      json({ spatialReference: { wkid: 102100, latestWkid: 3857 } }),
    ],
    ["are metres", csv("WKT,name", "POINT (512345.6 4254321.1),Vapur")],
    ["are metres", geoJson(point({ name: "Vapur" }, 4640000, 3021000))],
    [
      "as links, without coordinates",
      csv("Title,Note,URL", "Vapur,,https://www.google.com/maps/place/Vapur/data=!4m2"),
    ],
    ['they have "ISLETME", "KOD"', geoJson(point({ ISLETME: "Vapur", KOD: 1 }, 38.43, 27.14))],
    [
      '"out center;"',
      json({ elements: [{ type: "way", id: 7, nodes: [1], tags: { name: "Vapur" } }] }),
    ],
    ["cut this answer short", json({ features: [named], exceededTransferLimit: true })],
    [
      "cut this answer short",
      json({ properties: { exceededTransferLimit: true }, features: [named] }),
    ],
    ["Overpass stopped early", json({ elements: [], remark: "runtime error: Query timed out" })],
    [
      "only links to a map",
      kml("<NetworkLink><Link><href>https://example.com</href></Link></NetworkLink>"),
    ],
    ["holds no places", kml("")],
    ["stops halfway", fileWith(kmlText(placemark(NAME)).slice(0, -20), "kml")],
    ["not valid XML", kml("<Placemark><name>&nope;</name></Placemark>")],
    ["is not KML", fileWith("<html/>", "kml")],
    ["KMZ cannot be unpacked", fileWith("name,lat,lng", "kmz")],
    ["as GeoJSON in EPSG:4326", fileWith("x", "shp")],
    ["unpack it", fileWith("x", "zip")],
    ["row 2 has a value longer than", csv("name,lat,lng,note", `Vapur,1,2,${long}`)],
    ["row 1 has a value longer than", geoJson(point({ name: long }, 1, 2))],
    ["line 2 is longer than", csv("name,lat,lng", huge)],
    ["or has an unclosed quote", csv("name,lat,lng", `"${huge.replace(/a{999}/g, "$&\n")}"`)],
    ["XML is larger than", kml(huge + huge)],
    ["feature 1 is larger than", geoJson(point({ note: huge }, 1, 2))],
    [
      "JSON is nested deeper",
      fileWith(`{"features":${"[".repeat(IMPORT_LIMITS.jsonDepth)}`, "geojson"),
    ],
    ["XML is nested deeper", kml("<Folder>".repeat(IMPORT_LIMITS.xmlDepth))],
    ["tags and attributes", kml("<a/>".repeat(IMPORT_LIMITS.xmlNodes))],
  ])("%s", async (message, path) => {
    await expect(readVenueFile(path)).rejects.toThrow(message);
  });
});
