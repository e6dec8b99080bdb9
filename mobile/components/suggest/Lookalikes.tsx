import { TEXT_LENGTHS } from "@pulse/domain/rules/limits";
import { fitsLength } from "@pulse/domain/rules/names";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/common/Card";
import { SectionTitle } from "@/components/common/SectionTitle";
import { MapCredit } from "@/components/venue/MapCredit";
import { VenueRow } from "@/components/venue/VenueRow";
import { useVenueSearch } from "@/data/reads/search";

const MOST_SHOWN = 3;

/** What search finds for a name. The server refuses only the very same name, and not its variants. */
export function Lookalikes({ name, city }: { name: string; city: string }) {
  const { t } = useTranslation();
  const isName = fitsLength(name, TEXT_LENGTHS.venueName);
  const venues = useVenueSearch(isName ? { city, q: name.trim() } : null).data?.slice(
    0,
    MOST_SHOWN
  );
  if (!isName || !venues?.length) return null;
  return (
    <>
      <SectionTitle>{t("suggest.lookalikes")}</SectionTitle>
      <Card rows>
        {venues.map((venue) => (
          <VenueRow key={venue.id} venue={venue} />
        ))}
      </Card>
      <MapCredit venues={venues} />
    </>
  );
}
