import { JSONParser } from "@streamparser/json";
import type { Point } from "@pulse/domain/rules/geo";
import { ImportError } from "../import-error";
import { columnFor, pickFields, type Column, type SourceRow } from "../rows/fields";

export interface Feature {
  id: unknown;
  properties: Record<string, unknown>;
  geometry: Record<string, unknown>;
}

const asObject = (value: unknown): Record<string, unknown> =>
  typeof value === "object" && value !== null ? (value as Record<string, unknown>) : {};

function toFeature(value: unknown): Feature {
  const { id, properties, geometry } = asObject(value);
  const own = asObject(properties);
  // Some converters keep OpenStreetMap's tags one level down.
  return {
    id,
    properties: own.tags ? { ...own, ...asObject(own.tags) } : own,
    geometry: asObject(geometry),
  };
}

/** One feature at a time: the parsed tree of a whole export is many times the size of its file. */
export async function readFeatures(
  text: AsyncIterable<string>,
  onFeature: (feature: Feature) => void
): Promise<void> {
  const parser = new JSONParser({ paths: ["$.features.*"], keepStack: false });
  const parsed: unknown[] = [];
  let count = 0;
  parser.onValue = ({ value }) => {
    parsed.push(value);
    count++;
  };

  for await (const piece of text) {
    try {
      parser.write(piece);
    } catch (error) {
      const where = `near feature ${count + 1}`;
      throw new ImportError(`the file is not valid JSON ${where}: ${(error as Error).message}`);
    }
    for (const value of parsed.splice(0)) onFeature(toFeature(value));
  }
  if (!parser.isEnded) throw new ImportError("the JSON stops halfway; export the file again");
  if (count === 0) {
    throw new ImportError("the file holds no features; export it as a GeoJSON FeatureCollection");
  }
}

/** The middle of the bounding box, which is also what Overpass gives as a building's centre. */
function centreOf(coordinates: unknown): Point | undefined {
  const box = { west: Infinity, east: -Infinity, south: Infinity, north: -Infinity };
  const pending = [coordinates];
  while (pending.length > 0) {
    const next = pending.pop();
    if (!Array.isArray(next)) return undefined;
    if (Array.isArray(next[0])) {
      for (const part of next) pending.push(part);
      continue;
    }
    const [lng = NaN, lat = NaN] = next.map((value) => Number(value ?? NaN));
    box.west = Math.min(box.west, lng);
    box.east = Math.max(box.east, lng);
    box.south = Math.min(box.south, lat);
    box.north = Math.max(box.north, lat);
  }
  const centre = { lat: (box.south + box.north) / 2, lng: (box.west + box.east) / 2 };
  return Number.isFinite(centre.lat + centre.lng) ? centre : undefined;
}

export function readGeoJson(
  text: AsyncIterable<string>,
  onRow: (row: SourceRow) => void
): Promise<void> {
  const columns = new Map<string, Column | undefined>();
  const cachedColumn = (key: string): Column | undefined => {
    if (!columns.has(key)) columns.set(key, columnFor(key));
    return columns.get(key);
  };

  let row = 0;
  return readFeatures(text, ({ id, properties, geometry }) => {
    const fields = pickFields([...Object.keys(properties), "id"].map(cachedColumn), [
      ...Object.values(properties),
      id,
    ]);
    const centre = centreOf(geometry.coordinates);
    if (centre) Object.assign(fields, { lat: String(centre.lat), lng: String(centre.lng) });
    onRow({ row: ++row, fields });
  });
}
