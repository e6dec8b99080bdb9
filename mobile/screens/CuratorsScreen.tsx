import { useTranslation } from "react-i18next";
import { useCity } from "@/components/city/useCity";
import { EmptyState } from "@/components/common/EmptyState";
import { StaleNote } from "@/components/common/StaleNote";
import { Text } from "@/components/common/Text";
import { CuratorListCard } from "@/components/curators/CuratorListCard";
import { Screen } from "@/components/layout/Screen";
import { TabHeader } from "@/components/layout/TabHeader";
import { Awaiting } from "@/components/common/Awaiting";
import { usePullToRefresh } from "@/components/layout/usePullToRefresh";
import { useCuratorLists } from "@/data/reads/lists";
import type { TabScreenProps } from "@/navigation/routes";

export function CuratorsScreen({ navigation }: TabScreenProps<"Curators">) {
  const { t } = useTranslation();
  const city = useCity();
  const published = useCuratorLists();
  const pull = usePullToRefresh(published.refetch);
  const lists = published.data?.lists;

  return (
    <Screen
      {...pull}
      testID="curators-screen"
      header={<TabHeader title={t("common.tabs.Curators")} />}
    >
      <StaleNote read={published} />
      {!lists ? (
        <Awaiting read={published} />
      ) : lists.length === 0 ? (
        <EmptyState
          icon="ribbon-outline"
          title={t("curators.none", { city: city?.name })}
          message={t("curators.noneBody")}
          action={{ label: t("curators.seeTop10"), onPress: () => navigation.navigate("Top10") }}
        />
      ) : (
        <>
          <Text variant="caption" tone="muted">
            {t("curators.note")}
          </Text>
          {lists.map((list) => (
            <CuratorListCard key={list.id} list={list} />
          ))}
        </>
      )}
    </Screen>
  );
}
