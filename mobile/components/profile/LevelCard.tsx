import { levelProgress } from "@pulse/domain/rules/points";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/common/Card";
import { ProgressBar } from "@/components/common/ProgressBar";
import { Text } from "@/components/common/Text";
import { useLanguage } from "@/i18n";
import { formatNumber } from "@/i18n/format";

export function LevelCard({ points }: { points: number }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { current, next, fraction } = levelProgress(points);
  const counted = (count: number) => ({ count, points: formatNumber(count, language) });
  const ahead = next
    ? t("profile.toNext", { ...counted(next.from - points), level: t(`profile.level.${next.id}`) })
    : t("profile.topLevel");
  return (
    <Card>
      <Text variant="label" tone="muted">
        {t("profile.levelNumber", { level: current.level })}
      </Text>
      <Text variant="title">{t(`profile.level.${current.id}`)}</Text>
      <Text variant="strong" tone="primary">
        {t("profile.points", counted(points))}
      </Text>
      <ProgressBar fraction={fraction} height={8} label={t("profile.progress")} />
      <Text variant="caption" tone="muted">
        {ahead}
      </Text>
    </Card>
  );
}
