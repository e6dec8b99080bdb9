import { shortWhereabouts } from "@pulse/domain/rules/whereabouts";
import type { Venue } from "@pulse/domain/schemas/venues";
import { useTranslation } from "react-i18next";
import { useCategoryLook } from "@/components/categories/useCategoryLook";
import { Row, type RowProps } from "@/components/common/Row";
import { useLanguage } from "@/i18n";
import { disabledLook } from "@/theme/tokens";
import { useDistance } from "./useDistance";
import { useOpenVenue } from "./useOpenVenue";
import { VenuePicture } from "./VenuePicture";

/** Joins the parts that are there, so that no line starts with a dot: "Meyhane · Alsancak". */
export function detailLine(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join("\u00a0· ");
}

interface VenueRowProps extends Omit<RowProps, "title" | "icon" | "tone" | "onPress"> {
  venue: Venue;
  /** Opens the venue unless set. Null makes a row that cannot be pressed. */
  onPress?: (() => void) | null;
}

/** A venue in a `Card rows`. `leading` goes before its picture. */
export function VenueRow(props: VenueRowProps) {
  const { venue, subtitle, leading, onPress, ...row } = props;
  const { t } = useTranslation();
  const category = useCategoryLook(venue.category);
  const openVenue = useOpenVenue();
  const isHidden = venue.status === "hidden";
  const open = isHidden ? null : () => openVenue(venue);
  const whereabouts = shortWhereabouts(venue, useLanguage());
  // The distance stays on the district's line.
  const where = [whereabouts, useDistance(venue)].filter(Boolean).join("\u00a0·\u00a0");
  const details = subtitle ?? detailLine(category.name, where);
  return (
    <Row
      testID="venue-row"
      {...row}
      title={venue.name}
      tone={isHidden ? "muted" : undefined}
      subtitle={isHidden ? t("common.noLongerListed") : details}
      onPress={(onPress === undefined ? open : onPress) ?? undefined}
      leading={
        <>
          {leading}
          <VenuePicture venue={venue} size={44} style={isHidden && disabledLook} />
        </>
      }
    />
  );
}
