import { TOP_SIZE } from "@pulse/domain/rules/ranking";
import { top10Title } from "@pulse/domain/rules/top10-title";
import type { City } from "@pulse/domain/schemas/cities";
import type { Top10Answer } from "@pulse/domain/schemas/top10";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CategoryNote } from "@/components/categories/CategoryNote";
import type { CategoryLook } from "@/components/categories/useCategoryLook";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Row } from "@/components/common/Row";
import { useShareLink } from "@/components/share/useShareLink";
import { MapCredit } from "@/components/venue/MapCredit";
import type { Read } from "@/data/reads/useRead";
import { useLanguage } from "@/i18n";
import { formatNumber } from "@/i18n/format";
import { space } from "@/theme/tokens";
import { CountLine } from "./CountLine";

interface ListFooterProps {
  list: Top10Answer;
  read: Read<Top10Answer>;
  city: City;
  category: CategoryLook;
  canBrowse: boolean;
  onAllTime: () => void;
}

export function ListFooter({ list, read, city, category, canBrowse, onAllTime }: ListFooterProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { share, dialog } = useShareLink();
  const { entries, contenders, venue_count, ranked_counts } = list;
  const hasMoreInAllTime =
    entries.length > 0 && entries.length < Math.min(TOP_SIZE, ranked_counts.all_time);

  return (
    <>
      <View style={{ flexDirection: "row", flexWrap: "wrap", gap: space.sm }}>
        {canBrowse && venue_count > 1 && (
          <Button
            label={t("top10.all", { total: formatNumber(venue_count, language) })}
            variant="outline"
            onPress={() => navigation.navigate("Browse", { category: category.slug })}
            style={{ flexGrow: 3, flexShrink: 1 }}
          />
        )}
        <Button
          label={t("share.action")}
          icon="share-outline"
          variant="outline"
          onPress={() => void share(top10Title(city.name, category.name, language), list.url)}
          style={{ flexGrow: 1 }}
        />
        {dialog}
      </View>
      <CountLine list={read} city={city.slug} category={category.slug} />
      <Card rows>
        {hasMoreInAllTime && (
          <Row
            icon="trophy-outline"
            title={t("top10.seeAllTime")}
            subtitle={t("top10.moreInAllTime")}
            onPress={onAllTime}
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
