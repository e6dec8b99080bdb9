import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, OfflineState } from "@/components/common/EmptyState";
import { SkeletonRows } from "@/components/common/Skeleton";
import { useShownCategories } from "./useCategoryLook";
import type { FreshCategories } from "./useFreshCategories";

/** Shows its children once the city is known to have venues, and until then says why not. */
export function CategoriesGate(props: FreshCategories & { children: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasVenues = useShownCategories().length > 0;
  if (props.status === "loading") return <SkeletonRows count={6} />;
  if (props.status === "failed") return <OfflineState onRetry={props.refresh} />;
  if (hasVenues) return props.children;
  return (
    <EmptyState
      icon="storefront-outline"
      title={t("categories.noVenues")}
      message={t("categories.noVenuesBody")}
      action={{ label: t("categories.suggest"), onPress: () => navigation.navigate("Suggest") }}
    />
  );
}
