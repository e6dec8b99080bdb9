import { wktToGeoJSON } from "@terraformer/wkt";
import type { Point } from "@pulse/domain/rules/geo";

/** The middle of the bounding box, which is also what Overpass gives as a building's centre. */
export function centreOf(coordinates: unknown): Point | undefined {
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

export function centreOfWkt(wkt: string): Point | undefined {
  try {
    const geometry = wktToGeoJSON(wkt.toUpperCase());
    return "coordinates" in geometry ? centreOf(geometry.coordinates) : undefined;
  } catch {
    return undefined;
  }
}
