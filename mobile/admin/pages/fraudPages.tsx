import { ADDRESS_CROWD } from "@pulse/domain/rules/limits";
import { TRUST_LOST_PER_FLAG } from "@pulse/domain/rules/weight";
import type { Crowd, Flag, Identity, Watched } from "@pulse/domain/schemas/review";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { review } from "@/admin/data/requests";
import { ActionButton } from "@/admin/parts/ActionButton";
import { Entry } from "@/admin/parts/Entry";
import { BlockButton, CrowdEntry, IdentityEntry, useIdentityText } from "@/admin/parts/identities";
import { Page, StatusTabs } from "@/admin/parts/Page";
import { PagedList } from "@/admin/parts/PagedList";
import { useLanguage } from "@/i18n";
import { formatMoment, formatNumber } from "@/i18n/format";

const FLAG_STATUSES = ["open", "upheld", "dismissed"] as const;
const VERDICTS = [
  { verb: "uphold", leadsTo: "upheld" },
  { verb: "dismiss", leadsTo: "dismissed" },
];

function FlagEntry({ flag: { id, reason, status, identity, created_at } }: { flag: Flag }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const describe = useIdentityText();
  return (
    <Entry
      title={t(`admin.flags.reason.${reason}`)}
      details={[`${formatMoment(created_at, language)} · ${identity.user_id}`, describe(identity)]}
      actions={
        <>
          {VERDICTS.filter(({ leadsTo }) => leadsTo !== status).map(({ verb }) => (
            <ActionButton
              key={verb}
              label={t(`admin.flags.${verb}`)}
              act={() => review.post(`/flags/${id}/${verb}`)}
            />
          ))}
          <BlockButton identities={[identity]} />
        </>
      }
    />
  );
}

export function FlagsPage() {
  const { t } = useTranslation();
  const [status, setStatus] = useState<Flag["status"]>("open");
  return (
    <Page name="flags" values={{ cost: TRUST_LOST_PER_FLAG }}>
      <StatusTabs statuses={FLAG_STATUSES} value={status} onChange={setStatus} />
      <PagedList path="/review/flags" query={{ status }} empty={t("admin.flags.empty")}>
        {(flag: Flag) => <FlagEntry key={flag.id} flag={flag} />}
      </PagedList>
    </Page>
  );
}

export function WatchListPage() {
  const { t } = useTranslation();
  const language = useLanguage();
  const explain = ({ dominance, identity_count }: Watched) =>
    dominance
      ? t("admin.watch.dominant", {
          points: formatNumber(dominance.points, language, 1),
          score: formatNumber(dominance.score, language, 1),
          view: t(`common.view.${dominance.view}`),
        })
      : t("admin.watch.burst", { identities: identity_count });
  return (
    <Page name="watch">
      <PagedList path="/review/watch-list" empty={t("admin.watch.empty")}>
        {(entry: Watched) => (
          <CrowdEntry
            key={`${entry.venue.id} ${entry.dominance?.view}`}
            crowd={entry}
            why={explain(entry)}
          />
        )}
      </PagedList>
    </Page>
  );
}

export function HoldsPage() {
  const { t } = useTranslation();
  return (
    <Page name="holds" values={{ identities: ADDRESS_CROWD.identities }}>
      <PagedList path="/review/holds" empty={t("admin.holds.empty")}>
        {(crowd: Crowd) => (
          <CrowdEntry
            key={crowd.venue.id}
            crowd={crowd}
            why={t("admin.holds.waiting", { count: crowd.identity_count })}
            action={
              <ActionButton
                label={t("admin.holds.release")}
                tone="primary"
                confirm={{
                  title: t("admin.holds.releaseTitle", { name: crowd.venue.name }),
                  message: t("admin.holds.releaseBody"),
                }}
                act={() => review.post(`/venues/${crowd.venue.id}/release`)}
              />
            }
          />
        )}
      </PagedList>
    </Page>
  );
}

export function BlockedPage() {
  const { t } = useTranslation();
  return (
    <Page name="blocked">
      <PagedList path="/review/blocks" empty={t("admin.blocked.empty")}>
        {(identity: Identity) => <IdentityEntry key={identity.user_id} identity={identity} />}
      </PagedList>
    </Page>
  );
}
