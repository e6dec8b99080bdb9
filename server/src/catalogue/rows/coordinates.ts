import { splitPosition, type WrittenPoint } from "@pulse/domain/rules/coordinates";
import type { Fields } from "./fields";
import { centreOfWkt } from "./geometry";

const WKT = /^(?:SRID=\d+;)?((?:MULTI)?(?:POINT|POLYGON|LINESTRING)[ ZM]*(?:\(|EMPTY).*)$/i;
const LINE = /^(?:SRID=\d+;)?(?:MULTI|GEOMETRYCOLLECTION ?\( ?)?LINESTRING/i;

/** A line leads between places, unless its tags show it to be the wall of a building. */
export const isRoute = ({ position = "", amenity, shop }: Fields): boolean =>
  LINE.test(position) && !amenity && !shop;

/** The two coordinates as written: in two columns, or in one as a pair, as WKT or in a link. */
export function coordinateTexts(fields: Fields): WrittenPoint {
  const { lat, lng, position } = fields;
  if (lat || lng || !position || isRoute(fields)) return [lat ?? "", lng ?? ""];
  const wkt = WKT.exec(position)?.[1];
  if (!wkt) return splitPosition(position);
  const centre = centreOfWkt(wkt);
  return centre ? [String(centre.lat), String(centre.lng)] : ["", ""];
}
