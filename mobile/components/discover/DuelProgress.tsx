import { SWIPES_PER_DUEL } from "@pulse/domain/rules/duels";
import { DUELS_PER_DAY } from "@pulse/domain/rules/limits";
import { useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { Text } from "@/components/common/Text";
import { useDevice, useMine, useUser } from "@/data/hooks";
import { usedOn } from "@/data/user/mine";
import { useStyles } from "./StatusLine.styles";

/** The votes until the next duel: a goal that is always within reach. */
export function DuelProgress() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { now } = useDevice();
  // The next card comes first; this can follow a frame later.
  const { swipes, due } = useDeferredValue(useStore(useUser().deck.duels.round));
  const hasDuelsLeft = useMine((mine) => usedOn(mine, now()).duels < DUELS_PER_DAY);
  if (due || !hasDuelsLeft) return null;
  return (
    <View style={styles.progress}>
      <Text variant="caption" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {t("discover.toDuel", { count: SWIPES_PER_DUEL - swipes })}
      </Text>
      <View style={styles.steps}>
        {Array.from({ length: SWIPES_PER_DUEL }, (_, step) => (
          <View key={step} style={[styles.step, step < swipes && styles.stepTaken]} />
        ))}
      </View>
    </View>
  );
}
