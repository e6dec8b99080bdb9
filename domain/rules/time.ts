export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Europe/Istanbul has stayed on UTC+3 all year since 2016. */
const ISTANBUL_OFFSET = 3 * HOUR;
const OLDEST_ACTION_ON_ITS_OWN_DAY = 7 * DAY;

/** The calendar day in Istanbul, counted from 1970-01-01. */
export function calendarDay(time: number): number {
  return Math.floor((time + ISTANBUL_OFFSET) / DAY);
}

/** When a queued action counts: as stamped, but neither before its identity existed nor in the future. */
export function actionTime(stamped: number | undefined, createdAt: number, now: number): number {
  return Math.min(Math.max(stamped ?? now, createdAt), now);
}

/** The day whose allowance an action uses. Old stamps cannot reach the unused days of the past. */
export function allowanceDay(actedAt: number, now: number): number {
  return calendarDay(now - actedAt > OLDEST_ACTION_ON_ITS_OWN_DAY ? now : actedAt);
}

export function isoTime(time: number): string {
  return new Date(time).toISOString();
}
