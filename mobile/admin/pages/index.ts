import { useSyncExternalStore, type ComponentType } from "react";
import type { IconName } from "@/components/common/Icon";
import { ActivityPage } from "./ActivityPage";
import { CategoriesPage } from "./CategoriesPage";
import { CitiesPage } from "./CitiesPage";
import { CuratorsPage } from "./CuratorsPage";
import { BlockedPage } from "./fraud/BlockedPage";
import { FlagsPage } from "./fraud/FlagsPage";
import { HoldsPage } from "./fraud/HoldsPage";
import { WatchListPage } from "./fraud/WatchListPage";
import { OverviewPage } from "./overview/OverviewPage";
import { ReportsPage } from "./ReportsPage";
import { SuggestionsPage } from "./SuggestionsPage";
import { VenuesPage } from "./venues/VenuesPage";

export interface AdminPage {
  /** Its place after the # in the address, and in the strings. */
  name: string;
  icon: IconName;
  Content: ComponentType;
}

export const PAGES: AdminPage[] = [
  { name: "overview", icon: "bar-chart-outline", Content: OverviewPage },
  { name: "suggestions", icon: "bulb-outline", Content: SuggestionsPage },
  { name: "reports", icon: "alert-circle-outline", Content: ReportsPage },
  { name: "venues", icon: "restaurant-outline", Content: VenuesPage },
  { name: "categories", icon: "grid-outline", Content: CategoriesPage },
  { name: "cities", icon: "map-outline", Content: CitiesPage },
  { name: "curators", icon: "ribbon-outline", Content: CuratorsPage },
  { name: "flags", icon: "flag-outline", Content: FlagsPage },
  { name: "watch", icon: "eye-outline", Content: WatchListPage },
  { name: "holds", icon: "pause-circle-outline", Content: HoldsPage },
  { name: "blocked", icon: "ban-outline", Content: BlockedPage },
  { name: "activity", icon: "time-outline", Content: ActivityPage },
];

function onHashChange(listener: () => void): () => void {
  window.addEventListener("hashchange", listener);
  return () => window.removeEventListener("hashchange", listener);
}

export function useCurrentPage(): AdminPage {
  const hash = useSyncExternalStore(onHashChange, () => location.hash.split("?")[0]);
  return PAGES.find(({ name }) => hash === `#${name}`) ?? PAGES[0]!;
}
