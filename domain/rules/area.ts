import { distanceMetres, METRES_PER_DEGREE, type Point } from "./geo";

export const MAX_AREA_DISTRICTS = 5;
export const NEAR_RADIUS_M = 2000;
const OUTSKIRTS_M = 4000;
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
  if ("districts" in area) return area.districts.includes(venue.district);
  const { near, radius = NEAR_RADIUS_M } = area;
  // The latitude alone rules out most of a city, and costs far less than the distance.
  const isNearEnough = Math.abs(near.lat - venue.lat) * METRES_PER_DEGREE <= radius;
  return isNearEnough && distanceMetres(near, venue) <= radius;
}

/** An area, and what stands in for it as it is spent. The last, undefined, is the whole city. */
export function ringsOf(area: Area | undefined): (Area | undefined)[] {
  if (!area) return [undefined];
  return "near" in area ? [area, { ...area, radius: OUTSKIRTS_M }, undefined] : [area, undefined];
}
