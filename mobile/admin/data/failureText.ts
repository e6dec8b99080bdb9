import { MAX_PHOTOS_PER_VENUE } from "@pulse/domain/rules/limits";
import { PHOTO } from "@pulse/domain/rules/review";
import { reasonOf, type Failure } from "@/api/client";
import { i18n } from "@/i18n";

export const PHOTO_LIMITS = {
  megabytes: PHOTO.maxMegabytes,
  megapixels: PHOTO.maxMegapixels,
  photos: MAX_PHOTOS_PER_VENUE,
};

export function failureText(failure: Failure): string {
  const reason = reasonOf(failure) ?? failure.kind;
  return i18n.t([`admin.failure.${reason}`, "admin.failure.other"], PHOTO_LIMITS);
}
