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
    created_at: number;
  };
}
