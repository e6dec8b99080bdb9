import { useTranslation } from "react-i18next";
import { Browse } from "@/components/browse/Browse";
import { useCity } from "@/components/city/useCity";
import { EmptyState } from "@/components/common/EmptyState";
import { BackHeader } from "@/components/layout/BackHeader";
import { Screen } from "@/components/layout/Screen";
import { useIsUnknownCategory } from "@/data/reads/categories";
import type { StackScreenProps } from "@/navigation/routes";

export function BrowseScreen({ route: { params }, navigation }: StackScreenProps<"Browse">) {
  const { t } = useTranslation();
  const city = useCity();
  const isUnknown = useIsUnknownCategory(params?.category);
  if (city && !isUnknown)
    return <Browse key={JSON.stringify([city.slug, params])} {...params} city={city} />;
  const showAll = () => navigation.setParams({ category: undefined });
  return (
    <Screen header={<BackHeader title={t("search.title")} />}>
      <EmptyState
        icon="link-outline"
        title={t("top10.noSuchList")}
        action={{ label: t("search.allVenues"), onPress: showAll }}
      />
    </Screen>
  );
}
