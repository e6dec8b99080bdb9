import type { ReportedSubject } from "@pulse/domain/schemas/reports";
import { useTranslation } from "react-i18next";
import { useDirectory } from "@/admin/data/directory";
import { useAdmin } from "@/admin/data/hooks";
import { ActionButton } from "@/admin/parts/ActionButton";
import { CategoryThumbnail } from "@/admin/parts/CategoryThumbnail";
import { Entry } from "@/admin/parts/Entry";
import { Page } from "@/admin/parts/Page";
import { PagedList } from "@/admin/parts/PagedList";
import { Tag } from "@/components/common/Tag";
import { useLanguage } from "@/i18n";
import { formatMoment } from "@/i18n/format";
import { VenueActions } from "./venues/VenueActions";

function ReportEntry({ reported }: { reported: ReportedSubject }) {
  const { id, subject, venue, list } = reported;
  const { t } = useTranslation();
  const language = useLanguage();
  const { api } = useAdmin();
  const { describeVenue } = useDirectory();
  const reasons = reported.reasons.map(({ reason, people }) =>
    t("admin.reports.said", { reason: t(`admin.reports.reason.${reason}`), count: people })
  );
  const since = formatMoment(reported.first_reported_at, language);
  return (
    <Entry
      title={venue?.name ?? list?.title ?? t("admin.reports.private")}
      leading={venue && <CategoryThumbnail slug={venue.category} />}
      tag={venue?.status === "hidden" && <Tag label={t("admin.status.hidden")} tone="warning" />}
      details={[
        venue ? describeVenue(venue) : t(`admin.reports.${subject}`),
        list?.intro,
        [...reasons, t("admin.reports.since", { time: since })].join(" · "),
      ]}
      actions={
        <>
          {venue && <VenueActions venue={venue} />}
          {list && (
            <ActionButton
              label={t("admin.reports.takeDown")}
              tone="danger"
              confirm={{
                title: t("admin.reports.takeDownTitle", { name: list.title }),
                message: t(`admin.reports.takeDownBody.${subject}`),
              }}
              act={() => api.reports.takeDown(id)}
            />
          )}
          <ActionButton label={t("admin.reports.dismiss")} act={() => api.reports.dismiss(id)} />
        </>
      }
    />
  );
}

export function ReportsPage() {
  const { t } = useTranslation();
  const { api } = useAdmin();
  return (
    <Page name="reports">
      <PagedList
        name="reports"
        list={api.reports.list}
        keyOf={({ subject_id }) => subject_id}
        isSteady
        empty={t("admin.reports.empty")}
      >
        {(reported) => <ReportEntry reported={reported} />}
      </PagedList>
    </Page>
  );
}
