import { SWIPES_PER_DAY } from "@pulse/domain/rules/limits";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { AreaSheet } from "@/components/city/AreaSheet";
import { Button } from "@/components/common/Button";
import { IconButton } from "@/components/common/IconButton";
import { Text } from "@/components/common/Text";
import { votesLeft } from "@/data/deck/allowance";
import type { Swipe } from "@/data/deck/deck";
import type { Filter } from "@/data/deck/hands";
import { useDevice, useMine, useUser } from "@/data/hooks";
import { useStyles } from "./DeckNotes.styles";

const RUN_OF_PASSES = 5;

const endsInPasses = (run: Swipe[]): boolean =>
  run.length >= RUN_OF_PASSES && run.slice(-RUN_OF_PASSES).every(({ kind }) => kind === "pass");

/** Two quicker ways to places that the user knows. Shown once, and for as long as the run lasts. */
function Shortcuts({ filter }: { filter: Filter }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { preferences } = useDevice();
  const [shows, setShows] = useState<"offer" | "area" | null>(() =>
    preferences.getState().shortcutsOffered ? null : "offer"
  );
  useEffect(() => {
    if (shows === "offer") preferences.setState({ shortcutsOffered: true });
  }, [preferences, shows]);

  const close = () => setShows(null);
  const openKnown = () => {
    close();
    navigation.navigate("PlacesYouKnow", { category: filter.category ?? undefined });
  };
  if (shows !== "offer") return shows && <AreaSheet onClose={close} />;
  return (
    <View testID="shortcuts" aria-live="polite" style={[styles.note, styles.offer]}>
      <View style={styles.heading}>
        <Text variant="label" maxFontSizeMultiplier={1.4} style={styles.question}>
          {t("discover.shortcuts")}
        </Text>
        <IconButton icon="close" variant="ghost" label={t("common.close")} onPress={close} />
      </View>
      <View style={styles.choices}>
        {!filter.area && (
          <Button
            size="sm"
            label={t("discover.chooseArea")}
            onPress={() => setShows("area")}
            style={styles.choice}
          />
        )}
        <Button
          size="sm"
          variant="outline"
          label={t("known.title")}
          onPress={openKnown}
          style={styles.choice}
        />
      </View>
    </View>
  );
}

/** What lies over the top card's picture. Neither note keeps the user from answering. */
export function DeckNotes({ filter }: { filter: Filter }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { now } = useDevice();
  const isSpent = useMine((mine) => votesLeft(mine, now()) <= 0);
  const isPassing = useStore(useUser().deck.run, endsInPasses);
  if (!isSpent) return isPassing && <Shortcuts filter={filter} />;

  const [headline, detail] = t("sync.votesLeft", { count: 0, limit: SWIPES_PER_DAY }).split("\n");
  return (
    <View testID="votes-spent" style={[styles.note, styles.warning]}>
      <Text variant="strong" tone="warning" maxFontSizeMultiplier={1.4}>
        {headline}
      </Text>
      <Text variant="caption" maxFontSizeMultiplier={1.4}>
        {detail}
      </Text>
    </View>
  );
}
