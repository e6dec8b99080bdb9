import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useShownCategories } from "@/components/categories/useCategoryLook";
import { EmptyState } from "@/components/common/EmptyState";
import { useIsShortScreen } from "@/components/common/useIsShortScreen";
import type { Filter } from "@/data/deck/hands";
import { useDevice } from "@/data/hooks";
import { useCardsLeft } from "./useCardsLeft";

/** The end of a deck, which leads on to the next category that still has cards. */
export function Finished({ filter }: { filter: Filter }) {
  const { t } = useTranslation();
  const { setCategory } = useDevice();
  const navigation = useNavigation();
  const isShort = useIsShortScreen();
  const categories = useShownCategories();
  const left = useCardsLeft(filter.city);
  const here = categories.findIndex(({ slug }) => slug === filter.category);
  const others = here < 0 ? [] : [...categories.slice(here + 1), ...categories.slice(0, here)];
  const next = others.find(({ slug }) => left[slug]);
  const suggest = { label: t("categories.suggest"), onPress: () => navigation.navigate("Suggest") };

  const onward = next && {
    label: t("discover.next", { category: next.name }),
    onPress: () => setCategory(filter.city, next.slug),
  };
  return (
    <EmptyState
      icon={isShort ? undefined : "checkmark-done"}
      title={t("discover.finished")}
      action={onward ?? suggest}
      secondaryAction={onward && suggest}
    />
  );
}
