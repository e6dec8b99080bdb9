import { VIEWS, type View } from "@pulse/domain/rules/pulse";
import { TOP_SIZE } from "@pulse/domain/rules/ranking";
import type { ListedCity } from "@pulse/domain/schemas/cities";
import type { Top10Answer } from "@pulse/domain/schemas/top10";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { CategoryNote } from "@/components/categories/CategoryNote";
import type { CategoryLook } from "@/components/categories/useCategoryLook";
import { useOpenCategory } from "@/components/categories/useOpenCategory";
import { Awaiting } from "@/components/common/Awaiting";
import { Card } from "@/components/common/Card";
import { Row } from "@/components/common/Row";
import { SegmentedControl } from "@/components/common/SegmentedControl";
import { StaleNote } from "@/components/common/StaleNote";
import { OsmCredit } from "@/components/venue/OsmCredit";
import { useChosenCity } from "@/data/hooks";
import type { Read } from "@/data/reads/useRead";
import { Contenders } from "./Contenders";
import { CountLine } from "./CountLine";
import { ListActions } from "./ListActions";
import { NoRanking } from "./NoRanking";
import { RankedVenues } from "./RankedVenues";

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
  const openCategory = useOpenCategory();
  const { entries, contenders, computed_at, ranked_counts } = list;
  // The deck and the other lists are those of the chosen city.
  const isOwnCity = useChosenCity() === city.slug;
  const inOwnCity = (action: () => void) => (isOwnCity ? action : undefined);
  const params = { category: category.slug };
  const isShort = entries.length < TOP_SIZE;
  const hasMoreInAllTime = isShort && entries.length > 0 && ranked_counts.all_time > entries.length;

  return (
    <>
      <RankedVenues entries={entries} view={view} />
      {entries.length === 0 && (
        <NoRanking
          {...{ list, view, onView }}
          onSwipe={inOwnCity(() => openCategory(category.slug, "Discover"))}
        />
      )}
      <ListActions
        list={list}
        title={t("top10.shareTitle", { city: city.name, category: category.name })}
        onShowAll={inOwnCity(() => navigation.navigate("AllVenues", params))}
      />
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
        {isOwnCity && (
          <Row
            icon="heart-outline"
            title={t("known.title")}
            subtitle={t(isShort ? "top10.fillTheList" : "top10.haveYourSay")}
            onPress={() => navigation.navigate("PlacesYouKnow", params)}
          />
        )}
        <Row
          icon="shield-checkmark-outline"
          title={t("top10.notForSale")}
          subtitle={t("how.title")}
          onPress={() => navigation.navigate("HowPulseWorks")}
        />
      </Card>
      <Contenders contenders={contenders} countedAt={computed_at} view={view} />
      <CategoryNote category={category} />
      <OsmCredit venues={[...entries, ...contenders].map(({ venue }) => venue)} />
    </>
  );
}
