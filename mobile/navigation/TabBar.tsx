import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/common/Icon";
import { Tappable } from "@/components/common/Tappable";
import { Text } from "@/components/common/Text";
import { disabledLook, pressedLook } from "@/theme/tokens";
import { categoryTab } from "./routes";
import { useStyles } from "./TabBar.styles";

const TABS = [
  { name: "Discover", icon: "compass" },
  { name: "Top10", icon: "trophy" },
  { name: "Curators", icon: "ribbon" },
  { name: "Saved", icon: "bookmark" },
  { name: "Profile", icon: "person" },
] as const;

// Six labels share the width, so they do not grow with the system's text size.
const LABEL = { variant: "label", numberOfLines: 1, allowFontScaling: false } as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const route = state.routes[state.index];
  const current = route?.name === "Categories" ? categoryTab(route.params) : route?.name;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, icon }) => {
        const isCurrent = name === current;
        const tone = isCurrent ? "primary" : "muted";
        return (
          <Tappable
            key={name}
            role="tab"
            aria-label={t(`common.tabs.${name}`)}
            aria-selected={isCurrent}
            onPress={() => navigation.navigate(name, undefined, { merge: true })}
            style={({ pressed }) => [styles.tab, pressed && pressedLook]}
          >
            <Icon name={isCurrent ? icon : `${icon}-outline`} size={23} tone={tone} />
            <Text {...LABEL} tone={tone} style={styles.label}>
              {t(`common.tabs.${name}`)}
            </Text>
          </Tappable>
        );
      })}
      <Tappable
        disabled
        role="tab"
        aria-label={`${t("common.tabs.Experience")}, ${t("common.comingSoon")}`}
        style={[styles.tab, styles.announced]}
      >
        <View style={disabledLook}>
          <Icon name="sparkles-outline" size={20} tone="muted" />
        </View>
        <Text {...LABEL} tone="muted" style={styles.smallLabel}>
          {t("common.tabs.Experience")}
        </Text>
        <Text {...LABEL} tone="muted" style={styles.smallLabel}>
          {t("common.comingSoon")}
        </Text>
      </Tappable>
    </View>
  );
}
