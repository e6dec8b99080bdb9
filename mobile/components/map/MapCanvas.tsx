import type { Point } from "@pulse/domain/rules/geo";
import Constants from "expo-constants";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import MapView, { Marker, Polyline } from "react-native-maps";
import { TOUCH_TARGET } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { frameOf, pinName } from "./framing";
import { PinMarker, UserDot } from "./Markers";
import { NoMap } from "./NoMap";
import { useStyles } from "./PinMap.styles";
import type { PinMapProps } from "./types";
import { useFraming } from "./useFraming";

const coordinateOf = ({ lat, lng }: Point) => ({ latitude: lat, longitude: lng });

export function MapCanvas({ pins, user, route, interactive = true }: PinMapProps) {
  const styles = useStyles();
  const { scheme, colors } = useTheme();
  const { t } = useTranslation();
  const map = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const frame = frameOf(pins, user);
  useFraming(frame, isReady, (region) => map.current?.animateToRegion(region));

  // Without a key, Google's map view crashes the app.
  if (Platform.OS === "android" && !Constants.expoConfig?.extra?.hasGoogleMapsKey) {
    return <NoMap pins={pins} />;
  }
  return (
    // Android's map view has no `pointerEvents` of its own.
    <View style={[styles.fill, !interactive && styles.still]}>
      <MapView
        ref={map}
        style={styles.fill}
        initialRegion={frame ?? undefined}
        userInterfaceStyle={scheme}
        liteMode={!interactive}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsReady(true)}
      >
        {route && route.length > 1 && (
          <Polyline
            coordinates={route.map(coordinateOf)}
            strokeColor={colors.primary}
            strokeWidth={4}
          />
        )}
        {pins.map((pin) => (
          <Marker
            key={pin.id}
            testID="map-pin"
            title={pin.label}
            accessibilityLabel={pinName(pin)}
            coordinate={coordinateOf(pin)}
            centerOffset={{ x: 0, y: -TOUCH_TARGET / 2 }}
            onPress={() => pin.onPress?.()}
          >
            <PinMarker pin={pin} />
          </Marker>
        ))}
        {user && (
          <Marker
            testID="map-user-dot"
            accessibilityLabel={t("common.youAreHere")}
            coordinate={coordinateOf(user)}
            anchor={{ x: 0.5, y: 0.5 }}
          >
            <UserDot />
          </Marker>
        )}
      </MapView>
    </View>
  );
}
