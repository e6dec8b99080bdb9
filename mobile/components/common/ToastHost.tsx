import { useEffect, useId } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";
import { dismissNotice, useNotices, type Notice } from "@/stores/notices";
import { useTheme } from "@/theme/useTheme";
import { Icon } from "./Icon";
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
  const { icon, duration } = LOOKS[notice.tone];
  const text = t(notice.key, { ...notice.values });
  const [headline, detail] = text.split("\n");

  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(() => dismissNotice(notice.id), duration);
    return () => clearTimeout(timer);
  }, [notice.id, text, duration]);

  return (
    <View testID="toast" style={styles.toast}>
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
    </View>
  );
}

/** Shows what `notify` was given. A second line in the string becomes a detail. Taps pass through. */
export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const id = useId();
  const notices = useNotices((state) => state.notices);
  const isOnTop = useHosts(({ ids }) => ids.at(-1) === id);

  useEffect(() => {
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);

  return (
    <View aria-live="polite" style={[styles.host, { top: insets.top }]}>
      {isOnTop && notices.map((notice) => <Toast key={notice.id} notice={notice} />)}
    </View>
  );
}
