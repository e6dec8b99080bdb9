import type { Point } from "@pulse/domain/rules/geo";
import type { Fields } from "./fields";
import { centreOfWkt } from "./geometry";

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
/** 41.0082, 41,0082° or 41°00'29.5"N. Turkey lies north (kuzey) and east (doğu). */
const DEGREES = new RegExp(
  `^'?([+-]?)(${NUMBER}(?:e[+-]?\\d+)?) ?(?:[°º] ?(?:(${NUMBER})['′’] ?(?:(${NUMBER})["″”] ?)?)?)?[NEKD]?$`,
  "i"
);
/** About a centimetre, the precision of OpenStreetMap. */
const DECIMALS = 7;

function parseDegrees(text: string): number | undefined {
  const match = DEGREES.exec(text);
  if (!match) return undefined;
  const [degrees = 0, minutes = 0, seconds = 0] = match
    .slice(2)
    .map((part) => Number(part?.replace(",", ".") ?? 0));
  const value = Number((degrees + minutes / 60 + seconds / 3600).toFixed(DECIMALS));
  return match[1] === "-" ? -value : value;
}

const WKT = /^(?:SRID=\d+;)?((?:MULTI)?(?:POINT|POLYGON|LINESTRING)[ ZM]*(?:\(|EMPTY).*)$/i;
/** The pin of a Google Maps link. What follows its @ is only the middle of the screen. */
const PIN = /(?:!3d|\/search\/|[?&](?:q|query)=)(-?\d+\.\d+)(?:!4d|,\+?|%2C)(-?\d+\.\d+)/;

/** The two coordinates as written: in two columns, or in one as a pair, as WKT or in a link. */
export function coordinateTexts({ lat, lng, position }: Fields): [lat: string, lng: string] {
  if (lat || lng || !position) return [lat ?? "", lng ?? ""];
  if (/^(?:https?:|www\.)/i.test(position)) {
    const [, pinLat = "", pinLng = ""] = PIN.exec(position) ?? [];
    return [pinLat, pinLng];
  }
  const wkt = WKT.exec(position)?.[1];
  if (wkt) {
    const centre = centreOfWkt(wkt);
    return centre ? [String(centre.lat), String(centre.lng)] : ["", ""];
  }
  const pair = [/ ?; ?/, /, /, /,/, / /]
    .map((separator) => position.split(separator))
    .find((parts) => parts.length === 2);
  return [pair?.[0] ?? position, pair?.[1] ?? ""];
}

/** Nothing unless both are numbers on the globe. 410.082 is what Excel makes of a foreign 41.0082. */
export function parsePoint([latText, lngText]: readonly [string, string]): Point | undefined {
  const lat = parseDegrees(latText);
  const lng = parseDegrees(lngText);
  if (lat === undefined || lng === undefined) return undefined;
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : undefined;
}
