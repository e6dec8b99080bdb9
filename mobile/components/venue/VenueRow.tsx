import type { Venue } from "@pulse/domain/schemas/venues";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCategoryLook } from "@/components/categories/useCategoryLook";
import { Row, type RowProps } from "@/components/common/Row";
import { disabledLook } from "@/theme/tokens";
import { useOpenVenue } from "./useOpenVenue";
import { VenuePicture } from "./VenuePicture";

/** Joins the parts that are there: "Meyhane · Alsancak". */
export function detailLine(...parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}

interface VenueRowProps extends Omit<RowProps, "title" | "icon" | "tone" | "onPress"> {
  venue: Venue;
  /** Laid over the picture. */
  badge?: ReactNode;
  /** Opens the venue unless set. Null makes a row that cannot be pressed. */
  onPress?: (() => void) | null;
}

/** A venue in a `Card rows`. `leading` goes before its picture. */
export function VenueRow({ venue, subtitle, leading, badge, onPress, ...row }: VenueRowProps) {
  const { t } = useTranslation();
  const category = useCategoryLook(venue.category);
  const openVenue = useOpenVenue();
  const isHidden = venue.status === "hidden";
  const open = isHidden ? null : () => openVenue(venue);
  const details = subtitle ?? detailLine(category.name, venue.district);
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
          <View>
            <VenuePicture venue={venue} size={44} style={isHidden && disabledLook} />
            {badge}
          </View>
        </>
      }
    />
  );
}
