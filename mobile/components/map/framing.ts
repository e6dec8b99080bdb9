import { distanceMetres, type Point } from "@pulse/domain/rules/geo";

/** A user in another city would shrink the pins to a speck, so the map leaves them out of view. */
const SAME_CITY_M = 50_000;
/** About 400 m, so that a lone pin shows its street. */
const LEAST_SPAN = 0.004;
const MARGIN = 1.5;

export interface Region {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

function middleAndSpan(values: number[]): [number, number] {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  return [(low + high) / 2, Math.max(LEAST_SPAN, (high - low) * MARGIN)];
}

/** One or more pins, and the user if they are near. */
export function pointsToShow(pins: readonly Point[], user?: Point | null): readonly Point[] {
  const isNear = user && pins.some((pin) => distanceMetres(pin, user) <= SAME_CITY_M);
  return isNear ? [...pins, user] : pins;
}

export function regionOf(pins: readonly Point[], user?: Point | null): Region {
  const points = pointsToShow(pins, user);
  const [latitude, latitudeDelta] = middleAndSpan(points.map(({ lat }) => lat));
  const [longitude, longitudeDelta] = middleAndSpan(points.map(({ lng }) => lng));
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}
