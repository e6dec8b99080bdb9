import type { UserList } from "@pulse/domain/schemas/lists";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EmptyState } from "@/components/common/EmptyState";
import { Text } from "@/components/common/Text";
import { BackHeader } from "@/components/layout/BackHeader";
import { Screen } from "@/components/layout/Screen";
import { useChosenCity, useCities, useMine, useUser } from "@/data/hooks";
import { ButtonPair } from "./ButtonPair";
import { listSummary } from "./listSummary";
import { ListOptions } from "./ListOptions";
import { MapButton } from "./MapButton";
import { ShareSheet } from "./ShareSheet";
import { SortableVenues } from "./SortableVenues";
import { UnsentNote } from "./UnsentNote";
import { VenuePicker } from "./VenuePicker";

export function OwnList({ list }: { list: UserList }) {
  const { t } = useTranslation();
  const { lists, removeFromList } = useUser();
  const chosenCity = useChosenCity();
  const cities = useCities()?.cities.filter(({ status }) => status === "live") ?? [];
  const saved = useMine((mine) => mine.saved);
  const [sheet, setSheet] = useState<"add" | "share" | null>(null);
  const close = () => setSheet(null);
  const { id, title, venues } = list;

  const actions = (
    <>
      <MapButton listId={id} />
      <ListOptions list={list} />
    </>
  );
  const footer = (
    <ButtonPair
      other={{ label: t("saved.share.action"), onPress: () => setSheet("share") }}
      main={{ label: t("saved.addVenues"), onPress: () => setSheet("add") }}
    />
  );
  const above = (
    <>
      <View>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text tone="muted">{listSummary(t, list)}</Text>
      </View>
      {list.taken_down && <Text tone="warning">{t("saved.takenDownBody")}</Text>}
      <UnsentNote />
      {venues.length === 0 && (
        <EmptyState
          icon="list-outline"
          title={t("saved.emptyList")}
          message={t("saved.emptyListBody")}
        />
      )}
    </>
  );
  return (
    <Screen
      testID="list-screen"
      scroll={false}
      padded={false}
      header={<BackHeader actions={actions} />}
      footer={footer}
    >
      <SortableVenues
        venues={venues}
        above={above}
        onReorder={(order) =>
          lists.reorder(
            id,
            order.map((venue) => venue.id)
          )
        }
        onRemove={(venue) => removeFromList(list, venue)}
      />
      {sheet === "share" && <ShareSheet list={list} onClose={close} />}
      {sheet === "add" && (
        <VenuePicker
          cities={cities}
          firstCity={venues.at(-1)?.city ?? chosenCity}
          offered={saved}
          chosen={venues}
          onAdd={(venue) => lists.add(id, venue)}
          onRemove={(venue) => lists.remove(id, venue)}
          onClose={close}
        />
      )}
    </Screen>
  );
}
