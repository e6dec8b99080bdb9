import type { Movement } from "@pulse/domain/rules/ranking";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/common/Icon";
import { Tag } from "@/components/common/Tag";
import { Text } from "@/components/common/Text";
import { useStyles } from "./RankedRow.styles";

interface MovementMarkProps {
  movement: Movement;
  /** Gives the arrow a ground of its own. */
  isOnPicture?: boolean;
}

export function MovementMark({ movement, isOnPicture }: MovementMarkProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  if (movement === "new") return <Tag label={t("top10.new")} tone="primary" />;
  if (movement === 0) {
    return (
      <Text accessible role="img" aria-label={t("top10.steady")} variant="label" tone="muted">
        –
      </Text>
    );
  }
  const [direction, tone] =
    movement > 0 ? (["up", "success"] as const) : (["down", "danger"] as const);
  const count = Math.abs(movement);
  return (
    <View
      accessible
      role="img"
      aria-label={t(`top10.${direction}`, { count })}
      style={[styles.figure, isOnPicture && styles.onPicture]}
    >
      <Icon name={movement > 0 ? "caret-up" : "caret-down"} size={13} tone={tone} />
      <Text variant="label" tone={tone} maxFontSizeMultiplier={1.4}>
        {count}
      </Text>
    </View>
  );
}
