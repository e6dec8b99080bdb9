import { MIN_VOTERS, whyEmpty } from "@pulse/domain/rules/ranking";
import type { Top10Answer } from "@pulse/domain/schemas/top10";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/common/EmptyState";

interface NoRankingProps {
  list: Top10Answer;
  onAllTime: () => void;
}

/** Says why a list has no ranked venue. */
export function NoRanking({ list, onAllTime }: NoRankingProps) {
  const { t } = useTranslation();
  const reason = whyEmpty(list);
  return (
    <EmptyState
      title={t(`top10.empty.${reason}.title`)}
      message={t(`top10.empty.${reason}.body`, { needed: MIN_VOTERS })}
      action={reason === "quiet" ? { label: t("top10.seeAllTime"), onPress: onAllTime } : undefined}
    />
  );
}
