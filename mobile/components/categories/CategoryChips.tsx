import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View, type LayoutChangeEvent } from "react-native";
import { Chip } from "@/components/common/Chip";
import { IconButton } from "@/components/common/IconButton";
import { useIsFirstFrame } from "@/components/common/useIsFirstFrame";
import type { CategoryTab } from "@/data/device";
import { useTheme } from "@/theme/useTheme";
import { CategoryArt } from "./CategoryArt";
import { styles } from "./CategoryChips.styles";
import { Fade } from "./Fade";
import { useShownCategories } from "./useCategoryLook";

/** How much of the row stays in view to the left of the chosen chip. */
const LEAD_IN = 84;
const CHIPS_IN_VIEW = 4;

interface CategoryChipsProps {
  /** The tab that the overview returns to. Without it there is no button for the overview. */
  from?: CategoryTab;
  /** A slug, or null for "All". */
  selected: string | null;
  onSelect: (slug: string | null) => void;
  withAll?: boolean;
}

export function CategoryChips({ from, selected, onSelect, withAll }: CategoryChipsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const all = useShownCategories();
  const inView = all.findIndex(({ slug }) => slug === selected) + CHIPS_IN_VIEW;
  const categories = useIsFirstFrame() ? all.slice(0, inView) : all;
  const row = useRef<ScrollView>(null);
  const [starts, setStarts] = useState<Record<string, number>>({});
  const [isScrolled, setIsScrolled] = useState(false);
  const isFocused = useIsFocused();
  const start = selected === null ? 0 : starts[selected];

  // The overview, the search and the other tab also choose the category, so its chip may be out of view.
  useEffect(() => {
    if (isFocused && start !== undefined)
      row.current?.scrollTo({ x: Math.max(0, start - LEAD_IN) });
  }, [start, isFocused]);

  const measure = (slug: string, { nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.width === 0) return;
    setStarts((known) => (known[slug] === layout.x ? known : { ...known, [slug]: layout.x }));
  };

  return (
    <View style={[styles.bar, from && styles.withOverview]}>
      {from && (
        <IconButton
          icon="grid-outline"
          label={t("categories.title")}
          onPress={() => navigation.navigate("Tabs", { screen: "Categories", params: { from } })}
        />
      )}
      <View style={styles.row}>
        <ScrollView
          ref={row}
          horizontal
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.x > 0)}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={[styles.chips, from && styles.afterOverview]}
        >
          {withAll && (
            <Chip
              label={t("categories.all")}
              selected={selected === null}
              onPress={() => onSelect(null)}
            />
          )}
          {categories.map((category) => (
            <View key={category.slug} onLayout={(event) => measure(category.slug, event)}>
              <Chip
                testID={`chip-${category.slug}`}
                label={category.name}
                color={category.color}
                selected={category.slug === selected}
                leading={
                  <CategoryArt category={category} size={30} scale={0.9} style={styles.art} />
                }
                onPress={() => onSelect(category.slug)}
              />
            </View>
          ))}
        </ScrollView>
        {isScrolled && <Fade color={colors.page} from={0.2} style={styles.fade} />}
      </View>
    </View>
  );
}
