import { extname } from "node:path";
import { text } from "node:stream/consumers";
import { ImportError } from "../import-error";
import { IMPORT_LIMITS } from "../limits";
import { isRoute } from "../rows/coordinates";
import { columnFor, readRow, type Column, type SourceRow } from "../rows/fields";
import { centreOf } from "../rows/geometry";
import { quoted } from "../quoting";
import { readBytes, readUtf8 } from "./bytes";
import { readJson } from "./json";
import type { OnFeature } from "./json-features";
import { readJsonLines } from "./json-lines";
import { flatProperties } from "./overture";

/** The XML parser is loaded only for those who need it. */
const xml = () => import("./xml");

type Reader = (path: string, onFeature: OnFeature) => Promise<void>;

const readSequence: Reader = (path, onFeature) =>
  readJsonLines(readUtf8(path, IMPORT_LIMITS.sequenceBytes), onFeature);

const READERS: Record<string, Reader> = {
  ".geojsonseq": readSequence,
  ".geojsonl": readSequence,
  ".geojsons": readSequence,
  ".ndjson": readSequence,
  ".jsonl": readSequence,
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
  await readFeatures(path, (feature, line) => {
    const { id, geometry } = feature;
    const properties = flatProperties(feature);
    count++;
    const keys = [...Object.keys(properties), "id"];
    const row = readRow(line ?? count, keys.map(cachedColumn), [...Object.values(properties), id]);
    const { fields } = row;
    const centre = centreOf(geometry.coordinates);
    const position = String(geometry.type);
    if (isRoute({ ...fields, position })) fields.position = position;
    // Google puts a place that it has no position for at 0, 0.
    else if (centre && (centre.lat || centre.lng)) {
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
