import { distanceMetres, type Point } from "./geo";

export const MAX_AREA_DISTRICTS = 5;
export const NEAR_RADIUS_M = 2000;
const OUTSKIRTS = { radius: 4000, belowVenues: 100 };
/** About 100 m: enough to deal by, and too coarse to tell a front door. */
const POSITION_DECIMALS = 3;

/** What a user wants dealt first. It never changes a score or a rank. */
export type Area = { districts: readonly string[] } | { near: Point; radius?: number };

export interface Location extends Point {
  district: string;
}

/** A position as it may leave the device, unless it is for a check-in. */
export function roundedPosition({ lat, lng }: Point): Point {
  const round = (degrees: number) => Number(degrees.toFixed(POSITION_DECIMALS));
  return { lat: round(lat), lng: round(lng) };
}

export function isInside(area: Area, venue: Location): boolean {
  return "near" in area
    ? distanceMetres(area.near, venue) <= (area.radius ?? NEAR_RADIUS_M)
    : area.districts.includes(venue.district);
}

/** An area of so many venues, and then what stands in for it before the whole city does. */
export function ringsOf(area: Area, venues: number): Area[] {
  const isSparse = "near" in area && venues < OUTSKIRTS.belowVenues;
  return isSparse ? [area, { ...area, radius: OUTSKIRTS.radius }] : [area];
}
