import { CHECK_IN } from "@pulse/domain/rules/check-in";
import { distanceMetres, type Point } from "@pulse/domain/rules/geo";
import { useTranslation } from "react-i18next";
import { usePosition } from "@/data/position";
import { useLanguage } from "@/i18n";
import { formatDistance } from "@/i18n/format";
import type { Position } from "@/platform/location";

/** From another city, every venue is about as far as the next. */
const FARTHEST_M = 100_000;
/** A position this good serves at any distance. A rougher one must be small beside it. */
const GOOD_ACCURACY_M = 200;
const STEP_M = 50;

/** No more exact than a position is, and null where it would mislead or tell nothing. */
export function roughDistance(user: Position, venue: Point): number | null {
  const metres = distanceMetres(user, venue);
  const isSure = (user.accuracyM ?? 0) <= Math.max(GOOD_ACCURACY_M, metres / 2);
  if (!isSure || metres > FARTHEST_M) return null;
  // Rounding must not bring a venue within a check-in's reach.
  const least = STEP_M + (metres > CHECK_IN.maxDistanceM ? CHECK_IN.maxDistanceM : 0);
  return Math.max(least, Math.round(metres / STEP_M) * STEP_M);
}

/** "650 m", once location is allowed. */
export function useDistance(venue: Point): string | null {
  const language = useLanguage();
  const user = usePosition();
  const metres = user && roughDistance(user, venue);
  return metres === null ? null : formatDistance(metres, language).replace(" ", "\u00a0");
}

/** "650 m away", once location is allowed. */
export function useDistanceAway(venue: Point): string | null {
  const { t } = useTranslation();
  const distance = useDistance(venue);
  return distance && t("venue.away", { distance });
}
