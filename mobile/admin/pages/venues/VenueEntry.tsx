import type { Venue } from "@pulse/domain/schemas/venues";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDirectory } from "@/admin/data/directory";
import { CategoryThumbnail } from "@/admin/parts/CategoryThumbnail";
import { Entry } from "@/admin/parts/Entry";
import { Button } from "@/components/common/Button";
import { IconButton } from "@/components/common/IconButton";
import { Tag } from "@/components/common/Tag";
import { toggleState } from "@/components/common/toggleState";
import { VenueActions } from "./VenueActions";
import { VenuePhotos } from "./VenuePhotos";

interface VenueEntryProps {
  venue: Venue;
  isPicked: boolean;
  /** Left out while all that match are selected. */
  onPick?: () => void;
}

export function VenueEntry({ venue, isPicked, onPick }: VenueEntryProps) {
  const { t } = useTranslation();
  const { describeVenue } = useDirectory();
  const [showsPhotos, setShowsPhotos] = useState(false);
  const isHidden = venue.status === "hidden";
  return (
    <Entry
      title={venue.name}
      details={[describeVenue(venue)]}
      tag={isHidden && <Tag label={t("admin.status.hidden")} tone="warning" />}
      leading={
        <>
          <IconButton
            icon={isPicked ? "checkbox" : "square-outline"}
            label={t("admin.venues.pick")}
            variant="ghost"
            tone={isPicked ? "primary" : "neutral"}
            {...toggleState(isPicked)}
            disabled={!onPick}
            onPress={onPick}
          />
          <CategoryThumbnail slug={venue.category} />
        </>
      }
      actions={
        <>
          <Button
            label={t("admin.venues.photos", { photos: venue.photo_urls.length })}
            variant="outline"
            size="sm"
            aria-expanded={showsPhotos}
            onPress={() => setShowsPhotos(!showsPhotos)}
          />
          <VenueActions venue={venue} />
        </>
      }
    >
      {showsPhotos && <VenuePhotos venue={venue} />}
    </Entry>
  );
}
