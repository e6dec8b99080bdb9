import { useTranslation } from "react-i18next";
import { Card } from "@/components/common/Card";
import { EmptyState } from "@/components/common/EmptyState";
import { StaleNote } from "@/components/common/StaleNote";
import { Text } from "@/components/common/Text";
import { BackHeader } from "@/components/layout/BackHeader";
import { Screen } from "@/components/layout/Screen";
import { Awaiting } from "@/components/common/Awaiting";
import { ReportButton } from "@/components/report/ReportButton";
import { BookmarkButton } from "@/components/saved/BookmarkButton";
import { MapCredit } from "@/components/venue/MapCredit";
import { VenueRow } from "@/components/venue/VenueRow";
import { useSharedList } from "@/data/reads/lists";
import type { StackScreenProps } from "@/navigation/routes";

export function SharedListScreen({ route, navigation }: StackScreenProps<"SharedList">) {
  const { t } = useTranslation();
  const { token, report } = route.params;
  const shared = useSharedList(token);
  const list = shared.data;
  const discover = {
    label: t("saved.discover"),
    onPress: () => navigation.navigate("Tabs", { screen: "Discover" }, { pop: true }),
  };

  return (
    <Screen testID="shared-list" header={<BackHeader title={t("saved.friend.title")} />}>
      <StaleNote read={shared} />
      {list === null ? (
        <EmptyState
          icon="link-outline"
          title={t("saved.friend.gone")}
          message={t("saved.friend.goneBody")}
          action={discover}
        />
      ) : !list ? (
        <Awaiting read={shared} />
      ) : list.venues.length === 0 ? (
        <EmptyState
          icon="list-outline"
          title={list.title}
          message={t("saved.friend.empty")}
          action={discover}
        />
      ) : (
        <>
          <Text variant="heading" role="heading">
            {list.title}
          </Text>
          <Text tone="muted">{t("saved.friend.note")}</Text>
          <Card rows>
            {list.venues.map((venue) => (
              <VenueRow key={venue.id} venue={venue} actions={<BookmarkButton venue={venue} />} />
            ))}
          </Card>
          <MapCredit venues={list.venues} />
        </>
      )}
      {list && <ReportButton subject={{ share_token: token }} startsOpen={Boolean(report)} />}
    </Screen>
  );
}
