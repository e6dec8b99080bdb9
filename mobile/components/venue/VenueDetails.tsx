import type { View as RankingView } from "@pulse/domain/rules/pulse";
import type { Venue, VenueDetail } from "@pulse/domain/schemas/venues";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { reasonOf } from "@/api/result";
import { CategoryNote } from "@/components/categories/CategoryNote";
import { useCategoryLook } from "@/components/categories/useCategoryLook";
import { IconButton } from "@/components/common/IconButton";
import { StaleNote } from "@/components/common/StaleNote";
import { Text } from "@/components/common/Text";
import { Screen } from "@/components/layout/Screen";
import { ReportButton } from "@/components/report/ReportButton";
import { useShareLink } from "@/components/share/useShareLink";
import { useChosenCity, useCities } from "@/data/hooks";
import type { Read } from "@/data/reads/useRead";
import { HowItWorksLink } from "./HowItWorksLink";
import { MapCredit } from "./MapCredit";
import { SmallMap } from "./SmallMap";
import { useCheckIn } from "./useCheckIn";
import { useDistanceAway } from "./useDistance";
import { VenueActions } from "./VenueActions";
import { styles } from "./VenueDetails.styles";
import { VenueFacts } from "./VenueFacts";
import { VenueGallery } from "./VenueGallery";
import { detailLine } from "./VenueRow";
import { VenueStanding } from "./VenueStanding";
import { VenueTags } from "./VenueTags";
import { VenueTopBar } from "./VenueTopBar";
import { WhyItRanks } from "./WhyItRanks";

/** With text larger than this, pinned buttons would leave little room for the page. */
const LARGE_TEXT = 1.4;
/** How far the page scrolls before the picture has left the back button. */
const SOLID_BAR_FROM = 100;
const LONG_NAME = 40;

interface VenueDetailsProps {
  venue: Venue;
  detail: Read<VenueDetail>;
  /** The ranking that the venue was opened from. */
  view?: RankingView;
}

export function VenueDetails({ venue, detail, view }: VenueDetailsProps) {
  const { t } = useTranslation();
  const [isScrolled, setIsScrolled] = useState(false);
  const hasLargeText = useWindowDimensions().fontScale > LARGE_TEXT;
  const category = useCategoryLook(venue.category);
  const city = useCities()?.cities.find(({ slug }) => slug === venue.city);
  const isElsewhere = useChosenCity() !== venue.city;
  const checkIn = useCheckIn(venue.id, detail.data?.my_check_in);
  const away = useDistanceAway(venue);
  // That refusal gives the exact distance.
  const isTooFar = checkIn.problem?.kind === "refused" && reasonOf(checkIn.problem) === "too_far";
  const district = [venue.district, (isElsewhere || !venue.district) && city?.name].filter(Boolean);
  const { share, dialog } = useShareLink();
  const url = detail.data?.url;
  const actions = <VenueActions venue={venue} checkIn={checkIn} />;

  return (
    <View style={styles.fill}>
      <VenueTopBar
        name={venue.name}
        color={category.color}
        isSolid={isScrolled}
        action={
          url && (
            <IconButton
              icon="share-outline"
              label={t("share.action")}
              onPress={() => share(venue.name, url)}
            />
          )
        }
      />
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
            <Text tone="muted">
              {detailLine(category.name, district.join(", "), !isTooFar && away)}
            </Text>
          </View>
          <StaleNote read={detail} />
          <VenueStanding venue={venue} detail={detail.data} />
          <VenueFacts venue={venue} checkIn={detail.data?.my_check_in} />
          <VenueTags tags={venue.tags} />
          {hasLargeText && actions}
          <WhyItRanks
            venue={venue}
            pulses={detail.data?.pulse}
            isOffline={detail.isError}
            openedFrom={view}
          />
          <SmallMap venue={venue} />
          <CategoryNote category={category} />
          <View style={styles.links}>
            <HowItWorksLink />
            <ReportButton subject={{ venue_id: venue.id }} />
          </View>
          <MapCredit venues={[venue]} />
        </View>
      </Screen>
      {dialog}
    </View>
  );
}
