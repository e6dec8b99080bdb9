import type { LocationAccess, Position } from "./locationSensor";

function positionOf({ coords }: GeolocationPosition): Position {
  const { latitude: lat, longitude: lng, accuracy: accuracyM } = coords;
  return { lat, lng, accuracyM, isMocked: false };
}

/**
 * Safari on iOS answers "prompt" even after it has given a position. This is not stored, since on
 * another visit a reading may raise its prompt again, which only a tap may do.
 */
let wasGranted = false;

export async function hasAccess(): Promise<boolean> {
  // Safari has had `permissions` only since version 16.
  const state = (await navigator.permissions?.query({ name: "geolocation" }))?.state;
  return state === "granted" || (state !== "denied" && wasGranted);
}

/** A browser asks when the position is read, and does not say whether it will be approximate. */
export async function requestAccess(): Promise<LocationAccess> {
  return "precise";
}

export async function readPosition(isAsked: boolean): Promise<Position | "denied"> {
  const position = await new Promise<Position | "denied">((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      (found) => resolve(positionOf(found)),
      (error) => (error.code === error.PERMISSION_DENIED ? resolve("denied") : reject(error)),
      { enableHighAccuracy: isAsked, maximumAge: 0 }
    );
  });
  wasGranted = position !== "denied";
  return position;
}

export async function watchPosition(onMove: (position: Position) => void): Promise<() => void> {
  const options = { enableHighAccuracy: true };
  const watch = navigator.geolocation.watchPosition((to) => onMove(positionOf(to)), null, options);
  return () => navigator.geolocation.clearWatch(watch);
}
