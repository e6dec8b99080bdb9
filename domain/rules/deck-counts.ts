// Pulse is a sum, so the deck decides who can rank. The numbers were tuned on bench/ranking.ts.
import { PASS_LIFETIME } from "./passes";

/** How a card reached a user. It is stored with the deal, and then with the vote or the pass. */
export const Dealt = { never: 0, withoutArea: 1, insideArea: 2, outsideArea: 3 } as const;
export type Dealt = (typeof Dealt)[keyof typeof Dealt];

/** People know far more of their own area, so a card that draws no like there says more. */
const SHOWING_WEIGHT = {
  [Dealt.withoutArea]: 1,
  [Dealt.insideArea]: 3,
  [Dealt.outsideArea]: 0.7,
} as const;

/** Likes must be forgotten with the passes, or old venues would look better than they are. */
export const DECK_MEMORY = PASS_LIFETIME;
/** What a forgotten like still adds to the trial, so that a classic is never a stranger. */
const OLD_LIKE = 0.1;

/** Whoever looks a venue up surely knows it, but so does a script: hence the bound. */
const TRIAL = { worthInLikes: 5, mostLikes: 10 } as const;
/** Each venue starts with half a like, in as many showings as that usually takes. */
const PRIOR_LIKES = 0.5;
const USUAL_RATE = { atFirst: 0.1, least: 0.01 } as const;
/** The benefit of the doubt, in standard deviations of the like rate. */
const OPTIMISM = 3;
/**
 * Renown goes by likes alone, so that passes and skips cannot bury a venue, until it has had the
 * showings that usually bring this many likes.
 */
const GRACE = { likes: 15, mostShowings: 450 } as const;

/** What the deck knows of a venue. */
export interface Counts {
  /** Dealt cards that were liked, skipped or passed, weighted by where they were dealt. */
  showings: number;
  /** On dealt cards. */
  likes: number;
  /** Likes that came without a showing. */
  trial_likes: number;
}

export const NO_COUNTS: Counts = { showings: 0, likes: 0, trial_likes: 0 };

/** A user's answer to a venue. */
export interface Lesson {
  dealt: Dealt;
  answer: "like" | "skip" | "save" | "pass";
  /** Older than `DECK_MEMORY`. */
  isOld?: boolean;
}

/** A save teaches nothing: people save both what they love and what they have yet to try. */
export function learn(counts: Counts, { dealt, answer, isOld }: Lesson): void {
  const likes = Number(answer === "like");
  if (isOld) counts.trial_likes += likes * OLD_LIKE;
  else if (dealt === Dealt.never) counts.trial_likes += likes;
  else if (answer !== "save") {
    counts.showings += SHOWING_WEIGHT[dealt];
    counts.likes += likes;
  }
}

/** The mean like rate of those of a category's venues that have been shown. */
export function usualRate(category: readonly Counts[]): number {
  const shown = category.filter(({ showings }) => showings > 0);
  if (shown.length === 0) return USUAL_RATE.atFirst;
  const total = shown.reduce((sum, { likes, showings }) => sum + likes / showings, 0);
  return Math.max(USUAL_RATE.least, total / shown.length);
}

/** The three reasons to deal a venue. Each orders a category, highest first. */
export const MERITS = ["promise", "renown", "neglect"] as const;
export type Merit = (typeof MERITS)[number];

export function meritsOf(counts: Counts, usual: number): Record<Merit, number> {
  const likes = counts.likes + TRIAL.worthInLikes * Math.min(counts.trial_likes, TRIAL.mostLikes);
  const evidence = counts.showings + PRIOR_LIKES / usual;
  const rate = Math.min(0.99, (likes + PRIOR_LIKES) / evidence);
  const grace = Math.min(GRACE.likes / usual, GRACE.mostShowings);
  return {
    promise: rate + OPTIMISM * Math.sqrt((rate * (1 - rate)) / (evidence + 1)),
    // The rate, being under 1, only orders venues with equal likes.
    renown: (likes + rate) / Math.max(counts.showings, grace),
    neglect: -counts.showings,
  };
}
