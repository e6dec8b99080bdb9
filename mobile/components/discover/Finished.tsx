import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { CategoriesGate } from "@/components/categories/CategoriesGate";
import { useShownCategories } from "@/components/categories/useCategoryLook";
import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { useIsShortScreen } from "@/components/common/useIsShortScreen";
import type { Filter } from "@/data/deck/hands";
import { useDevice, useMine, useVotedCounts } from "@/data/hooks";
import { useCategories } from "@/data/reads/categories";

/** The first category after this one with a venue that the user has neither voted on nor passed. */
function useNextCategory({ city, category }: Filter) {
  const categories = useShownCategories();
  const voted = useVotedCounts(city);
  const passes = useMine((mine) => Object.values(mine.passes).filter((one) => one.city === city));
  const here = categories.findIndex(({ slug }) => slug === category);
  const others = here < 0 ? [] : [...categories.slice(here + 1), ...categories.slice(0, here)];
  const answered = (slug: string) =>
    (voted[slug] ?? 0) + passes.filter((pass) => pass.category === slug).length;
  return others.find(({ slug, venue_count }) => venue_count > answered(slug));
}

/** The end of a deck. It leads to the category's full list, and on to one that still has cards. */
export function Finished({ filter }: { filter: Filter }) {
  const { t } = useTranslation();
  const { setCategory } = useDevice();
  const navigation = useNavigation();
  const isShort = useIsShortScreen();
  const next = useNextCategory(filter);

  const seeAll = {
    label: t("discover.seeAll"),
    onPress: () => navigation.navigate("Browse", { category: filter.category ?? undefined }),
  };
  const onward = next && {
    label: t("discover.next", { category: next.name }),
    onPress: () => setCategory(filter.city, next.slug),
  };
  return (
    <CategoriesGate read={useCategories()}>
      <EmptyState
        icon={isShort ? undefined : "checkmark-done"}
        title={t("discover.finished")}
        action={onward ?? seeAll}
        secondaryAction={onward && seeAll}
      />
      <Button
        variant="ghost"
        label={t("categories.suggest")}
        onPress={() => navigation.navigate("Suggest")}
      />
    </CategoriesGate>
  );
}
