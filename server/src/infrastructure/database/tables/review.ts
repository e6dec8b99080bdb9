import type { ReportReason } from "@pulse/domain/rules/reports";
import type { ReviewAction } from "@pulse/domain/rules/review";
import type { Generated } from "kysely";

export interface ReviewTables {
  photos: { id: string; venue_key: number; webp: Buffer; created_at: number };
  /** Triggers let rows only be added. People are referred to by key, which their deletion sets to null. */
  activity_log: {
    key: Generated<number>;
    id: string;
    action: ReviewAction;
    reviewer_key: number | null;
    user_key: number | null;
    /** A JSON array of the ids of what was changed. Never a user's id. */
    subject_ids: string;
    /** A JSON array of `Change`. */
    changes: Generated<string>;
    created_at: number;
  };
  /** One of `venue_key`, `list_id` and `curator_list_id` is set. */
  reports: {
    id: string;
    user_key: number;
    venue_key: number | null;
    list_id: string | null;
    curator_list_id: string | null;
    reason: ReportReason;
    status: "open" | "resolved" | "dismissed";
    created_at: number;
  };
}
