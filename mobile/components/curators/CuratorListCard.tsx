import type { CuratorList } from "@pulse/domain/schemas/curators";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/components/common/Card";
import { Tappable } from "@/components/common/Tappable";
import { Text } from "@/components/common/Text";
import { VenuePicture } from "@/components/venue/VenuePicture";
import { pressedLook, space } from "@/theme/tokens";
import { CuratorName } from "./CuratorName";

const PICTURES = 3;

export function CuratorListCard({ list }: { list: CuratorList }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Tappable
      role="button"
      onPress={() => navigation.navigate("CuratorList", { id: list.id })}
      style={({ pressed }) => pressed && pressedLook}
    >
      <Card>
        <CuratorName name={list.curator_name} />
        <Text variant="title">{list.title}</Text>
        <View style={{ flexDirection: "row", alignItems: "center", gap: space.sm }}>
          {list.venues.slice(0, PICTURES).map((venue) => (
            <VenuePicture key={venue.id} venue={venue} size={44} />
          ))}
          <Text variant="caption" tone="muted" style={{ flex: 1, textAlign: "right" }}>
            {t("saved.venues", { count: list.venue_count })}
          </Text>
        </View>
      </Card>
    </Tappable>
  );
}
