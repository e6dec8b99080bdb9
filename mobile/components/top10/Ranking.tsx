import { VIEWS, type View } from "@pulse/domain/rules/pulse";
import type { ListedCity } from "@pulse/domain/schemas/cities";
import type { Top10Answer } from "@pulse/domain/schemas/top10";
import { useTranslation } from "react-i18next";
import type { CategoryLook } from "@/components/categories/useCategoryLook";
import { Awaiting } from "@/components/common/Awaiting";
import { Card } from "@/components/common/Card";
import { SegmentedControl } from "@/components/common/SegmentedControl";
import { StaleNote } from "@/components/common/StaleNote";
import { useIsFirstFrame } from "@/components/common/useIsFirstFrame";
import { useChosenCity } from "@/data/hooks";
import type { Read } from "@/data/reads/useRead";
import { Contenders } from "./Contenders";
import { Invitations } from "./Invitations";
import { ListFooter } from "./ListFooter";
import { NoRanking } from "./NoRanking";
import { NumberOne } from "./NumberOne";
import { RankedRow } from "./RankedRow";

interface RankingProps {
  read: Read<Top10Answer>;
  city: ListedCity;
  category: CategoryLook;
  view: View;
  onView: (view: View) => void;
}

/** One category's Top 10, under the choice of its view. */
export function Ranking(props: RankingProps) {
  const { t } = useTranslation();
  const { read, view, onView } = props;
  return (
    <>
      <SegmentedControl
        label={t("top10.view")}
        options={VIEWS.map((value) => ({ value, label: t(`common.view.${value}`) }))}
        value={view}
        onChange={onView}
      />
      <StaleNote read={read} />
      {read.data ? <List {...props} list={read.data} /> : <Awaiting read={read} rows={7} />}
    </>
  );
}

function List({ list, read, city, category, view, onView }: RankingProps & { list: Top10Answer }) {
  const { entries, contenders, computed_at } = list;
  const [first, ...rest] = entries;
  // Browsing and voting are in the chosen city.
  const isOwnCity = useChosenCity() === city.slug;
  const isFirstFrame = useIsFirstFrame();
  const onAllTime = () => onView("all_time");

  return (
    <>
      {first ? (
        <NumberOne entry={first} view={view} />
      ) : (
        <NoRanking list={list} onAllTime={onAllTime} />
      )}
      {isOwnCity && list.venue_count > 0 && (
        <Invitations city={city.slug} category={category.slug} />
      )}
      {rest.length > 0 && (
        <Card rows>
          {rest.map((entry) => (
            <RankedRow key={entry.venue.id} entry={entry} view={view} />
          ))}
        </Card>
      )}
      <Contenders contenders={contenders} countedAt={computed_at} view={view} />
      {!isFirstFrame && (
        <ListFooter {...{ list, read, city, category, onAllTime }} canBrowse={isOwnCity} />
      )}
    </>
  );
}
