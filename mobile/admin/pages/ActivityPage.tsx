import type { Activity, ActivitySubject, Change } from "@pulse/domain/schemas/review";
import { useTranslation } from "react-i18next";
import { useDirectory } from "@/admin/data/directory";
import { useAdmin, useSession } from "@/admin/data/hooks";
import { Entry, firstFew } from "@/admin/parts/Entry";
import { Page } from "@/admin/parts/Page";
import { PagedList } from "@/admin/parts/PagedList";
import { useValueText } from "@/admin/parts/useValueText";
import { useLanguage } from "@/i18n";
import { formatMoment } from "@/i18n/format";
import { shortId, shortIds } from "./fraud/IdentityPicker";

/** What an entry is about: "Kordon Meze", or "137 venues: Zincir, Zincir Ekspres". */
function useSubjectText({ action, subjects, subject_count, changes }: Activity): string {
  const { t } = useTranslation();
  const { categoryName } = useDirectory();
  const nameOf = ({ kind, name, slug }: ActivitySubject) => {
    if (kind === "category") return categoryName(slug!);
    return kind === "flag" ? t(`admin.flags.reason.${name}`) : (name ?? []);
  };
  const names = [...new Set(subjects.flatMap(nameOf))];
  if (names.length === 0 && subject_count > 0 && changes.length === 0) {
    const isList = action === "take_down_list" || action === "dismiss_reports";
    return t(isList ? "admin.activity.aList" : "admin.activity.deleted");
  }
  const listed = firstFew(names);
  const isBatch = subject_count > 1 && subjects.every(({ kind }) => kind === "venue");
  return isBatch ? `${t("admin.categories.venues", { count: subject_count })}: ${listed}` : listed;
}

function ActivityEntry({ entry }: { entry: Activity }) {
  const { action, user_ids, display_name, reviewer_id, changes, created_at } = entry;
  const { t } = useTranslation();
  const language = useLanguage();
  const valueText = useValueText();
  const subject = useSubjectText(entry);
  const isMine = useSession().reviewer?.user_id === reviewer_id;
  const colleague = reviewer_id
    ? t("admin.activity.reviewer", { id: shortId(reviewer_id) })
    : t("admin.activity.gone");
  const changeText = ({ field, from, to }: Change) => {
    const values = (from === null ? [to] : [from, to]).map((value) => valueText(field, value));
    return `${t(`admin.field.${field}`)}: ${values.join(" → ")}`;
  };
  return (
    <Entry
      title={t(`admin.activity.action.${action}`)}
      details={[
        subject,
        user_ids.length > 0 &&
          (display_name ??
            t("admin.activity.people", { count: user_ids.length, ids: shortIds(user_ids) })),
        ...changes.map(changeText),
        `${formatMoment(created_at, language)} · ${isMine ? t("admin.activity.you") : colleague}`,
      ]}
    />
  );
}

export function ActivityPage() {
  const { t } = useTranslation();
  const { api } = useAdmin();
  return (
    <Page name="activity">
      <PagedList
        name="activity"
        list={api.records.activity}
        keyOf={({ id }) => id}
        empty={t("admin.activity.empty")}
      >
        {(entry) => <ActivityEntry entry={entry} />}
      </PagedList>
    </Page>
  );
}
