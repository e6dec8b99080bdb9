import type { Venue } from "@pulse/domain/schemas/venues";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCategoryLook } from "@/components/categories/useCategoryLook";
import { Text } from "@/components/common/Text";
import { likedText } from "@/components/venue/likedText";

/** "#2 Dessert 24 of 26 liked it", in All Time. */
export function Standing({ venue }: { venue: Venue }) {
  const { t } = useTranslation();
  const category = useCategoryLook(venue.category);
  const rank = venue.ranks.all_time;
  const liked = likedText(t, venue);
  return (
    <View style={{ flexDirection: "row", flexWrap: "wrap", columnGap: 6 }}>
      {rank !== null && <Text variant="label" tone="primary">{`#${rank} ${category.name}`}</Text>}
      {liked ? (
        <Text variant="caption" tone="muted">
          {liked}
        </Text>
      ) : null}
    </View>
  );
}
