import { BADGES, type BadgeId } from "@pulse/domain/rules/badges";
import type { Profile } from "@pulse/domain/schemas/profile";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/components/common/Card";
import { Icon, type IconName } from "@/components/common/Icon";
import { Text } from "@/components/common/Text";
import { useStyles } from "./BadgeGrid.styles";

const ICONS: Record<BadgeId, Extract<IconName, "location" | "flash" | "restaurant" | "bulb">> = {
  first_checkin: "location",
  ten_duels: "flash",
  five_categories: "restaurant",
  first_suggestion: "bulb",
};

/** Every badge there is. One that is not earned yet says how to earn it. */
export function BadgeGrid({ earned }: { earned: Profile["badges"] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {BADGES.map(({ id, goal }) => {
        const isEarned = earned.some((badge) => badge.id === id);
        return (
          <Card key={id} accessible testID={`badge-${id}`} style={styles.badge}>
            <View style={[styles.medal, isEarned && styles.earned]}>
              <Icon
                name={isEarned ? ICONS[id] : `${ICONS[id]}-outline`}
                size={22}
                tone={isEarned ? "primary" : "muted"}
              />
            </View>
            <Text variant="label" centered>
              {t(`profile.badge.${id}.title`)}
            </Text>
            <Text variant="caption" tone={isEarned ? "success" : "muted"} centered>
              {isEarned ? t("profile.earned") : t(`profile.badge.${id}.rule`, { goal })}
            </Text>
          </Card>
        );
      })}
    </View>
  );
}
