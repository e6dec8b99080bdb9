import { SECOND } from "@pulse/domain/rules/time";
import { hasAccess, readPosition, requestAccess, type Position } from "./locationSensor";

export { watchPosition, type Position } from "./locationSensor";

export const POSITION_DEADLINE = 12 * SECOND;

export type LocationFailure = "denied" | "approximate" | "unavailable";
export type Fix = { status: "found"; position: Position } | { status: LocationFailure };

const UNAVAILABLE: Fix = { status: "unavailable" };

async function readInTime(isAsked: boolean): Promise<Fix> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const deadline = new Promise<"unavailable">((resolve) => {
    timer = setTimeout(() => resolve("unavailable"), POSITION_DEADLINE);
  });
  try {
    const position = await Promise.race([readPosition(isAsked), deadline]);
    return typeof position === "string" ? { status: position } : { status: "found", position };
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Asks for permission if need be, then for a fresh position. It never throws, and gives up at
 * `POSITION_DEADLINE`. With `precise`, an approximate-only permission is a failure.
 */
export async function locate({ precise = false } = {}): Promise<Fix> {
  try {
    const access = await requestAccess();
    if (access === "denied" || (precise && access === "approximate")) return { status: access };
    return await readInTime(true);
  } catch {
    return UNAVAILABLE;
  }
}

/** Like `locate`, but it asks the user nothing: without permission it is "denied". */
export async function locateIfAllowed(): Promise<Fix> {
  try {
    return (await hasAccess()) ? await readInTime(false) : { status: "denied" };
  } catch {
    return UNAVAILABLE;
  }
}
