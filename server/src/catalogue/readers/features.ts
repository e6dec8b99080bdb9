import { extname } from "node:path";
import { text } from "node:stream/consumers";
import { ImportError } from "../import-error";
import { columnFor, readRow, type Column, type SourceRow } from "../rows/fields";
import { centreOf } from "../rows/geometry";
import { quoted } from "../skips";
import { readBytes, readUtf8 } from "./bytes";
import { readJson } from "./json";
import type { OnFeature } from "./json-features";

/** The XML parser is loaded only for those who need it. */
const xml = () => import("./xml");

const READERS: Record<string, (path: string, onFeature: OnFeature) => Promise<void>> = {
  ".kml": async (path, onFeature) => (await xml()).readKml(await text(readUtf8(path)), onFeature),
  ".kmz": async (path, onFeature) => (await xml()).readKmz(await readBytes(path), onFeature),
  ".gpx": async (path, onFeature) => (await xml()).readGpx(await text(readUtf8(path)), onFeature),
};

export const isMapFile = (extension: string): boolean =>
  extension in READERS || [".geojson", ".json"].includes(extension);

export function readFeatures(path: string, onFeature: OnFeature): Promise<void> {
  const read = READERS[extname(path).toLowerCase()];
  return read ? read(path, onFeature) : readJson(readUtf8(path), onFeature);
}

const REMEMBERED_PROPERTIES = 10_000;
const SHOWN_PROPERTIES = 8;

export async function readMap(path: string, onRow: (row: SourceRow) => void): Promise<void> {
  const columns = new Map<string, Column | undefined>();
  const cachedColumn = (key: string): Column | undefined => {
    if (columns.has(key)) return columns.get(key);
    const column = columnFor(key);
    if (columns.size < REMEMBERED_PROPERTIES) columns.set(key, column);
    return column;
  };

  let count = 0;
  let isUnderstood = false;
  await readFeatures(path, ({ id, properties, geometry }) => {
    const keys = [...Object.keys(properties), "id"];
    const row = readRow(++count, keys.map(cachedColumn), [...Object.values(properties), id]);
    const { fields } = row;
    const centre = centreOf(geometry.coordinates);
    // Google puts a place that it has no position for at 0, 0.
    if (centre && (centre.lat || centre.lng)) {
      Object.assign(fields, { lat: String(centre.lat), lng: String(centre.lng) });
    }
    isUnderstood ||= Boolean(fields.name ?? fields.amenity ?? fields.shop ?? fields.formerly);
    onRow(row);
  });
  if (count === 0) throw new ImportError("the map holds no places");
  if (isUnderstood) return;
  const found = [...columns.keys()].filter((key) => key !== "id").slice(0, SHOWN_PROPERTIES);
  throw new ImportError(
    `no feature has a property called name or Ad; they have ${found.map(quoted).join(", ") || "none"}`
  );
}
