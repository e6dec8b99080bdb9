import type { CuratorList } from "@pulse/domain/schemas/curators";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/common/EmptyState";
import { CuratorForm } from "@/components/curators/CuratorForm";
import { MyListsPlaceholder } from "@/components/curators/MyListsPlaceholder";
import { BackHeader } from "@/components/layout/BackHeader";
import { Screen } from "@/components/layout/Screen";
import { useCities, usePreferences } from "@/data/hooks";
import { useMyCuratorLists } from "@/data/reads/lists";
import type { StackScreenProps } from "@/navigation/routes";

export function CuratorEditorScreen({ route }: StackScreenProps<"CuratorEditor">) {
  const { t } = useTranslation();
  const id = route.params?.id;
  const mine = useMyCuratorLists();
  const chosenCity = usePreferences(({ city }) => city);
  const cities = useCities()?.cities ?? [];

  // The form starts from the server's present copy, and no later refresh takes it away.
  const [opened, setOpened] = useState<{ list?: CuratorList } | null>(null);
  const isFresh = mine.isFetchedAfterMount && !mine.isFetching && !mine.isError && mine.data;
  const found = mine.data?.lists.find((list) => list.id === id);
  if (!opened && isFresh && (found || !id)) setOpened({ list: found });

  const city = cities.find(({ slug }) => slug === (opened?.list?.city ?? chosenCity));
  if (opened && city) return <CuratorForm city={city} opened={opened.list} />;
  return (
    <Screen header={<BackHeader title={t("curators.editor.title")} />}>
      {isFresh ? (
        <EmptyState icon="ribbon-outline" title={t("curators.editor.notFound")} />
      ) : (
        <MyListsPlaceholder mine={mine} />
      )}
    </Screen>
  );
}
