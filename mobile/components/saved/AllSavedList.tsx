import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import { Card } from "@/components/common/Card";
import { EmptyState } from "@/components/common/EmptyState";
import { IconButton } from "@/components/common/IconButton";
import { BackHeader } from "@/components/layout/BackHeader";
import { Screen } from "@/components/layout/Screen";
import { MapCredit } from "@/components/venue/MapCredit";
import { VenueRow } from "@/components/venue/VenueRow";
import { useMine } from "@/data/hooks";
import { space } from "@/theme/tokens";
import { MapButton } from "./MapButton";
import { styles } from "./SortableVenues.styles";
import { useUnsave } from "./useUnsave";

export function AllSavedList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saved = useMine((mine) => mine.saved);
  const { unsave, question } = useUnsave();
  const discover = () => navigation.navigate("Tabs", { screen: "Discover" }, { pop: true });
  return (
    <Screen
      testID="list-screen"
      scroll={false}
      padded={false}
      header={<BackHeader title={t("saved.all")} actions={<MapButton />} />}
    >
      <FlatList
        data={saved}
        contentContainerStyle={[styles.content, { gap: space.sm }]}
        renderItem={({ item: venue }) => (
          <Card rows>
            <VenueRow
              venue={venue}
              actions={
                <IconButton
                  icon="close"
                  variant="ghost"
                  label={t("saved.remove", { name: venue.name })}
                  onPress={() => unsave(venue)}
                />
              }
            />
          </Card>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="bookmark-outline"
            title={t("saved.nothingSaved")}
            message={t("saved.nothingSavedBody")}
            action={{ label: t("saved.discover"), onPress: discover }}
          />
        }
        ListFooterComponent={<MapCredit venues={saved} />}
      />
      {question}
    </Screen>
  );
}
