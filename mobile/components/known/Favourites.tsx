import { whereaboutsInDistrict } from "@pulse/domain/rules/whereabouts";
import type { City } from "@pulse/domain/schemas/cities";
import type { Venue } from "@pulse/domain/schemas/venues";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View, type TextInput } from "react-native";
import { queryOf, SearchField } from "@/components/browse/SearchField";
import { VenueList } from "@/components/browse/VenueList";
import { VoteRow } from "@/components/browse/VoteRow";
import { Text } from "@/components/common/Text";
import { detailLine } from "@/components/venue/VenueRow";
import { usePreferences } from "@/data/hooks";
import { useKnownVenues, useVenueSearch } from "@/data/reads/search";
import { useLanguage } from "@/i18n";
import { useStyles } from "./Favourites.styles";
import { NamedPlaces } from "./NamedPlaces";

const ROWS_AT_ONCE = { card: 5, screen: 20 } as const;

interface FavouritesProps {
  city: City;
  /** Of the rows. The search covers every category, since the guide may file a place elsewhere. */
  category?: string;
  size: keyof typeof ROWS_AT_ONCE;
  /** The places liked here so far. */
  named: Venue[];
  onNamed: (named: Venue[]) => void;
  onFocus?: () => void;
}

/** A search for places that the user loves, over the rows that they are likeliest to know. */
export function Favourites({ city, category, size, named, onNamed, onFocus }: FavouritesProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const language = useLanguage();
  const field = useRef<TextInput>(null);
  const [typed, setTyped] = useState("");
  const query = queryOf(typed);
  const area = usePreferences(({ areaByCity }) => areaByCity[city.slug]);
  const known = useKnownVenues({ city: city.slug, category, limit: ROWS_AT_ONCE[size] }, area);
  const found = useVenueSearch(query ? { city: city.slug, q: query } : null, area);
  const pages = query ? found : known;
  // A row's own heart shows its like, and a chip for it would push the rows from under the finger.
  const outOfView = named.filter(({ id }) => !known.data?.some((row) => row.id === id));

  function name(venue: Venue): void {
    onNamed([...named.filter(({ id }) => id !== venue.id), venue]);
    if (!query) return;
    AccessibilityInfo.announceForAccessibility(t("known.liked", { name: venue.name }));
    setTyped("");
    field.current?.focus();
  }

  /** On the card a row has two lines, so that three fit above a keyboard. */
  const tightened = (venue: Venue) => ({
    lines: 1 as const,
    place: detailLine(venue.district, whereaboutsInDistrict(venue, language)),
    withCategory: !pages.data?.some((other) => other !== venue && other.name === venue.name),
  });

  const heading = (
    <View>
      <NamedPlaces venues={outOfView} />
      {known.data?.length !== 0 && (
        <Text variant="strong" role="heading" aria-level={size === "card" ? 3 : 2}>
          {t("known.intro")}
        </Text>
      )}
    </View>
  );
  return (
    <>
      <View style={styles.search}>
        <SearchField
          ref={field}
          cityName={city.name}
          value={typed}
          onChangeText={setTyped}
          onFocus={onFocus}
        />
      </View>
      <VenueList
        key={query ? "found" : "known"}
        pages={pages}
        query={query}
        isPlain={size === "card"}
        scrollsOn={size === "screen" && !query}
        header={query ? undefined : heading}
        renderRow={(venue) => (
          <VoteRow
            withCategory={venue.category !== category}
            {...(size === "card" && tightened(venue))}
            venue={venue}
            onLike={name}
            likesOnPress={query !== ""}
          />
        )}
        empty={
          <Text tone="muted" centered>
            {t("known.finished")}
          </Text>
        }
      />
    </>
  );
}
