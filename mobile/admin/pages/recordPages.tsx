import { SCREEN_COUNT_DAYS } from "@pulse/domain/rules/review";
import type { ScreenName } from "@pulse/domain/rules/screens";
import type { Activity, ScreenCounts } from "@pulse/domain/schemas/review";
import { useTranslation } from "react-i18next";
import { useAdminSession } from "@/admin/data/session";
import { useResource } from "@/admin/data/useResource";
import { Entry } from "@/admin/parts/Entry";
import { Loaded } from "@/admin/parts/Loaded";
import { Page } from "@/admin/parts/Page";
import { NothingHere, PagedList } from "@/admin/parts/PagedList";
import { Card } from "@/components/common/Card";
import { ProgressBar } from "@/components/common/ProgressBar";
import { Text } from "@/components/common/Text";
import { useLanguage } from "@/i18n";
import { formatMoment, formatNumber } from "@/i18n/format";

const SCREEN_TITLES: Record<ScreenName, string> = {
  Discover: "common.tabs.Discover",
  Top10: "common.tabs.Top10",
  Curators: "common.tabs.Curators",
  Saved: "common.tabs.Saved",
  Profile: "common.tabs.Profile",
  Categories: "categories.title",
  Venue: "discover.details",
  Search: "common.search",
  HowPulseWorks: "how.title",
  List: "saved.myLists",
  SavedMap: "saved.map.label",
  SharedList: "saved.friend.title",
  CuratorList: "curators.editor.title",
  MyCuratorLists: "curators.mine",
  CuratorEditor: "profile.curatorEditor",
  Suggest: "suggest.title",
  Email: "account.title.link",
};

export function ScreensPage() {
  const { t } = useTranslation();
  const language = useLanguage();
  const result = useResource<ScreenCounts>("/review/screen-counts");
  return (
    <Page name="screens" values={{ days: SCREEN_COUNT_DAYS.usual }}>
      <Loaded result={result}>
        {({ screens }) =>
          screens.length === 0 ? (
            <NothingHere message={t("admin.screens.empty")} />
          ) : (
            <Card rows>
              {screens.map(({ screen, views }) => (
                <Entry
                  key={screen}
                  title={t(SCREEN_TITLES[screen as ScreenName])}
                  actions={<Text>{formatNumber(views, language)}</Text>}
                >
                  <ProgressBar fraction={views / screens[0]!.views} />
                </Entry>
              ))}
            </Card>
          )
        }
      </Loaded>
    </Page>
  );
}

function ActivityEntry({ entry }: { entry: Activity }) {
  const { action, subjects, user_id, reviewer_id, created_at } = entry;
  const { t } = useTranslation();
  const language = useLanguage();
  const isMine = useAdminSession(({ reviewer }) => reviewer?.user_id === reviewer_id);
  const who = isMine ? t("admin.activity.you") : (reviewer_id ?? t("admin.activity.gone"));
  const names = subjects.flatMap(({ name }) => name ?? []);
  return (
    <Entry
      title={t(`admin.activity.action.${action}`)}
      details={[
        (names.length > 0 ? names : subjects.map(({ id }) => id)).join(", "),
        user_id && t("admin.activity.person", { id: user_id }),
        `${formatMoment(created_at, language)} · ${who}`,
      ]}
    />
  );
}

export function ActivityPage() {
  const { t } = useTranslation();
  return (
    <Page name="activity">
      <PagedList path="/review/activity" empty={t("admin.activity.empty")}>
        {(entry: Activity) => <ActivityEntry key={entry.id} entry={entry} />}
      </PagedList>
    </Page>
  );
}
