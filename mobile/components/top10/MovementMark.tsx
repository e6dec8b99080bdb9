import type { Movement } from "@pulse/domain/rules/ranking";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/common/Icon";
import { Text } from "@/components/common/Text";
import { useStyles } from "./Top10Row.styles";

interface MovementMarkProps {
  movement: Movement;
  /** Gives the mark a ground of its own. */
  isOnColor?: boolean;
}

export function MovementMark({ movement, isOnColor }: MovementMarkProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  if (movement === 0) return null;
  const style = [styles.arrow, isOnColor && styles.onColor];
  if (movement === "new") {
    return (
      <View style={style}>
        <Text variant="label" tone="primary" maxFontSizeMultiplier={1.4}>
          {t("top10.new")}
        </Text>
      </View>
    );
  }
  const [direction, tone] =
    movement > 0 ? (["up", "success"] as const) : (["down", "danger"] as const);
  const count = Math.abs(movement);
  return (
    <View accessible role="img" aria-label={t(`top10.${direction}`, { count })} style={style}>
      <Icon name={movement > 0 ? "caret-up" : "caret-down"} size={13} tone={tone} />
      <Text variant="label" tone={tone} maxFontSizeMultiplier={1.4}>
        {count}
      </Text>
    </View>
  );
}
