import { frameAround, project, type Size } from "@pulse/domain/rules/map-frame";
import { View } from "react-native";
import { Polyline } from "react-native-svg";
import { TOUCH_TARGET } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { pointsToShow } from "./framing";
import { Land } from "./Land";
import { PinMarker, UserDot } from "./Markers";
import { DOT_SIZE } from "./Markers.styles";
import { boxAround } from "./nameSpot";
import { CAPTION, groupPins } from "./pinGroups";
import { useStyles } from "./PinMap.styles";
import type { PinMapProps } from "./types";
import { useGround } from "./useGround";
import { useSize } from "./useSize";

/** Outlines have no streets, so a lone pin needs a wide view to be anywhere. */
const LEAST_WIDTH_M = { lone: 8000, several: 600 };
const MOST_NAMES = 6;

function Drawn({ size, ...props }: PinMapProps & { size: Size }) {
  const { pins, user, route, onPress } = props;
  const styles = useStyles();
  const routeColor = useTheme().colors.primaryText;
  const { districts, colors } = useGround(props);
  const leastWidthM = pins.length === 1 ? LEAST_WIDTH_M.lone : LEAST_WIDTH_M.several;
  const frame = frameAround(pointsToShow(pins, user), size, leastWidthM);
  const groups = groupPins(pins, (point) => project(frame, point)).map((group) => ({
    group,
    at: project(frame, group.pins[0]),
  }));
  const line = route?.map((point) => project(frame, point)).flatMap(({ x, y }) => [x, y]);
  const dot = user && project(frame, user);
  const taken = groups.map(({ at }) => boxAround(at, CAPTION.width / 2));
  return (
    <>
      <View style={[styles.ground, { backgroundColor: colors.sea }]} />
      <Land {...{ frame, districts, colors, taken }} names={MOST_NAMES}>
        {line && (
          <Polyline
            points={line}
            fill="none"
            stroke={routeColor}
            strokeWidth={4}
            strokeLinejoin="round"
          />
        )}
      </Land>
      {dot && (
        <View style={[styles.marker, { left: dot.x - DOT_SIZE / 2, top: dot.y - DOT_SIZE / 2 }]}>
          <UserDot />
        </View>
      )}
      {groups.map(({ group, at }) => (
        <View
          key={group.pins[0].id}
          style={[styles.marker, { left: at.x - TOUCH_TARGET / 2, top: at.y - TOUCH_TARGET }]}
        >
          <PinMarker group={group} onPress={onPress} />
        </View>
      ))}
    </>
  );
}

/** A map that needs no key and no network: the city's outlines, framed to fit and standing still. */
export function OutlineMap(props: PinMapProps) {
  const styles = useStyles();
  const [size, onLayout] = useSize();
  return (
    <View testID="outline-map" onLayout={onLayout} style={styles.fill}>
      {size && <Drawn {...props} size={size} />}
    </View>
  );
}
