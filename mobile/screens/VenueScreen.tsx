import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Awaiting } from "@/components/common/Awaiting";
import { EmptyState } from "@/components/common/EmptyState";
import { Skeleton, SkeletonRows } from "@/components/common/Skeleton";
import { BackHeader } from "@/components/layout/BackHeader";
import { Screen } from "@/components/layout/Screen";
import { useOpened } from "@/components/venue/useOpenVenue";
import { VenueDetails } from "@/components/venue/VenueDetails";
import { useUser } from "@/data/hooks";
import { useVenue } from "@/data/reads/venue";
import type { StackScreenProps } from "@/navigation/routes";
import { radius } from "@/theme/tokens";

export function VenueScreen({ route, navigation }: StackScreenProps<"Venue">) {
  const { t } = useTranslation();
  const { id } = route.params;
  const opened = useOpened(id);
  const detail = useVenue(id);
  const venue = detail.data ?? opened?.venue;
  const isGone = detail.data === null;
  const { deck } = useUser();
  useEffect(() => {
    if (isGone) deck.dropVenues([id]);
  }, [deck, id, isGone]);

  if (venue && !isGone)
    return <VenueDetails key={id} venue={venue} detail={detail} view={opened?.view} />;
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
      ) : detail.errorUpdateCount > 0 ? (
        <Awaiting read={detail} />
      ) : (
        <>
          <Skeleton height={160} rounding={radius.card} />
          <SkeletonRows count={3} />
        </>
      )}
    </Screen>
  );
}
