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

export const isOsmId = (id: string | null | undefined): boolean =>
  /^(node|way|relation)\/\d+$/.test(id ?? "");

/** A bare "id" is not used: it is usually a line number, which the next file will repeat. */
export function sourceIdOf({ sourceId, id = "", type = "" }: Fields): string | undefined {
  if (sourceId) return osmId(sourceId) ?? sourceId;
  return osmId(id) ?? osmId(`${type}/${id}`);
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
