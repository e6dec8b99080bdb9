import { headlineRank, type Ranks } from "@pulse/domain/rules/ranking";
import { useTranslation } from "react-i18next";
import { Tag } from "@/components/common/Tag";

/** "#2 All Time", or nothing for a venue that is in neither Top 10. */
export function RankTag({ ranks }: { ranks: Ranks }) {
  const { t } = useTranslation();
  const headline = headlineRank(ranks);
  if (!headline) return null;
  const view = t(`common.view.${headline.view}`);
  return <Tag tone="primary" label={t("common.rankInView", { rank: headline.rank, view })} />;
}
