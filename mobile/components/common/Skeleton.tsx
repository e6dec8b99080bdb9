import { useTranslation } from "react-i18next";
import { View, type StyleProp, type ViewProps, type ViewStyle } from "react-native";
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

function Breathing({ style, children }: ViewProps) {
  const isStill = useReducedMotion();
  return (
    <Animated.View aria-hidden style={[!isStill && BREATHING, style]}>
      {children}
    </Animated.View>
  );
}

interface SkeletonProps {
  height?: number;
  rounding?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({ height, rounding = radius.sm, style }: SkeletonProps) {
  return <Breathing style={[useStyles().bone, { height, borderRadius: rounding }, style]} />;
}

/** What a card of rows looks like while it loads. */
export function SkeletonRows({ count = 5 }: { count?: number }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Card rows accessible role="progressbar" aria-label={t("common.loading")}>
      <Breathing>
        {Array.from({ length: count }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={[styles.bone, styles.picture]} />
            <View style={styles.lines}>
              <View style={[styles.bone, styles.title]} />
              <View style={[styles.bone, styles.detail]} />
            </View>
          </View>
        ))}
      </Breathing>
    </Card>
  );
}
