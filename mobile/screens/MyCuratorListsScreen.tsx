import { MAX_CURATOR_LIST_VENUES } from "@pulse/domain/rules/limits";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { EmptyState } from "@/components/common/EmptyState";
import { Row } from "@/components/common/Row";
import { StaleNote } from "@/components/common/StaleNote";
import { MyListsPlaceholder } from "@/components/curators/MyListsPlaceholder";
import { StatusTag } from "@/components/curators/StatusTag";
import { BackHeader } from "@/components/layout/BackHeader";
import { Screen } from "@/components/layout/Screen";
import { detailLine } from "@/components/venue/VenueRow";
import { useCities } from "@/data/hooks";
import { useMyCuratorLists } from "@/data/reads/lists";
import type { StackScreenProps } from "@/navigation/routes";

export function MyCuratorListsScreen({ navigation }: StackScreenProps<"MyCuratorLists">) {
  const { t } = useTranslation();
  const cities = useCities()?.cities ?? [];
  const mine = useMyCuratorLists();
  const lists = mine.data?.lists;

  const footer = lists && (
    <Button
      label={t("saved.newList")}
      icon="add"
      onPress={() => navigation.navigate("CuratorEditor")}
    />
  );
  return (
    <Screen
      testID="my-curator-lists"
      header={<BackHeader title={t("curators.mine")} />}
      footer={footer}
    >
      <StaleNote read={mine} />
      {!lists ? (
        <MyListsPlaceholder mine={mine} />
      ) : lists.length === 0 ? (
        <EmptyState
          icon="ribbon-outline"
          title={t("curators.noneOfMine")}
          message={t("curators.noneOfMineBody", { max: MAX_CURATOR_LIST_VENUES })}
        />
      ) : (
        <Card rows>
          {lists.map((list) => (
            <Row
              key={list.id}
              title={list.title}
              subtitle={detailLine(
                cities.find(({ slug }) => slug === list.city)?.name,
                t("saved.venues", { count: list.venue_count })
              )}
              trailing={<StatusTag list={list} />}
              onPress={() => navigation.navigate("CuratorEditor", { id: list.id })}
            />
          ))}
        </Card>
      )}
    </Screen>
  );
}
