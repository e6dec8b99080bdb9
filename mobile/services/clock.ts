import { SECOND } from "@pulse/domain/rules/time";
import { persistedStore } from "./persistedStore";

const correction = persistedStore("clock", "device", { offset: 0 });

/** The time by the server's clock, as far as the device knows it. */
export function now(): number {
  return Date.now() + correction.getState().offset;
}

/**
 * A `Date` header is cut to the second and was written at some point of the round trip, so it only
 * bounds the time. A clock within those bounds is left alone.
 */
export function correctClock(serverDate: number, sentAt: number): void {
  const { offset } = correction.getState();
  const least = serverDate - Date.now();
  const most = serverDate + SECOND - sentAt;
  if (offset < least || offset > most) {
    void correction.update(() => ({ offset: Math.round((least + most) / 2) }));
  }
}
