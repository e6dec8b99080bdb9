export interface Feature {
  id?: unknown;
  properties: Record<string, unknown>;
  geometry: Record<string, unknown>;
}
export type OnFeature = (feature: Feature) => void;

export const asObject = (value: unknown): Record<string, unknown> =>
  typeof value === "object" && value !== null ? (value as Record<string, unknown>) : {};
const asArray = (value: unknown): unknown[] => (Array.isArray(value) ? value : []);

/** Where OpenStreetMap converters and Google Takeout keep the properties, one level down. */
const NESTED = ["tags", "location", "Location"];

function geometryOf(value: unknown): Feature["geometry"] {
  const geometry = asObject(value);
  if ("x" in geometry) return { coordinates: [geometry.x, geometry.y] };
  if ("rings" in geometry) return { type: "Polygon", coordinates: geometry.rings };
  if (!("geometries" in geometry)) return geometry;
  const parts = asArray(geometry.geometries).map(asObject);
  const isAreas = parts.every(({ type }) => type === "Polygon");
  return { type: isAreas && "MultiPolygon", coordinates: parts.map((part) => part.coordinates) };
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
