import type { Point } from "@pulse/domain/rules/geo";
import { frameWith, project, type Size } from "@pulse/domain/rules/map-frame";
import { Circle } from "react-native-svg";
import { Land } from "@/components/map/Land";
import { boxAround } from "@/components/map/nameSpot";
import type { OutlinedDistrict } from "@/data/reads/districts";
import type { MapColors } from "@/theme/mapColors";
import { palettes } from "@/theme/tokens";
import type { PictureLayout } from "./pictureLayouts";

interface VenueMapProps {
  venue: Point & { district: string };
  districts: readonly OutlinedDistrict[];
  colors: MapColors;
  layout: PictureLayout;
  size: Size;
  user?: Point | null;
}

const HALO = 2.3;

/** The coast around a venue, its district and its dot. */
export function VenueMap({ venue, districts, colors, layout, size, user }: VenueMapProps) {
  const { badge, dotRadius, names } = layout;
  const dot = { x: size.width * layout.dot.x, y: size.height * layout.dot.y };
  const frame = frameWith(venue, dot, size, layout.metresPerPixel);
  const userDot = user && project(frame, user);
  const taken = [boxAround(dot, dotRadius * HALO + 2), ...(layout.covered?.(size) ?? [])];
  if (userDot) taken.push(boxAround(userDot, dotRadius));
  if (badge) {
    const y = size.height - badge.bottom - badge.size - 4;
    taken.push({ x: 0, y, width: badge.left + badge.size + 4, height: size.height });
  }
  return (
    <Land {...{ frame, districts, colors, names, taken }} lit={[venue.district]}>
      <Circle cx={dot.x} cy={dot.y} r={dotRadius * HALO} fill={colors.ink} opacity={0.35} />
      {userDot && (
        <Circle
          cx={userDot.x}
          cy={userDot.y}
          r={6}
          fill={palettes.dark.primaryText}
          stroke={colors.ink}
          strokeWidth={2}
        />
      )}
      <Circle
        cx={dot.x}
        cy={dot.y}
        r={dotRadius}
        fill={colors.ink}
        stroke={colors.sea}
        strokeWidth={dotRadius / 4}
      />
    </Land>
  );
}
