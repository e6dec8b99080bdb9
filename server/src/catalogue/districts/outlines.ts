import { gzipSync } from "node:zlib";
import type { MultiPolygon, Position } from "geojson";
import { feature } from "topojson-client";
import { topology } from "topojson-server";
import { presimplify, simplify, sphericalTriangleArea } from "topojson-simplify";
import type { Objects, Topology } from "topojson-specification";
import type { Outline } from "@pulse/domain/schemas/districts";
import { ImportError } from "../import-error";

/** What a phone downloads for a city stays under 80 KB, with room for the names and counts. */
export const OUTLINES_GZIPPED_BYTES = 72_000;
/** A bend that encloses less is lost at the size of a card. */
const FINEST_BEND_M2 = 1000;
const M2_PER_STERADIAN = 6_371_000 ** 2;
/** About 10 m. */
const DECIMALS = 4;
const MOST_ATTEMPTS = 20;

type Ring = Outline["coordinates"][number][number];

function rounded(ring: Position[]): Ring {
  const round = (degrees = 0): number => Number(degrees.toFixed(DECIMALS));
  return ring
    .map(([lng, lat]): Ring[number] => [round(lng), round(lat)])
    .filter(([lng, lat], at, all) => lng !== all[at - 1]?.[0] || lat !== all[at - 1]?.[1]);
}

const enclosesArea = (ring: Ring = []): boolean => ring.length >= 4;

function withoutBendsUnder(squareMetres: number, weighed: Topology): Map<string, Outline> {
  const simple = simplify(weighed as Topology<Objects<{}>>, squareMetres / M2_PER_STERADIAN);
  const outlines = new Map<string, Outline>();
  for (const [name, object] of Object.entries(simple.objects)) {
    const { geometry } = feature(simple, object) as { geometry: MultiPolygon };
    const coordinates = geometry.coordinates
      .map((rings) => rings.map(rounded))
      .filter(([outer]) => enclosesArea(outer))
      .map((rings) => rings.filter(enclosesArea));
    if (coordinates.length > 0) outlines.set(name, { type: "MultiPolygon", coordinates });
  }
  return outlines;
}

/** Simplifies a border once for both of its sides, so that neighbours still meet. */
export function simplified(shapes: ReadonlyMap<string, MultiPolygon>): Map<string, Outline> {
  const joined = topology(Object.fromEntries(shapes)) as Topology<Objects<{}>>;
  const weighed = presimplify(joined, sphericalTriangleArea);
  for (let attempt = 0; attempt < MOST_ATTEMPTS; attempt++) {
    const outlines = withoutBendsUnder(FINEST_BEND_M2 * 2 ** attempt, weighed);
    if (gzipSync(JSON.stringify([...outlines])).length <= OUTLINES_GZIPPED_BYTES) return outlines;
  }
  throw new ImportError(
    `${shapes.size} districts are too many to draw on a phone; give --districts larger ones`
  );
}
