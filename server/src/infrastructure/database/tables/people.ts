import type { Role } from "@pulse/domain/schemas/profile";
import type { Generated } from "kysely";

export type FlagReason = "swipe_limit" | "install_crowd" | "impossible_speed";

/** Every row about a user refers to their profile, and is deleted with it. */
export interface PeopleTables {
  profiles: {
    key: Generated<number>;
    user_id: string;
    is_anonymous: number;
    /** As the user typed it. */
    email: string | null;
    /** The form in which addresses compare. */
    mailbox: string | null;
    email_linked_at: number | null;
    role: Generated<Role>;
    display_name: string | null;
    points: Generated<number>;
    trust: Generated<number>;
    blocked: Generated<number>;
    /** The same for all who were blocked at once. 0 if not blocked, or not known. */
    blocked_at: Generated<number>;
    install_id: string | null;
    last_voted_at: Generated<number>;
    /** A JSON array of category keys as last counted, which spares most votes a recount. */
    liked_categories: Generated<string>;
    created_at: number;
  };
  sessions: { token_hash: string; user_key: number; created_at: number };
  badges: { id: string; title: string; rule: string };
  user_badges: {
    user_key: number;
    badge_id: string;
    earned_at: number;
    /** The swipe that earned it, whose Undo takes it back. */
    action_id: string | null;
  };
  fraud_flags: {
    id: string;
    user_key: number;
    reason: FlagReason;
    /** A user gets one flag per reason and occasion. */
    occasion: string;
    status: Generated<"open" | "upheld" | "dismissed">;
    created_at: number;
  };
  /** The first answer to each queued write. */
  actions: {
    user_key: number;
    action_id: string;
    kind: string;
    answer: string;
    created_at: number;
  };
  allowances: { user_key: number; day: number; swipes: number; duels: number };
  /** `bucket` is a keyed hash of what is limited. */
  rate_hits: { bucket: string; amount: number; expires_at: number };
  suggestions: {
    id: string;
    user_key: number;
    name: string;
    city_key: number;
    category_key: number;
    status: Generated<"pending" | "added" | "rejected">;
    venue_key: number | null;
    created_at: number;
  };
}
