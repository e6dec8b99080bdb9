import type { TFunction } from "i18next";
import { detailLine } from "@/components/venue/VenueRow";
import type { List } from "@/stores/lists";

/** "3 venues · Shared". */
export function listSummary(t: TFunction, { venues, isShared }: List): string {
  const count = t("saved.venues", { count: venues.length });
  return detailLine(count, isShared ? t("saved.shared") : undefined);
}
