export interface Achievements {
  checkIns: number;
  duels: number;
  likedCategories: number;
  acceptedSuggestions: number;
}

export const BADGES = [
  { id: "first_checkin", measure: "checkIns", goal: 1 },
  { id: "ten_duels", measure: "duels", goal: 10 },
  { id: "five_categories", measure: "likedCategories", goal: 5 },
  { id: "first_suggestion", measure: "acceptedSuggestions", goal: 1 },
] as const satisfies readonly { id: string; measure: keyof Achievements; goal: number }[];

export type BadgeId = (typeof BADGES)[number]["id"];

export function badgesEarned(achievements: Partial<Achievements>): BadgeId[] {
  return BADGES.filter(({ measure, goal }) => (achievements[measure] ?? 0) >= goal).map(
    ({ id }) => id
  );
}
