import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Deck } from "@/components/discover/Deck";
import { DeckChips } from "@/components/discover/DeckChips";
import { StatusLine } from "@/components/discover/StatusLine";
import { Screen } from "@/components/layout/Screen";
import { TabHeader } from "@/components/layout/TabHeader";
import { handKey, type Filter } from "@/data/deck/hands";
import { usePreferences } from "@/data/hooks";
import { useCategories } from "@/data/reads/categories";

/** The remembered category, or "All" once the city turns out to have no venues in it. */
function useFilter(): Filter | null {
  const city = usePreferences((preferences) => preferences.city);
  const chosen = usePreferences(({ categoryByCity }) => categoryByCity[city ?? ""] ?? null);
  const isGone = useCategories().data?.categories?.every(
    ({ slug, venue_count }) => slug !== chosen || venue_count === 0
  );
  const category = isGone ? null : chosen;
  return useMemo(() => (city ? { city, category } : null), [city, category]);
}

export function DiscoverScreen() {
  const { t } = useTranslation();
  const filter = useFilter();
  return (
    <Screen
      scroll={false}
      padded={false}
      header={<TabHeader title={t("common.tabs.Discover")} searchFrom="Discover" />}
    >
      {filter && <DeckChips filter={filter} />}
      {filter && <Deck key={handKey(filter)} filter={filter} />}
      <StatusLine />
    </Screen>
  );
}
