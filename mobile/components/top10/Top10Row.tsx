import type { View as RankingView } from "@pulse/domain/rules/pulse";
import { shortWhereabouts } from "@pulse/domain/rules/whereabouts";
import type { Venue } from "@pulse/domain/schemas/venues";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useStyles as useRowStyles } from "@/components/common/Row.styles";
import { Tappable } from "@/components/common/Tappable";
import { Text } from "@/components/common/Text";
import { useIsNarrowScreen } from "@/components/common/useIsNarrowScreen";
import { useDistance } from "@/components/venue/useDistance";
import { useOpenVenue } from "@/components/venue/useOpenVenue";
import { detailLine } from "@/components/venue/VenueRow";
import { useLanguage } from "@/i18n";
import { useStyles } from "./Top10Row.styles";
import { VoteMark } from "./VoteMark";

/** A distance tells branches apart as well as a street does, and a line has room for only one. */
export function useWhere(venue: Venue): string {
  const language = useLanguage();
  const distance = useDistance(venue);
  return distance ? detailLine(venue.district, distance) : shortWhereabouts(venue, language);
}

interface Top10RowProps {
  venue: Venue;
  view: RankingView;
  leading?: ReactNode;
  figure: ReactNode;
  /** Stands under the figure, or under the venue's whereabouts where there is no room. */
  people: string;
  testID: string;
}

export function Top10Row({ venue, view, leading, figure, people, testID }: Top10RowProps) {
  const [styles, row] = [useStyles(), useRowStyles()];
  const openVenue = useOpenVenue();
  const isNarrow = useIsNarrowScreen();
  const where = useWhere(venue);
  const caption = (text: string) => (
    <Text variant="caption" tone="muted">
      {text}
    </Text>
  );
  return (
    <View testID={testID} style={row.row}>
      <Tappable
        role="button"
        onPress={() => openVenue(venue, view)}
        style={({ pressed }) => [row.body, pressed && row.pressed]}
      >
        {leading}
        <View style={row.texts}>
          <View style={styles.line}>
            <Text variant="strong" numberOfLines={3} style={styles.name}>
              {venue.name}
            </Text>
            <VoteMark venueId={venue.id} />
          </View>
          {caption(where)}
          {isNarrow && caption(people)}
        </View>
        <View style={styles.figures}>
          {figure}
          {!isNarrow && caption(people)}
        </View>
      </Tappable>
    </View>
  );
}
