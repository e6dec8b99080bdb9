import type { VenueFields } from "@pulse/domain/schemas/review-catalogue";
import type { Venue } from "@pulse/domain/schemas/venues";
import { useTranslation } from "react-i18next";
import { useDirectory } from "@/admin/data/directory";
import { useAdmin } from "@/admin/data/hooks";
import { FormButton } from "@/admin/forms/FormHost";
import { useVenueFields } from "@/admin/forms/useVenueFields";
import { ActionButton } from "@/admin/parts/ActionButton";
import { MergeButton } from "./MergeButton";

/** Edit, Merge, and Hide or List again. */
export function VenueActions({ venue }: { venue: Venue }) {
  const { id, name } = venue;
  const { t } = useTranslation();
  const { api } = useAdmin();
  const { describeVenue } = useDirectory();
  const fields = useVenueFields();
  const verb = venue.status === "hidden" ? "unhide" : "hide";
  return (
    <>
      <FormButton
        label={t("admin.form.edit")}
        form={{
          title: name,
          fields,
          initial: venue,
          submit: (_: VenueFields, edit) => api.venues.edit(id, edit),
        }}
      />
      <MergeButton venue={venue} />
      <ActionButton
        label={t(`admin.venues.${verb}`)}
        tone={verb === "hide" ? "danger" : undefined}
        confirm={{
          title: t(`admin.venues.${verb}Title`, { name }),
          message: `${describeVenue(venue)}\n\n${t(`admin.venues.${verb}Body`)}`,
        }}
        act={() => api.venues[verb](id)}
      />
    </>
  );
}
