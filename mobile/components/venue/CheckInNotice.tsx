import type { TFunction } from "i18next";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Linking, Platform, View } from "react-native";
import { reasonOf } from "@/api/result";
import { Button } from "@/components/common/Button";
import { IconButton } from "@/components/common/IconButton";
import { Text } from "@/components/common/Text";
import type { CheckInProblem } from "@/data/user/checkIn";
import { failureText } from "@/i18n/failureText";
import { useStyles } from "./VenueActions.styles";

/** The device's own problems have their words here, and the server's refusals only a title. */
function wordsOf(problem: CheckInProblem, t: TFunction): [title: string, body: string] {
  if (problem.kind === "unreachable")
    return [t("checkIn.offline.title"), t("checkIn.offline.body")];
  if ("cause" in problem)
    return [t(`checkIn.${problem.cause}.title`), t(`checkIn.${problem.cause}.body`)];
  return [t([`checkIn.titles.${reasonOf(problem)}`, "checkIn.titles.other"]), failureText(problem)];
}

export function CheckInNotice({
  problem,
  onClose,
}: {
  problem: CheckInProblem;
  onClose: () => void;
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [showsSteps, setShowsSteps] = useState(false);
  const [title, body] = wordsOf(problem, t);
  const cause = "cause" in problem && problem.cause;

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
      {(cause === "denied" || cause === "approximate") && !showsSteps && (
        <Button
          label={t("checkIn.settings")}
          variant="outline"
          size="sm"
          icon="settings-outline"
          onPress={openSettings}
          style={styles.settings}
        />
      )}
      <IconButton
        icon="close"
        label={t("common.close")}
        variant="ghost"
        onPress={onClose}
        style={styles.close}
      />
    </View>
  );
}
