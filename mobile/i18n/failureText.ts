import { CHECK_IN } from "@pulse/domain/rules/check-in";
import { MAX_LISTS, MAX_LIST_VENUES, MAX_PHOTOS_PER_VENUE } from "@pulse/domain/rules/limits";
import { MAX_OPEN_REPORTS } from "@pulse/domain/rules/reports";
import { PHOTO } from "@pulse/domain/rules/review";
import { MAX_PENDING_SUGGESTIONS } from "@pulse/domain/rules/suggestions";
import { MINUTE } from "@pulse/domain/rules/time";
import { reasonOf, type Failure } from "@/api/result";
import { formatDistance, formatMoment } from "./format";
import { i18n, presentLanguage } from "./index";

const LIMITS = {
  lists: MAX_LISTS,
  listVenues: MAX_LIST_VENUES,
  megabytes: PHOTO.maxMegabytes,
  megapixels: PHOTO.maxMegapixels,
  photos: MAX_PHOTOS_PER_VENUE,
  reports: MAX_OPEN_REPORTS,
  suggestions: MAX_PENDING_SUGGESTIONS,
};

/** Says what went wrong with a request and what to do next, in the present language. */
export function failureText(failure: Failure): string {
  const language = presentLanguage();
  const refusal = "refusal" in failure ? failure.refusal : null;
  const kind = failure.kind === "unreachable" && failure.hasTimedOut ? "timed_out" : failure.kind;
  // A newer server may give a reason that this release has no words for.
  const keys = [`refusals.${reasonOf(failure) ?? kind}`, `refusals.${failure.kind}`];
  const retryAt = refusal?.retry_at ? Date.parse(refusal.retry_at) : Date.now();
  // Figures are rounded up, so that "150 m away" is never too far, nor the stated minute too soon.
  return i18n.t(keys, {
    ...LIMITS,
    accuracy: formatDistance(CHECK_IN.worstAccuracyM, language),
    reach: formatDistance(CHECK_IN.maxDistanceM, language),
    distance: formatDistance(
      Math.max(refusal?.distance_m ?? 0, CHECK_IN.maxDistanceM + 1),
      language
    ),
    time: formatMoment(Math.ceil(retryAt / MINUTE) * MINUTE, language),
  });
}
