import type { Point } from "@pulse/domain/rules/geo";
import { ROUTE_STOPS } from "@pulse/domain/rules/limits";
import { straightWalk } from "@pulse/domain/rules/walks";
import type { Venue } from "@pulse/domain/schemas/venues";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/common/Button";
import { Text } from "@/components/common/Text";
import { PinMap } from "@/components/map/PinMap";
import { OsmCredit } from "@/components/venue/OsmCredit";
import { useDevice } from "@/data/hooks";
import { useWalk } from "@/data/reads/walk";
import { useLanguage } from "@/i18n";
import { formatDistance } from "@/i18n/format";
import { styles } from "./RouteMap.styles";

/** Pins, and a route through those that are pressed, in that order. Pressing again takes one out. */
export function RouteMap({ venues, user }: { venues: readonly Venue[]; user: Point | null }) {
  const { t } = useTranslation();
  const { notify } = useDevice();
  const language = useLanguage();
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const stops = chosenIds.flatMap((id) => venues.find((venue) => venue.id === id) ?? []);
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
    onPress: () => toggle(venue),
  }));
  const stage = isLoading ? "finding" : (walk?.kind ?? (stops.length > 0 ? "next" : "hint"));

  return (
    <>
      <PinMap
        label={t("saved.map.label")}
        pins={pins}
        user={user}
        route={walk?.points}
        style={styles.fill}
      />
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
      <OsmCredit venues={venues} />
    </>
  );
}
