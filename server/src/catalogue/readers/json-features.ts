import { arcgisToGeoJSON } from "@terraformer/arcgis";
import { z } from "zod";

export interface Feature {
  id?: unknown;
  properties: Record<string, unknown>;
  geometry: Record<string, unknown>;
}
/** `line` is given where a file has one feature to a line. */
export type OnFeature = (feature: Feature, line?: number) => void;

export const asObject = (value: unknown): Record<string, unknown> =>
  typeof value === "object" && value !== null ? (value as Record<string, unknown>) : {};
export const asArray = (value: unknown): unknown[] => (Array.isArray(value) ? value : []);

/** Where OpenStreetMap converters and Google Takeout keep the properties, one level down. */
const NESTED = ["tags", "location", "Location"];

const Rings = z.array(z.array(z.tuple([z.number(), z.number()], z.unknown())).min(1));

/** ArcGIS gives islands and holes in one list, and tells them apart by their direction. */
function areaOf(value: unknown): Feature["geometry"] {
  const rings = Rings.safeParse(value).data;
  return rings
    ? { ...arcgisToGeoJSON({ rings } as Parameters<typeof arcgisToGeoJSON>[0]) }
    : { type: "Polygon" };
}

function geometryOf(value: unknown): Feature["geometry"] {
  const geometry = asObject(value);
  if ("x" in geometry) return { coordinates: [geometry.x, geometry.y] };
  if ("rings" in geometry) return areaOf(geometry.rings);
  if (!("geometries" in geometry)) return geometry;
  const parts = asArray(geometry.geometries).map(asObject);
  // A district may come with a point for its label, and a place with the way there.
  for (const kind of ["Polygon", "Point", "LineString"]) {
    const coordinates = parts.flatMap((part) => {
      if (part.type === kind) return [part.coordinates];
      return part.type === `Multi${kind}` ? part.coordinates : [];
    });
    if (coordinates.length > 0) return { type: `Multi${kind}`, coordinates };
  }
  return {};
}

/** From GeoJSON, or from ArcGIS's JSON, which has attributes for properties. */
export function fromFeature(value: unknown): Feature {
  const { id, properties, attributes, geometry } = asObject(value);
  const own = asObject(properties ?? attributes);
  const nested = NESTED.map((key) => own[key]).filter((inner) => inner && !Array.isArray(inner));
  return {
    id,
    properties: nested.length > 0 ? Object.assign({}, own, ...nested.map(asObject)) : own,
    geometry: geometryOf(geometry),
  };
}

/** From Overpass's own answer. Nothing for an element without tags, which is a building's corner. */
export function fromElement(value: unknown): Feature | undefined {
  const element = asObject(value);
  if (!element.tags) return undefined;
  const { lat, lon } = asObject(element.center ?? element);
  const { minlat, minlon, maxlat, maxlon } = asObject(element.bounds);
  const box = [
    [minlon, minlat],
    [maxlon, maxlat],
  ];
  return {
    id: `${element.type}/${element.id}`,
    properties: asObject(element.tags),
    geometry: { coordinates: lat === undefined ? box : [lon, lat] },
  };
}
