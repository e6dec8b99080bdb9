import { creditLine } from "@pulse/domain/rules/credits";
import { headlineRank } from "@pulse/domain/rules/ranking";
import { whereaboutsInDistrict } from "@pulse/domain/rules/whereabouts";
import type { Venue } from "@pulse/domain/schemas/venues";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCategoryLook } from "@/components/categories/useCategoryLook";
import { Icon } from "@/components/common/Icon";
import { Text } from "@/components/common/Text";
import { useIsShortScreen } from "@/components/common/useIsShortScreen";
import { useDistanceAway } from "@/components/venue/useDistance";
import { VenuePicture } from "@/components/venue/VenuePicture";
import { VenueTags } from "@/components/venue/VenueTags";
import { usePosition } from "@/data/position";
import { useLanguage } from "@/i18n";
import { useStyles } from "./CardFace.styles";
import { useIsCompact } from "./useIsCompact";

const MOST_TAGS = 3;

/** What a card says besides the venue's name. */
export function useCardWords(venue: Venue) {
  const { t } = useTranslation();
  const language = useLanguage();
  const category = useCategoryLook(venue.category);
  const distance = useDistanceAway(venue);
  const headline = headlineRank(venue.ranks);
  return {
    whereabouts: whereaboutsInDistrict(venue, language),
    summary: [category.name, venue.district, distance].filter(Boolean).join(" · "),
    rank:
      headline &&
      t("common.rankInView", { rank: headline.rank, view: t(`common.view.${headline.view}`) }),
  };
}

interface CardFaceProps {
  venue: Venue;
  words: ReturnType<typeof useCardWords>;
  isTop: boolean;
  /** Drawn over the picture. */
  children?: ReactNode;
}

export function CardFace({ venue, words, isTop, children }: CardFaceProps) {
  const styles = useStyles();
  const credit = creditLine([venue], useLanguage());
  const { whereabouts, summary, rank } = words;
  const isShort = useIsShortScreen();
  const isCompact = useIsCompact();
  const lines = isCompact ? "caption" : "body";
  const user = usePosition();
  return (
    <View style={styles.face}>
      <View style={styles.top}>
        <VenuePicture
          venue={venue}
          variant={isCompact ? "duel" : "card"}
          user={user}
          style={styles.picture}
        />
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
      <View style={[styles.caption, isCompact && styles.tightCaption]}>
        <Text
          variant={isCompact ? "title" : "heading"}
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          testID={isTop ? "top-card-name" : undefined}
        >
          {venue.name}
        </Text>
        {whereabouts ? (
          <Text variant={lines} numberOfLines={isCompact ? 1 : 2} maxFontSizeMultiplier={1.5}>
            {whereabouts}
          </Text>
        ) : null}
        <Text variant={lines} tone="muted" numberOfLines={2} maxFontSizeMultiplier={1.5}>
          {summary}
        </Text>
        {!isShort && <VenueTags tags={venue.tags.slice(0, MOST_TAGS)} style={styles.tags} />}
        {credit && (
          <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.4} style={styles.credit}>
            {credit}
          </Text>
        )}
      </View>
    </View>
  );
}
