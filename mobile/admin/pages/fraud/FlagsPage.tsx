import { SWIPES_PER_DAY } from "@pulse/domain/rules/limits";
import { TRUST_LOST_PER_FLAG } from "@pulse/domain/rules/weight";
import type { Evidence, FlagGroup, FlagStatus } from "@pulse/domain/schemas/review-fraud";
import type { Venue } from "@pulse/domain/schemas/venues";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDirectory } from "@/admin/data/directory";
import { useAdmin } from "@/admin/data/hooks";
import { ActionButton } from "@/admin/parts/ActionButton";
import { Page, StatusTabs } from "@/admin/parts/Page";
import { PagedList } from "@/admin/parts/PagedList";
import { useLanguage } from "@/i18n";
import { formatDistance, formatMoment } from "@/i18n/format";
import { SuspectsEntry } from "./SuspectsEntry";

const STATUSES = ["open", "upheld", "dismissed"] as const;
const VERDICTS = [
  { verb: "uphold", leadsTo: "upheld" },
  { verb: "dismiss", leadsTo: "dismissed" },
] as const;

function useEvidenceText(): (evidence: Evidence) => string {
  const { t } = useTranslation();
  const language = useLanguage();
  const { cityName } = useDirectory();
  const named = ({ name, district, city }: Venue) =>
    `${name} (${[district, cityName(city)].filter(Boolean).join(", ")})`;
  return (evidence) => {
    switch (evidence.reason) {
      case "swipe_limit":
        return t("admin.flags.swipes", {
          day: new Date(evidence.day).toLocaleDateString(language === "tr" ? "tr-TR" : "en-GB", {
            timeZone: "UTC",
          }),
          swipes: evidence.swipes ?? `${SWIPES_PER_DAY}+`,
        });
      case "install_crowd": {
        const venues = evidence.venues.map((one) => `${one.venue.name} (${one.identity_count})`);
        const crowd = t("admin.flags.crowd", { identities: evidence.identity_count });
        if (venues.length === 0) return crowd;
        return `${crowd} ${t("admin.flags.votedOn", { venues: venues.join(", ") })}`;
      }
      case "impossible_speed":
        return t(evidence.seconds < 60 ? "admin.flags.tripAtOnce" : "admin.flags.trip", {
          from: named(evidence.from),
          to: named(evidence.to),
          distance: formatDistance(evidence.distance_m, language),
          minutes: evidence.seconds / 60,
          speed: evidence.speed_kmh,
        });
    }
  };
}

function FlagEntry({ group }: { group: FlagGroup }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { api } = useAdmin();
  const evidenceText = useEvidenceText();
  const reasons = [...new Set(group.evidence.map(({ reason }) => reason))];
  const flags = t("admin.flags.count", { count: group.flag_count });
  return (
    <SuspectsEntry
      suspects={group}
      title={reasons.map((reason) => t(`admin.flags.reason.${reason}`)).join(" · ") || flags}
      details={[
        ...group.evidence.map(evidenceText),
        `${flags} · ${formatMoment(group.created_at, language)}`,
      ]}
      actions={VERDICTS.filter(({ leadsTo }) => leadsTo !== group.status).map(({ verb }) => (
        <ActionButton
          key={verb}
          label={t(`admin.flags.${verb}`)}
          act={() => api.fraud.judge(group, verb)}
        />
      ))}
    />
  );
}

export function FlagsPage() {
  const { t } = useTranslation();
  const { api } = useAdmin();
  const [status, setStatus] = useState<FlagStatus>("open");
  return (
    <Page name="flags" values={{ cost: TRUST_LOST_PER_FLAG }}>
      <StatusTabs statuses={STATUSES} value={status} onChange={setStatus} />
      <PagedList
        name="flags"
        list={api.fraud.flags}
        query={{ status }}
        keyOf={({ id }) => id}
        isSteady
        empty={t("admin.flags.empty")}
      >
        {(group) => <FlagEntry group={group} />}
      </PagedList>
    </Page>
  );
}
