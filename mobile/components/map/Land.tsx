import { ringsPath, type MapFrame } from "@pulse/domain/rules/map-frame";
import { foldName } from "@pulse/domain/rules/names";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { G, Path } from "react-native-svg";
import { Text } from "@/components/common/Text";
import type { OutlinedDistrict } from "@/data/reads/districts";
import { upperCase } from "@/i18n/format";
import type { MapColors } from "@/theme/mapColors";
import { shapesIn, type Shape } from "./districtShapes";
import { LETTER_WIDTH, NAME_HEIGHT, styles } from "./Land.styles";
import { nameSpot, type Box } from "./nameSpot";

interface LandProps {
  frame: MapFrame;
  districts: readonly OutlinedDistrict[];
  colors: MapColors;
  /** Names of districts. */
  lit?: readonly string[];
  /** How many districts to name at most, the lit ones first. */
  names?: number;
  /** What lies over the map, and would cover a name. */
  taken?: readonly Box[];
  /** SVG shapes over the land, in the frame's pixels. */
  children?: ReactNode;
}

/** Paths keep whole pixels, and a phone shows at least two to a point. */
const SHARPNESS = 2;

function sharpShapes(frame: MapFrame, districts: LandProps["districts"]): Shape[] {
  const [width, height] = [frame.width * SHARPNESS, frame.height * SHARPNESS];
  const metresPerPixel = frame.metresPerPixel / SHARPNESS;
  return shapesIn({ ...frame, width, height, metresPerPixel }, districts);
}

/** A lit district's name may reach a little over its border, rather than be left out. */
const LIT_NAME_SHARE = 0.7;

function placeNames(shapes: Shape[], lit: Shape[], { frame, names = 0, taken = [] }: LandProps) {
  const placed: (Box & { shape: Shape })[] = [];
  for (const shape of shapes) {
    if (placed.length === names) break;
    const rings = shape.rings.map((ring) =>
      ring.map(({ x, y }) => ({ x: x / SHARPNESS, y: y / SHARPNESS }))
    );
    const spotFor = (share: number) => {
      const size = { width: share * shape.name.length * LETTER_WIDTH, height: NAME_HEIGHT };
      return nameSpot(rings, size, frame, taken);
    };
    const spot = spotFor(1) ?? (lit.includes(shape) && spotFor(LIT_NAME_SHARE));
    if (spot) placed.push({ ...spot, shape });
  }
  return placed;
}

/** A city's districts, to be laid over a view in the sea's colour. */
export function Land(props: LandProps) {
  const { frame, districts, colors, lit = [], children } = props;
  const shapes = sharpShapes(frame, districts);
  const litNames = lit.map(foldName);
  const litShapes = shapes.filter(({ name }) => litNames.includes(foldName(name)));
  const otherShapes = shapes.filter((shape) => !litShapes.includes(shape));
  const pathOf = (some: Shape[]) => ringsPath(some.flatMap(({ rings }) => rings));
  return (
    <View aria-hidden testID="land" style={styles.land}>
      <Svg width={frame.width} height={frame.height}>
        <G
          transform={`scale(${1 / SHARPNESS})`}
          fillRule="evenodd"
          stroke={colors.sea}
          strokeWidth={SHARPNESS}
          strokeLinejoin="round"
        >
          <Path d={pathOf(otherShapes)} fill={colors.land} />
          <Path d={pathOf(litShapes)} fill={colors.lit} />
        </G>
        {children}
      </Svg>
      {placeNames([...litShapes, ...otherShapes], litShapes, props).map(
        ({ shape, x, y, width }) => {
          const isLit = litShapes.includes(shape);
          return (
            <View key={shape.name} style={[styles.spot, { left: x + width / 2, top: y }]}>
              {/* On its own ground, so that a name that crosses a border keeps its contrast. */}
              <Text
                allowFontScaling={false}
                color={isLit ? colors.litInk : colors.ink}
                style={[styles.name, { backgroundColor: isLit ? colors.lit : colors.land }]}
              >
                {/* The names are Turkish, whatever the reader's language: FATİH. */}
                {upperCase(shape.name, "tr")}
              </Text>
            </View>
          );
        }
      )}
    </View>
  );
}
