import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/common/Icon";
import { Text } from "@/components/common/Text";
import { useTheme } from "@/theme/useTheme";
import { useStyles } from "./SwipeHint.styles";
import { useIsCompact } from "./useIsCompact";

/** Sits on the first card, and is gone for good after the first swipe. */
export function SwipeHint() {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  return (
    <View style={[styles.hint, isCompact ? styles.atTop : styles.aboveBadge]}>
      <Icon name="move" size={18} color={colors.onInverse} />
      <Text
        variant="label"
        color={colors.onInverse}
        maxFontSizeMultiplier={1.4}
        style={styles.words}
      >
        {t("discover.hint")}
      </Text>
    </View>
  );
}
