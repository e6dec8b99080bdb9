import { NEAR_RADIUS_M } from "@pulse/domain/rules/area";
import type { City } from "@pulse/domain/schemas/cities";
import type { Venue } from "@pulse/domain/schemas/venues";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View, type TextInput } from "react-native";
import { CategoriesGate } from "@/components/categories/CategoriesGate";
import { CategoryChips } from "@/components/categories/CategoryChips";
import { districtsOf, positionOf, useArea } from "@/components/city/useArea";
import { useAreaDraft } from "@/components/city/useAreaDraft";
import { EmptyState } from "@/components/common/EmptyState";
import { SectionTitle } from "@/components/common/SectionTitle";
import { BackButton } from "@/components/layout/BackHeader";
import { styles } from "@/components/layout/Header.styles";
import { Screen } from "@/components/layout/Screen";
import { roughDistance } from "@/components/venue/useDistance";
import { useCategories } from "@/data/reads/categories";
import { useVenueSearch } from "@/data/reads/search";
import { useLanguage } from "@/i18n";
import { formatDistance } from "@/i18n/format";
import type { StackParams } from "@/navigation/routes";
import { BrowseControls, type Order } from "./BrowseControls";
import { MatchedCategory } from "./MatchedCategory";
import { queryOf, SearchField } from "./SearchField";
import { Standing } from "./Standing";
import { useOrigin } from "./useOrigin";
import { VenueList } from "./VenueList";
import { VoteRow } from "./VoteRow";

type BrowseProps = StackParams["Browse"] & { city: City };

/** A city's venues by name, category and area. Its area is its own: the deck keeps the user's. */
export function Browse({ city, ...opening }: BrowseProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const categories = useCategories();
  const field = useRef<TextInput>(null);
  const [typed, setTyped] = useState("");
  const query = queryOf(typed);
  // A search starts under All, since the guide may file a place elsewhere than the user would.
  const [chips, setChips] = useState({
    list: opening.category ?? null,
    search: null as string | null,
  });
  const mode = query ? "search" : "list";
  const deckArea = useArea();
  const draft = useAreaDraft(city, opening.search ? deckArea : undefined);
  const [order, setOrder] = useState<Order>("best");
  const origin = useOrigin();
  const isNear = positionOf(draft.area) !== undefined;

  const open = useEffectEvent(() => opening.near && draft.chooseNear());
  useEffect(() => void open(), []);

  const wanted = {
    city: city.slug,
    q: query || undefined,
    category: chips[mode] ?? undefined,
    order: order === "best" ? ("score" as const) : undefined,
    near: isNear || order === "nearest" ? origin : undefined,
  };
  const pages = useVenueSearch(draft.isLocating ? null : wanted, draft.area);

  function type(text: string): void {
    setTyped(text);
    if (!queryOf(text)) setChips({ ...chips, search: null });
  }
  function openCategory(slug: string): void {
    setTyped("");
    setChips({ list: slug, search: null });
    field.current?.blur();
  }
  function renderRow(venue: Venue) {
    const metres = wanted.near && roughDistance(wanted.near, venue);
    const distance = metres ? formatDistance(metres, language) : null;
    return <VoteRow venue={venue} place={distance} note={<Standing venue={venue} />} />;
  }

  const heading = t(`search.heading.${order}.${isNear ? "near" : "named"}`, {
    kilometres: NEAR_RADIUS_M / 1000,
    place: districtsOf(draft.area).join(", ") || city.name,
  });
  const wholeCity = { label: t("search.wholeCity"), onPress: () => draft.choose(undefined) };
  const header = (
    <View style={styles.header}>
      <BackButton />
      <View style={styles.titles}>
        <SearchField
          ref={field}
          cityName={city.name}
          autoFocus={Boolean(opening.search)}
          value={typed}
          onChangeText={type}
        />
      </View>
    </View>
  );
  return (
    <Screen scroll={false} padded={false} header={header}>
      <CategoryChips
        withAll
        selected={chips[mode]}
        onSelect={(slug) => setChips({ ...chips, [mode]: slug })}
      />
      <BrowseControls
        city={city}
        draft={draft}
        order={order}
        onOrder={setOrder}
        hasPosition={origin !== undefined}
      />
      <VenueList
        key={JSON.stringify([{ ...wanted, q: mode }, draft.area])}
        scrollsOn={!query}
        pages={pages}
        query={query}
        renderRow={renderRow}
        header={
          query ? (
            <MatchedCategory query={query} onOpen={openCategory} />
          ) : (
            <SectionTitle>{heading}</SectionTitle>
          )
        }
        empty={
          <CategoriesGate read={categories}>
            <EmptyState
              icon="map-outline"
              title={t("search.emptyArea")}
              action={draft.area && wholeCity}
            />
          </CategoriesGate>
        }
      />
    </Screen>
  );
}
