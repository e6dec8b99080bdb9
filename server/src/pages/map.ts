import type { Point } from "@pulse/domain/rules/geo";
import {
  frameAround,
  outlinePath,
  project,
  spreadOut,
  type Size,
} from "@pulse/domain/rules/map-frame";
import { foldName } from "@pulse/domain/rules/names";
import type { District } from "@pulse/domain/schemas/districts";
import { markOn } from "./icons";
import { fill } from "./layout";

/** Venues pictured by where they are: the coast, a district and dots, in a category's colour. */
export interface Scene {
  color: string;
  districts: readonly District[];
  /** Changes whenever the districts do. */
  districtsVersion: string;
  /** Stands above a pin that has no rank. */
  caption: string;
  /** The first is the one that the picture is about: its district is lit. */
  pins: readonly (Point & { district: string; rank?: number })[];
}

const LEAST_WIDTH_M = 11_000;
const RANKED_PIN_RADIUS = 19;

const MAP = `<svg viewBox="0 0 {{width}} {{height}}" width="{{width}}" height="{{height}}" aria-hidden="true">
<rect width="{{width}}" height="{{height}}" fill="{{color}}"/>
{{#land}}
<g fill="#fff" fill-rule="evenodd" stroke="{{color}}" stroke-width="1.5" stroke-linejoin="round">
<path d="{{land}}" fill-opacity=".17"/><path d="{{home}}" fill-opacity=".24"/>
</g>
<g font-size="21" font-weight="700" text-anchor="middle">
{{#pins}}
{{^rank}}
<circle cx="{{x}}" cy="{{y}}" r="34" fill="#fff" fill-opacity=".3"/>
<text x="{{x}}" y="{{y}}" dy="-48" font-size="28" fill="#fff" stroke="#000" stroke-opacity=".6" stroke-width="6" stroke-linejoin="round" paint-order="stroke">{{caption}}</text>
{{/rank}}
<circle cx="{{x}}" cy="{{y}}" r="{{radius}}" fill="{{fill}}" stroke="{{color}}" stroke-width="2"/>
{{#rank}}<text x="{{x}}" y="{{y}}" dy="7.5" fill="#111214">{{rank}}</text>{{/rank}}
{{/pins}}
</g>
{{/land}}
{{^land}}<svg viewBox="0 0 100 100" width="{{width}}" height="{{height}}">{{{mark}}}</svg>{{/land}}
</svg>`;

/** Whether it is a map at all. Without outlines, the app's mark stands in. */
export const isMap = ({ districts, pins }: Scene): boolean =>
  pins.length > 0 && districts.some(({ outline }) => outline);

function layersOf({ districts, pins }: Scene, size: Size) {
  const frame = frameAround(pins, size, LEAST_WIDTH_M);
  const paths = districts.map(({ outline }) => outlinePath(frame, outline?.coordinates ?? []));
  const home = districts.findIndex(({ name }) => foldName(name) === foldName(pins[0]!.district));
  const spots = spreadOut(
    pins.map((pin) => project(frame, pin)),
    2 * RANKED_PIN_RADIUS,
    size
  );
  const drawn = pins.map((pin, index) => ({
    ...spots[index],
    rank: pin.rank,
    radius: pin.rank ? RANKED_PIN_RADIUS : 14,
    fill: pin.rank === 1 ? "#ffd166" : "#fff",
  }));
  return { land: paths.join(""), home: paths[home], pins: drawn };
}

/** As SVG. */
export function drawScene(scene: Scene, size: Size): string {
  const { color, caption } = scene;
  const layers = isMap(scene) ? layersOf(scene, size) : {};
  return fill(MAP, { ...size, ...layers, color, caption, mark: markOn(color) });
}
