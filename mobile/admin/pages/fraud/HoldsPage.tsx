import { ADDRESS_CROWD } from "@pulse/domain/rules/limits";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAdmin } from "@/admin/data/hooks";
import { ActionButton } from "@/admin/parts/ActionButton";
import { Page } from "@/admin/parts/Page";
import { PagedList } from "@/admin/parts/PagedList";
import { useStyles } from "@/admin/parts/parts.styles";
import { Text } from "@/components/common/Text";
import { idsOf } from "./IdentityPicker";
import { CrowdEntry } from "./SuspectsEntry";

export function HoldsPage() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { api } = useAdmin();
  return (
    <Page name="holds" values={{ identities: ADDRESS_CROWD.identities }}>
      <PagedList
        name="holds"
        list={api.fraud.holds}
        keyOf={({ venue }) => venue.id}
        empty={t("admin.holds.empty")}
        header={({ hold_count, venue_count, latest_at }) =>
          latest_at !== null && (
            <View style={[styles.line, styles.spread]}>
              <Text variant="strong">
                {t("admin.holds.total", { holds: hold_count, count: venue_count })}
              </Text>
              <ActionButton
                label={t("admin.holds.releaseAll")}
                tone="primary"
                confirm={{
                  title: t("admin.holds.releaseAllTitle"),
                  message: t("admin.holds.releaseBody"),
                }}
                act={() => api.fraud.releaseAll(latest_at)}
              />
            </View>
          )
        }
      >
        {(crowd) => (
          <CrowdEntry
            suspects={crowd}
            summary={t("admin.holds.waiting", { count: crowd.identity_count })}
            actions={
              <ActionButton
                label={t("admin.holds.release")}
                tone="primary"
                confirm={{
                  title: t("admin.holds.releaseTitle", { name: crowd.venue.name }),
                  message: t("admin.holds.releaseBody"),
                }}
                act={() => api.fraud.release(crowd.venue.id, idsOf(crowd.identities))}
              />
            }
          />
        )}
      </PagedList>
    </Page>
  );
}
