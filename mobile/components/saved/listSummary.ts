import type { UserList } from "@pulse/domain/schemas/lists";
import type { TFunction } from "i18next";
import { detailLine } from "@/components/venue/VenueRow";

/** "3 venues · Shared". */
export function listSummary(t: TFunction, { venues, share_token, taken_down }: UserList): string {
  const count = t("saved.venues", { count: venues.length });
  if (taken_down) return detailLine(count, t("saved.takenDown"));
  return detailLine(count, share_token ? t("saved.shared") : undefined);
}
