import { CREDITS, type Credit } from "@pulse/domain/rules/credits";
import { foldName } from "@pulse/domain/rules/names";
import type { NamedPoint } from "@pulse/domain/rules/namesakes";
import type { Fields } from "./fields";

const OSM_TYPES: Record<string, string> = { n: "node", w: "way", r: "relation" };
const OSM_ID =
  /^(?:.*openstreetmap\.org\/|osm[:/]|\(')?(node|way|relation)[/:', ]*(\d+)(?:\.0)?\)?$/i;
const OSM_SHORT_ID = /^([nwr])\/(\d+)$/i;

/** One spelling, such as node/42, for the ways in which exports name an OpenStreetMap object. */
function osmId(text: string): string | undefined {
  const [, type, number] = OSM_ID.exec(text) ?? OSM_SHORT_ID.exec(text) ?? [];
  return type && `${OSM_TYPES[type.charAt(0).toLowerCase()]}/${number}`;
}

const MAP_IDS: Record<Credit, RegExp> = {
  from_osm: /^(node|way|relation)\/\d+$/,
  from_overture: /^overture:/,
  from_foursquare: /^foursquare:/,
};

/** The map that gave the id. Nothing for an operator's own. */
export const mapOf = (id: string | null | undefined): Credit | undefined =>
  CREDITS.find((map) => MAP_IDS[map].test(id ?? ""));

/** A bare "id" is not used: it is usually a line number, which the next file will repeat. */
export function sourceIdOf({
  sourceId,
  foursquareId,
  id = "",
  type = "",
}: Fields): string | undefined {
  if (sourceId) return osmId(sourceId) ?? sourceId;
  if (foursquareId) return `foursquare:${foursquareId}`;
  return osmId(id) ?? osmId(`${type}/${id}`);
}

/** The map that a row is from. Only OpenStreetMap's exports may come without ids. */
export function creditOf(fields: Fields): Credit | undefined {
  if (fields.foursquareId) return "from_foursquare";
  return mapOf(sourceIdOf(fields)) ?? (fields.amenity || fields.shop ? "from_osm" : undefined);
}

const SPOT_ID = /^place:([^@]+)@(-?[\d.]+),(-?[\d.]+)$/;

/**
 * The source id of a venue whose file gave none. It records the name and position in the file,
 * so the row still finds its venue after a reviewer has renamed or moved it.
 */
export const spotId = ({ name, lat, lng }: NamedPoint): string =>
  `place:${foldName(name)}@${lat},${lng}`;

export function parseSpotId(id: string | null): NamedPoint | undefined {
  const [, name, lat, lng] = SPOT_ID.exec(id ?? "") ?? [];
  return name ? { name, lat: Number(lat), lng: Number(lng) } : undefined;
}
