import { useTranslation } from "react-i18next";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import { Text } from "@/components/common/Text";
import type { SwipeKind } from "@/data/deck/deck";
import { useLanguage } from "@/i18n";
import { upperCase } from "@/i18n/format";
import { useStyles } from "./Stamp.styles";
import { leaningOf, progressOf } from "./swipeRules";

interface StampProps {
  kind: SwipeKind;
  x: SharedValue<number>;
  y: SharedValue<number>;
}

/** Fades in as the card nears its answer, and is solid once letting go would give it. */
export function Stamp({ kind, x, y }: StampProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const language = useLanguage();
  const fade = useAnimatedStyle(() => ({
    opacity: leaningOf(x.get(), y.get()) === kind ? progressOf(x.get(), y.get()) : 0,
  }));
  return (
    <Animated.View aria-hidden testID={`stamp-${kind}`} style={[styles.stamp, styles[kind], fade]}>
      <Text variant="heading" tone="onFill" allowFontScaling={false} style={styles.word}>
        {upperCase(t(`common.voteCaption.${kind}`), language)}
      </Text>
    </Animated.View>
  );
}
