import type { Point } from "./geo";

/** A GeoJSON MultiPolygon's coordinates: polygons of rings of longitude and latitude. */
type Polygons = readonly (readonly (readonly (readonly [number, number])[])[])[];

export interface Pixel {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A picture of part of a city, north up. At that size the earth is flat enough. */
export interface MapFrame extends Size {
  center: Point;
  metresPerPixel: number;
}

const METRES_PER_DEGREE = 111_195;

/** Of each side, so that no point lies at the edge. */
const SHARE_FOR_POINTS = 0.72;

/** In pixels. Finer bends do not show, and would be most of a path's bytes. */
const SMALLEST_STEP = 3;

const narrowingAt = (lat: number): number => Math.cos((lat * Math.PI) / 180);

/** The closest view that holds all of one or more points and is at least `leastWidthM` wide. */
export function frameAround(points: readonly Point[], size: Size, leastWidthM: number): MapFrame {
  const extent = (axis: keyof Point) => {
    const values = points.map((point) => point[axis]);
    return [Math.min(...values), Math.max(...values)] as const;
  };
  const [[south, north], [west, east]] = [extent("lat"), extent("lng")];
  const center = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const inMetres = { width: 0, height: 0, center, metresPerPixel: 1 };
  const corner = project(inMetres, { lat: south, lng: east });
  const toFit = 2 * Math.max(corner.x / size.width, corner.y / size.height);
  const metresPerPixel = Math.max(leastWidthM / size.width, toFit / SHARE_FOR_POINTS);
  return { ...size, center, metresPerPixel };
}

/** The view at a given scale that has a point at a given pixel. */
export function frameWith(point: Point, at: Pixel, size: Size, metresPerPixel: number): MapFrame {
  const degreesPerPixel = metresPerPixel / METRES_PER_DEGREE;
  const lat = point.lat + (at.y - size.height / 2) * degreesPerPixel;
  const lng = point.lng - ((at.x - size.width / 2) * degreesPerPixel) / narrowingAt(lat);
  return { ...size, center: { lat, lng }, metresPerPixel };
}

export function project(frame: MapFrame, { lat, lng }: Point): Pixel {
  const { center, width, height, metresPerPixel } = frame;
  const perDegree = METRES_PER_DEGREE / metresPerPixel;
  return {
    x: Math.round(width / 2 + (lng - center.lng) * perDegree * narrowingAt(center.lat)),
    y: Math.round(height / 2 - (lat - center.lat) * perDegree),
  };
}

/** Moves each pixel along a spiral until it is in the picture, and `gap` from all before it. */
export function spreadOut(pixels: readonly Pixel[], gap: number, { width, height }: Size): Pixel[] {
  const placed: Pixel[] = [];
  const isFree = ({ x, y }: Pixel) =>
    Math.min(x, y, width - x, height - y) >= gap / 2 &&
    placed.every((other) => Math.hypot(other.x - x, other.y - y) >= gap);
  for (const { x, y } of pixels) {
    let spot = { x, y };
    for (let reach = 1; !isFree(spot) && reach < width; reach += 0.5) {
      spot = {
        x: Math.round(x + reach * Math.cos(reach)),
        y: Math.round(y + reach * Math.sin(reach)),
      };
    }
    placed.push(spot);
  }
  return placed;
}

/** A run of points beyond one edge shows nothing, so its two ends stand for it. */
function withinEdges(ring: Pixel[], { width, height }: Size): Pixel[] {
  const margin = SMALLEST_STEP;
  const edges = [
    ({ x }: Pixel) => x < -margin,
    ({ x }: Pixel) => x > width + margin,
    ({ y }: Pixel) => y < -margin,
    ({ y }: Pixel) => y > height + margin,
  ];
  return edges.reduce((points, isBeyond) => {
    const beyond = points.map(isBeyond);
    return points.filter(
      (_, at) => !(beyond[at] && beyond.at(at - 1) && beyond[(at + 1) % points.length])
    );
  }, ring);
}

function ringPath([first, ...rest]: Pixel[]): string {
  if (!first) return "";
  const steps: string[] = [];
  let pen = first;
  for (const point of rest) {
    const [across, down] = [point.x - pen.x, point.y - pen.y];
    if (Math.hypot(across, down) < SMALLEST_STEP) continue;
    steps.push(`${across} ${down}`);
    pen = point;
  }
  return steps.length < 2 ? "" : `M${first.x} ${first.y}l${steps.join(" ")}z`;
}

/** An outline's rings in pixels, without the points that the frame does not need. */
export function outlineRings(frame: MapFrame, polygons: Polygons): Pixel[][] {
  return polygons
    .flat()
    .map((ring) => ring.map(([lng, lat]) => project(frame, { lat, lng })))
    .map((ring) => withinEdges(ring, frame));
}

/** An SVG path to fill by the even-odd rule. */
export const ringsPath = (rings: readonly Pixel[][]): string => rings.map(ringPath).join("");

/** What shows of an outline, as such a path. Empty if nothing does. */
export function outlinePath(frame: MapFrame, polygons: Polygons): string {
  return ringsPath(outlineRings(frame, polygons));
}
