import type { SwipeKind } from "@/data/deck/deck";

/** How far a card must be carried to count, in points. */
export const COMMIT_DISTANCE = 84;
/** A throw this fast (points a second) counts after only this short a way. */
export const FLICK = { speed: 800, distance: 32 } as const;

export const DIRECTIONS = {
  like: { x: 1, y: 0 },
  skip: { x: -1, y: 0 },
  save: { x: 0, y: -1 },
  pass: { x: 0, y: 1 },
} as const;

/** The answer that a card at this offset is heading for. */
export function leaningOf(x: number, y: number): SwipeKind {
  "worklet";
  if (Math.abs(y) > Math.abs(x)) return y > 0 ? "pass" : "save";
  return x > 0 ? "like" : "skip";
}

/** The part of an offset or a velocity that points toward an answer. */
function toward(kind: SwipeKind, x: number, y: number): number {
  "worklet";
  return x * DIRECTIONS[kind].x + y * DIRECTIONS[kind].y;
}

/** How much of the way to an answer a card has come, from 0 to 1. */
export function progressOf(x: number, y: number): number {
  "worklet";
  return Math.min(1, Math.max(0, toward(leaningOf(x, y), x, y)) / COMMIT_DISTANCE);
}

/** What letting go means. It is always the answer on the stamp, or none if the card is thrown back. */
export function swipeOnRelease(x: number, y: number, speedX: number, speedY: number) {
  "worklet";
  const kind = leaningOf(x, y);
  const distance = toward(kind, x, y);
  const speed = toward(kind, speedX, speedY);
  const isCarried = distance >= COMMIT_DISTANCE && speed > -FLICK.speed;
  const isFlicked = distance >= FLICK.distance && speed >= FLICK.speed;
  return isCarried || isFlicked ? kind : null;
}
