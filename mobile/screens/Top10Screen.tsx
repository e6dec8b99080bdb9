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
import type { TabScreenProps } from "@/navigation/routes";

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
  const list = useTop10(citySlug, category?.slug, route.params?.view);
  const pull = usePullToRefresh(() => Promise.all([read.refetch(), list.refetch()]));

  const header = (
    <>
      <TabHeader title={t("common.tabs.Top10")} withSearch />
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
            {...{ city, category }}
            view={list.view}
            read={list.read}
            onView={(chosen) => navigation.setParams({ view: chosen })}
          />
        )}
      </CategoriesGate>
    </Screen>
  );
}
