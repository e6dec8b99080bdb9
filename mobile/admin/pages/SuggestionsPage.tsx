import type { ReviewedSuggestion } from "@pulse/domain/schemas/review-catalogue";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDirectory } from "@/admin/data/directory";
import { venueFields } from "@/admin/data/fields";
import { review } from "@/admin/data/requests";
import { ActionButton } from "@/admin/parts/ActionButton";
import { CategoryThumbnail } from "@/admin/parts/CategoryThumbnail";
import { Entry } from "@/admin/parts/Entry";
import { FormButton } from "@/admin/parts/FormDialog";
import { Page, StatusTabs } from "@/admin/parts/Page";
import { PagedList } from "@/admin/parts/PagedList";
import { Tag } from "@/components/common/Tag";
import { useLanguage } from "@/i18n";
import { formatMoment } from "@/i18n/format";

const STATUSES = ["pending", "added", "rejected"] as const;

function Verdicts({ suggestion }: { suggestion: ReviewedSuggestion }) {
  const { id, name } = suggestion;
  const { t } = useTranslation();
  const { categoryChoices, whereabouts } = useDirectory();
  return (
    <>
      <FormButton
        label={t("admin.suggestions.approve")}
        tone="primary"
        form={{
          title: t("admin.suggestions.approveTitle", { name }),
          message: whereabouts(suggestion),
          fields: venueFields(categoryChoices),
          initial: suggestion,
          submitLabel: t("admin.suggestions.approve"),
          submit: (values) => review.post(`/suggestions/${id}/approve`, values),
        }}
      />
      <ActionButton
        label={t("admin.suggestions.reject")}
        tone="danger"
        confirm={{
          title: t("admin.suggestions.rejectTitle", { name }),
          message: t("admin.suggestions.rejectBody"),
        }}
        act={() => review.post(`/suggestions/${id}/reject`)}
      />
    </>
  );
}

export function SuggestionsPage() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { whereabouts } = useDirectory();
  const [status, setStatus] = useState<ReviewedSuggestion["status"]>("pending");
  const isPending = status === "pending";
  return (
    <Page name="suggestions">
      <StatusTabs statuses={STATUSES} value={status} onChange={setStatus} />
      <PagedList path="/review/suggestions" query={{ status }} empty={t("admin.suggestions.empty")}>
        {(suggestion: ReviewedSuggestion) => (
          <Entry
            key={suggestion.id}
            title={suggestion.name}
            leading={<CategoryThumbnail slug={suggestion.category} />}
            details={[
              `${whereabouts(suggestion)} · ${formatMoment(suggestion.created_at, language)}`,
            ]}
            tag={
              isPending &&
              suggestion.has_namesake && (
                <Tag label={t("admin.suggestions.namesake")} tone="warning" />
              )
            }
            actions={isPending && <Verdicts suggestion={suggestion} />}
          />
        )}
      </PagedList>
    </Page>
  );
}
