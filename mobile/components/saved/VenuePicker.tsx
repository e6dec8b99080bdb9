import { TEXT_LENGTHS } from "@pulse/domain/rules/limits";
import { foldName, tidyText } from "@pulse/domain/rules/names";
import type { Venue } from "@pulse/domain/schemas/venues";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Sheet } from "@/components/common/Sheet";
import { SkeletonRows } from "@/components/common/Skeleton";
import { Text } from "@/components/common/Text";
import { TextField } from "@/components/common/TextField";
import { OsmCredit } from "@/components/venue/OsmCredit";
import { VenueRow } from "@/components/venue/VenueRow";
import { useVenueSearch } from "@/data/reads/search";
import { holds } from "@/data/user/mine";
import { space } from "@/theme/tokens";
import { Checkable } from "./Checkable";

/** Of the window: keeps the search box from jumping as results come and go. */
const RESULTS_HEIGHT = 0.5;
const MOST_OFFERED = 50;

interface VenuePickerProps {
  city: { slug: string; name: string };
  /** Shown before anything is typed, and searched on the device, so also offline. */
  offered: readonly Venue[];
  chosen: Venue[];
  onAdd: (venue: Venue) => void;
  onRemove: (venue: Venue) => void;
  onClose: () => void;
}

/** Mount it only while it shows. */
export function VenuePicker({ city, offered, chosen, onAdd, onRemove, onClose }: VenuePickerProps) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [typed, setTyped] = useState("");
  // Choosing a venue saves it, which must not move the rows under the user's finger.
  const [firstOffered] = useState(offered);
  const folded = foldName(typed);
  const search = useVenueSearch(folded ? { city: city.slug, q: tidyText(typed) } : null);
  const nearby = firstOffered
    .filter(({ name, status }) => status === "active" && foldName(name).includes(folded))
    .slice(0, MOST_OFFERED);
  const venues = [...nearby, ...(search.data ?? []).filter((one) => !holds(nearby, one))];
  const isEmpty = venues.length === 0 && !search.isError;

  return (
    <Sheet
      visible
      title={t("saved.addVenues")}
      onClose={onClose}
      footer={<Button label={t("common.done")} onPress={onClose} />}
    >
      <TextField
        label={t("saved.searchIn", { city: city.name })}
        value={typed}
        onChangeText={setTyped}
        maxLength={TEXT_LENGTHS.search.max}
        inputMode="search"
        enterKeyHint="search"
        autoCorrect={false}
      />
      <View style={{ minHeight: height * RESULTS_HEIGHT, gap: space.md }}>
        {venues.length > 0 && (
          <Card rows>
            {venues.map((venue) => {
              const isChosen = holds(chosen, venue);
              return (
                <Checkable
                  key={venue.id}
                  label={`${venue.name}, ${venue.district}`}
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
          <Text tone="muted">{t(folded ? "saved.noMatch" : "saved.typeToSearch")}</Text>
        )}
        {search.isError && <Text tone="warning">{t("saved.searchOffline")}</Text>}
        {(search.hasNextPage || search.isError) && (
          <Button
            label={t(search.isError ? "common.retry" : "search.more")}
            variant="outline"
            loading={search.isFetching}
            onPress={() => void search.fetchNextPage()}
          />
        )}
        <OsmCredit venues={venues} />
      </View>
    </Sheet>
  );
}
