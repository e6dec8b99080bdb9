import { SWIPES_PER_DAY } from "@pulse/domain/rules/limits";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "@/components/common/Text";
import { votesLeft } from "@/data/deck/allowance";
import { useDevice, useMine } from "@/data/hooks";
import { useStyles } from "./SpentNote.styles";

/** Lies over the top card's picture once the day's votes are spent. The card can still be answered. */
export function SpentNote() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { now } = useDevice();
  const isSpent = useMine((mine) => votesLeft(mine, now()) <= 0);
  if (!isSpent) return null;

  const [headline, detail] = t("sync.votesLeft", { count: 0, limit: SWIPES_PER_DAY }).split("\n");
  return (
    <View testID="votes-spent" style={styles.note}>
      <Text variant="strong" tone="warning" maxFontSizeMultiplier={1.4}>
        {headline}
      </Text>
      <Text variant="caption" maxFontSizeMultiplier={1.4}>
        {detail}
      </Text>
    </View>
  );
}
