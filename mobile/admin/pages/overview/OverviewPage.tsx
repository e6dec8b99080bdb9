import { MIN_VOTERS, TOP_SIZE } from "@pulse/domain/rules/ranking";
import { SCREEN_COUNT_DAYS } from "@pulse/domain/rules/review";
import type { Overview, Waiting } from "@pulse/domain/schemas/review-overview";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useDirectory } from "@/admin/data/directory";
import { useAdmin, useRead } from "@/admin/data/hooks";
import { Loaded } from "@/admin/parts/Loaded";
import { Page } from "@/admin/parts/Page";
import { Select } from "@/admin/parts/Select";
import { Card } from "@/components/common/Card";
import { Icon } from "@/components/common/Icon";
import { Tag } from "@/components/common/Tag";
import { Text } from "@/components/common/Text";
import { useLanguage } from "@/i18n";
import { formatNumber } from "@/i18n/format";
import { pressedLook } from "@/theme/tokens";
import { useStyles } from "./overview.styles";
import { Bars, Panel } from "./Panel";
import { ServerPanel } from "./ServerPanel";

interface Props {
  overview: Overview;
}

function Figures({ overview: { people, votes, last_week, lists } }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const language = useLanguage();
  const full = lists.filter(({ ranked }) => ranked >= TOP_SIZE).length;
  const stocked = lists.filter(({ venue_count }) => venue_count > 0).length;
  const figures = [
    ["people", people, t("admin.overview.lastWeek", { number: last_week.people })],
    ["votes", votes, t("admin.overview.lastWeek", { number: last_week.votes })],
    ["full", full, t("admin.overview.ofLists", { count: stocked })],
  ] as const;
  return (
    <View style={styles.columns}>
      {figures.map(([name, value, note]) => (
        <Card
          key={name}
          role="group"
          aria-label={t(`admin.overview.${name}`)}
          style={styles.figure}
        >
          <Text variant="label">{t(`admin.overview.${name}`)}</Text>
          <Text variant="heading">{formatNumber(value, language)}</Text>
          <Text variant="caption" tone="muted">
            {note}
          </Text>
        </Card>
      ))}
    </View>
  );
}

function WaitingPanel({ overview }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Panel title={t("admin.overview.waiting")} style={styles.column}>
      <View>
        {Object.entries(overview.waiting).map(([page, count]) => {
          const elsewhere = overview.waiting_elsewhere[page as keyof Waiting];
          const link = { href: `#${page}` };
          return (
            <Pressable
              key={page}
              {...link}
              style={({ pressed }) => [styles.queue, pressed && pressedLook]}
            >
              <Text style={styles.name}>{t(`admin.${page}.title`)}</Text>
              {elsewhere > 0 && (
                <Text variant="caption" tone="muted">
                  {t("admin.overview.elsewhere", { number: elsewhere })}
                </Text>
              )}
              <View>
                <Tag
                  label={formatNumber(count, language)}
                  tone={count > 0 ? "warning" : "neutral"}
                />
              </View>
              <Icon name="chevron-forward" size={18} tone="muted" />
            </Pressable>
          );
        })}
      </View>
    </Panel>
  );
}

function ListsPanel({ overview }: Props) {
  const { t } = useTranslation();
  const { categoryName } = useDirectory();
  const bars = overview.lists
    .filter(({ venue_count }) => venue_count > 0)
    .sort((a, b) => b.ranked - a.ranked || b.venue_count - a.venue_count)
    .map(({ category, ranked, venue_count }) => ({
      name: categoryName(category),
      figure: t("admin.overview.ranked", { ranked, venues: venue_count }),
      fraction: ranked / TOP_SIZE,
    }));
  const note = bars.length > 0 ? "admin.overview.listsNote" : "admin.overview.noVenues";
  return (
    <Panel title={t("admin.overview.lists")} note={t(note, { voters: MIN_VOTERS })}>
      <Bars bars={bars} />
    </Panel>
  );
}

function ScreensPanel() {
  const { t } = useTranslation();
  const language = useLanguage();
  const read = useRead(["screens"], useAdmin().api.records.screenCounts);
  return (
    <Loaded read={read}>
      {({ screens }) => (
        <Panel
          title={t("admin.screens.title")}
          note={t(screens.length > 0 ? "admin.screens.note" : "admin.screens.empty", {
            days: SCREEN_COUNT_DAYS.usual,
          })}
        >
          <Bars
            bars={screens.map(({ screen, views }) => ({
              name: t(`admin.screens.name.${screen}`),
              figure: formatNumber(views, language),
              fraction: views / screens[0]!.views,
            }))}
          />
        </Panel>
      )}
    </Loaded>
  );
}

export function OverviewPage() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { api } = useAdmin();
  const { cities, cityChoices } = useDirectory();
  const [city, setCity] = useState((cities.find((one) => one.venue_count > 0) ?? cities[0]!).slug);
  const read = useRead(["overview", city], () => api.records.overview(city));
  return (
    <Page name="overview">
      <View style={styles.city}>
        <Select
          label={t("admin.field.city")}
          choices={cityChoices}
          value={city}
          onChange={setCity}
        />
      </View>
      <Loaded read={read}>
        {(overview) => (
          <>
            <Figures overview={overview} />
            <View style={styles.columns}>
              <WaitingPanel overview={overview} />
              <ServerPanel overview={overview} />
            </View>
            <ListsPanel overview={overview} />
            <ScreensPanel />
          </>
        )}
      </Loaded>
    </Page>
  );
}
