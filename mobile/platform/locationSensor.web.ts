import type { LocationAccess, Position } from "./locationSensor";

/** A browser asks when the position is read, and does not say whether it will be approximate. */
export async function requestAccess(): Promise<LocationAccess> {
  return "precise";
}

export function readPosition(): Promise<Position | "denied"> {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyM: coords.accuracy,
          isMocked: false,
        }),
      (error) => (error.code === error.PERMISSION_DENIED ? resolve("denied") : reject(error)),
      { enableHighAccuracy: true, maximumAge: 0 }
    );
  });
}
