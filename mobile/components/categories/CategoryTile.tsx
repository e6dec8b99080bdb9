import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/common/Icon";
import { ProgressBar } from "@/components/common/ProgressBar";
import { Tappable } from "@/components/common/Tappable";
import { Text } from "@/components/common/Text";
import { pressedLook } from "@/theme/tokens";
import { CategoryArt } from "./CategoryArt";
import { useStyles } from "./CategoryTile.styles";
import type { ShownCategory } from "./useCategoryLook";

/** A goal that can be reached, where a share of thousands of venues would never move. */
export const VOTE_GOAL = 5;

interface CategoryTileProps {
  category: ShownCategory;
  /** How many of its venues the user has voted on. */
  voted: number;
  onPress: () => void;
}

export function CategoryTile({ category, voted, onPress }: CategoryTileProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { name, leader } = category;
  const goal = Math.min(VOTE_GOAL, category.venue_count);
  const isReached = voted >= goal;
  const progress = t(isReached ? "categories.reached" : "categories.progress", { voted, goal });
  const standing = leader ? `#1 ${leader.name}` : t("categories.needsVotes");
  return (
    <Tappable
      testID={`category-${category.slug}`}
      role="button"
      aria-label={`${name}, ${standing}, ${progress}`}
      accessibilityHint={category.description}
      onPress={onPress}
      style={({ pressed }) => [styles.tile, pressed && pressedLook]}
    >
      <CategoryArt category={category} scale={0.95} style={styles.art} />
      <View style={styles.body}>
        <View style={styles.titles}>
          <Text variant="strong" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={1} style={styles.small}>
            {standing}
          </Text>
        </View>
        <View style={styles.progress}>
          {isReached && <Icon name="checkmark-circle" size={14} tone="success" />}
          <Text variant="caption" tone={isReached ? "success" : "muted"} style={styles.small}>
            {progress}
          </Text>
        </View>
        <ProgressBar fraction={Math.min(1, voted / goal)} height={4} />
      </View>
    </Tappable>
  );
}
