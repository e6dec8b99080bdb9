import { useTranslation } from "react-i18next";
import { Card } from "@/components/common/Card";
import { EmptyState } from "@/components/common/EmptyState";
import { StaleNote } from "@/components/common/StaleNote";
import { Text } from "@/components/common/Text";
import { CuratorName } from "@/components/curators/CuratorName";
import { PickedVenue } from "@/components/curators/PickedVenue";
import { BackHeader } from "@/components/layout/BackHeader";
import { Screen } from "@/components/layout/Screen";
import { Awaiting } from "@/components/common/Awaiting";
import { ReportButton } from "@/components/report/ReportButton";
import { MapCredit } from "@/components/venue/MapCredit";
import { useCuratorList, useCuratorLists } from "@/data/reads/lists";
import type { StackScreenProps } from "@/navigation/routes";

export function CuratorListScreen({ route, navigation }: StackScreenProps<"CuratorList">) {
  const { t } = useTranslation();
  const { id } = route.params;
  const tab = useCuratorLists();
  const inTab = tab.data?.lists.find((list) => list.id === id);
  // A link may name a list that the tab does not hold, such as another city's.
  const linked = useCuratorList(id, !inTab);
  const isGone = !inTab && linked.data === null;
  const list = inTab ?? linked.data?.list;
  const showOthers = () => navigation.navigate("Tabs", { screen: "Curators" }, { pop: true });

  return (
    <Screen testID="curator-list" header={<BackHeader />}>
      <StaleNote read={inTab ? tab : linked} />
      {isGone ? (
        <EmptyState
          icon="ribbon-outline"
          title={t("curators.gone")}
          action={{ label: t("curators.seeOthers"), onPress: showOthers }}
        />
      ) : !list ? (
        <Awaiting read={linked} />
      ) : (
        <>
          <Text variant="heading" role="heading">
            {list.title}
          </Text>
          <CuratorName name={list.curator_name} />
          {list.intro ? <Text tone="muted">{list.intro}</Text> : null}
          <Card rows>
            {list.venues.map((venue) => (
              <PickedVenue key={venue.id} venue={venue} />
            ))}
          </Card>
          <MapCredit venues={list.venues} />
          <ReportButton subject={{ curator_list_id: id }} />
        </>
      )}
    </Screen>
  );
}
