import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Awaiting } from "@/components/common/Awaiting";
import { EmptyState } from "@/components/common/EmptyState";
import type { Read } from "@/data/reads/useRead";
import { useShownCategories } from "./useCategoryLook";

/** Shows its children once the city is known to have venues, and until then says why not. */
export function CategoriesGate({ read, children }: { read: Read<unknown>; children: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasVenues = useShownCategories().length > 0;
  if (read.data === undefined) return <Awaiting read={read} rows={6} />;
  if (hasVenues) return children;
  return (
    <EmptyState
      icon="storefront-outline"
      title={t("categories.noVenues")}
      message={t("categories.noVenuesBody")}
      action={{ label: t("categories.suggest"), onPress: () => navigation.navigate("Suggest") }}
    />
  );
}
