import { TEXT_LENGTHS } from "@pulse/domain/rules/limits";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CategoriesGate } from "@/components/categories/CategoriesGate";
import { CategoryChips } from "@/components/categories/CategoryChips";
import { useShownCategories } from "@/components/categories/useCategoryLook";
import { useArea } from "@/components/city/useArea";
import { TextField } from "@/components/common/TextField";
import { styles } from "@/components/known/Known.styles";
import { KnownPage } from "@/components/known/KnownPage";
import { BackHeader } from "@/components/layout/BackHeader";
import { Screen } from "@/components/layout/Screen";
import { handKey } from "@/data/deck/hands";
import { useChosenCity } from "@/data/hooks";
import { useCategories } from "@/data/reads/categories";
import type { StackScreenProps } from "@/navigation/routes";

/** The category asked for, or else the largest, where the user is likeliest to know a place. */
function useCategory(wanted?: string): string {
  const categories = useShownCategories().sort((a, b) => b.venue_count - a.venue_count);
  return (categories.find(({ slug }) => slug === wanted) ?? categories[0])?.slug ?? "";
}

export function PlacesYouKnowScreen({ navigation, route }: StackScreenProps<"PlacesYouKnow">) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState("");
  const city = useChosenCity();
  const area = useArea();
  const category = useCategory(route.params?.category);
  const filter = useMemo(
    () => ({ city, category, area, order: "known" as const }),
    [city, category, area]
  );
  return (
    <Screen scroll={false} padded={false} header={<BackHeader title={t("known.title")} />}>
      <CategoriesGate read={useCategories()}>
        <CategoryChips
          selected={category}
          onSelect={(slug) => navigation.setParams({ category: slug ?? undefined })}
        />
        <View style={styles.search}>
          <TextField
            hideLabel
            label={t("known.search")}
            placeholder={t("known.search")}
            inputMode="search"
            autoCorrect={false}
            clearButtonMode="while-editing"
            maxLength={TEXT_LENGTHS.search.max}
            value={typed}
            onChangeText={setTyped}
          />
        </View>
        <KnownPage key={handKey(filter)} filter={filter} query={typed.trim()} />
      </CategoriesGate>
    </Screen>
  );
}
