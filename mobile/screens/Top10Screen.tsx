import { VIEWS, type View } from "@pulse/domain/rules/pulse";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { CategoriesGate } from "@/components/categories/CategoriesGate";
import { CategoryChips } from "@/components/categories/CategoryChips";
import { useShownCategories } from "@/components/categories/useCategoryLook";
import { SegmentedControl } from "@/components/common/SegmentedControl";
import { Screen } from "@/components/layout/Screen";
import { TabHeader } from "@/components/layout/TabHeader";
import { Ranking } from "@/components/top10/Ranking";
import { usePullToRefresh } from "@/components/layout/usePullToRefresh";
import { useDevice, usePreferences } from "@/data/hooks";
import { useCategories } from "@/data/reads/categories";
import { useTop10 } from "@/data/reads/top10";

export function Top10Screen() {
  const { t } = useTranslation();
  const { setCategory } = useDevice();
  const city = usePreferences((preferences) => preferences.city) ?? "";
  const remembered = usePreferences(({ categoryByCity }) => categoryByCity[city]);
  const read = useCategories();
  const categories = useShownCategories();
  // There is no Top 10 of "All", so that opens the first category with a ranking.
  const category =
    categories.find(({ slug }) => slug === remembered) ??
    categories.find(({ leader }) => leader) ??
    categories[0];
  const [view, setView] = useState<View>("trend");
  // Both views load together, so that switching is instant and works offline.
  const lists = {
    trend: useTop10(city, category?.slug, "trend"),
    all_time: useTop10(city, category?.slug, "all_time"),
  };
  const pull = usePullToRefresh(() =>
    Promise.all([read, lists.trend, lists.all_time].map((one) => one.refetch()))
  );

  const header = (
    <>
      <TabHeader title={t("common.tabs.Top10")} searchFrom="Top10" />
      {category && (
        <CategoryChips
          from="Top10"
          selected={category.slug}
          onSelect={(slug) => setCategory(city, slug)}
        />
      )}
    </>
  );
  return (
    <Screen {...pull} testID="top10-screen" scrollKey={`${city}/${category?.slug}`} header={header}>
      <CategoriesGate read={read}>
        <SegmentedControl
          label={t("top10.view")}
          options={VIEWS.map((value) => ({ value, label: t(`common.view.${value}`) }))}
          value={view}
          onChange={setView}
        />
        {category && <Ranking list={lists[view]} category={category} view={view} />}
      </CategoriesGate>
    </Screen>
  );
}
