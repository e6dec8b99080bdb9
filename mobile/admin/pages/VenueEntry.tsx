import type { Venue } from "@pulse/domain/schemas/venues";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDirectory } from "@/admin/data/directory";
import { venueFields } from "@/admin/data/fields";
import { review } from "@/admin/data/requests";
import { ActionButton } from "@/admin/parts/ActionButton";
import { CategoryThumbnail } from "@/admin/parts/CategoryThumbnail";
import { Entry } from "@/admin/parts/Entry";
import { FormButton } from "@/admin/parts/FormDialog";
import { Button } from "@/components/common/Button";
import { IconButton } from "@/components/common/IconButton";
import { Tag } from "@/components/common/Tag";
import { toggleState } from "@/components/common/toggleState";
import { VenuePhotos } from "./VenuePhotos";

interface VenueEntryProps {
  venue: Venue;
  isPicked: boolean;
  onPick: () => void;
}

export function VenueEntry({ venue, isPicked, onPick }: VenueEntryProps) {
  const { t } = useTranslation();
  const { categoryChoices, cityChoices, whereabouts } = useDirectory();
  const [showsPhotos, setShowsPhotos] = useState(false);
  const { name } = venue;
  const path = `/venues/${venue.id}`;
  const isHidden = venue.status === "hidden";
  return (
    <Entry
      title={name}
      details={[[whereabouts(venue), venue.district].filter(Boolean).join(" · ")]}
      tag={isHidden && <Tag label={t("admin.status.hidden")} tone="warning" />}
      leading={
        <>
          <IconButton
            icon={isPicked ? "checkbox" : "square-outline"}
            label={t("admin.venues.pick")}
            variant="ghost"
            tone={isPicked ? "primary" : "neutral"}
            {...toggleState(isPicked)}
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
          <FormButton
            label={t("admin.form.edit")}
            form={{
              title: name,
              fields: venueFields(categoryChoices, cityChoices),
              initial: venue,
              submit: (_, changed) => review.patch(path, changed),
            }}
          />
          {isHidden ? (
            <ActionButton
              label={t("admin.venues.unhide")}
              act={() => review.post(`${path}/unhide`)}
            />
          ) : (
            <ActionButton
              label={t("admin.venues.hide")}
              tone="danger"
              confirm={{
                title: t("admin.venues.hideTitle", { name }),
                message: t("admin.venues.hideBody"),
              }}
              act={() => review.post(`${path}/hide`)}
            />
          )}
        </>
      }
    >
      {showsPhotos && <VenuePhotos venue={venue} />}
    </Entry>
  );
}
