// Pulse is a sum, so the deck decides who can rank. The numbers were tuned on bench/ranking.ts.
import { PASS_LIFETIME } from "./passes";
import { MIN_VOTERS } from "./ranking";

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
const TRIAL = { worthInLikes: 3, mostLikes: 25 } as const;
/** Not 0, or the deck would learn nothing in a town where everybody knows every venue. */
const GUESS_IN_LIKES = 0.25;
/** Each venue starts with half a like, in as many showings as that usually takes. */
const PRIOR_LIKES = 0.5;
/** What each detail adds to that start. Maps say most about the venues that many people know. */
const DETAIL_IN_LIKES = 0.1;
const USUAL_RATE = { least: 0.004, belowDealt: 0.01, addedShowings: 500 } as const;
/** The benefit of the doubt, in standard deviations of the likes. */
const OPTIMISM = 2;
/** In a list short of ten, a vote is worth most where it brings a venue near to a rank. */
const CONTENDER = { atFirst: 1.25, perVoter: 0.25 } as const;
/** Up to so many showings renown goes by likes alone, so that passes cannot bury a venue. */
const GRACE = 1500;
/** After so many showings, a venue without likes has half the renown that it started with. */
const HALF_START = 30;

/** What the deck knows of a venue. */
export interface Counts {
  /** Dealt cards that were liked, skipped or passed, weighted by where they were dealt. */
  showings: number;
  /** On dealt cards. */
  likes: number;
  /** Those of `likes` that came from people who never pass, and so like unknown venues too. */
  guesses: number;
  /** Likes that came without a showing. */
  trial_likes: number;
}

export const NO_COUNTS: Counts = { showings: 0, likes: 0, guesses: 0, trial_likes: 0 };

export interface UserAnswer {
  dealt: Dealt;
  answer: "like" | "skip" | "save" | "pass";
  /** Older than `DECK_MEMORY`. */
  isOld?: boolean;
  neverPasses?: boolean;
}

/** A save teaches nothing: people save both what they love and what they have yet to try. */
export function learn(counts: Counts, { dealt, answer, isOld, neverPasses }: UserAnswer): void {
  const likes = Number(answer === "like");
  if (isOld) counts.trial_likes += likes * OLD_LIKE;
  else if (dealt === Dealt.never) counts.trial_likes += likes;
  else if (answer !== "save") {
    counts.showings += SHOWING_WEIGHT[dealt];
    counts.likes += likes;
    if (neverPasses) counts.guesses += likes;
  }
}

const dealtLikes = ({ likes, guesses }: Counts): number => likes - guesses * (1 - GUESS_IN_LIKES);

/** The likes per showing to expect of a category's untried venue. Those dealt most do better. */
export function usualRate(category: readonly Counts[]): number {
  let likes = 0;
  let showings: number = USUAL_RATE.addedShowings;
  for (const counts of category) {
    likes += dealtLikes(counts);
    showings += counts.showings;
  }
  return Math.max(USUAL_RATE.least, likes / showings - USUAL_RATE.belowDealt);
}

/** The two reasons to deal a venue. Each compares across categories, highest first. */
export type Merit = "promise" | "renown";

export interface Circumstances {
  usualRate: number;
  /** How many of a website and opening hours the venue has. */
  details: number;
  /** Distinct users, in All Time. */
  voters: number;
  isListShort: boolean;
}

export function meritsOf(counts: Counts, venue: Circumstances): Record<Merit, number> {
  const trial = TRIAL.worthInLikes * Math.min(counts.trial_likes, TRIAL.mostLikes);
  const likes = dealtLikes(counts) + trial;
  const start = PRIOR_LIKES + DETAIL_IN_LIKES * venue.details;
  const hopedFor = likes + start + OPTIMISM * Math.sqrt(likes + start);
  const isContender = venue.isListShort && venue.voters < MIN_VOTERS;
  const need = isContender ? CONTENDER.atFirst + CONTENDER.perVoter * venue.voters : 1;
  // Guesses would keep whatever was dealt first in front for good.
  const sureLikes = counts.likes - counts.guesses + trial;
  const leftOfStart = start / (1 + counts.showings / HALF_START);
  return {
    promise: (need * hopedFor) / (counts.showings + PRIOR_LIKES / venue.usualRate),
    renown: (sureLikes + leftOfStart) / Math.max(counts.showings, GRACE),
  };
}
