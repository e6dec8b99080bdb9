import { useTranslation } from "react-i18next";
import { fetchSharedList } from "@/api/lists";
import { Card } from "@/components/common/Card";
import { EmptyState } from "@/components/common/EmptyState";
import { Text } from "@/components/common/Text";
import { BackHeader } from "@/components/layout/BackHeader";
import { Screen } from "@/components/layout/Screen";
import { Awaiting } from "@/components/saved/Awaiting";
import { BookmarkButton } from "@/components/saved/BookmarkButton";
import { OsmCredit } from "@/components/venue/OsmCredit";
import { VenueRow } from "@/components/venue/VenueRow";
import { useCachedResource } from "@/hooks/useCachedResource";
import type { StackScreenProps } from "@/navigation/routes";

export function SharedListScreen({ route, navigation }: StackScreenProps<"SharedList">) {
  const { t } = useTranslation();
  const { token } = route.params;
  const shared = useCachedResource(`shared/${token}`, () => fetchSharedList(token), "identity");
  const isGone = shared.failure?.kind === "refused";
  const list = isGone ? null : shared.data;
  const discover = {
    label: t("saved.discover"),
    onPress: () => navigation.navigate("Tabs", { screen: "Discover" }, { pop: true }),
  };

  return (
    <Screen testID="shared-list" header={<BackHeader title={t("saved.friend.title")} />}>
      {isGone ? (
        <EmptyState
          icon="link-outline"
          title={t("saved.friend.gone")}
          message={t("saved.friend.goneBody")}
          action={discover}
        />
      ) : !list ? (
        <Awaiting resource={shared} />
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
          <OsmCredit venues={list.venues} />
        </>
      )}
    </Screen>
  );
}
