import Constants from "expo-constants";
import { Platform } from "react-native";
import { useTheme } from "@/theme/useTheme";
import { OutlineMap } from "./OutlineMap";
import { StreetMap } from "./StreetMap";
import type { PinMapProps } from "./types";

/** Without a key, Google's map view crashes the app. */
export const hasStreetMap = (): boolean =>
  Platform.OS !== "android" || Boolean(Constants.expoConfig?.extra?.hasGoogleMapsKey);

export function MapCanvas(props: PinMapProps) {
  const { scheme } = useTheme();
  // Android's map takes its colour scheme only when it is made.
  return hasStreetMap() ? <StreetMap key={scheme} {...props} /> : <OutlineMap {...props} />;
}
