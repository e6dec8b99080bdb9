import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/common/Button";
import { space } from "@/theme/tokens";

const look = { variant: "outline", size: "sm", style: { flexGrow: 1, flexShrink: 1 } } as const;

/** What a reader of a list does next: find somewhere to go, or have their say. */
export function Invitations(list: { city: string; category: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={{ flexDirection: "row", flexWrap: "wrap", gap: space.sm }}>
      <Button
        {...look}
        label={t("top10.nearby")}
        icon="location-outline"
        onPress={() => navigation.navigate("Browse", { near: true })}
      />
      <Button
        {...look}
        label={t("top10.voteOnList")}
        icon="heart-outline"
        onPress={() => navigation.navigate("PlacesYouKnow", list)}
      />
    </View>
  );
}
