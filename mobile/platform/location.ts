import { SECOND } from "@pulse/domain/rules/time";
import { readPosition, requestAccess, type Position } from "./locationSensor";

export type { Position };

export const POSITION_DEADLINE = 12 * SECOND;

export type LocationFailure = "denied" | "approximate" | "unavailable";
export type Fix = { status: "found"; position: Position } | { status: LocationFailure };

/**
 * Asks for permission if need be, then for a fresh position. It never throws, and gives up at
 * `POSITION_DEADLINE`. With `precise`, an approximate-only permission is a failure.
 */
export async function locate({ precise = false } = {}): Promise<Fix> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const access = await requestAccess();
    if (access === "denied" || (precise && access === "approximate")) return { status: access };
    const deadline = new Promise<"unavailable">((resolve) => {
      timer = setTimeout(() => resolve("unavailable"), POSITION_DEADLINE);
    });
    const position = await Promise.race([readPosition(), deadline]);
    return typeof position === "string" ? { status: position } : { status: "found", position };
  } catch {
    return { status: "unavailable" };
  } finally {
    clearTimeout(timer);
  }
}
