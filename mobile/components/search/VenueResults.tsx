import type { Point } from "@pulse/domain/rules/geo";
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
import { MoreVenues } from "./MoreVenues";

interface VenueResultsProps {
  city: { slug: string; name: string };
  query: string;
  near?: Point;
}

export function VenueResults({ city, query, near }: VenueResultsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const search = useVenueSearch({ city: city.slug, q: query, near });
  const venues = search.data;
  const suggest = () => navigation.navigate("Suggest", { name: query });

  if (!venues) return <Awaiting read={search} rows={3} />;
  if (venues.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title={t("search.nothing")}
        message={t("search.nothingBody", { city: city.name })}
        action={{ label: t("search.suggest", { name: query }), onPress: suggest }}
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
      <MoreVenues search={search} />
      <Button label={t("search.notHere")} variant="ghost" size="sm" onPress={suggest} />
      <OsmCredit venues={venues} />
    </>
  );
}
