import { CHECK_IN } from "@pulse/domain/rules/check-in";
import { MINUTE } from "@pulse/domain/rules/time";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Linking, Platform, View } from "react-native";
import { Button } from "@/components/common/Button";
import { Text } from "@/components/common/Text";
import { useLanguage, type Language } from "@/i18n";
import { formatDistance, formatMoment } from "@/i18n/format";
import type { CheckInProblem } from "@/stores/checkIn";
import { useStyles } from "./VenueActions.styles";

/** Rounded up, so that "150 m away" is never too far and the stated minute is never too soon. */
function figuresOf(problem: CheckInProblem, language: Language) {
  return {
    reach: formatDistance(CHECK_IN.maxDistanceM, language),
    accuracy: formatDistance(CHECK_IN.worstAccuracyM, language),
    distance:
      "distanceM" in problem &&
      formatDistance(Math.max(problem.distanceM, CHECK_IN.maxDistanceM + 1), language),
    time:
      "retryAt" in problem &&
      formatMoment(Math.ceil(Date.parse(problem.retryAt) / MINUTE) * MINUTE, language),
  };
}

export function CheckInNotice({ problem }: { problem: CheckInProblem }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const language = useLanguage();
  const [showsSteps, setShowsSteps] = useState(false);
  const title = t(`checkIn.${problem.kind}.title`);
  const body = t(`checkIn.${problem.kind}.body`, figuresOf(problem, language));

  useEffect(() => AccessibilityInfo.announceForAccessibility(`${title}. ${body}`), [title, body]);

  // A page cannot open the browser's settings, so there the button says where they are.
  const openSettings = () =>
    Platform.OS === "web" ? setShowsSteps(true) : void Linking.openSettings();

  return (
    <View role="alert" style={styles.notice}>
      <Text variant="strong" tone="warning">
        {title}
      </Text>
      <Text variant="caption">{showsSteps ? t("checkIn.browserSettings") : body}</Text>
      {(problem.kind === "denied" || problem.kind === "approximate") && !showsSteps && (
        <Button
          label={t("checkIn.settings")}
          variant="outline"
          size="sm"
          icon="settings-outline"
          onPress={openSettings}
          style={styles.settings}
        />
      )}
    </View>
  );
}
