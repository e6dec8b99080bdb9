import { expect, test } from "vitest";
import { readDistricts } from "../../src/catalogue/placing/districts";
import { geoJson, point, polygon, ring } from "./files";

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
])("a file is refused for: %s", async (message, feature) => {
  await expect(readDistricts(geoJson(feature))).rejects.toThrow(message);
});
