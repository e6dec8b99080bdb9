import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/common/EmptyState";
import { BackHeader } from "@/components/layout/BackHeader";
import { Screen } from "@/components/layout/Screen";
import { ALL_SAVED } from "@/components/saved/allSaved";
import { AllSavedList } from "@/components/saved/AllSavedList";
import { OwnList } from "@/components/saved/OwnList";
import { useMine } from "@/data/hooks";
import type { StackScreenProps } from "@/navigation/routes";

export function ListScreen({ route, navigation }: StackScreenProps<"List">) {
  const { t } = useTranslation();
  const { id } = route.params;
  const list = useMine(({ lists }) => lists.find((one) => one.id === id));
  if (id === ALL_SAVED) return <AllSavedList />;
  if (list) return <OwnList key={id} list={list} />;

  const showSaved = () => navigation.navigate("Tabs", { screen: "Saved" }, { pop: true });
  return (
    <Screen header={<BackHeader />}>
      <EmptyState
        icon="list-outline"
        title={t("saved.listGone")}
        message={t("saved.listGoneBody")}
        action={{ label: t("saved.backToSaved"), onPress: showSaved }}
      />
    </Screen>
  );
}
