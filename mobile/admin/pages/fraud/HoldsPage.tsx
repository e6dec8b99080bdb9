import { ADDRESS_CROWD } from "@pulse/domain/rules/limits";
import { useTranslation } from "react-i18next";
import { useAdmin } from "@/admin/data/hooks";
import { ActionButton } from "@/admin/parts/ActionButton";
import { Page } from "@/admin/parts/Page";
import { PagedList } from "@/admin/parts/PagedList";
import { CrowdEntry } from "./identities";

export function HoldsPage() {
  const { t } = useTranslation();
  const { api } = useAdmin();
  return (
    <Page name="holds" values={{ identities: ADDRESS_CROWD.identities }}>
      <PagedList
        name="holds"
        list={api.fraud.holds}
        keyOf={({ venue }) => venue.id}
        empty={t("admin.holds.empty")}
      >
        {(crowd) => (
          <CrowdEntry
            crowd={crowd}
            why={[t("admin.holds.waiting", { count: crowd.identity_count })]}
            actions={
              <ActionButton
                label={t("admin.holds.release")}
                tone="primary"
                confirm={{
                  title: t("admin.holds.releaseTitle", { name: crowd.venue.name }),
                  message: t("admin.holds.releaseBody"),
                }}
                act={() => api.fraud.release(crowd.venue.id)}
              />
            }
          />
        )}
      </PagedList>
    </Page>
  );
}
