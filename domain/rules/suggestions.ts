import { foldName } from "./names";

export const MAX_PENDING_SUGGESTIONS = 20;

/** Punctuation alone folds to nothing, and would match every other such name. */
export function canNameVenue(name: string): boolean {
  return foldName(name) !== "";
}

export function isSameSuggestion<S extends { name: string; city_key: number }>(
  a: S,
  b: S
): boolean {
  return a.city_key === b.city_key && foldName(a.name) === foldName(b.name);
}
