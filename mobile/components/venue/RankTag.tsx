import { headlineRank, type Ranks } from "@pulse/domain/rules/ranking";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Tag } from "@/components/common/Tag";

const ICONS = { trend: "trending-up", all_time: "trophy" } as const;

interface RankTagProps {
  ranks: Ranks;
  /** Also shows a rank below the Top 10. */
  beyondTop?: boolean;
}

/** "#2" with an icon for its view, or nothing for a venue that is in neither Top 10. */
export function RankTag({ ranks, beyondTop }: RankTagProps) {
  const { t } = useTranslation();
  const view = beyondTop
    ? (["all_time", "trend"] as const).find((one) => ranks[one] !== null)
    : headlineRank(ranks)?.view;
  if (!view) return null;
  const rank = ranks[view];
  const label = t("common.rankInView", { rank, view: t(`common.view.${view}`) });
  return (
    <View accessible role="img" aria-label={label}>
      <Tag tone="primary" icon={ICONS[view]} label={`#${rank}`} />
    </View>
  );
}
