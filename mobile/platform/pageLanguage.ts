import type { Language } from "@pulse/domain/rules/languages";

/** A phone opens shared links directly, and their language is the sender's. */
export const pageLanguage = (): Language | undefined => undefined;
