import type { Point } from "@pulse/domain/rules/geo";
import * as Location from "expo-location";

export interface Position extends Point {
  accuracyM: number | null;
  isMocked: boolean;
}

export type LocationAccess = "precise" | "approximate" | "denied";

/** Android would otherwise ask to turn on its network location, at every reading. */
const UNASKED = { mayShowUserSettingsDialog: false };
const STEP_M = 5;

function positionOf({ coords, mocked }: Location.LocationObject): Position {
  const { latitude: lat, longitude: lng, accuracy: accuracyM } = coords;
  return { lat, lng, accuracyM, isMocked: mocked === true };
}

/** Never asks the user. */
export async function hasAccess(): Promise<boolean> {
  return (await Location.getForegroundPermissionsAsync()).granted;
}

export async function requestAccess(): Promise<LocationAccess> {
  const { granted, ios, android } = await Location.requestForegroundPermissionsAsync();
  if (!granted) return "denied";
  return ios?.accuracy === "reduced" || android?.accuracy === "coarse" ? "approximate" : "precise";
}

/** A reading that the user did not ask for spares the battery, and raises no dialog. */
export async function readPosition(isAsked: boolean): Promise<Position | "denied"> {
  const { High, Balanced } = Location.Accuracy;
  const options = isAsked ? { accuracy: High } : { accuracy: Balanced, ...UNASKED };
  return positionOf(await Location.getCurrentPositionAsync(options));
}

/** Resolves to the function that stops it. */
export async function watchPosition(onMove: (position: Position) => void): Promise<() => void> {
  const options = { accuracy: Location.Accuracy.High, distanceInterval: STEP_M, ...UNASKED };
  const watch = await Location.watchPositionAsync(options, (to) => onMove(positionOf(to)));
  return () => watch.remove();
}
