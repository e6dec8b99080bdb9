import { DOUBLE_TAP_MS, DOUBLE_TAP_REACH } from "@pulse/domain/rules/taps";

let lastTap: { x: number; y: number } | null = null;
let doubleTapMs = DOUBLE_TAP_MS;

export function setDoubleTapTime(milliseconds: number): void {
  doubleTapMs = milliseconds;
}

/**
 * Takes note of a tap on the screen, and says whether it is the second of a double tap. That one
 * would land on whatever the first slid under the finger: the next card, row or dialog.
 */
export function isSecondTap(x: number, y: number): boolean {
  if (lastTap && Math.hypot(x - lastTap.x, y - lastTap.y) <= DOUBLE_TAP_REACH) return true;
  const tap = (lastTap = { x, y });
  // A timer, not a clock: it queues behind a tap that was made in time but met a busy thread.
  setTimeout(() => lastTap === tap && (lastTap = null), doubleTapMs);
  return false;
}
