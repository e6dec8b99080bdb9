import type { Point } from "@pulse/domain/rules/geo";
import type { Pixel } from "@pulse/domain/rules/map-frame";
import { TOUCH_TARGET } from "@/theme/tokens";
import type { Box } from "./nameSpot";
import type { Pin } from "./types";

/** One marker: a pin, and those that would lie under it. */
export interface PinGroup {
  /** The first gives the marker its place and name. */
  pins: [Pin, ...Pin[]];
  /** Whether its name has room under it. */
  isNamed: boolean;
}

export const CAPTION = { width: 120, height: 20 } as const;

/** Of an average letter in a caption. */
const LETTER_WIDTH = 7;

export function pinName({ label, order }: Pin): string {
  return order === undefined ? label : `${order}. ${label}`;
}

const overlap = (a: Box, b: Box): boolean =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

function markerBox({ x, y }: Pixel): Box {
  const side = TOUCH_TARGET;
  return { x: x - side / 2, y: y - side, width: side, height: side };
}

function captionBox({ x, y }: Pixel, { label }: Pin): Box {
  const width = Math.min(CAPTION.width, (label.length + 2) * LETTER_WIDTH);
  return { x: x - width / 2, y, width, height: CAPTION.height };
}

/** Markers of which none covers another or its name. A route's stops come first. */
export function groupPins(pins: readonly Pin[], pixelOf: (point: Point) => Pixel): PinGroup[] {
  const place = ({ order }: Pin) => order ?? Number.MAX_SAFE_INTEGER;
  const markers: { pins: PinGroup["pins"]; box: Box; caption: Box }[] = [];
  for (const pin of [...pins].sort((a, b) => place(a) - place(b))) {
    const pixel = pixelOf(pin);
    const box = markerBox(pixel);
    const covering = markers.find((marker) => overlap(marker.box, box));
    if (covering) covering.pins.push(pin);
    else markers.push({ pins: [pin], box, caption: captionBox(pixel, pin) });
  }
  const taken = markers.map(({ box }) => box);
  return markers.map((marker) => {
    const isNamed = !taken.some((box) => box !== marker.box && overlap(box, marker.caption));
    if (isNamed) taken.push(marker.caption);
    return { pins: marker.pins, isNamed };
  });
}
