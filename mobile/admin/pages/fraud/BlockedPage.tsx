import { useTranslation } from "react-i18next";
import { useAdmin } from "@/admin/data/hooks";
import { Page } from "@/admin/parts/Page";
import { PagedList } from "@/admin/parts/PagedList";
import { useLanguage } from "@/i18n";
import { formatMoment } from "@/i18n/format";
import { idsOf, shortIds } from "./IdentityPicker";
import { SuspectsEntry } from "./SuspectsEntry";

export function BlockedPage() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { api } = useAdmin();
  return (
    <Page name="blocked">
      <PagedList
        name="blocked"
        list={api.fraud.blocked}
        keyOf={({ blocked_at }) => blocked_at ?? ""}
        isSteady
        empty={t("admin.blocked.empty")}
      >
        {(group) => (
          <SuspectsEntry
            suspects={group}
            title={
              group.blocked_at
                ? formatMoment(group.blocked_at, language)
                : t("admin.blocked.undated")
            }
            details={[shortIds(idsOf(group.identities))]}
          />
        )}
      </PagedList>
    </Page>
  );
}
