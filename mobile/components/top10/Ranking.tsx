import { VIEWS, type View } from "@pulse/domain/rules/pulse";
import { TOP_SIZE } from "@pulse/domain/rules/ranking";
import { top10Title } from "@pulse/domain/rules/top10-title";
import type { ListedCity } from "@pulse/domain/schemas/cities";
import type { Top10Answer } from "@pulse/domain/schemas/top10";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { CategoryNote } from "@/components/categories/CategoryNote";
import type { CategoryLook } from "@/components/categories/useCategoryLook";
import { Awaiting } from "@/components/common/Awaiting";
import { Card } from "@/components/common/Card";
import { Row } from "@/components/common/Row";
import { SegmentedControl } from "@/components/common/SegmentedControl";
import { StaleNote } from "@/components/common/StaleNote";
import { MapCredit } from "@/components/venue/MapCredit";
import { useChosenCity } from "@/data/hooks";
import type { Read } from "@/data/reads/useRead";
import { useLanguage } from "@/i18n";
import { Contenders } from "./Contenders";
import { CountLine } from "./CountLine";
import { Invitations } from "./Invitations";
import { ListActions } from "./ListActions";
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
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = top10Title(city.name, category.name, useLanguage());
  const { entries, contenders, computed_at, ranked_counts } = list;
  const [first, ...rest] = entries;
  // Browsing and voting are in the chosen city.
  const isOwnCity = useChosenCity() === city.slug;
  const showAll = () => navigation.navigate("Browse", { category: category.slug });
  const hasMoreInAllTime = first && entries.length < Math.min(TOP_SIZE, ranked_counts.all_time);

  return (
    <>
      {first ? (
        <NumberOne entry={first} view={view} />
      ) : (
        <NoRanking list={list} onAllTime={() => onView("all_time")} />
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
      <ListActions list={list} title={title} onShowAll={isOwnCity ? showAll : undefined} />
      <CountLine list={read} city={city.slug} category={category.slug} />
      <Card rows>
        {hasMoreInAllTime && (
          <Row
            icon="trophy-outline"
            title={t("top10.seeAllTime")}
            subtitle={t("top10.moreInAllTime")}
            onPress={() => onView("all_time")}
          />
        )}
        <Row
          icon="shield-checkmark-outline"
          title={t("top10.notForSale")}
          subtitle={t("how.title")}
          onPress={() => navigation.navigate("HowPulseWorks")}
        />
      </Card>
      <CategoryNote category={category} />
      <MapCredit venues={[...entries, ...contenders].map(({ venue }) => venue)} />
    </>
  );
}
