import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Awaiting } from "@/components/common/Awaiting";
import { EmptyState } from "@/components/common/EmptyState";
import { MoreVenues } from "@/components/search/MoreVenues";
import { useVenueSearch } from "@/data/reads/search";
import { KnownRows } from "./KnownRows";

interface FavouritesProps {
  city: string;
  category: string;
  query: string;
}

/** Searches the category, and then the others: the guide may file a favourite elsewhere. */
export function Favourites({ city, category, query: q }: FavouritesProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const here = useVenueSearch({ city, category, q });
  const isNotHere = here.data?.length === 0;
  const elsewhere = useVenueSearch(isNotHere ? { city, q } : null);
  const search = isNotHere ? elsewhere : here;

  if (!search.data) return <Awaiting read={search} rows={3} />;
  if (search.data.length === 0) {
    const suggest = () => navigation.navigate("Suggest", { name: q });
    return (
      <EmptyState
        icon="search-outline"
        title={t("known.nothing")}
        action={{ label: t("categories.suggest"), onPress: suggest }}
      />
    );
  }
  return (
    <>
      <KnownRows venues={search.data} />
      <MoreVenues search={search} />
    </>
  );
}
