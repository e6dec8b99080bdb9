import type { Venue } from "@pulse/domain/schemas/venues";
import type { TFunction } from "i18next";

/** "22 of 25 liked it", or null where nobody has liked or skipped the venue. */
export function likedText(
  t: TFunction,
  { likes, skips }: Pick<Venue, "likes" | "skips">
): string | null {
  const people = likes + skips;
  return people > 0 ? t("venue.liked", { likes, people }) : null;
}
