import { headlineRank } from "@pulse/domain/rules/ranking";
import type { Venue } from "@pulse/domain/schemas/venues";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCategoryLook } from "@/components/categories/useCategoryLook";
import { Icon } from "@/components/common/Icon";
import { Text } from "@/components/common/Text";
import { VenuePicture } from "@/components/venue/VenuePicture";
import { useStyles } from "./CardFace.styles";

/** What a card says besides the venue's name. */
export function useCardWords(venue: Venue): { place: string; rank: string | null } {
  const { t } = useTranslation();
  const category = useCategoryLook(venue.category);
  const headline = headlineRank(venue.ranks);
  return {
    place: [category.name, venue.district].filter(Boolean).join(" · "),
    rank:
      headline &&
      t("common.rankInView", { rank: headline.rank, view: t(`common.view.${headline.view}`) }),
  };
}

interface CardFaceProps {
  venue: Venue;
  isTop: boolean;
  /** Drawn over the picture. */
  children?: ReactNode;
}

export function CardFace({ venue, isTop, children }: CardFaceProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { place, rank } = useCardWords(venue);
  return (
    <View style={styles.face}>
      <View style={styles.top}>
        <VenuePicture venue={venue} scale={0.76} style={styles.picture} />
        {rank && (
          <View style={styles.rank}>
            <Icon name="trophy" size={14} tone="warning" />
            <Text variant="label" maxFontSizeMultiplier={1.4}>
              {rank}
            </Text>
          </View>
        )}
        {children}
      </View>
      <View style={styles.caption}>
        <Text variant="title" numberOfLines={2} testID={isTop ? "top-card-name" : undefined}>
          {venue.name}
        </Text>
        <Text tone="muted" numberOfLines={2}>
          {place}
        </Text>
        {venue.from_osm && (
          <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.4} style={styles.credit}>
            {t("common.osmCredit")}
          </Text>
        )}
      </View>
    </View>
  );
}
