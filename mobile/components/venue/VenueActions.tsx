import type { Venue } from "@pulse/domain/schemas/venues";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/common/Button";
import { SaveToListSheet } from "@/components/saved/SaveToListSheet";
import { useDevice } from "@/data/hooks";
import { openRoute } from "@/platform/mapApp";
import { CheckInNotice } from "./CheckInNotice";
import type { CheckingIn } from "./useCheckIn";
import { useStyles } from "./VenueActions.styles";

export function VenueActions({ venue, checkIn }: { venue: Venue; checkIn: CheckingIn }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const device = useDevice();
  const [isSaving, setIsSaving] = useState(false);

  const showRoute = async () => {
    if (!(await openRoute(venue))) device.notify({ key: "venue.noMapApp", tone: "error" });
  };

  return (
    <>
      {checkIn.problem && <CheckInNotice problem={checkIn.problem} onClose={checkIn.dismiss} />}
      <Button label={t("venue.openRoute")} icon="navigate" onPress={showRoute} />
      <View style={styles.pair}>
        <Button
          label={t("checkIn.action")}
          variant="outline"
          loading={checkIn.isPending}
          style={styles.half}
          onPress={checkIn.start}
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
