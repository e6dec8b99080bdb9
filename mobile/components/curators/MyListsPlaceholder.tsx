import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/common/EmptyState";
import { Awaiting } from "@/components/saved/Awaiting";
import type { CachedResource } from "@/hooks/useCachedResource";

/** Stands in for a curator's own lists while there are none to show. */
export function MyListsPlaceholder({ mine }: { mine: CachedResource<unknown> }) {
  const { t } = useTranslation();
  if (mine.failure?.kind !== "refused") return <Awaiting resource={mine} />;
  return <EmptyState icon="ribbon-outline" title={t("curators.onlyCurators")} />;
}
