import { AUDIT } from "@pulse/domain/rules/watch-list";
import type { Suspect, Watched } from "@pulse/domain/schemas/review-fraud";
import { useTranslation } from "react-i18next";
import { useAdmin } from "@/admin/data/hooks";
import { ActionButton } from "@/admin/parts/ActionButton";
import { Page } from "@/admin/parts/Page";
import { PagedList } from "@/admin/parts/PagedList";
import { useLanguage } from "@/i18n";
import { formatNumber, formatSigned } from "@/i18n/format";
import { idsOf } from "./IdentityPicker";
import { CrowdEntry } from "./SuspectsEntry";

const COUNTED = ["duel_wins", "duel_losses", "checkins"] as const;

function WatchedEntry({ watched }: { watched: Watched }) {
  const { venue, reason, deck, stake, identities, identity_count } = watched;
  const { t } = useTranslation();
  const language = useLanguage();
  const { api } = useAdmin();
  const rankText = (rank: number | null) => (rank ? `#${rank}` : t("admin.watch.outside"));
  const figures = {
    ...deck,
    identities: identity_count,
    view: t(`common.view.${stake.view}`),
    score: formatNumber(watched.score, language, 1),
    points: formatNumber(Math.abs(watched.points), language, 1),
    with: rankText(stake.rank_with),
    without: rankText(stake.rank_without),
  };
  const held = identities.filter(({ gave }) => gave.is_held).length;
  const describe = ({ gave }: Suspect) =>
    [
      formatSigned(gave.points, language),
      gave.vote && t(`admin.watch.${gave.was_dealt ? "dealt" : "sought"}.${gave.vote}`),
      ...COUNTED.map((kind) => gave[kind] > 0 && t(`admin.watch.${kind}`, { count: gave[kind] })),
      gave.is_held && t("admin.watch.isHeld"),
    ]
      .filter(Boolean)
      .join(" · ");
  return (
    <CrowdEntry
      suspects={watched}
      describe={describe}
      summary={t(`admin.watch.${reason}`, { ...figures, count: deck.dealt })}
      details={[
        reason === "unconfirmed_score" &&
          deck.left_out > 0 &&
          t("admin.watch.leftOut", { ...deck, votes: AUDIT.leastVotes }),
        t("admin.watch.stake", { ...figures, count: identity_count }),
        held > 0 && t("admin.watch.held", { count: held }),
      ]}
      actions={
        <ActionButton
          label={t("admin.watch.check")}
          act={() => api.fraud.check(venue.id, { reason, user_ids: idsOf(identities) })}
        />
      }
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
