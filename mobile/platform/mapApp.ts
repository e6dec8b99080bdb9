import type { Point } from "@pulse/domain/rules/geo";
import { directionsUrl } from "@pulse/domain/rules/whereabouts";
import { Linking, Platform } from "react-native";

function routeUrl({ lat, lng, name }: Point & { name: string }): string {
  const place = `${lat},${lng}`;
  if (Platform.OS === "ios") return `https://maps.apple.com/?daddr=${place}`;
  if (Platform.OS !== "android") return directionsUrl({ lat, lng });
  // A bracket in the name would end the label early.
  return `geo:${place}?q=${place}(${encodeURIComponent(name.replace(/[()]/g, ""))})`;
}

/** Hands a place to the device's map app. False when there is none to take it. */
export function openRoute(place: Point & { name: string }): Promise<boolean> {
  return Linking.openURL(routeUrl(place)).then(
    () => true,
    () => false
  );
}
