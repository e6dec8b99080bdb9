import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { CategoriesGate } from "@/components/categories/CategoriesGate";
import { CategoryTile, VOTE_GOAL } from "@/components/categories/CategoryTile";
import { useShownCategories } from "@/components/categories/useCategoryLook";
import { useOpenCategory } from "@/components/categories/useOpenCategory";
import { StaleNote } from "@/components/common/StaleNote";
import { Text } from "@/components/common/Text";
import { Screen } from "@/components/layout/Screen";
import { TabHeader } from "@/components/layout/TabHeader";
import { usePullToRefresh } from "@/components/layout/usePullToRefresh";
import { usePreferences, useVotedCounts } from "@/data/hooks";
import { useCategories } from "@/data/reads/categories";
import { categoryTab, type TabScreenProps } from "@/navigation/routes";
import { styles } from "./CategoriesScreen.styles";

const THREE_COLUMNS_FROM = 360;

export function CategoriesScreen({ route }: TabScreenProps<"Categories">) {
  const { t } = useTranslation();
  const from = categoryTab(route.params);
  const read = useCategories();
  const pull = usePullToRefresh(read.refetch);
  const categories = useShownCategories();
  const voted = useVotedCounts(usePreferences(({ city }) => city));
  const { width, fontScale } = useWindowDimensions();
  const columns = width / fontScale >= THREE_COLUMNS_FROM ? 3 : 2;
  const openCategory = useOpenCategory();
  return (
    <Screen {...pull} header={<TabHeader title={t("categories.title")} withSearch />}>
      <CategoriesGate read={read}>
        <StaleNote read={read} />
        <View style={styles.grid}>
          {categories.map((category) => (
            <View key={category.slug} style={[styles.cell, { width: `${100 / columns}%` }]}>
              <CategoryTile
                category={category}
                voted={voted[category.slug] ?? 0}
                onPress={() => openCategory(category.slug, from)}
              />
            </View>
          ))}
        </View>
        <Text variant="caption" tone="muted" centered>
          {t("categories.legend", { goal: VOTE_GOAL })}
        </Text>
      </CategoriesGate>
    </Screen>
  );
}
