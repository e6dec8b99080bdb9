export const VENUE_REPORT_REASONS = [
  "closed",
  "wrong_category",
  "wrong_place",
  "duplicate",
] as const;
export const REPORT_REASONS = [...VENUE_REPORT_REASONS, "offensive"] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const MAX_OPEN_REPORTS = 20;
