import { useTranslation } from "react-i18next";
import { lookOf } from "@/components/categories/useCategoryLook";
import { useCity } from "@/components/city/useCity";
import { Awaiting } from "@/components/common/Awaiting";
import { EmptyState } from "@/components/common/EmptyState";
import { RowList } from "@/components/common/RowList";
import { Text } from "@/components/common/Text";
import { BackHeader } from "@/components/layout/BackHeader";
import { Screen } from "@/components/layout/Screen";
import { PickRow } from "@/components/picks/PickRow";
import { useShownPicks } from "@/components/picks/useShownPicks";
import { MapCredit } from "@/components/venue/MapCredit";
import { useChosenCity } from "@/data/hooks";
import { useKnownCategories } from "@/data/reads/categories";
import { usePicks } from "@/data/reads/picks";
import { useLanguage } from "@/i18n";
import type { StackScreenProps } from "@/navigation/routes";

export function MyPicksScreen({ navigation }: StackScreenProps<"MyPicks">) {
  const { t } = useTranslation();
  const language = useLanguage();
  const city = useCity()?.name;
  const { read, picks, likedIds } = usePicks(useChosenCity());
  const shown = useShownPicks(picks);
  const groups = (useKnownCategories() ?? [])
    .map((category) => ({
      key: category.slug,
      title: lookOf(category, language).name,
      data: shown.filter(({ venue }) => venue.category === category.slug),
    }))
    .filter(({ data }) => data.length > 0);
  const header = <BackHeader title={t("picks.title")} />;

  if (groups.length === 0) {
    return (
      <Screen header={header}>
        {likedIds.length > 0 || (!read.data && read.errorUpdateCount === 0) ? (
          <Awaiting read={read} />
        ) : (
          <EmptyState
            icon="heart-outline"
            title={t("picks.empty")}
            message={t("picks.emptyBody", { city })}
            action={{
              label: t("known.title"),
              onPress: () => navigation.navigate("PlacesYouKnow"),
            }}
          />
        )}
      </Screen>
    );
  }
  const shownIds = new Set(shown.map(({ id }) => id));
  const unshown = likedIds.filter((id) => !shownIds.has(id)).length;
  return (
    <Screen header={header} scroll={false} padded={false}>
      <RowList
        groups={groups}
        renderRow={(pick) => <PickRow {...pick} />}
        header={
          <>
            <Text variant="caption" tone="muted">
              {t("picks.intro", { city })}
            </Text>
            {unshown > 0 && !read.isFetching && (
              <Text role="status" variant="caption" tone="warning">
                {t(read.isError ? "picks.moreOnline" : "picks.moreUnlisted", { count: unshown })}
              </Text>
            )}
          </>
        }
        footer={<MapCredit venues={shown.map(({ venue }) => venue)} />}
      />
    </Screen>
  );
}
