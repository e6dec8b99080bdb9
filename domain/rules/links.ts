// In JSON, since the phone app's build settings read it too, and cannot import TypeScript.
import pages from "./shared-pages.json" with { type: "json" };

/** How the paths begin of the pages that people send each other. A phone opens these in the app. */
export const SHARED_PAGES = pages;

/** What the sentence around a link leaves stuck to it. */
export const STRAY_ENDING = /[/.,;:!)]{1,5}$/;

export const LEGAL_PAGES = {
  privacy: "/privacy",
  terms: "/terms",
  deletion: "/delete-account",
  /** Names each map's licence. */
  credits: "/credits",
} as const;
