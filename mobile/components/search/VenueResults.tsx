import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Awaiting } from "@/components/common/Awaiting";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { EmptyState } from "@/components/common/EmptyState";
import { SectionTitle } from "@/components/common/SectionTitle";
import { OsmCredit } from "@/components/venue/OsmCredit";
import { RankTag } from "@/components/venue/RankTag";
import { VenueRow } from "@/components/venue/VenueRow";
import { useVenueSearch } from "@/data/reads/search";

interface VenueResultsProps {
  city: { slug: string; name: string };
  query: string;
  /** True when a category matched, so that finding no venue is no dead end. */
  hasOtherResults: boolean;
}

export function VenueResults({ city, query, hasOtherResults }: VenueResultsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const search = useVenueSearch({ city: city.slug, q: query });
  const { data: venues = [], isError, isFetching } = search;

  if (venues.length === 0) {
    if (!search.data) return <Awaiting read={search} rows={3} />;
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
      {search.hasNextPage && (
        <Button
          label={t(isError ? "common.retry" : "search.more")}
          variant="outline"
          loading={isFetching}
          onPress={() => void search.fetchNextPage()}
        />
      )}
      <OsmCredit venues={venues} />
    </>
  );
}
