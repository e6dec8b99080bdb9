import { foldName } from "@pulse/domain/rules/names";
import { shortWhereabouts } from "@pulse/domain/rules/whereabouts";
import type { Venue } from "@pulse/domain/schemas/venues";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View, type TextInput } from "react-native";
import { queryOf, SearchField } from "@/components/browse/SearchField";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Sheet } from "@/components/common/Sheet";
import { SkeletonRows } from "@/components/common/Skeleton";
import { Text } from "@/components/common/Text";
import { ChipField } from "@/components/suggest/ChipField";
import { MapCredit } from "@/components/venue/MapCredit";
import { VenueRow } from "@/components/venue/VenueRow";
import { useVenueSearch } from "@/data/reads/search";
import { holds } from "@/data/user/mine";
import { useLanguage } from "@/i18n";
import { space } from "@/theme/tokens";
import { Checkable } from "../common/Checkable";

/** Of the window: keeps the search box from jumping as results come and go. */
const RESULTS_HEIGHT = 0.5;
const OFFERED_AT_ONCE = 50;

interface VenuePickerProps {
  /** Those that can be searched, one at a time. */
  cities: { slug: string; name: string }[];
  firstCity: string;
  /** Shown before anything is typed, and searched on the device, so also offline. */
  offered: readonly Venue[];
  chosen: Venue[];
  onAdd: (venue: Venue) => void;
  onRemove: (venue: Venue) => void;
  onClose: () => void;
}

/** Mount it only while it shows. */
export function VenuePicker(props: VenuePickerProps) {
  const { cities, firstCity, offered, chosen, onAdd, onRemove, onClose } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const { height } = useWindowDimensions();
  const [slug, setSlug] = useState(firstCity);
  const city = cities.find((one) => one.slug === slug) ?? cities[0]!;
  const [shownCount, setShownCount] = useState(OFFERED_AT_ONCE);
  const field = useRef<TextInput>(null);
  const [typed, setTyped] = useState("");
  // Choosing a venue saves it, which must not move the rows under the user's finger.
  const [firstOffered] = useState(offered);
  const q = queryOf(typed);
  const search = useVenueSearch(q ? { city: city.slug, q } : null);
  const matching = firstOffered.filter(
    ({ name, status }) => status === "active" && foldName(name).includes(foldName(q))
  );
  const hasMoreOffered = matching.length > shownCount;
  const found = (search.data ?? []).filter((one) => !holds(matching, one));
  const venues = hasMoreOffered ? matching.slice(0, shownCount) : [...matching, ...found];
  const showMore = () =>
    hasMoreOffered ? setShownCount(shownCount + OFFERED_AT_ONCE) : void search.fetchNextPage();
  const isEmpty = venues.length === 0 && !search.isError;

  return (
    <Sheet
      visible
      title={t("saved.addVenues")}
      onClose={onClose}
      footer={<Button label={t("common.done")} onPress={onClose} />}
    >
      {cities.length > 1 && (
        <ChipField
          label={t("suggest.city")}
          options={cities}
          value={city.slug}
          onChange={setSlug}
        />
      )}
      <SearchField ref={field} cityName={city.name} value={typed} onChangeText={setTyped} />
      <View style={{ minHeight: height * RESULTS_HEIGHT, gap: space.md }}>
        {venues.length > 0 && (
          <Card rows>
            {venues.map((venue) => {
              const isChosen = holds(chosen, venue);
              return (
                <Checkable
                  key={venue.id}
                  label={`${venue.name}, ${shortWhereabouts(venue, language)}`}
                  isChecked={isChosen}
                  onToggle={() => (isChosen ? onRemove(venue) : onAdd(venue))}
                >
                  <VenueRow venue={venue} onPress={null} testID="picker-row" />
                </Checkable>
              );
            })}
          </Card>
        )}
        {isEmpty && search.isFetching && <SkeletonRows count={3} />}
        {isEmpty && !search.isFetching && (
          <Text tone="muted">{t(q ? "saved.noMatch" : "saved.typeToSearch")}</Text>
        )}
        {search.isError && <Text tone="warning">{t("saved.searchOffline")}</Text>}
        {(hasMoreOffered || search.hasNextPage || search.isError) && (
          <Button
            label={t(search.isError ? "common.retry" : "search.more")}
            variant="outline"
            loading={search.isFetching}
            onPress={showMore}
          />
        )}
        <MapCredit venues={venues} />
      </View>
    </Sheet>
  );
}
