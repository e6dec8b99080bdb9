import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { ProgressBar } from "@/components/common/ProgressBar";
import { Text } from "@/components/common/Text";
import { pressedLook } from "@/theme/tokens";
import { CategoryArt } from "./CategoryArt";
import { useStyles } from "./CategoryTile.styles";
import type { ShownCategory } from "./useCategoryLook";

interface CategoryTileProps {
  category: ShownCategory;
  /** How many of its venues the user has voted on. */
  voted: number;
  onPress: () => void;
}

export function CategoryTile({ category, voted, onPress }: CategoryTileProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { name, leader, color, venue_count: total } = category;
  const progress = { voted: Math.min(voted, total), total };
  const standing = leader ? `#1 ${leader.name}` : t("categories.needsVotes");
  return (
    <Pressable
      testID={`category-${category.slug}`}
      role="button"
      aria-label={`${name}, ${standing}, ${t("categories.progressSpoken", progress)}`}
      accessibilityHint={category.description}
      onPress={onPress}
      style={({ pressed }) => [styles.tile, pressed && pressedLook]}
    >
      <CategoryArt category={category} scale={0.9} style={styles.art} />
      <View style={styles.body}>
        <View style={styles.titleLine}>
          <Text variant="strong" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          <Text variant="caption" tone="muted" style={styles.figure}>
            {t("categories.progress", progress)}
          </Text>
        </View>
        <Text variant="caption" tone="muted" numberOfLines={1} style={styles.standing}>
          {standing}
        </Text>
        <ProgressBar fraction={voted / total} color={color} height={5} />
      </View>
    </Pressable>
  );
}
