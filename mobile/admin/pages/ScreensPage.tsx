import { SCREEN_COUNT_DAYS } from "@pulse/domain/rules/review";
import type { ScreenName } from "@pulse/domain/rules/screens";
import { useTranslation } from "react-i18next";
import { useAdmin, useRead } from "@/admin/data/hooks";
import { Entry } from "@/admin/parts/Entry";
import { Loaded } from "@/admin/parts/Loaded";
import { Page } from "@/admin/parts/Page";
import { NothingHere } from "@/admin/parts/PagedList";
import { Card } from "@/components/common/Card";
import { ProgressBar } from "@/components/common/ProgressBar";
import { Text } from "@/components/common/Text";
import { useLanguage } from "@/i18n";
import { formatNumber } from "@/i18n/format";

const SCREEN_TITLES: Record<ScreenName, string> = {
  Discover: "common.tabs.Discover",
  Top10: "common.tabs.Top10",
  Curators: "common.tabs.Curators",
  Saved: "common.tabs.Saved",
  Profile: "common.tabs.Profile",
  Categories: "categories.title",
  Venue: "discover.details",
  Search: "common.search",
  PlacesYouKnow: "known.title",
  AllVenues: "top10.allTitle",
  MyPicks: "picks.title",
  HowPulseWorks: "how.title",
  List: "saved.myLists",
  SavedMap: "saved.map.label",
  SharedList: "saved.friend.title",
  Top10Link: "top10.fromLink",
  CuratorList: "curators.editor.title",
  MyCuratorLists: "curators.mine",
  CuratorEditor: "profile.curatorEditor",
  Suggest: "suggest.title",
  Email: "account.title.link",
};

export function ScreensPage() {
  const { t } = useTranslation();
  const language = useLanguage();
  const read = useRead(["screens"], useAdmin().api.records.screenCounts);
  return (
    <Page name="screens" values={{ days: SCREEN_COUNT_DAYS.usual }}>
      <Loaded read={read}>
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
