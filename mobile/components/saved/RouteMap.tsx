import type { Point } from "@pulse/domain/rules/geo";
import { ROUTE_STOPS } from "@pulse/domain/rules/limits";
import { straightWalk } from "@pulse/domain/rules/walks";
import type { Venue } from "@pulse/domain/schemas/venues";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { IconButton } from "@/components/common/IconButton";
import { Text } from "@/components/common/Text";
import { PinMap } from "@/components/map/PinMap";
import type { Pin } from "@/components/map/types";
import { MapCredit } from "@/components/venue/MapCredit";
import { VenueRow } from "@/components/venue/VenueRow";
import { useChosenCity, useDevice } from "@/data/hooks";
import { useWalk } from "@/data/reads/walk";
import { useLanguage } from "@/i18n";
import { formatDistance } from "@/i18n/format";
import { styles } from "./RouteMap.styles";
import { RouteMapSheet } from "./RouteMapSheet";

/** Pins, and a route through those that are pressed, in that order. Pressing again takes one out. */
export function RouteMap({ venues, user }: { venues: readonly Venue[]; user: Point | null }) {
  const { t } = useTranslation();
  const { notify } = useDevice();
  const language = useLanguage();
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const [pressedId, setPressedId] = useState<string>();
  const [sheet, setSheet] = useState({ title: "", ids: [] as string[] });
  const chosenCity = useChosenCity();
  const { city } = venues.find((venue) => venue.city === chosenCity) ?? venues[0]!;
  const venuesOf = (ids: string[]) =>
    ids.flatMap((id) => venues.find((one) => one.id === id) ?? []);
  const stops = venuesOf(chosenIds);
  const pressed = venues.find(({ id }) => id === pressedId);
  const { data, isLoading } = useWalk(stops);
  // Straight lines show at once, and stay if the server cannot be reached.
  const walk = stops.length >= ROUTE_STOPS.min ? (data ?? straightWalk(stops)) : null;
  const { max } = ROUTE_STOPS;

  const toggle = (venue: Venue) => {
    const others = stops.filter((stop) => stop !== venue).map(({ id }) => id);
    if (others.length < stops.length) setChosenIds(others);
    else if (others.length < max) setChosenIds([...others, venue.id]);
    else notify({ key: "saved.map.tooManyStops", values: { max } });
  };
  const pins = venues.map((venue) => ({
    id: venue.id,
    label: venue.name,
    lat: venue.lat,
    lng: venue.lng,
    order: stops.indexOf(venue) + 1 || undefined,
  }));
  const showInSheet = (title: string, some: Pin[]) =>
    setSheet({ title, ids: some.map(({ id }) => id) });
  const pressPins = (some: Pin[]) => {
    if (some.length > 1) return showInSheet(t("venue.pins.here"), some);
    const venue = venuesOf([some[0]!.id])[0]!;
    setPressedId(venue.id);
    toggle(venue);
  };
  const stage = isLoading ? "finding" : (walk?.kind ?? (stops.length > 0 ? "next" : "hint"));

  return (
    <>
      <View style={styles.fill}>
        <PinMap
          label={t("saved.map.label")}
          city={city}
          pins={pins}
          onPress={pressPins}
          user={user}
          route={walk?.points}
          style={styles.fill}
        />
        <IconButton
          icon="list"
          label={t("venue.pins.all")}
          style={styles.overMap}
          onPress={() => showInSheet(t("venue.pins.all"), pins)}
        />
      </View>
      {pressed && (
        <Card rows>
          <VenueRow venue={pressed} />
        </Card>
      )}
      <View style={styles.summary}>
        <View aria-live="polite" style={styles.fill}>
          {walk && (
            <Text variant="strong">
              {t("saved.map.summary", {
                count: stops.length,
                distance: formatDistance(walk.distance_m, language),
              })}
            </Text>
          )}
          <Text variant={walk ? "caption" : "body"} tone="muted">
            {t(`saved.map.${stage}`, { max })}
          </Text>
        </View>
        {stops.length > 0 && (
          <Button
            label={t("saved.map.clear")}
            variant="outline"
            size="sm"
            onPress={() => setChosenIds([])}
          />
        )}
      </View>
      <MapCredit venues={venues} />
      <RouteMapSheet
        title={sheet.title}
        venues={venuesOf(sheet.ids)}
        stops={stops}
        onToggle={toggle}
        onClose={() => showInSheet(sheet.title, [])}
      />
    </>
  );
}
