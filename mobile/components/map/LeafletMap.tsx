import "leaflet/dist/leaflet.css";
import "./LeafletMap.css";
import { control, map as createMap, polyline, type Map } from "leaflet";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Text } from "@/components/common/Text";
import { TOUCH_TARGET } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { frameOf, pinName } from "./framing";
import { paper, useStyles } from "./LeafletMap.styles";
import { LeafletMarker } from "./LeafletMarker";
import { PinMarker, UserDot } from "./Markers";
import { DOT_SIZE } from "./Markers.styles";
import type { PinMapProps } from "./types";
import { useFraming } from "./useFraming";

/** Beyond this many pins, only those on the route are named. */
const MOST_NAMES = 12;

function useLeaflet(interactive: boolean) {
  const element = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Map | null>(null);
  useEffect(() => {
    if (!element.current) return;
    const created = createMap(element.current, {
      attributionControl: false,
      center: [0, 0],
      zoom: 3,
      minZoom: 3,
      maxZoom: 19,
      zoomSnap: 0.25,
      zoomAnimation: false,
      zoomControl: interactive,
      dragging: interactive,
      touchZoom: interactive,
      scrollWheelZoom: interactive,
      doubleClickZoom: false,
      boxZoom: false,
      keyboard: interactive,
    });
    control.scale({ imperial: false }).addTo(created);
    // A screen under another one has no size, and is measured again when it returns.
    const observer = new ResizeObserver(([entry]) => {
      if (!entry?.contentRect.height) return;
      created.invalidateSize();
      setMap(created);
    });
    observer.observe(element.current);
    return () => {
      observer.disconnect();
      created.remove();
    };
  }, [interactive]);
  return { element, map };
}

/** The browser's map: true positions and a scale on squared paper, with no tile server. */
export function LeafletMap({ pins, user, route, interactive = true }: PinMapProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { element, map } = useLeaflet(interactive);

  useFraming(frameOf(pins, user), map !== null, (frame) => {
    const corner = (side: number): [number, number] => [
      frame.latitude + (side * frame.latitudeDelta) / 2,
      frame.longitude + (side * frame.longitudeDelta) / 2,
    ];
    map?.fitBounds([corner(-1), corner(1)], { animate: false });
  });

  useEffect(() => {
    if (!map || !route || route.length < 2) return;
    const options = { color: colors.primaryText, weight: 4, interactive: false };
    const line = polyline([...route], options).addTo(map);
    line.getElement()?.setAttribute("data-testid", "map-route");
    return () => void line.remove();
  }, [map, route, colors.primaryText]);

  return (
    <>
      <div ref={element} data-map-paper style={paper(colors)} />
      {map &&
        pins.map((pin) => (
          <LeafletMarker key={pin.id} map={map} at={pin} size={TOUCH_TARGET} anchor={1}>
            <Pressable
              testID="map-pin"
              role={pin.onPress ? "button" : "img"}
              aria-label={pinName(pin)}
              tabIndex={pin.onPress ? 0 : -1}
              onPress={pin.onPress}
              style={pin.onPress && styles.pressable}
            >
              <PinMarker pin={pin} />
            </Pressable>
            {(pins.length <= MOST_NAMES || pin.order !== undefined) && (
              <View aria-hidden style={styles.caption}>
                <Text variant="label" numberOfLines={1} style={styles.name}>
                  {pin.label}
                </Text>
              </View>
            )}
          </LeafletMarker>
        ))}
      {map && user && (
        <LeafletMarker map={map} at={user} size={DOT_SIZE} anchor={0.5} zIndexOffset={-1000}>
          <View testID="map-user-dot" role="img" aria-label={t("common.youAreHere")}>
            <UserDot />
          </View>
        </LeafletMarker>
      )}
    </>
  );
}
