import type { Venue } from "@pulse/domain/schemas/venues";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Awaiting } from "@/components/common/Awaiting";
import { Button } from "@/components/common/Button";
import { RowList, type RowListProps } from "@/components/common/RowList";
import { Text } from "@/components/common/Text";
import { MapCredit } from "@/components/venue/MapCredit";
import type { VenuePages } from "@/data/reads/search";

interface VenueListProps extends Pick<RowListProps<Venue>, "renderRow" | "header" | "isPlain"> {
  pages: VenuePages;
  /** What was searched for, which can then be suggested. */
  query: string;
  /** Stands where there are no venues and no query. */
  empty?: ReactNode;
  /** Otherwise a button brings the next page. */
  scrollsOn?: boolean;
}

/** Pages of venues, with what to say while they load, fail or run out. */
export function VenueList({ pages, query, empty, scrollsOn, ...list }: VenueListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const venues = pages.data ?? [];
  const isAwaited = !pages.data || pages.isPlaceholderData;
  const isEmpty = !isAwaited && venues.length === 0;
  const canGoOn = scrollsOn && pages.hasNextPage && !pages.isFetching && !pages.isError;

  const footer = (
    <>
      {isAwaited && <Awaiting read={pages} rows={3} isTerse={list.isPlain} />}
      {isEmpty && !query && empty}
      {isEmpty && query !== "" && (
        <Text role="status" variant="strong" centered>
          {t("search.nothing")}
        </Text>
      )}
      {pages.hasNextPage && (
        <Button
          label={t(pages.isError ? "common.retry" : "search.more")}
          variant="ghost"
          loading={pages.isFetching}
          onPress={() => void pages.fetchNextPage()}
        />
      )}
      {query !== "" && !isAwaited && (
        <Button
          variant={isEmpty ? "outline" : "ghost"}
          icon="add"
          label={isEmpty ? t("search.suggest", { name: query }) : t("search.notHere")}
          onPress={() => navigation.navigate("Suggest", { name: query })}
        />
      )}
      <MapCredit venues={venues} />
    </>
  );
  return (
    <RowList
      {...list}
      groups={[{ key: "venues", data: venues }]}
      footer={footer}
      onEndReached={() => canGoOn && void pages.fetchNextPage()}
    />
  );
}
