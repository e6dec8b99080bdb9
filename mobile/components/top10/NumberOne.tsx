import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCategoryLook } from "@/components/categories/useCategoryLook";
import { Icon } from "@/components/common/Icon";
import { Tappable } from "@/components/common/Tappable";
import { Text } from "@/components/common/Text";
import { useOpenVenue } from "@/components/venue/useOpenVenue";
import { VenuePicture } from "@/components/venue/VenuePicture";
import { detailLine } from "@/components/venue/VenueRow";
import { useLanguage } from "@/i18n";
import { upperCase } from "@/i18n/format";
import { mapColors } from "@/theme/mapColors";
import { pressedLook } from "@/theme/tokens";
import { MovementMark } from "./MovementMark";
import { GOLD, styles } from "./NumberOne.styles";
import { useFigures, type EntryProps } from "./RankedRow";
import { useWhere } from "./Top10Row";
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
  const { sea, ink } = mapColors(useCategoryLook(venue.category).color);
  const openVenue = useOpenVenue();
  const where = useWhere(venue);
  const { score, people } = useFigures(entry);
  const onBanner = { color: ink, maxFontSizeMultiplier: 1.4 };
  return (
    <Tappable
      testID="top10-row"
      role="button"
      onPress={() => openVenue(venue, view)}
      style={({ pressed }) => [styles.banner, { backgroundColor: sea }, pressed && pressedLook]}
    >
      <View style={styles.line}>
        <View style={styles.texts}>
          <View style={styles.line}>
            <Icon name="trophy" size={14} color={GOLD} />
            <Text variant="label" {...onBanner} style={styles.crown}>
              {upperCase(t("top10.numberOne"), language)}
            </Text>
            {view === "trend" && <MovementMark movement={movement} isOnColor />}
          </View>
          <View style={styles.line}>
            <Text
              variant={fitsHeading(venue.name) ? "heading" : "title"}
              numberOfLines={4}
              {...onBanner}
              style={styles.name}
            >
              {venue.name}
            </Text>
            <VoteMark venueId={venue.id} color={ink} />
          </View>
          <Text {...onBanner}>{where}</Text>
        </View>
        <VenuePicture venue={venue} size={88} />
      </View>
      <Text {...onBanner}>
        <Text {...onBanner} style={styles.score}>
          {score}
        </Text>
        {detailLine(" Pulse", people)}
      </Text>
    </Tappable>
  );
}
