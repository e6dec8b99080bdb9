import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Awaiting } from "@/components/common/Awaiting";
import { Button } from "@/components/common/Button";
import { Chip } from "@/components/common/Chip";
import { useDistricts } from "@/data/reads/districts";
import { styles } from "./AreaChoices.styles";

const LARGEST = 10;

interface DistrictChipsProps {
  city: string;
  chosen: readonly string[];
  onToggle: (name: string) => void;
}

/** The districts with the most venues, and on request all of them, from A to Z. */
export function DistrictChips({ city, chosen, onToggle }: DistrictChipsProps) {
  const { t } = useTranslation();
  const read = useDistricts(city);
  const [showsAll, setShowsAll] = useState(false);
  // These keep their chips when they are turned off.
  const [chosenBefore] = useState(chosen);
  if (read.data === undefined) return <Awaiting read={read} />;

  const names = (read.data?.districts ?? [])
    .filter(({ name, venue_count }) => venue_count > 0 || chosenBefore.includes(name))
    .sort((a, b) => b.venue_count - a.venue_count)
    .map(({ name }) => name);
  const shown = showsAll
    ? [...names].sort((a, b) => a.localeCompare(b, "tr"))
    : names.filter((name, index) => index < LARGEST || chosenBefore.includes(name));
  return (
    <View style={styles.wrapped}>
      {shown.map((name) => (
        <Chip
          key={name}
          testID="district"
          label={name}
          selected={chosen.includes(name)}
          onPress={() => onToggle(name)}
        />
      ))}
      {shown.length < names.length && (
        <Button
          variant="ghost"
          label={t("city.area.all", { total: names.length })}
          onPress={() => setShowsAll(true)}
          style={styles.more}
        />
      )}
    </View>
  );
}
