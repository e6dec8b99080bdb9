import type { Point } from "@pulse/domain/rules/geo";
import * as Location from "expo-location";

export interface Position extends Point {
  accuracyM: number | null;
  isMocked: boolean;
}

export type LocationAccess = "precise" | "approximate" | "denied";

export async function requestAccess(): Promise<LocationAccess> {
  const { granted, ios, android } = await Location.requestForegroundPermissionsAsync();
  if (!granted) return "denied";
  return ios?.accuracy === "reduced" || android?.accuracy === "coarse" ? "approximate" : "precise";
}

export async function readPosition(): Promise<Position | "denied"> {
  const { coords, mocked } = await Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.High,
  });
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    isMocked: mocked === true,
  };
}
