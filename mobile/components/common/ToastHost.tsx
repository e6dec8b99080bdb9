import { useEffect, useId } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create, useStore } from "zustand";
import type { Notice } from "@/data/device";
import { useDevice } from "@/data/hooks";
import { pressedLook } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { Icon } from "./Icon";
import { Tappable } from "./Tappable";
import { Text } from "./Text";
import { useStyles } from "./ToastHost.styles";

const LOOKS = {
  info: { icon: "information-circle", duration: 4000 },
  success: { icon: "checkmark-circle", duration: 4000 },
  error: { icon: "alert-circle", duration: 7000 },
} as const;

/** A modal covers the root's host, so each brings its own. The one mounted last shows the toasts. */
const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

function Toast({ notice }: { notice: Notice }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { dismiss } = useDevice();
  const { undo, tone = "info" } = notice;
  const { icon } = LOOKS[tone];
  const { duration } = LOOKS[undo ? "error" : tone];
  const text = t(notice.key, { ...notice.values });
  const [headline, detail] = text.split("\n");

  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(() => dismiss(notice), duration);
    return () => clearTimeout(timer);
  }, [dismiss, notice, text, duration]);

  return (
    <View testID="toast" style={[styles.toast, undo ? styles.belowHeader : styles.untouchable]}>
      <Icon name={icon} size={22} color={colors.onInverse} />
      <View style={styles.texts}>
        <Text variant="strong" color={colors.onInverse}>
          {headline}
        </Text>
        {detail ? (
          <Text variant="caption" color={colors.onInverse}>
            {detail}
          </Text>
        ) : null}
      </View>
      {undo && (
        <Tappable
          role="button"
          onPress={() => (dismiss(notice), undo())}
          style={({ pressed }) => [styles.undo, pressed && pressedLook]}
        >
          <Text variant="strong" color={colors.onInverse}>
            {t("common.undo")}
          </Text>
        </Tappable>
      )}
    </View>
  );
}

/** Shows what `notify` was given. A second line in the string becomes a detail. */
export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const id = useId();
  const notices = useStore(useDevice().notices);
  const isOnTop = useHosts(({ ids }) => ids.at(-1) === id);

  useEffect(() => {
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);

  return (
    <View aria-live="polite" style={[styles.host, { top: insets.top }]}>
      {isOnTop && notices.map((notice) => <Toast key={notice.key} notice={notice} />)}
    </View>
  );
}
