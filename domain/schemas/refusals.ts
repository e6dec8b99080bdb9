import { z } from "zod";
import { Id, Time } from "./common";

export const Reason = z.enum([
  "action_reused",
  "already_curator",
  "already_decided",
  "already_linked",
  "already_listed",
  "blocked",
  "changed_meanwhile",
  "check_in_limit",
  "city_in_use",
  "city_not_live",
  "code_expired",
  "duel_limit",
  "empty_list",
  "forbidden",
  "incomplete_order",
  "internal_error",
  "invalid_request",
  "is_reviewer",
  "last_category",
  "list_full",
  "list_limit",
  "low_accuracy",
  "mail_unavailable",
  "merge_expired",
  "merge_limit",
  "name_taken",
  "needs_destination",
  "no_account",
  "no_display_name",
  "not_an_image",
  "not_found",
  "not_your_list",
  "other_database",
  "outside_city",
  "rate_limited",
  "report_limit",
  "sign_in_again",
  "still_published",
  "suggestion_limit",
  "swapped_center",
  "taken_down",
  "too_far",
  "too_large",
  "too_many_photos",
  "too_many_pixels",
  "too_soon",
  "unauthorized",
  "unavailable",
  "unknown_category",
  "unknown_city",
  "unknown_district",
  "unknown_offer",
  "unknown_venue",
  "unsupported_media_type",
  "wrong_city",
  "wrong_code",
]);
export type Reason = z.infer<typeof Reason>;

export const Refusal = z.object({
  reason: Reason,
  message: z.string(),
  /** The field of the request that is at fault, if one is. */
  field: z.string().optional(),
  /** With `too_far`. */
  distance_m: z.number().optional(),
  /** With `too_soon` and `rate_limited`. */
  retry_at: Time.optional(),
  /** With `already_listed`. */
  venue_id: Id.optional(),
  /** With `changed_meanwhile` and a `field`: the value that it has now. */
  present: z.unknown().optional(),
});
export type Refusal = z.infer<typeof Refusal>;
