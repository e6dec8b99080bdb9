import { TEXT_LENGTHS } from "@pulse/domain/rules/limits";
import { foldName, tidyText } from "@pulse/domain/rules/names";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CategoryRow } from "@/components/categories/CategoryNote";
import { useShownCategories } from "@/components/categories/useCategoryLook";
import { useOpenCategory } from "@/components/categories/useOpenCategory";
import { useCity } from "@/components/city/useCity";
import { Card } from "@/components/common/Card";
import { SectionTitle } from "@/components/common/SectionTitle";
import { TextField } from "@/components/common/TextField";
import { BackButton } from "@/components/layout/BackHeader";
import { styles } from "@/components/layout/Header.styles";
import { Screen } from "@/components/layout/Screen";
import { matchCategories } from "@/components/search/matchCategories";
import { useSearchOrigin } from "@/components/search/useSearchOrigin";
import { VenueResults } from "@/components/search/VenueResults";
import { browseTab, type StackScreenProps } from "@/navigation/routes";

/** Two letters match many categories, which must not push the venues off the screen. */
const MOST_MATCHED_CATEGORIES = 3;

export function SearchScreen({ route }: StackScreenProps<"Search">) {
  const { t } = useTranslation();
  const city = useCity();
  const [typed, setTyped] = useState("");
  const query = foldName(typed) ? tidyText(typed) : "";
  const shown = useShownCategories();
  const categories = query
    ? matchCategories(shown, query).slice(0, MOST_MATCHED_CATEGORIES)
    : shown;
  const near = useSearchOrigin();
  const openCategory = useOpenCategory();

  const header = (
    <View style={styles.header}>
      <BackButton />
      <View style={styles.titles}>
        <TextField
          hideLabel
          autoFocus
          label={t("common.search")}
          placeholder={t("search.placeholder", { city: city?.name })}
          value={typed}
          onChangeText={setTyped}
          maxLength={TEXT_LENGTHS.search.max}
          inputMode="search"
          enterKeyHint="search"
          clearButtonMode="while-editing"
          autoCorrect={false}
          autoCapitalize="none"
        />
      </View>
    </View>
  );
  return (
    <Screen header={header}>
      {categories.length > 0 && (
        <>
          <SectionTitle>{t("categories.title")}</SectionTitle>
          <Card rows>
            {categories.map((category) => (
              <CategoryRow
                key={category.slug}
                category={category}
                onPress={() => openCategory(category.slug, browseTab(route.params))}
              />
            ))}
          </Card>
        </>
      )}
      {city && query ? <VenueResults city={city} query={query} near={near} /> : null}
    </Screen>
  );
}
