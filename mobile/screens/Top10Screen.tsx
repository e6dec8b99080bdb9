import { useTranslation } from "react-i18next";
import { CategoriesGate } from "@/components/categories/CategoriesGate";
import { CategoryChips } from "@/components/categories/CategoryChips";
import { useShownCategories } from "@/components/categories/useCategoryLook";
import { useCity } from "@/components/city/useCity";
import { Screen } from "@/components/layout/Screen";
import { TabHeader } from "@/components/layout/TabHeader";
import { usePullToRefresh } from "@/components/layout/usePullToRefresh";
import { Ranking } from "@/components/top10/Ranking";
import { useChosenCategory, useChosenCity, useDevice } from "@/data/hooks";
import { useCategories } from "@/data/reads/categories";
import { useTop10 } from "@/data/reads/top10";
import { viewOf, type TabScreenProps } from "@/navigation/routes";

export function Top10Screen({ route, navigation }: TabScreenProps<"Top10">) {
  const { t } = useTranslation();
  const { setCategory } = useDevice();
  const citySlug = useChosenCity();
  const city = useCity();
  const remembered = useChosenCategory("Top10");
  const read = useCategories();
  const categories = useShownCategories();
  // There is no Top 10 of "All", so that opens the first category with a ranking.
  const category =
    categories.find(({ slug }) => slug === remembered) ??
    categories.find(({ leader }) => leader) ??
    categories[0];
  const view = viewOf(route.params);
  // Both views load together, so that switching is instant and works offline.
  const lists = {
    trend: useTop10(citySlug, category?.slug, "trend"),
    all_time: useTop10(citySlug, category?.slug, "all_time"),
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
          onSelect={(slug) => setCategory(citySlug, slug, "Top10")}
        />
      )}
    </>
  );
  const scrollKey = `${citySlug}/${category?.slug}`;
  return (
    <Screen {...pull} testID="top10-screen" scrollKey={scrollKey} header={header}>
      <CategoriesGate read={read}>
        {city && category && (
          <Ranking
            {...{ city, category, view }}
            read={lists[view]}
            onView={(chosen) => navigation.setParams({ view: chosen })}
          />
        )}
      </CategoriesGate>
    </Screen>
  );
}
