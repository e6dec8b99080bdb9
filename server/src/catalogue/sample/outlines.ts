import { seeded } from "@pulse/domain/rules/random";
import type { Outline } from "@pulse/domain/schemas/districts";
import { SKETCHES } from "./coasts";

type Corner = [lng: number, lat: number];

const LONGEST_EDGE_DEGREES = 0.004;
/** How far the middle of an edge may stray, as a share of its length. */
const ROUGHNESS = 0.14;

const rounded = (degrees: number): number => Number(degrees.toFixed(4));

/** The corners that make a straight edge wind. They depend on its ends alone, so neighbours agree. */
function bends(from: Corner, to: Corner): Corner[] {
  const [east, north] = [to[0] - from[0], to[1] - from[1]];
  if (Math.hypot(east, north) < LONGEST_EDGE_DEGREES) return [];
  const [lng, lat] = [(from[0] + to[0]) / 2, (from[1] + to[1]) / 2];
  const roll = seeded(Math.round(lng * 1e7 + lat * 1e5))();
  const stray = (2 * roll - 1) * ROUGHNESS * Math.sign(east || north);
  const middle: Corner = [rounded(lng - north * stray), rounded(lat + east * stray)];
  return [...bends(from, middle), middle, ...bends(middle, to)];
}

function ringOf(sketch: string): Corner[] {
  const corners = sketch
    .trim()
    .split(/\s+/)
    .map((corner) => corner.split(",").map(Number) as Corner);
  const closed = [...corners, corners[0]!];
  return closed.flatMap((corner, at) => [
    ...(at > 0 ? bends(closed[at - 1]!, corner) : []),
    corner,
  ]);
}

export function sampleOutlines(city: string): Map<string, Outline> {
  return new Map(
    Object.entries(SKETCHES[city]!).map(([name, sketch]) => [
      name,
      { type: "MultiPolygon", coordinates: sketch.split(";").map((part) => [ringOf(part)]) },
    ])
  );
}
