import { distanceMetres, type Point } from "@pulse/domain/rules/geo";
import type { Pin } from "./types";

/** A user in another city would shrink the pins to a speck, so the map leaves them out of view. */
const SAME_CITY_M = 50_000;
/** About 400 m, so that a lone pin shows its street. */
const LEAST_SPAN = 0.004;
const MARGIN = 1.5;

export interface Frame {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

function middleAndSpan(values: number[]): [number, number] {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  return [(low + high) / 2, Math.max(LEAST_SPAN, (high - low) * MARGIN)];
}

/** The part of the world to show, or null when there is nothing on the map. */
export function frameOf(pins: readonly Point[], user?: Point | null): Frame | null {
  const isNear = (point: Point) =>
    pins.length === 0 || pins.some((pin) => distanceMetres(pin, point) <= SAME_CITY_M);
  const points = user && isNear(user) ? [...pins, user] : pins;
  if (points.length === 0) return null;
  const [latitude, latitudeDelta] = middleAndSpan(points.map(({ lat }) => lat));
  const [longitude, longitudeDelta] = middleAndSpan(points.map(({ lng }) => lng));
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}

export function pinName({ label, order }: Pin): string {
  return order === undefined ? label : `${order}. ${label}`;
}
