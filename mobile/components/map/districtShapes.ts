import type { Point } from "@pulse/domain/rules/geo";
import { outlineRings, project, type MapFrame, type Pixel } from "@pulse/domain/rules/map-frame";
import type { Outline } from "@pulse/domain/schemas/districts";
import type { OutlinedDistrict } from "@/data/reads/districts";

export interface Shape {
  name: string;
  rings: Pixel[][];
}

/** About 2 km: a pier or a boat lies outside every outline. */
const OFFSHORE_DEGREES = 0.02;

const knownCorners = new WeakMap<Outline, [Point, Point]>();

/** The north-west and south-east corners of an outline's box. */
export function cornersOf(outline: Outline): [Point, Point] {
  let corners = knownCorners.get(outline);
  if (!corners) {
    const [first, last] = [
      { lat: -90, lng: 180 },
      { lat: 90, lng: -180 },
    ];
    for (const [lng, lat] of outline.coordinates.flat(2)) {
      [first.lat, first.lng] = [Math.max(first.lat, lat), Math.min(first.lng, lng)];
      [last.lat, last.lng] = [Math.min(last.lat, lat), Math.max(last.lng, lng)];
    }
    knownCorners.set(outline, (corners = [first, last]));
  }
  return corners;
}

/** Whether a map around the point would show land, and not a dot in an empty sea. */
export function isOutlined(districts: readonly OutlinedDistrict[], { lat, lng }: Point): boolean {
  return districts.some(({ outline }) => {
    const [first, last] = cornersOf(outline);
    const beyond = Math.max(lat - first.lat, last.lat - lat, first.lng - lng, lng - last.lng);
    return beyond <= OFFSHORE_DEGREES;
  });
}

/** The districts in view. The others are passed over by their boxes, which keeps a card cheap. */
export function shapesIn(frame: MapFrame, districts: readonly OutlinedDistrict[]): Shape[] {
  return districts.flatMap(({ name, outline }) => {
    const [first, last] = cornersOf(outline);
    const [from, to] = [project(frame, first), project(frame, last)];
    const shows = to.x >= 0 && to.y >= 0 && from.x <= frame.width && from.y <= frame.height;
    return shows ? { name, rings: outlineRings(frame, outline.coordinates) } : [];
  });
}
