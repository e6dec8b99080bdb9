import type { Point } from "./geo";

export type WrittenPoint = readonly [lat: string, lng: string];

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
/** 41.0082, 41,0082° or 41°00'29.5"N. Turkey lies north (kuzey) and east (doğu). */
const DEGREES = new RegExp(
  `^'?([+-]?)(${NUMBER}(?:e[+-]?\\d+)?) ?(?:[°º] ?(?:(${NUMBER})['′’] ?(?:(${NUMBER})["″”] ?)?)?)?[NEKD]?$`,
  "i"
);
/** About a centimetre, the precision of OpenStreetMap. */
const DECIMALS = 7;

export function parseDegrees(text: string): number | undefined {
  const match = DEGREES.exec(text);
  if (!match) return undefined;
  const [degrees = 0, minutes = 0, seconds = 0] = match
    .slice(2)
    .map((part) => Number(part?.replace(",", ".") ?? 0));
  const value = Number((degrees + minutes / 60 + seconds / 3600).toFixed(DECIMALS));
  return match[1] === "-" ? -value : value;
}

/** The pin of a link to Google's, Apple's or OpenStreetMap's map. What follows @ is only the middle of the screen. */
const PIN =
  /(?:!3d|\/search\/|[?&](?:q|query|coordinate|mlat)=)(-?\d+\.\d+)(?:!4d|&mlon=|,\+?|%2C)(-?\d+\.\d+)/;

export const isLink = (text: string): boolean => /^(?:https?:|www\.)/i.test(text);

/** The two coordinates in a pair or a map link. What it lacks is blank. */
export function splitPosition(position: string): WrittenPoint {
  if (isLink(position)) {
    const [, lat = "", lng = ""] = PIN.exec(position) ?? [];
    return [lat, lng];
  }
  const pair = [/ ?; ?/, /, /, /,/, / /]
    .map((separator) => position.split(separator))
    .find((parts) => parts.length === 2);
  return [pair?.[0] ?? position, pair?.[1] ?? ""];
}

/** Nothing unless both are numbers on the globe. 410.082 is what Excel makes of a foreign 41.0082. */
export function parsePoint([latText, lngText]: WrittenPoint): Point | undefined {
  const lat = parseDegrees(latText);
  const lng = parseDegrees(lngText);
  if (lat === undefined || lng === undefined) return undefined;
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : undefined;
}
