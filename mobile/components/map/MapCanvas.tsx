import Constants from "expo-constants";
import { Platform } from "react-native";
import { useTheme } from "@/theme/useTheme";
import { OutlineMap } from "./OutlineMap";
import { StreetMap } from "./StreetMap";
import type { PinMapProps } from "./types";

export function MapCanvas(props: PinMapProps) {
  const { scheme } = useTheme();
  // Without a key, Google's map view crashes the app.
  if (Platform.OS === "android" && !Constants.expoConfig?.extra?.hasGoogleMapsKey) {
    return <OutlineMap {...props} />;
  }
  // Android's map takes its colour scheme only when it is made.
  return <StreetMap key={scheme} {...props} />;
}
