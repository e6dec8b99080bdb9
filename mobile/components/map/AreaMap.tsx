import type { Point } from "@pulse/domain/rules/geo";
import { frameAround, project, type Size } from "@pulse/domain/rules/map-frame";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { Circle } from "react-native-svg";
import { useOutlinedDistricts, type OutlinedDistrict } from "@/data/reads/districts";
import { mapColors } from "@/theme/mapColors";
import { palettes, radius } from "@/theme/tokens";
import { cornersOf } from "./districtShapes";
import { Land } from "./Land";
import { boxAround } from "./nameSpot";
import { useSize } from "./useSize";

interface AreaMapProps {
  city: string;
  /** The names of the districts to light. */
  chosen: readonly string[];
  /** Drawn as a circle. */
  around?: (Point & { radiusM: number }) | null;
  style?: StyleProp<ViewStyle>;
}

const HEIGHT = 180;
const LEAST_WIDTH_M = 24_000;
const BUSIEST = 3;
const MOST_NAMES = 7;

/** The busiest districts always show, so the map moves little as others are chosen. */
function pointsToFrame(districts: OutlinedDistrict[], { chosen, around }: AreaMapProps): Point[] {
  if (around) return [around];
  const busiest = [...districts].sort((a, b) => b.venue_count - a.venue_count).slice(0, BUSIEST);
  return [...busiest, ...districts.filter(({ name }) => chosen.includes(name))].map(
    ({ outline }) => {
      const [first, last] = cornersOf(outline);
      return { lat: (first.lat + last.lat) / 2, lng: (first.lng + last.lng) / 2 };
    }
  );
}

/** A city's districts with an area lit, or nothing for a city without outlines. */
export function AreaMap(props: AreaMapProps) {
  const { city, chosen, around, style } = props;
  const districts = useOutlinedDistricts(city);
  const [size, onLayout] = useSize();
  const colors = mapColors(palettes.light.primary);
  if (districts.length === 0) return null;

  const draw = (measured: Size) => {
    const frame = frameAround(pointsToFrame(districts, props), measured, LEAST_WIDTH_M);
    const circle = around && {
      ...project(frame, around),
      r: around.radiusM / frame.metresPerPixel,
    };
    const taken = circle ? [boxAround(circle, circle.r)] : [];
    return (
      <Land {...{ frame, districts, colors, taken }} lit={chosen} names={MOST_NAMES}>
        {circle && (
          <>
            <Circle cx={circle.x} cy={circle.y} r={circle.r} fill={colors.ink} opacity={0.4} />
            <Circle cx={circle.x} cy={circle.y} r={5} fill={colors.ink} />
          </>
        )}
      </Land>
    );
  };
  const look = { height: HEIGHT, borderRadius: radius.card, backgroundColor: colors.sea };
  return (
    <View testID="area-map" onLayout={onLayout} style={[look, { overflow: "hidden" }, style]}>
      {size && draw(size)}
    </View>
  );
}
