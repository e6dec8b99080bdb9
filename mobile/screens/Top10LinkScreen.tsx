import type { ListedCity } from "@pulse/domain/schemas/cities";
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
import { viewOf, type StackScreenProps } from "@/navigation/routes";

type Props = StackScreenProps<"Top10Link">;

/** Moves the linked list into the Top 10 tab. Its city becomes the chosen one. */
function useOpenInTab({ route: { params }, navigation }: Props, city?: ListedCity) {
  const { preferences, setCategory } = useDevice();
  return () => {
    if (city) preferences.setState({ city: city.slug });
    if (city && params.category) setCategory(city.slug, params.category, "Top10");
    navigation.popTo("Tabs", { screen: "Top10", params: { view: viewOf(params) } });
  };
}

function ToTab({ open }: { open: () => void }) {
  useEffect(open, [open]);
  return <Screen />;
}

/** Where a link to a Top 10 arrives. It stays only to show a city other than the user's own. */
export function Top10LinkScreen(props: Props) {
  const own = useCity();
  const linked = useCities()?.cities.find(
    ({ slug, status }) => slug === props.route.params.city && status === "live"
  );
  const openInTab = useOpenInTab(props, linked);
  if (!own || !linked || own.slug === linked.slug) return <ToTab open={openInTab} />;
  return <OtherCity {...props} city={linked} onSwitch={openInTab} />;
}

function OtherCity(props: Props & { city: ListedCity; onSwitch: () => void }) {
  const { route, navigation, city, onSwitch } = props;
  const { t } = useTranslation();
  const category = useCategoryLook(route.params.category ?? "");
  const view = viewOf(route.params);
  const read = useTop10(city.slug, category.slug, view);
  const isUnknown = !category.slug || read.data === null;
  const title = isUnknown
    ? city.name
    : t("top10.shareTitle", { city: city.name, category: category.name });
  const label = t("top10.switchCity", { city: city.name });
  return (
    <Screen
      header={<BackHeader title={title} />}
      footer={<Button label={label} icon="location-outline" onPress={onSwitch} />}
    >
      {isUnknown ? (
        <EmptyState
          icon="link-outline"
          title={t("top10.noSuchList")}
          message={t("top10.noSuchListBody", { city: city.name })}
        />
      ) : (
        <Ranking
          {...{ read, city, category, view }}
          onView={(chosen) => navigation.setParams({ view: chosen })}
        />
      )}
    </Screen>
  );
}
