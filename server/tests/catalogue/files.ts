import { mkdtempSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import writeXlsxFile from "write-excel-file/node";

const folder = mkdtempSync(join(process.env.TEST_FOLDER, "files-"));

let count = 0;
export const newPath = (extension) => join(folder, `file-${++count}.${extension}`);

export function fileWith(content, extension = "csv") {
  const path = newPath(extension);
  writeFileSync(path, content);
  return path;
}

export const csv = (...lines) => fileWith(`${lines.join("\n")}\n`);

export const plainCsv = (...lines) =>
  csv("name,city,category,district,lat,lng,photo_urls,source_id", ...lines);

export const geoJson = (...features) =>
  fileWith(JSON.stringify({ type: "FeatureCollection", features }), "geojson");

export const point = (properties, lat, lng) => ({
  type: "Feature",
  properties,
  geometry: { type: "Point", coordinates: [lng, lat] },
});

export const ring = (south, west, north, east) => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
  [west, south],
];

export const polygon = (properties, ...rings) => ({
  type: "Feature",
  properties,
  geometry: { type: "Polygon", coordinates: rings },
});

/** Takes the rows of each sheet under its name. */
export async function workbook(sheets) {
  const list = Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }));
  return fileWith(await writeXlsxFile(list).toBuffer(), "xlsx");
}
