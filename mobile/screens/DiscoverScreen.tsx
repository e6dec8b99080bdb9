import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { CategoryChips } from "@/components/categories/CategoryChips";
import { useArea } from "@/components/city/useArea";
import { Deck } from "@/components/discover/Deck";
import { NewsLine } from "@/components/discover/NewsLine";
import { Screen } from "@/components/layout/Screen";
import { TabHeader } from "@/components/layout/TabHeader";
import { handKey, type Filter } from "@/data/deck/hands";
import { useChosenCategory, useChosenCity, useDevice } from "@/data/hooks";
import { useCategories } from "@/data/reads/categories";

/** The remembered category, or "All" once the city turns out to have no venues in it. */
function useFilter(): Filter {
  const city = useChosenCity();
  const area = useArea();
  const chosen = useChosenCategory("Discover");
  const isGone = useCategories().data?.categories?.every(
    ({ slug, venue_count }) => slug !== chosen || venue_count === 0
  );
  const category = isGone ? null : chosen;
  return useMemo(() => ({ city, category, area }), [city, category, area]);
}

export function DiscoverScreen() {
  const { t } = useTranslation();
  const { setCategory } = useDevice();
  const filter = useFilter();
  const [isTyping, setIsTyping] = useState(false);
  const header = (
    <>
      <TabHeader title={t("common.tabs.Discover")} withSearch withArea />
      <CategoryChips
        withAll
        from="Discover"
        selected={filter.category}
        onSelect={(slug) => setCategory(filter.city, slug)}
      />
      <NewsLine city={filter.city} />
    </>
  );
  return (
    <Screen scroll={false} padded={false} header={!isTyping && header}>
      <Deck key={handKey(filter)} filter={filter} isTyping={isTyping} onTyping={setIsTyping} />
    </Screen>
  );
}
