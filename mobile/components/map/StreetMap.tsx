import type { Point } from "@pulse/domain/rules/geo";
import type { Pixel, Size } from "@pulse/domain/rules/map-frame";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import MapView, { Marker, Polyline } from "react-native-maps";
import { TOUCH_TARGET } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { regionOf, type Region } from "./framing";
import { Caption, Drop, groupName, UserDot } from "./Markers";
import { CAPTION, groupPins } from "./pinGroups";
import { useStyles } from "./PinMap.styles";
import type { PinMapProps } from "./types";
import { useFraming } from "./useFraming";
import { useSize } from "./useSize";

const coordinateOf = ({ lat, lng }: Point) => ({ latitude: lat, longitude: lng });

/** A marker is its drop over its caption, and points with the drop: Apple by offset, Google by anchor. */
const POINTING = {
  centerOffset: { x: 0, y: (CAPTION.height - TOUCH_TARGET) / 2 },
  anchor: { x: 0.5, y: TOUCH_TARGET / (TOUCH_TARGET + CAPTION.height) },
};

/** Good for telling how far apart two points are. */
const pixelsIn =
  (region: Region, size: Size) =>
  (point: Point): Pixel => ({
    x: (point.lng / region.longitudeDelta) * size.width,
    y: (-point.lat / region.latitudeDelta) * size.height,
  });

/** The phone's own map. */
export function StreetMap({ pins, user, route, onPress, interactive = true }: PinMapProps) {
  const styles = useStyles();
  const { scheme, colors } = useTheme();
  const { t } = useTranslation();
  const map = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [size, onLayout] = useSize();
  const [shown, setShown] = useState<Region>();
  const whole = regionOf(pins, user);
  useFraming(pins, user, isReady, (region) => map.current?.animateToRegion(region));
  const groups = size ? groupPins(pins, pixelsIn(shown ?? whole, size)) : [];

  return (
    // Android's map view has no `pointerEvents`, and with `liteMode`, even false, it stays light.
    <View
      testID="street-map"
      onLayout={onLayout}
      style={[styles.fill, !interactive && styles.still]}
    >
      <MapView
        ref={map}
        style={styles.fill}
        initialRegion={whole}
        userInterfaceStyle={scheme}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        rotateEnabled={false}
        pitchEnabled={false}
        onMapReady={() => setIsReady(true)}
        onRegionChangeComplete={setShown}
      >
        {route && route.length > 1 && (
          <Polyline
            coordinates={route.map(coordinateOf)}
            strokeColor={colors.primary}
            strokeWidth={4}
          />
        )}
        {groups.map((group) => (
          <Marker
            key={group.pins[0].id}
            testID="map-pin"
            accessibilityLabel={groupName(group, t)}
            coordinate={coordinateOf(group.pins[0])}
            {...POINTING}
            onPress={() => onPress?.(group.pins)}
          >
            {/* Flattened away, this view would leave the marker cropped and deaf to taps. */}
            <View collapsable={false} style={styles.stack}>
              <Drop group={group} />
              {group.isNamed ? (
                <Caption group={group} />
              ) : (
                <View style={{ height: CAPTION.height }} />
              )}
            </View>
          </Marker>
        ))}
        {user && (
          <Marker
            accessibilityLabel={t("common.youAreHere")}
            coordinate={coordinateOf(user)}
            anchor={{ x: 0.5, y: 0.5 }}
            zIndex={-1}
          >
            <UserDot />
          </Marker>
        )}
      </MapView>
    </View>
  );
}
