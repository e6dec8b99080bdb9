import { useTranslation } from "react-i18next";
import { fetchVenue } from "@/api/venues";
import { EmptyState, OfflineState } from "@/components/common/EmptyState";
import { Skeleton, SkeletonRows } from "@/components/common/Skeleton";
import { BackHeader } from "@/components/layout/BackHeader";
import { Screen } from "@/components/layout/Screen";
import { useOpenedVenue } from "@/components/venue/useOpenVenue";
import { VenueDetails } from "@/components/venue/VenueDetails";
import { useCachedResource } from "@/hooks/useCachedResource";
import type { StackScreenProps } from "@/navigation/routes";
import { radius } from "@/theme/tokens";

export function VenueScreen({ route, navigation }: StackScreenProps<"Venue">) {
  const { t } = useTranslation();
  const { id } = route.params;
  const opened = useOpenedVenue(id);
  // The answer holds the user's own vote, so it is kept with their identity.
  const detail = useCachedResource(`venue/${id}`, () => fetchVenue(id), "identity");
  const venue = detail.data ?? opened;
  const isGone = detail.failure?.kind === "refused";

  if (venue && !isGone) {
    return (
      <VenueDetails
        key={id}
        venue={venue}
        pulse={detail.data?.pulse}
        isOffline={!!detail.failure}
      />
    );
  }
  const showTop10 = () => navigation.navigate("Tabs", { screen: "Top10" }, { pop: true });
  return (
    <Screen header={<BackHeader />}>
      {isGone ? (
        <EmptyState
          icon="storefront-outline"
          title={t("venue.gone")}
          message={t("venue.goneBody")}
          action={{ label: t("venue.browse"), onPress: showTop10 }}
        />
      ) : detail.failure ? (
        <OfflineState onRetry={detail.refresh} retrying={detail.isRefreshing} />
      ) : (
        <>
          <Skeleton height={160} rounding={radius.card} />
          <SkeletonRows count={3} />
        </>
      )}
    </Screen>
  );
}
