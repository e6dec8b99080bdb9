import { headlineRank, type Ranks } from "@pulse/domain/rules/ranking";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Tag } from "@/components/common/Tag";

const ICONS = { trend: "trending-up", all_time: "trophy" } as const;

/** "#2 All Time", or nothing for a venue in neither Top 10. `compact` shows the view as an icon. */
export function RankTag({ ranks, compact = false }: { ranks: Ranks; compact?: boolean }) {
  const { t } = useTranslation();
  const headline = headlineRank(ranks);
  if (!headline) return null;
  const { rank, view } = headline;
  const label = t("common.rankInView", { rank, view: t(`common.view.${view}`) });
  if (!compact) return <Tag tone="primary" label={label} />;
  return (
    <View accessible role="img" aria-label={label}>
      <Tag tone="primary" icon={ICONS[view]} label={`#${rank}`} />
    </View>
  );
}
