import { shortWhereabouts } from "@pulse/domain/rules/whereabouts";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/common/Icon";
import { Tappable } from "@/components/common/Tappable";
import { Text } from "@/components/common/Text";
import { useDistance } from "@/components/venue/useDistance";
import { useOpenVenue } from "@/components/venue/useOpenVenue";
import { VenuePicture } from "@/components/venue/VenuePicture";
import { detailLine } from "@/components/venue/VenueRow";
import { useMyVote } from "@/data/hooks";
import { useLanguage } from "@/i18n";
import { upperCase } from "@/i18n/format";
import { pressedLook } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { MovementMark } from "./MovementMark";
import { GOLD, styles } from "./NumberOne.styles";
import { approvalsOf, type EntryProps } from "./RankedRow";
import { VoteMark } from "./VoteMark";

/** Beyond these, a name in the heading's size would fill the banner or break inside a word. */
const LONGEST_HEADING = { name: 20, word: 10 };

const fitsHeading = (name: string): boolean =>
  name.length <= LONGEST_HEADING.name &&
  name.split(" ").every((word) => word.length <= LONGEST_HEADING.word);

export function NumberOne({ entry, view }: EntryProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { venue, movement } = entry;
  const ink = useTheme().colors.onFill;
  const openVenue = useOpenVenue();
  const myVote = useMyVote(venue.id);
  const distance = useDistance(venue);
  const onBanner = { color: ink, maxFontSizeMultiplier: 1.4 };
  return (
    <Tappable
      testID="top10-row"
      role="button"
      onPress={() => openVenue(venue, view)}
      style={({ pressed }) => [styles.banner, pressed && pressedLook]}
    >
      <VenuePicture venue={venue} variant="banner" style={StyleSheet.absoluteFill} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <Icon name="trophy" size={14} color={GOLD} />
          <Text variant="label" {...onBanner} style={styles.crown}>
            {upperCase(t("top10.numberOne"), language)}
          </Text>
        </View>
        <Text
          variant={fitsHeading(venue.name) ? "heading" : "title"}
          numberOfLines={4}
          {...onBanner}
        >
          {venue.name}
        </Text>
        <Text variant="caption" {...onBanner}>
          {detailLine(shortWhereabouts(venue, language), distance)}
        </Text>
        <View style={[styles.line, styles.tally]}>
          <Icon name="heart" size={14} color={ink} />
          <Text variant="label" {...onBanner} style={styles.shrinking}>
            {t("top10.approvals", { count: approvalsOf(entry) })}
          </Text>
        </View>
      </View>
      {view === "trend" && movement !== 0 && (
        <View style={styles.movement}>
          <MovementMark movement={movement} isOnPicture />
        </View>
      )}
      {myVote && (
        <View style={styles.myVote}>
          <VoteMark kind={myVote} />
        </View>
      )}
    </Tappable>
  );
}
