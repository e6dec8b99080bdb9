import type { Approval, ReviewedSuggestion } from "@pulse/domain/schemas/review-catalogue";
import type { Venue } from "@pulse/domain/schemas/venues";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDirectory } from "@/admin/data/directory";
import { useAdmin } from "@/admin/data/hooks";
import { ActionButton } from "@/admin/parts/ActionButton";
import { CategoryThumbnail } from "@/admin/parts/CategoryThumbnail";
import { Entry } from "@/admin/parts/Entry";
import { FormButton } from "@/admin/forms/FormHost";
import { useVenueFields } from "@/admin/forms/useVenueFields";
import { Page, StatusTabs } from "@/admin/parts/Page";
import { PagedList } from "@/admin/parts/PagedList";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Tag } from "@/components/common/Tag";
import { useLanguage } from "@/i18n";
import { formatMoment } from "@/i18n/format";
import { venuesLink } from "./venues/useVenueFilter";

const STATUSES = ["pending", "added", "rejected"] as const;

function VenueLink({ venue: { city, district, name } }: { venue: Venue }) {
  const { t } = useTranslation();
  return (
    <Button
      role="link"
      label={t("admin.suggestions.showVenue")}
      variant="outline"
      size="sm"
      onPress={() => location.assign(venuesLink({ city, district, q: name }))}
    />
  );
}

function Verdicts(props: { suggestion: ReviewedSuggestion; onApproved: (venue: Venue) => void }) {
  const { suggestion, onApproved } = props;
  const { id, name } = suggestion;
  const { t } = useTranslation();
  const { api } = useAdmin();
  const { categoryAndCity } = useDirectory();
  const fields = useVenueFields().filter((field) => field.name !== "city");
  const approve = async (approval: Approval) => {
    const result = await api.suggestions.approve(id, approval);
    if (result.ok) onApproved(result.data.venue);
    return result;
  };
  return (
    <>
      <FormButton
        label={t("admin.suggestions.approve")}
        tone="primary"
        form={{
          title: t("admin.suggestions.approveTitle", { name }),
          message: categoryAndCity(suggestion),
          fields,
          initial: suggestion,
          submitLabel: t("admin.suggestions.approve"),
          submit: approve,
          describe: ({ was_listed, venue }) =>
            was_listed ? t("admin.suggestions.wasListed", { name: venue.name }) : undefined,
        }}
      />
      <ActionButton
        label={t("admin.suggestions.reject")}
        tone="danger"
        confirm={{
          title: t("admin.suggestions.rejectTitle", { name }),
          message: t("admin.suggestions.rejectBody"),
        }}
        act={() => api.suggestions.reject(id)}
      />
    </>
  );
}

export function SuggestionsPage() {
  const { t } = useTranslation();
  const { api } = useAdmin();
  const language = useLanguage();
  const { categoryAndCity, describeVenue } = useDirectory();
  const [approved, setApproved] = useState<Venue>();
  const [status, setStatus] = useState<ReviewedSuggestion["status"]>("pending");
  const isPending = status === "pending";
  return (
    <Page name="suggestions">
      <StatusTabs statuses={STATUSES} value={status} onChange={setStatus} />
      {approved && isPending && (
        <Card rows>
          <Entry
            title={t("admin.suggestions.approved", { name: approved.name })}
            details={[describeVenue(approved)]}
            actions={<VenueLink venue={approved} />}
          />
        </Card>
      )}
      <PagedList
        name="suggestions"
        list={api.suggestions.list}
        keyOf={({ id }) => id}
        query={{ status }}
        empty={t("admin.suggestions.empty")}
      >
        {(suggestion) => (
          <Entry
            title={suggestion.name}
            leading={<CategoryThumbnail slug={suggestion.category} />}
            details={[
              `${categoryAndCity(suggestion)} · ${formatMoment(suggestion.created_at, language)}`,
            ]}
            tag={
              isPending &&
              suggestion.has_namesake && (
                <Tag label={t("admin.suggestions.namesake")} tone="warning" />
              )
            }
            actions={
              isPending ? (
                <Verdicts suggestion={suggestion} onApproved={setApproved} />
              ) : (
                suggestion.venue && <VenueLink venue={suggestion.venue} />
              )
            }
          />
        )}
      </PagedList>
    </Page>
  );
}
