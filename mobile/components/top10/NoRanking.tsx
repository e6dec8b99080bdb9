import type { View } from "@pulse/domain/rules/pulse";
import { MIN_VOTERS } from "@pulse/domain/rules/ranking";
import type { Top10Answer } from "@pulse/domain/schemas/top10";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/common/EmptyState";

interface NoRankingProps {
  list: Top10Answer;
  view: View;
  onView: (view: View) => void;
  /** Left out for a city in which the user does not vote. */
  onSwipe?: () => void;
}

/** Says why a list has no ranked venue. */
export function NoRanking({ list, view, onView, onSwipe }: NoRankingProps) {
  const { t } = useTranslation();
  if (view === "trend" && list.ranked_counts.all_time > 0) {
    return (
      <EmptyState
        title={t("top10.quiet")}
        message={t("top10.quietBody")}
        action={{ label: t("top10.seeAllTime"), onPress: () => onView("all_time") }}
      />
    );
  }
  const isVotedDown = list.voted_down_count > 0;
  return (
    <EmptyState
      title={t(isVotedDown ? "top10.votedDown" : "top10.unranked")}
      message={t(isVotedDown ? "top10.votedDownBody" : "top10.unrankedBody", {
        needed: MIN_VOTERS,
      })}
      action={onSwipe && { label: t("top10.swipe"), onPress: onSwipe }}
    />
  );
}
