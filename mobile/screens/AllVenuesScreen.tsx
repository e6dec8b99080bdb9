import { useTranslation } from "react-i18next";
import { CategoriesGate } from "@/components/categories/CategoriesGate";
import { useShownCategories } from "@/components/categories/useCategoryLook";
import { EmptyState } from "@/components/common/EmptyState";
import { BackHeader } from "@/components/layout/BackHeader";
import { Screen } from "@/components/layout/Screen";
import { WholeCategory } from "@/components/top10/WholeCategory";
import { useCategories } from "@/data/reads/categories";
import type { StackScreenProps } from "@/navigation/routes";

export function AllVenuesScreen({ route, navigation }: StackScreenProps<"AllVenues">) {
  const { t } = useTranslation();
  const read = useCategories();
  const category = useShownCategories().find(({ slug }) => slug === route.params.category);
  const header = <BackHeader title={category?.name ?? t("top10.allTitle")} />;
  if (category) {
    return (
      <Screen header={header} scroll={false} padded={false}>
        <WholeCategory category={category.slug} />
      </Screen>
    );
  }
  const showCategories = () =>
    navigation.popTo("Tabs", { screen: "Categories", params: { from: "Top10" } });
  return (
    <Screen header={header}>
      <CategoriesGate read={read}>
        <EmptyState
          icon="link-outline"
          title={t("top10.noSuchList")}
          action={{ label: t("categories.title"), onPress: showCategories }}
        />
      </CategoriesGate>
    </Screen>
  );
}
