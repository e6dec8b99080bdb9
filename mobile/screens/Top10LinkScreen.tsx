import { top10Title } from "@pulse/domain/rules/top10-title";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useCategoryLook } from "@/components/categories/useCategoryLook";
import { useCity } from "@/components/city/useCity";
import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { BackHeader } from "@/components/layout/BackHeader";
import { Screen } from "@/components/layout/Screen";
import { Ranking } from "@/components/top10/Ranking";
import { useCities, useDevice } from "@/data/hooks";
import { useTop10 } from "@/data/reads/top10";
import { useLanguage } from "@/i18n";
import type { StackScreenProps } from "@/navigation/routes";

/**
 * Where a link to a Top 10 arrives. It moves on to the Top 10 tab, and stays only for what the tab
 * cannot show: another city's list, one without venues, or one that does not exist.
 */
export function Top10LinkScreen({
  route: { params = {} },
  navigation,
}: StackScreenProps<"Top10Link">) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { preferences, setCategory } = useDevice();
  const own = useCity();
  const slug = params.city ?? own?.slug;
  const city = useCities()?.cities.find((one) => one.slug === slug && one.status === "live");
  const category = useCategoryLook(params.category ?? "");
  const { view, read } = useTop10(city?.slug, category.slug, params.view);
  const isUnknown = (slug && !city) || read.data === null;
  const hasVenues = !city || !category.slug || Boolean(read.data?.venue_count);
  const belongsInTab = !isUnknown && hasVenues && (!own || own.slug === slug);

  function openTab(): void {
    if (city && !isUnknown) {
      preferences.setState({ city: city.slug });
      if (category.slug) setCategory(city.slug, category.slug, "Top10");
    }
    navigation.popTo("Tabs", { screen: "Top10", params: { view: params.view } });
  }
  useEffect(() => {
    if (belongsInTab) openTab();
  });

  if (belongsInTab) return <Screen />;
  if (isUnknown || !city) {
    return (
      <Screen header={<BackHeader />}>
        <EmptyState
          icon="link-outline"
          title={t("top10.noSuchList")}
          message={t("top10.noSuchListBody")}
          action={{ label: t("top10.otherLists"), onPress: openTab }}
        />
      </Screen>
    );
  }
  const label = t("top10.switchCity", { city: city.name });
  return (
    <Screen
      header={<BackHeader title={top10Title(city.name, category.name, language)} />}
      footer={
        own?.slug !== slug && <Button label={label} icon="location-outline" onPress={openTab} />
      }
    >
      <Ranking
        {...{ read, city, category, view }}
        onView={(chosen) => navigation.setParams({ view: chosen })}
      />
    </Screen>
  );
}
