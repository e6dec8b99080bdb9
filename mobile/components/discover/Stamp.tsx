import type { VoteKind } from "@pulse/domain/rules/votes";
import { useTranslation } from "react-i18next";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import { Text } from "@/components/common/Text";
import { useStyles } from "./Stamp.styles";
import { leaningOf, progressOf } from "./swipeRules";

interface StampProps {
  kind: VoteKind;
  x: SharedValue<number>;
  y: SharedValue<number>;
}

/** Fades in as the card nears its vote, and is solid once letting go would cast it. */
export function Stamp({ kind, x, y }: StampProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const fade = useAnimatedStyle(() => ({
    opacity: leaningOf(x.get(), y.get()) === kind ? progressOf(x.get(), y.get()) : 0,
  }));
  return (
    <Animated.View aria-hidden testID={`stamp-${kind}`} style={[styles.stamp, styles[kind], fade]}>
      <Text variant="heading" tone="onFill" style={styles.word}>
        {t(`discover.stamp.${kind}`)}
      </Text>
    </Animated.View>
  );
}
