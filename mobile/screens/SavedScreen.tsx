import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/common/Card";
import { Row } from "@/components/common/Row";
import { SectionTitle } from "@/components/common/SectionTitle";
import { Text } from "@/components/common/Text";
import { Screen } from "@/components/layout/Screen";
import { TabHeader } from "@/components/layout/TabHeader";
import { ALL_SAVED } from "@/components/saved/allSaved";
import { listSummary } from "@/components/saved/listSummary";
import { MapButton } from "@/components/saved/MapButton";
import { NewListButton } from "@/components/saved/NewListButton";
import { UnsentNote } from "@/components/saved/UnsentNote";
import { usePullToRefresh } from "@/components/layout/usePullToRefresh";
import { useMine, useUser } from "@/data/hooks";
import type { TabScreenProps } from "@/navigation/routes";

export function SavedScreen({ navigation }: TabScreenProps<"Saved">) {
  const { t } = useTranslation();
  const { refresh } = useUser();
  const lists = useMine((mine) => mine.lists);
  const savedCount = useMine(({ saved }) => saved.length);
  const pull = usePullToRefresh(refresh);
  useFocusEffect(useCallback(() => void refresh(), [refresh]));
  const open = (id: string) => navigation.navigate("List", { id });

  return (
    <Screen
      {...pull}
      testID="saved-screen"
      header={<TabHeader title={t("common.tabs.Saved")} showCity={false} actions={<MapButton />} />}
    >
      <UnsentNote />
      <Card rows>
        <Row
          icon="bookmark-outline"
          title={t("saved.all")}
          subtitle={t("saved.venues", { count: savedCount })}
          onPress={() => open(ALL_SAVED)}
        />
        <Row
          icon="heart-outline"
          title={t("picks.title")}
          onPress={() => navigation.navigate("MyPicks")}
        />
      </Card>
      <SectionTitle>{t("saved.myLists")}</SectionTitle>
      {lists.length === 0 ? (
        <Text tone="muted">{t("saved.noLists")}</Text>
      ) : (
        <Card rows>
          {lists.map((list) => (
            <Row
              key={list.id}
              testID="list-row"
              icon="list-outline"
              title={list.title}
              subtitle={listSummary(t, list)}
              onPress={() => open(list.id)}
            />
          ))}
        </Card>
      )}
      <NewListButton onCreated={open} />
    </Screen>
  );
}
