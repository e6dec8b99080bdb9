import type { Venue } from "@pulse/domain/schemas/venues";
import { useTranslation } from "react-i18next";
import { isOutlined } from "@/components/map/districtShapes";
import { hasStreetMap } from "@/components/map/MapCanvas";
import { PinMap } from "@/components/map/PinMap";
import { useOutlinedDistricts } from "@/data/reads/districts";
import { styles } from "./VenueDetails.styles";

/** Left out where it would only repeat the map that heads the venue's screen. */
export function SmallMap({ venue }: { venue: Venue }) {
  const { t } = useTranslation();
  const { id, name, city, lat, lng } = venue;
  const districts = useOutlinedDistricts(city);
  const isHeadedByMap = venue.photo_urls.length === 0 && isOutlined(districts, venue);
  if (isHeadedByMap && !hasStreetMap()) return null;
  return (
    <PinMap
      label={t("venue.map", { name })}
      city={city}
      pins={[{ id, label: name, lat, lng }]}
      interactive={false}
      style={styles.map}
    />
  );
}
