// Pulse written the plain, slow way, with literal numbers and no import from domain/rules,
// so that the real scorer has something independent to be compared with.

/** An ISO 8601 string or milliseconds since 1970. */
export type PlainTime = string | number;
export type PlainView = "trend" | "all_time";
export type PlainKind = "like" | "save" | "skip" | "duel_win" | "duel_loss" | "checkin";

export interface PlainUser {
  id: string;
  anonymous: boolean;
  trust: number;
  /** The venues at which the user is held. */
  heldAt?: string[];
}

export interface PlainSignal {
  user: string;
  at: PlainTime;
  /** "counted" when left out. */
  standing?: "cleared" | "counted" | "void" | "extra";
}

export interface PlainVote extends PlainSignal {
  venue: string;
  kind: "like" | "save" | "skip";
}

export interface PlainDuel extends PlainSignal {
  winner: string;
  loser: string;
}

export interface PlainCheckIn extends PlainSignal {
  venue: string;
}

export interface PlainVenue {
  id: string;
  createdAt: PlainTime;
  /** Any label for the city and category, such as "izmir/cafe". */
  board: string;
  active: boolean;
}

export interface PlainRows {
  users: PlainUser[];
  venues: PlainVenue[];
  /** At most one for each user and venue. */
  votes: PlainVote[];
  duels: PlainDuel[];
  checkIns: PlainCheckIn[];
}

export interface PlainScore {
  score: number;
  distinctVoters: number;
  breakdown: Record<PlainKind, { count: number; points: number }>;
}

export interface PlainRank extends PlainScore {
  id: string;
  rank: number;
}

const POINTS = { like: 1, save: 1.5, skip: -0.3, duel_win: 0.8, duel_loss: -0.4, checkin: 2 };

const ms = (time: PlainTime): number => new Date(time).getTime();
const daysOld = (time: PlainTime, now: PlainTime): number => (ms(now) - ms(time)) / 86_400_000;
const sixDecimals = (value: number): number => Number(value.toFixed(6)) || 0;

/** The weight of a duel or a check-in. */
export function plainWeight(rows: PlainRows, signal: PlainDuel | PlainCheckIn): number {
  const user = rows.users.find(({ id }) => id === signal.user);
  if (!user) throw new Error(`No row for the user ${signal.user}`);
  if (signal.standing === "void" || signal.standing === "extra") return 0;
  const venues = "winner" in signal ? [signal.winner, signal.loser] : [signal.venue];
  if (signal.standing !== "cleared" && venues.some((id) => user.heldAt?.includes(id))) return 0;
  return (user.anonymous ? 0.4 : 1.0) * user.trust;
}

/** A check-in that is held or void doubles nothing; one past the five in 30 days does. */
export function plainVoteWeight(rows: PlainRows, vote: PlainVote, now: PlainTime): number {
  const hasVisited = rows.checkIns.some(
    (checkIn) =>
      checkIn.user === vote.user &&
      checkIn.venue === vote.venue &&
      daysOld(checkIn.at, now) <= 30 &&
      plainWeight(
        rows,
        checkIn.standing === "extra" ? { ...checkIn, standing: "counted" } : checkIn
      ) > 0
  );
  return plainWeight(rows, vote) * (hasVisited ? 2 : 1);
}

function eventsAt(rows: PlainRows, venue: string, now: PlainTime) {
  const events: { kind: PlainKind; signal: PlainSignal; weight: number }[] = [];
  for (const signal of rows.votes.filter((vote) => vote.venue === venue)) {
    events.push({ kind: signal.kind, signal, weight: plainVoteWeight(rows, signal, now) });
  }
  for (const signal of rows.duels.filter((duel) => duel.winner === venue)) {
    events.push({ kind: "duel_win", signal, weight: plainWeight(rows, signal) });
  }
  for (const signal of rows.duels.filter((duel) => duel.loser === venue)) {
    events.push({ kind: "duel_loss", signal, weight: plainWeight(rows, signal) });
  }
  for (const signal of rows.checkIns.filter((checkIn) => checkIn.venue === venue)) {
    events.push({ kind: "checkin", signal, weight: plainWeight(rows, signal) });
  }
  return events;
}

/** One venue's score, ranked or not: all zeros when it has no signal in the view. */
export function plainScore(
  rows: PlainRows,
  venue: string,
  view: PlainView,
  now: PlainTime
): PlainScore {
  const breakdown = {
    like: { count: 0, points: 0 },
    save: { count: 0, points: 0 },
    skip: { count: 0, points: 0 },
    duel_win: { count: 0, points: 0 },
    duel_loss: { count: 0, points: 0 },
    checkin: { count: 0, points: 0 },
  };
  const users = new Set<string>();
  let score = 0;
  for (const { kind, signal, weight } of eventsAt(rows, venue, now)) {
    const age = Math.max(0, daysOld(signal.at, now));
    if (weight === 0 || (view === "trend" && age > 14)) continue;
    const points = POINTS[kind] * weight * (view === "trend" ? 0.5 ** (age / 3) : 1);
    score += points;
    breakdown[kind].count += 1;
    breakdown[kind].points += points;
    users.add(signal.user);
  }
  for (const part of Object.values(breakdown)) part.points = sixDecimals(part.points);
  return { score: sixDecimals(score), distinctVoters: users.size, breakdown };
}

/** Every ranked venue of one board, best first, past the tenth too. */
export function plainRanking(
  rows: PlainRows,
  board: string,
  view: PlainView,
  now: PlainTime
): PlainRank[] {
  return rows.venues
    .filter((venue) => venue.board === board && venue.active)
    .map((venue) => ({ venue, ...plainScore(rows, venue.id, view, now) }))
    .filter(({ score, distinctVoters }) => distinctVoters >= 5 && score > 0)
    .sort((a, b) => {
      if (a.score !== b.score) return b.score - a.score;
      if (a.distinctVoters !== b.distinctVoters) return b.distinctVoters - a.distinctVoters;
      const ageGap = ms(a.venue.createdAt) - ms(b.venue.createdAt);
      if (ageGap !== 0) return ageGap;
      return a.venue.id < b.venue.id ? -1 : 1;
    })
    .map(({ venue, ...score }, index) => ({ id: venue.id, rank: index + 1, ...score }));
}
