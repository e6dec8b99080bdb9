import { COUNTED_CHECK_INS } from "@pulse/domain/rules/check-in";
import { DUELS_PER_DAY, SWIPES_PER_DAY } from "@pulse/domain/rules/limits";
import { PASS_LIFETIME } from "@pulse/domain/rules/passes";
import { EVENT_KINDS, EVENT_POINTS, RECOMPUTE_INTERVAL, TREND } from "@pulse/domain/rules/pulse";
import { MIN_VOTERS } from "@pulse/domain/rules/ranking";
import { DAY, MINUTE } from "@pulse/domain/rules/time";
import { BASE_WEIGHT, VISIT_BONUS } from "@pulse/domain/rules/weight";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/common/Card";
import { Row } from "@/components/common/Row";
import { SectionTitle } from "@/components/common/SectionTitle";
import { Text } from "@/components/common/Text";
import { BackHeader } from "@/components/layout/BackHeader";
import { Screen } from "@/components/layout/Screen";
import { useLanguage } from "@/i18n";
import { formatNumber, formatSigned } from "@/i18n/format";

const EVENT_ICONS = {
  like: "heart-outline",
  save: "bookmark-outline",
  skip: "close",
  duel_win: "trophy-outline",
  duel_loss: "trending-down",
  checkin: "location-outline",
} as const;

const EVENTS = [...EVENT_KINDS].sort((a, b) => EVENT_POINTS[b] - EVENT_POINTS[a]);

const WEIGHTS = [
  { id: "linked", icon: "mail-outline", factor: BASE_WEIGHT.linked },
  { id: "anonymous", icon: "person-outline", factor: BASE_WEIGHT.anonymous },
  { id: "visited", icon: "location-outline", factor: VISIT_BONUS.factor },
] as const;

const RULES = ["pass", "checkIns", "views", "ranking", "fairness", "money"] as const;

const FIGURES = {
  ...TREND,
  days: VISIT_BONUS.window / DAY,
  needed: MIN_VOTERS,
  minutes: RECOMPUTE_INTERVAL / MINUTE,
  passDays: PASS_LIFETIME / DAY,
  checkIns: COUNTED_CHECK_INS.most,
  checkInDays: COUNTED_CHECK_INS.window / DAY,
  swipes: SWIPES_PER_DAY,
  duels: DUELS_PER_DAY,
};

export function HowPulseWorksScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Screen header={<BackHeader title={t("how.title")} />}>
      <Text tone="muted">{t("how.intro")}</Text>
      <SectionTitle>{t("how.points")}</SectionTitle>
      <Card rows>
        {EVENTS.map((kind) => (
          <Row
            key={kind}
            icon={EVENT_ICONS[kind]}
            title={t(`how.event.${kind}`)}
            trailing={
              <Text variant="strong" tone={EVENT_POINTS[kind] > 0 ? "success" : "danger"}>
                {formatSigned(EVENT_POINTS[kind], language)}
              </Text>
            }
          />
        ))}
      </Card>
      <SectionTitle>{t("how.weight")}</SectionTitle>
      <Card rows>
        {WEIGHTS.map(({ id, icon, factor }) => (
          <Row
            key={id}
            icon={icon}
            title={t(`how.${id}`, FIGURES)}
            trailing={<Text variant="strong">×{formatNumber(factor, language, 1)}</Text>}
          />
        ))}
      </Card>
      {RULES.map((rule) => (
        <Card key={rule}>
          <Text variant="strong" role="heading" aria-level={2}>
            {t(`how.rules.${rule}.title`)}
          </Text>
          <Text tone="muted">{t(`how.rules.${rule}.body`, FIGURES)}</Text>
        </Card>
      ))}
    </Screen>
  );
}
