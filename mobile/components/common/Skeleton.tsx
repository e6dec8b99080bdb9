import { useTranslation } from "react-i18next";
import { View, type DimensionValue, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { radius } from "@/theme/tokens";
import { Card } from "./Card";
import { useStyles } from "./Skeleton.styles";

const BREATHING = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: 800,
  animationDirection: "alternate",
  animationIterationCount: "infinite",
} as const;

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  rounding?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({ width, height = 14, rounding = radius.sm, style }: SkeletonProps) {
  const styles = useStyles();
  const isStill = useReducedMotion();
  return (
    <Animated.View
      aria-hidden
      style={[styles.bone, { width, height, borderRadius: rounding }, !isStill && BREATHING, style]}
    />
  );
}

/** What a card of rows looks like while it loads. */
export function SkeletonRows({ count = 5 }: { count?: number }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Card rows accessible role="progressbar" aria-label={t("common.loading")}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={44} height={44} rounding={radius.control} />
          <View style={styles.lines}>
            <Skeleton width="60%" />
            <Skeleton width="40%" height={10} />
          </View>
        </View>
      ))}
    </Card>
  );
}
