import { DAY, MINUTE } from "./time";
import type { Vote } from "./votes";
import {
  doublesVote,
  rounded,
  signalWeight,
  voteWeight,
  type Standing,
  type Voter,
} from "./weight";

export const VIEWS = ["trend", "all_time"] as const;
export type View = (typeof VIEWS)[number];

export const EVENT_KINDS = ["like", "save", "skip", "duel_win", "duel_loss", "checkin"] as const;
export type EventKind = (typeof EVENT_KINDS)[number];

export const EVENT_POINTS: Record<EventKind, number> = {
  like: 1,
  save: 1.5,
  skip: -0.3,
  duel_win: 0.8,
  duel_loss: -0.4,
  checkin: 2,
};

export const TREND = { windowDays: 14, halfLifeDays: 3 } as const;
export const RECOMPUTE_INTERVAL = 15 * MINUTE;

// Venues are small whole numbers here, so that a million signals add up in flat arrays.
export interface VoteSignal extends Vote {
  venue: number;
}
export interface DuelSignal {
  winner: number;
  loser: number;
  at: number;
  standing: Standing;
}
export interface CheckInSignal {
  venue: number;
  at: number;
  standing: Standing;
}

export interface UserSignals extends Voter {
  votes: readonly VoteSignal[];
  duels: readonly DuelSignal[];
  checkIns: readonly CheckInSignal[];
  /** The venues at which the user is held now. */
  heldAt?: ReadonlySet<number>;
}

/** The weight that each of a user's signals has now, in the order they were given. */
export interface AppliedWeights {
  votes: number[];
  duels: number[];
}

export type Breakdown = Record<EventKind, { count: number; points: number }>;

export interface VenueScore {
  score: number;
  distinctVoters: number;
  /** A count and its points for each of `EVENT_KINDS`, in that order. See `breakdownOf`. */
  parts: number[];
}

export function breakdownOf(parts: readonly number[]): Breakdown {
  const entries = EVENT_KINDS.map((kind, index) => [
    kind,
    { count: parts[2 * index] ?? 0, points: parts[2 * index + 1] ?? 0 },
  ]);
  return Object.fromEntries(entries) as Breakdown;
}

/** How much of an event's points a view keeps at a given age: 0 once it is outside the view. */
export function shareInView(view: View, age: number): number {
  if (view === "all_time") return 1;
  const ageDays = Math.max(0, age) / DAY;
  return ageDays <= TREND.windowDays ? 2 ** (-ageDays / TREND.halfLifeDays) : 0;
}

/** Calls `onEvent` for each of a user's events that weighs something, and returns all weights. */
export function weighEvents(
  user: UserSignals,
  now: number,
  onEvent: (venue: number, kind: EventKind, weight: number, at: number) => void
): AppliedWeights {
  const isHeld = (venue: number): boolean => user.heldAt?.has(venue) ?? false;
  const visited = new Set<number>();
  for (const checkIn of user.checkIns) {
    const weight = signalWeight(user, checkIn.standing, isHeld(checkIn.venue));
    if (weight > 0) onEvent(checkIn.venue, "checkin", weight, checkIn.at);
    if (doublesVote(checkIn, now, isHeld(checkIn.venue))) visited.add(checkIn.venue);
  }
  const votes = user.votes.map((vote) => {
    const weight = voteWeight(user, vote.standing, visited.has(vote.venue), isHeld(vote.venue));
    if (weight > 0) onEvent(vote.venue, vote.kind, weight, vote.at);
    return weight;
  });
  const duels = user.duels.map((duel) => {
    const weight = signalWeight(user, duel.standing, isHeld(duel.winner) || isHeld(duel.loser));
    if (weight > 0) {
      onEvent(duel.winner, "duel_win", weight, duel.at);
      onEvent(duel.loser, "duel_loss", weight, duel.at);
    }
    return weight;
  });
  return { votes, duels };
}

const PARTS = 2 * EVENT_KINDS.length;
const VOTERS = PARTS;
const LAST_USER = PARTS + 1;
const CELLS_PER_VIEW = PARTS + 2;
const KINDS = new Map(
  EVENT_KINDS.map((kind, index) => [kind, { cell: 2 * index, points: EVENT_POINTS[kind] }])
);

/** Adds up Pulse one user at a time, so that memory depends on the venues and not on the votes. */
export class PulseTally {
  private readonly cells: Float64Array;
  private readonly now: number;
  private users = 0;

  constructor(highestVenue: number, now: number) {
    this.cells = new Float64Array((highestVenue + 1) * VIEWS.length * CELLS_PER_VIEW);
    this.now = now;
  }

  /** Takes all of one user's signals at once; a second call is another user. */
  addUser(user: UserSignals): AppliedWeights {
    this.users += 1;
    return weighEvents(user, this.now, this.addEvent);
  }

  /** Null for a venue without a signal in the view. */
  scoreOf(venue: number, view: View): VenueScore | null {
    const start = this.startOf(venue, view);
    const distinctVoters = this.cells[start + VOTERS];
    if (!distinctVoters) return null;
    const parts: number[] = [];
    let score = 0;
    for (let cell = start; cell < start + PARTS; cell += 2) {
      const points = this.cells[cell + 1]!;
      parts.push(this.cells[cell]!, rounded(points));
      score += points;
    }
    return { score: rounded(score), distinctVoters, parts };
  }

  private startOf(venue: number, view: View): number {
    return (venue * VIEWS.length + (view === "trend" ? 0 : 1)) * CELLS_PER_VIEW;
  }

  private readonly addEvent = (venue: number, kind: EventKind, weight: number, at: number) => {
    const { cells } = this;
    const { cell, points } = KINDS.get(kind)!;
    for (const view of VIEWS) {
      const share = shareInView(view, this.now - at);
      if (share === 0) continue;
      const start = this.startOf(venue, view);
      if (cells[start + LAST_USER] !== this.users) {
        cells[start + LAST_USER] = this.users;
        cells[start + VOTERS]! += 1;
      }
      cells[start + cell]! += 1;
      cells[start + cell + 1]! += points * weight * share;
    }
  };
}
