import type { Venue } from "@pulse/domain/schemas/venues";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCategoryLook } from "@/components/categories/useCategoryLook";
import { useCity } from "@/components/city/useCity";
import { EmptyState } from "@/components/common/EmptyState";
import { Favourites } from "@/components/known/Favourites";
import { useStillLiked } from "@/components/known/NamedPlaces";
import { BackHeader } from "@/components/layout/BackHeader";
import { Screen } from "@/components/layout/Screen";
import { detailLine } from "@/components/venue/VenueRow";
import { useIsUnknownCategory } from "@/data/reads/categories";
import type { StackScreenProps } from "@/navigation/routes";

export function PlacesYouKnowScreen({ route: { params } }: StackScreenProps<"PlacesYouKnow">) {
  const { t } = useTranslation();
  const city = useCity(params?.city);
  const category = useCategoryLook(params?.category ?? "");
  const isUnknown = useIsUnknownCategory(params?.category);
  const [named, setNamed] = useState<Venue[]>([]);
  const stillLiked = useStillLiked(named);
  const header = (
    <BackHeader title={t("known.title")} subtitle={detailLine(category.name, city?.name)} />
  );
  return (
    <Screen scroll={false} padded={false} header={header}>
      {city && !isUnknown ? (
        <Favourites
          size="screen"
          city={city}
          category={params?.category}
          named={stillLiked}
          onNamed={setNamed}
        />
      ) : (
        <EmptyState icon="link-outline" title={t("top10.noSuchList")} />
      )}
    </Screen>
  );
}
