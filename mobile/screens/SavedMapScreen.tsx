import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { Chip } from "@/components/common/Chip";
import { EmptyState } from "@/components/common/EmptyState";
import { IconButton } from "@/components/common/IconButton";
import { BackHeader } from "@/components/layout/BackHeader";
import { Screen } from "@/components/layout/Screen";
import { ALL_SAVED } from "@/components/saved/allSaved";
import { RouteMap } from "@/components/saved/RouteMap";
import { styles } from "@/components/saved/RouteMap.styles";
import { useDevice, useMine } from "@/data/hooks";
import { useAskPosition, useFollowedPosition } from "@/data/position";
import type { StackScreenProps } from "@/navigation/routes";

function LocateButton() {
  const { t } = useTranslation();
  const { notify } = useDevice();
  const askPosition = useAskPosition();
  const locate = async () => {
    const { status } = await askPosition();
    if (status !== "found") notify({ key: `checkIn.${status}.title`, tone: "error" });
  };
  return <IconButton icon="locate-outline" label={t("venue.pins.locate")} onPress={locate} />;
}

export function SavedMapScreen({ route, navigation }: StackScreenProps<"SavedMap">) {
  const { t } = useTranslation();
  const lists = useMine((mine) => mine.lists);
  const saved = useMine((mine) => mine.saved);
  const user = useFollowedPosition(useIsFocused());
  const listId = route.params?.listId;
  const [openedId] = useState(listId);

  const all = { id: ALL_SAVED, title: t("saved.all"), venues: saved };
  const shown = lists.find(({ id }) => id === listId) ?? all;
  const venues = shown.venues.filter(({ status }) => status === "active");
  // The list that the map was opened for comes first, where its chip can be seen.
  const choices = [
    ...lists.filter(({ id }) => id === openedId),
    all,
    ...lists.filter(({ id }) => id !== openedId),
  ];

  const discover = () => navigation.navigate("Tabs", { screen: "Discover" }, { pop: true });

  const header = (
    <>
      <BackHeader title={t("saved.map.title")} actions={!user && <LocateButton />} />
      {lists.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.chipRow}
          contentContainerStyle={styles.chips}
        >
          {choices.map(({ id, title }) => (
            <Chip
              key={id}
              label={title}
              selected={id === shown.id}
              onPress={() => navigation.setParams({ listId: id })}
            />
          ))}
        </ScrollView>
      )}
    </>
  );
  return (
    <Screen testID="saved-map" scroll={false} header={header}>
      {venues.length > 0 ? (
        <RouteMap key={shown.id} venues={venues} user={user} />
      ) : (
        <EmptyState
          icon="map-outline"
          title={t("saved.map.empty")}
          message={t("saved.map.emptyBody")}
          action={{ label: t("saved.discover"), onPress: discover }}
        />
      )}
    </Screen>
  );
}
