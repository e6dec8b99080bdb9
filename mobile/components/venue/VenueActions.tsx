import type { Venue } from "@pulse/domain/schemas/venues";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/common/Button";
import { SaveToListSheet } from "@/components/saved/SaveToListSheet";
import { useUser } from "@/data/hooks";
import type { CheckInProblem } from "@/data/user/checkIn";
import { openRoute } from "@/platform/mapApp";
import { CheckInNotice } from "./CheckInNotice";
import { useStyles } from "./VenueActions.styles";

export function VenueActions({ venue }: { venue: Venue }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { checkIn, device } = useUser();
  const [isCheckingIn, setIsCheckingIn] = useState(false);
  const [problem, setProblem] = useState<CheckInProblem | null>(null);
  const [isSaving, setIsSaving] = useState(false);

  const tryCheckIn = async () => {
    setProblem(null);
    setIsCheckingIn(true);
    const outcome = await checkIn(venue.id);
    setIsCheckingIn(false);
    setProblem(outcome);
  };
  const showRoute = async () => {
    if (!(await openRoute(venue))) device.notify({ key: "venue.noMapApp", tone: "error" });
  };

  return (
    <>
      {problem && <CheckInNotice problem={problem} />}
      <Button label={t("venue.openRoute")} icon="navigate" onPress={showRoute} />
      <View style={styles.pair}>
        <Button
          label={t("checkIn.action")}
          variant="outline"
          loading={isCheckingIn}
          style={styles.half}
          onPress={tryCheckIn}
        />
        <Button
          label={t("venue.saveToList")}
          variant="outline"
          style={styles.half}
          onPress={() => setIsSaving(true)}
        />
      </View>
      <SaveToListSheet venue={venue} visible={isSaving} onClose={() => setIsSaving(false)} />
    </>
  );
}
