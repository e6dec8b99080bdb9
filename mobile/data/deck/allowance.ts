import { SWIPES_PER_DAY } from "@pulse/domain/rules/limits";
import type { Core } from "../user/core";
import { usedOn, type Mine } from "../user/mine";

/** With this many votes left the user is told, and from the last of these on, at every vote. */
const WARNINGS = [20, 10, 5] as const;

/** Below zero once the allowance is overdrawn. */
export const votesLeft = (mine: Mine, now: number): number =>
  SWIPES_PER_DAY - usedOn(mine, now).swipes;

/** Warns before a vote costs trust, on whichever screen the votes are cast. */
export function watchAllowance({ device, mine }: Core): void {
  mine.subscribe((now, before) => {
    const [left, wasLeft] = [votesLeft(now, device.now()), votesLeft(before, device.now())];
    const hasCrossed = WARNINGS.some((mark) => left <= mark && mark < wasLeft);
    if (left >= wasLeft || !(hasCrossed || left <= Math.min(...WARNINGS))) return;
    const values = { count: Math.max(0, left), limit: SWIPES_PER_DAY };
    device.notify({ key: "sync.votesLeft", values, tone: left > 0 ? undefined : "error" });
  });
}
