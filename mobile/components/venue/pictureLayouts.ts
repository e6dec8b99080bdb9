import type { Pixel, Size } from "@pulse/domain/rules/map-frame";
import type { Box } from "@/components/map/nameSpot";
import { space } from "@/theme/tokens";

export interface PictureLayout {
  metresPerPixel: number;
  /** Where the venue is, as shares of the width and height. */
  dot: Pixel;
  dotRadius: number;
  /** How many districts are named at most. */
  names: number;
  /** The badge's side, and its place from the lower left corner. Below zero it overhangs. */
  badge?: { size: number; left: number; bottom: number };
  /** What its screen lays over the picture. */
  covered?: (size: Size) => Box[];
}

const corners = (width: number, height: number) => (size: Size) =>
  [0, size.width - width].map((x) => ({ x, y: 0, width, height }));

const MIDDLE = { x: 0.5, y: 0.5 };
const OVERHANGING = { left: space.lg, bottom: -20 };

const LAYOUTS = {
  card: {
    metresPerPixel: 36,
    dot: MIDDLE,
    dotRadius: 8,
    names: 5,
    badge: { size: 72, ...OVERHANGING },
    covered: (size) => corners(140, 48)(size).slice(1),
  },
  detail: {
    metresPerPixel: 30,
    dot: MIDDLE,
    dotRadius: 8,
    names: 4,
    badge: { size: 68, ...OVERHANGING },
    covered: corners(68, 60),
  },
  /** One of several photos, which a map stands in for if it is broken. */
  page: { metresPerPixel: 30, dot: MIDDLE, dotRadius: 8, names: 0 },
  duel: {
    metresPerPixel: 48,
    dot: MIDDLE,
    dotRadius: 7,
    names: 2,
    badge: { size: 44, left: space.sm, bottom: space.sm },
    covered: ({ width, height }) => [
      { x: 0, y: 0, width, height: 34 },
      ...[0, width - 20].map((x) => ({ x, y: 0, width: 20, height })),
    ],
  },
} satisfies Record<string, PictureLayout>;

export type PictureVariant = keyof typeof LAYOUTS;

const SHORT_SCREEN = { badgeShare: 0.7, dotY: 0.64 };

/** On a short screen the badge shrinks, and the dot moves down from under what lies on top. */
export function layoutOf(variant: PictureVariant, isShortScreen: boolean): PictureLayout {
  const layout: PictureLayout = LAYOUTS[variant];
  const { badge, dot } = layout;
  if (!isShortScreen || !badge) return layout;
  const { badgeShare, dotY } = SHORT_SCREEN;
  const [size, bottom] = [badge.size * badgeShare, badge.bottom * badgeShare];
  return { ...layout, dot: { ...dot, y: dotY }, badge: { ...badge, size, bottom } };
}
