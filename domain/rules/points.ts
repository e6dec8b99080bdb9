/** What a user earns. A venue's Pulse has its own table, `EVENT_POINTS`. */
export const USER_POINTS = {
  like: 1,
  skip: 1,
  save: 2,
  duel: 2,
  checkin: 10,
  suggestion: 25,
} as const;

const LEVELS = [
  { level: 1, id: "neighbourhood_explorer", from: 0 },
  { level: 2, id: "district_regular", from: 250 },
  { level: 3, id: "city_insider", from: 1000 },
  { level: 4, id: "city_legend", from: 5000 },
] as const;

export type Level = (typeof LEVELS)[number];

export interface LevelProgress {
  current: Level;
  next: Level | null;
  /** How much of the way to the next level is covered, from 0 to 1. */
  fraction: number;
}

export function levelProgress(points: number): LevelProgress {
  const reached = LEVELS.filter((level) => points >= level.from).length;
  const current = LEVELS[reached - 1] ?? LEVELS[0];
  const next = LEVELS[current.level as number] ?? null;
  const fraction = next ? (points - current.from) / (next.from - current.from) : 1;
  return { current, next, fraction };
}
