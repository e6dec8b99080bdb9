import "leaflet/dist/leaflet.css";
import "./LeafletMap.css";
import { control, geoJSON, map as createMap, polyline, type Map } from "leaflet";
import { useEffect, useRef, useState } from "react";
import { TOUCH_TARGET } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { paper } from "./LeafletMap.styles";
import { LeafletMarker } from "./LeafletMarker";
import { PinMarker, UserDot } from "./Markers";
import { DOT_SIZE } from "./Markers.styles";
import { groupPins } from "./pinGroups";
import type { PinMapProps } from "./types";
import { useFraming } from "./useFraming";
import { useGround } from "./useGround";

const LEAST_ZOOM = 3;
/** Kept clear for the zoom buttons. */
const CONTROLS: [number, number] = [TOUCH_TARGET, TOUCH_TARGET];

function useLeaflet() {
  const element = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Map | null>(null);
  const [zoom, setZoom] = useState(LEAST_ZOOM);
  useEffect(() => {
    if (!element.current) return;
    const created = createMap(element.current, {
      attributionControl: false,
      center: [0, 0],
      zoom: LEAST_ZOOM,
      minZoom: LEAST_ZOOM,
      maxZoom: 19,
      zoomSnap: 0.25,
      zoomAnimation: false,
      doubleClickZoom: false,
      boxZoom: false,
    });
    control.scale({ imperial: false }).addTo(created);
    created.on("zoomend", () => setZoom(created.getZoom()));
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
  }, []);
  return { element, map, zoom };
}

/** The browser's map: true positions and a scale over the city's outlines, with no tile server. */
export function LeafletMap(props: PinMapProps) {
  const { pins, user, route, onPress } = props;
  const { colors } = useTheme();
  const { element, map, zoom } = useLeaflet();
  const { districts, hasSea } = useGround(props);

  useFraming(pins, user, map !== null, (region) => {
    const corner = (side: number): [number, number] => [
      region.latitude + (side * region.latitudeDelta) / 2,
      region.longitude + (side * region.longitudeDelta) / 2,
    ];
    map?.fitBounds([corner(-1), corner(1)], { animate: false, paddingTopLeft: CONTROLS });
  });

  useEffect(() => {
    if (!map) return;
    const style = { color: colors.border, weight: 1, fillColor: colors.card, fillOpacity: 1 };
    const outlines = districts.map(({ outline }) => outline);
    const land = geoJSON(outlines, { style: { ...style, className: "land" }, interactive: false });
    land.addTo(map).bringToBack();
    return () => void land.remove();
  }, [map, districts, colors]);

  useEffect(() => {
    if (!map || !route || route.length < 2) return;
    const options = { color: colors.primaryText, weight: 4, interactive: false };
    const line = polyline([...route], options).addTo(map);
    line.getElement()?.setAttribute("data-testid", "map-route");
    return () => void line.remove();
  }, [map, route, colors.primaryText]);

  return (
    <>
      <div ref={element} data-map-paper style={paper(colors, hasSea)} />
      {map &&
        groupPins(pins, (point) => map.project(point, zoom)).map((group) => (
          <LeafletMarker
            key={group.pins[0].id}
            map={map}
            at={group.pins[0]}
            size={TOUCH_TARGET}
            anchor={1}
          >
            <PinMarker group={group} onPress={onPress} />
          </LeafletMarker>
        ))}
      {map && user && (
        <LeafletMarker map={map} at={user} size={DOT_SIZE} anchor={0.5} zIndexOffset={-1000}>
          <UserDot />
        </LeafletMarker>
      )}
    </>
  );
}
