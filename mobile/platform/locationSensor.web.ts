import type { LocationAccess, Position } from "./locationSensor";

function positionOf({ coords }: GeolocationPosition): Position {
  const { latitude: lat, longitude: lng, accuracy: accuracyM } = coords;
  return { lat, lng, accuracyM, isMocked: false };
}

export async function hasAccess(): Promise<boolean> {
  return (await navigator.permissions.query({ name: "geolocation" })).state === "granted";
}

/** A browser asks when the position is read, and does not say whether it will be approximate. */
export async function requestAccess(): Promise<LocationAccess> {
  return "precise";
}

export function readPosition(isAsked: boolean): Promise<Position | "denied"> {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      (found) => resolve(positionOf(found)),
      (error) => (error.code === error.PERMISSION_DENIED ? resolve("denied") : reject(error)),
      { enableHighAccuracy: isAsked, maximumAge: 0 }
    );
  });
}

export async function watchPosition(onMove: (position: Position) => void): Promise<() => void> {
  const options = { enableHighAccuracy: true };
  const watch = navigator.geolocation.watchPosition((to) => onMove(positionOf(to)), null, options);
  return () => navigator.geolocation.clearWatch(watch);
}
