import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/common/IconButton";

/** Opens the map of one list, or of all saved venues. */
export function MapButton({ listId }: { listId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="map-outline"
      label={t("saved.map.title")}
      onPress={() => navigation.navigate("SavedMap", listId ? { listId } : undefined)}
    />
  );
}
