import type { View as RankingView } from "@pulse/domain/rules/pulse";
import type { Venue, VenueDetail } from "@pulse/domain/schemas/venues";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { CategoryNote } from "@/components/categories/CategoryNote";
import { useCategoryLook } from "@/components/categories/useCategoryLook";
import { StaleNote } from "@/components/common/StaleNote";
import { Text } from "@/components/common/Text";
import { Screen } from "@/components/layout/Screen";
import { PinMap } from "@/components/map/PinMap";
import { useCities, useMyVote } from "@/data/hooks";
import type { Read } from "@/data/reads/useRead";
import { HowItWorksLink } from "./HowItWorksLink";
import { OsmCredit } from "./OsmCredit";
import { RankTiles } from "./RankTiles";
import { VenueActions } from "./VenueActions";
import { styles } from "./VenueDetails.styles";
import { VenueGallery } from "./VenueGallery";
import { detailLine } from "./VenueRow";
import { VenueTopBar } from "./VenueTopBar";
import { VoteButtons } from "./VoteButtons";
import { WhyItRanks } from "./WhyItRanks";

/** With text larger than this, pinned buttons would leave little room for the page. */
const LARGE_TEXT = 1.4;
/** How far the page scrolls before the picture has left the back button. */
const SOLID_BAR_FROM = 120;
const LONG_NAME = 40;

interface VenueDetailsProps {
  venue: Venue;
  detail: Read<VenueDetail>;
  view?: RankingView;
}

export function VenueDetails({ venue, detail, view: openedFrom }: VenueDetailsProps) {
  const { t } = useTranslation();
  const [isScrolled, setIsScrolled] = useState(false);
  const hasLargeText = useWindowDimensions().fontScale > LARGE_TEXT;
  const category = useCategoryLook(venue.category);
  const city = useCities()?.cities.find(({ slug }) => slug === venue.city);
  const hasVoted = useMyVote(venue.id) !== null;
  const [chosenView, setView] = useState(openedFrom);
  const view = chosenView ?? (venue.ranks.trend === null ? "all_time" : "trend");
  const place = [venue.district, city?.name].filter(Boolean).join(", ");
  const actions = <VenueActions venue={venue} />;

  return (
    <View style={styles.fill}>
      <VenueTopBar name={venue.name} color={category.color} isSolid={isScrolled} />
      <Screen
        testID="venue-screen"
        padded={false}
        onScroll={(offset) => setIsScrolled(offset > SOLID_BAR_FROM)}
        footer={!hasLargeText && actions}
      >
        <VenueGallery venue={venue} />
        <View style={styles.body}>
          <View>
            <Text variant={venue.name.length > LONG_NAME ? "title" : "heading"} role="heading">
              {venue.name}
            </Text>
            <Text tone="muted">{detailLine(category.name, place)}</Text>
          </View>
          <StaleNote read={detail} />
          <VoteButtons venue={venue} />
          {hasLargeText && actions}
          <RankTiles ranks={venue.ranks} view={view} onChange={setView} />
          <WhyItRanks
            view={view}
            pulse={detail.data?.pulse[view]}
            isRanked={venue.ranks[view] !== null}
            isOffline={detail.isError}
            hasVoted={hasVoted}
          />
          <PinMap
            label={t("venue.map", { name: venue.name })}
            pins={[{ id: venue.id, label: venue.name, lat: venue.lat, lng: venue.lng }]}
            interactive={false}
            style={styles.map}
          />
          <CategoryNote category={category} />
          <HowItWorksLink />
          <OsmCredit venues={[venue]} />
        </View>
      </Screen>
    </View>
  );
}
