import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/common/EmptyState";
import { Awaiting } from "@/components/common/Awaiting";
import type { Read } from "@/data/reads/useRead";

/** Stands in for a curator's own lists while there are none to show. */
export function MyListsPlaceholder({ mine }: { mine: Read<unknown> }) {
  const { t } = useTranslation();
  if (mine.data !== null) return <Awaiting read={mine} />;
  return <EmptyState icon="ribbon-outline" title={t("curators.onlyCurators")} />;
}
