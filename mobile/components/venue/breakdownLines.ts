import type { ViewPulse } from "@pulse/domain/schemas/venues";

export interface BreakdownLine {
  kind: "like" | "save" | "checkin" | "duels" | "skip";
  count: number;
  /** To one decimal. */
  points: number;
}

/**
 * The kinds of signal that a venue has had. The roundings nearest to a tie go the other way where
 * need be, so that the points as shown add up to the total as shown.
 */
export function breakdownLines({ breakdown, score }: Pick<ViewPulse, "breakdown" | "score">): {
  lines: BreakdownLine[];
  total: number;
} {
  const { like, save, checkin, skip, duel_win: won, duel_loss: lost } = breakdown;
  const duels = { count: won.count + lost.count, points: won.points + lost.points };
  const parts = Object.entries({ like, save, checkin, duels, skip })
    .filter(([, { count }]) => count > 0)
    .map(([kind, { count, points }]) => {
      const tenths = Math.floor(points * 10);
      return { kind: kind as BreakdownLine["kind"], count, tenths, rest: points * 10 - tenths };
    });
  const total = Math.round(score * 10);
  const missing = parts.reduce((left, { tenths }) => left - tenths, total);
  const roundedUp = [...parts].sort((a, b) => b.rest - a.rest).slice(0, Math.max(0, missing));
  const lines = parts.map((part) => ({
    kind: part.kind,
    count: part.count,
    points: (part.tenths + Number(roundedUp.includes(part))) / 10,
  }));
  return { lines, total: total / 10 };
}
