import type { View } from "@pulse/domain/rules/pulse";
import { MIN_VOTERS } from "@pulse/domain/rules/ranking";
import type { Top10Answer } from "@pulse/domain/schemas/top10";
import { useTranslation } from "react-i18next";
import type { CategoryLook } from "@/components/categories/useCategoryLook";
import { CategoryNote } from "@/components/categories/CategoryNote";
import { useOpenCategory } from "@/components/categories/useOpenCategory";
import { Card } from "@/components/common/Card";
import { EmptyState, OfflineState } from "@/components/common/EmptyState";
import { SkeletonRows } from "@/components/common/Skeleton";
import { Text } from "@/components/common/Text";
import { HowItWorksLink } from "@/components/venue/HowItWorksLink";
import { OsmCredit } from "@/components/venue/OsmCredit";
import { detailLine } from "@/components/venue/VenueRow";
import type { CachedResource } from "@/hooks/useCachedResource";
import { useLanguage } from "@/i18n";
import { formatMoment } from "@/i18n/format";
import { Contenders } from "./Contenders";
import { RankedRow } from "./RankedRow";

interface RankingProps {
  list: CachedResource<Top10Answer>;
  category: CategoryLook;
  view: View;
}

export function Ranking({ list, category, view }: RankingProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const openCategory = useOpenCategory();
  const { data, fetchedAt, failure } = list;
  if (!data || fetchedAt === null) {
    if (!failure) return <SkeletonRows count={7} />;
    return <OfflineState onRetry={list.refresh} retrying={list.isRefreshing} />;
  }

  const { entries, contenders } = data;
  const updated = t("common.updated", { time: formatMoment(fetchedAt, language) });
  return (
    <>
      <Text testID="top10-updated" variant="caption" tone={failure ? "warning" : "muted"} centered>
        {detailLine(updated, t(failure ? "top10.offline" : "top10.notForSale"))}
      </Text>
      {entries.length > 0 ? (
        <Card rows>
          {entries.map((entry) => (
            <RankedRow key={entry.venue.id} entry={entry} view={view} />
          ))}
        </Card>
      ) : (
        <EmptyState
          title={t(`top10.empty.${view}`)}
          message={t("top10.emptyBody", { needed: MIN_VOTERS })}
          action={{
            label: t("top10.swipe"),
            onPress: () => openCategory(category.slug, "Discover"),
          }}
        />
      )}
      <Contenders contenders={contenders} />
      <CategoryNote category={category} />
      <HowItWorksLink />
      <OsmCredit venues={[...entries, ...contenders].map(({ venue }) => venue)} />
    </>
  );
}
