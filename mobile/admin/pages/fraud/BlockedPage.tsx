import { useTranslation } from "react-i18next";
import { useAdmin } from "@/admin/data/hooks";
import { Page } from "@/admin/parts/Page";
import { PagedList } from "@/admin/parts/PagedList";
import { IdentityEntry } from "./identities";

export function BlockedPage() {
  const { t } = useTranslation();
  const { api } = useAdmin();
  return (
    <Page name="blocked">
      <PagedList
        name="blocked"
        list={api.fraud.blocked}
        keyOf={({ user_id }) => user_id}
        isSteady
        empty={t("admin.blocked.empty")}
      >
        {(identity) => <IdentityEntry identity={identity} />}
      </PagedList>
    </Page>
  );
}
