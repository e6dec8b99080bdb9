import type { Watched } from "@pulse/domain/schemas/review-fraud";
import { useTranslation } from "react-i18next";
import { useAdmin } from "@/admin/data/hooks";
import { ActionButton } from "@/admin/parts/ActionButton";
import { Page } from "@/admin/parts/Page";
import { PagedList } from "@/admin/parts/PagedList";
import { useLanguage } from "@/i18n";
import { formatNumber } from "@/i18n/format";
import { CrowdEntry } from "./identities";

function WatchedEntry({ watched }: { watched: Watched }) {
  const { reason, signals, dominance, stake, identity_count } = watched;
  const { t } = useTranslation();
  const language = useLanguage();
  const { api } = useAdmin();
  const given = Object.entries(signals ?? {})
    .filter(([, count]) => count > 0)
    .map(([signal, count]) => t(`admin.watch.signal.${signal}`, { count }));
  const why = dominance
    ? t("admin.watch.dominant", {
        points: formatNumber(dominance.points, language, 1),
        score: formatNumber(dominance.score, language, 1),
        view: t(`common.view.${dominance.view}`),
      })
    : t(`admin.watch.${reason}`, { identities: identity_count, signals: given.join(", ") });
  const rankText = (rank: number | null) => (rank ? `#${rank}` : t("admin.watch.outside"));
  const atStake = t("admin.watch.stake", {
    view: t(`common.view.${stake.view}`),
    with: rankText(stake.rank_with),
    without: rankText(stake.rank_without),
  });
  return (
    <CrowdEntry
      crowd={watched}
      why={[why, atStake]}
      actions={<ActionButton label={t("admin.watch.check")} act={() => api.fraud.check(watched)} />}
    />
  );
}

export function WatchListPage() {
  const { t } = useTranslation();
  const { api } = useAdmin();
  return (
    <Page name="watch">
      <PagedList
        name="watch"
        list={api.fraud.watchList}
        keyOf={({ venue, reason }) => `${venue.id} ${reason}`}
        isSteady
        empty={t("admin.watch.empty")}
      >
        {(watched) => <WatchedEntry watched={watched} />}
      </PagedList>
    </Page>
  );
}
