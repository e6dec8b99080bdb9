import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { EmptyState, OfflineState } from "@/components/common/EmptyState";
import { SectionTitle } from "@/components/common/SectionTitle";
import { SkeletonRows } from "@/components/common/Skeleton";
import { OsmCredit } from "@/components/venue/OsmCredit";
import { RankTag } from "@/components/venue/RankTag";
import { VenueRow } from "@/components/venue/VenueRow";
import { useVenueSearch } from "./useVenueSearch";

interface VenueResultsProps {
  city: { slug: string; name: string };
  query: string;
  /** True when a category matched, so that finding no venue is no dead end. */
  hasOtherResults: boolean;
}

export function VenueResults({ city, query, hasOtherResults }: VenueResultsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { venues, hasMore, hasFailed, isLoading, loadMore } = useVenueSearch(city.slug, query);

  if (venues.length === 0) {
    if (hasFailed) return <OfflineState onRetry={loadMore} retrying={isLoading} />;
    if (isLoading) return <SkeletonRows count={3} />;
    if (hasOtherResults) return null;
    return (
      <EmptyState
        icon="search-outline"
        title={t("search.nothing")}
        message={t("search.nothingBody", { city: city.name })}
        action={{ label: t("categories.suggest"), onPress: () => navigation.navigate("Suggest") }}
      />
    );
  }
  return (
    <>
      <SectionTitle>{t("search.venues")}</SectionTitle>
      <Card rows>
        {venues.map((venue) => (
          <VenueRow key={venue.id} venue={venue} trailing={<RankTag ranks={venue.ranks} />} />
        ))}
      </Card>
      {hasMore && (
        <Button
          label={t(hasFailed ? "common.retry" : "search.more")}
          variant="outline"
          loading={isLoading}
          onPress={loadMore}
        />
      )}
      <OsmCredit venues={venues} />
    </>
  );
}
