import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";
import type { useVenueSearch } from "@/data/reads/search";

/** Loads a search's next page, if it has one. */
export function MoreVenues({ search }: { search: ReturnType<typeof useVenueSearch> }) {
  const { t } = useTranslation();
  if (!search.hasNextPage) return null;
  return (
    <Button
      label={t(search.isError ? "common.retry" : "search.more")}
      variant="outline"
      loading={search.isFetching}
      onPress={() => void search.fetchNextPage()}
    />
  );
}
