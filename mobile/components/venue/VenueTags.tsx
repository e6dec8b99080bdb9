import type { VenueTag } from "@pulse/domain/rules/tags";
import { useTranslation } from "react-i18next";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { Tag } from "@/components/common/Tag";
import { styles } from "./VenueDetails.styles";

interface VenueTagsProps {
  tags: readonly VenueTag[];
  style?: StyleProp<ViewStyle>;
}

export function VenueTags({ tags, style }: VenueTagsProps) {
  const { t } = useTranslation();
  if (tags.length === 0) return null;
  return (
    <View style={[styles.tags, style]}>
      {tags.map((tag) => (
        <Tag key={tag} label={t(`venue.tag.${tag}`)} />
      ))}
    </View>
  );
}
