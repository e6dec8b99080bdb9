import { calendarDay } from "@pulse/domain/rules/time";
import { now } from "@/services/clock";
import { persistedStore } from "@/services/persistedStore";

interface Used {
  swipes: number;
  duels: number;
}

const UNUSED: Used = { swipes: 0, duels: 0 };

/** The device's own count toward the daily limits, so that it promises no points past them. */
const allowance = persistedStore("allowance", "identity", { day: 0, used: UNUSED });

export function usedToday(): Used {
  const { day, used } = allowance.getState();
  return day === calendarDay(now()) ? used : UNUSED;
}

export function recordUse(change: Partial<Used>): void {
  const next = { day: calendarDay(now()), used: { ...usedToday(), ...change } };
  void allowance.update(() => next);
}
