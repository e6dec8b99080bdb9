import { distanceMetres, METRES_PER_DEGREE, type Point } from "./geo";

export const MAX_AREA_DISTRICTS = 5;
export const NEAR_RADIUS_M = 2000;
const OUTSKIRTS_M = 4000;
/** About 100 m: enough to deal by, and too coarse to tell a front door. */
const POSITION_DECIMALS = 3;
const CELLS_PER_DEGREE = 50;
/** Nearer the poles a circle would span too many cells, and there is no city. */
const FARTHEST_LATITUDE = 85;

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

/** An area, and what stands in for it as it is spent. The last, undefined, is the whole city. */
export function ringsOf(area: Area | undefined): (Area | undefined)[] {
  if (!area) return [undefined];
  return "near" in area ? [area, { ...area, radius: OUTSKIRTS_M }, undefined] : [area, undefined];
}

const cellLine = (degrees: number): number => Math.floor(degrees * CELLS_PER_DEGREE);
const cellAt = (row: number, column: number): number => row * 1000 * CELLS_PER_DEGREE + column;

export const cellOf = ({ lat, lng }: Point): number => cellAt(cellLine(lat), cellLine(lng));

/** The cells of a grid on the map that a circle may touch. */
export function cellsAround({ lat, lng }: Point, radius = NEAR_RADIUS_M): number[] {
  if (Math.abs(lat) > FARTHEST_LATITUDE) return [];
  const north = radius / METRES_PER_DEGREE;
  const east = north / Math.cos((lat * Math.PI) / 180);
  const cells: number[] = [];
  for (let row = cellLine(lat - north); row <= cellLine(lat + north); row++) {
    for (let column = cellLine(lng - east); column <= cellLine(lng + east); column++) {
      cells.push(cellAt(row, column));
    }
  }
  return cells;
}
