import type { View } from "@pulse/domain/rules/pulse";
import { MIN_VOTERS } from "@pulse/domain/rules/ranking";
import type { Top10Answer } from "@pulse/domain/schemas/top10";
import { useTranslation } from "react-i18next";
import type { CategoryLook } from "@/components/categories/useCategoryLook";
import { CategoryNote } from "@/components/categories/CategoryNote";
import { useOpenCategory } from "@/components/categories/useOpenCategory";
import { Awaiting } from "@/components/common/Awaiting";
import { Card } from "@/components/common/Card";
import { EmptyState } from "@/components/common/EmptyState";
import { HowItWorksLink } from "@/components/venue/HowItWorksLink";
import { OsmCredit } from "@/components/venue/OsmCredit";
import type { Read } from "@/data/reads/useRead";
import { Contenders } from "./Contenders";
import { CountLine } from "./CountLine";
import { RankedRow } from "./RankedRow";

interface RankingProps {
  list: Read<Top10Answer>;
  category: CategoryLook;
  view: View;
}

export function Ranking({ list, category, view }: RankingProps) {
  const { t } = useTranslation();
  const openCategory = useOpenCategory();
  if (!list.data) return <Awaiting read={list} rows={7} />;

  const { entries, contenders, computed_at } = list.data;
  return (
    <>
      <CountLine list={list} />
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
      <Contenders contenders={contenders} countedAt={computed_at} />
      <CategoryNote category={category} />
      <HowItWorksLink />
      <OsmCredit venues={[...entries, ...contenders].map(({ venue }) => venue)} />
    </>
  );
}
