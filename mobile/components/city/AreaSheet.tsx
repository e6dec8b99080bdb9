import { NEAR_RADIUS_M } from "@pulse/domain/rules/area";
import type { City } from "@pulse/domain/schemas/cities";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/common/Button";
import { Sheet } from "@/components/common/Sheet";
import { Text } from "@/components/common/Text";
import { AreaMap } from "@/components/map/AreaMap";
import { AreaChoices, AreaProblem } from "./AreaChoices";
import { styles } from "./AreaChoices.styles";
import { CityList } from "./CityList";
import { Pill } from "./Pill";
import { positionOf } from "./useArea";
import type { AreaDraft } from "./useAreaDraft";

interface AreaSheetProps {
  city: City;
  draft: AreaDraft;
  /** Discover's sheet says what an area does to the deck, and also leads to another city. */
  isForDeck?: boolean;
  onClose: () => void;
}

/** Mount it to show it. */
export function AreaSheet({ city, draft, isForDeck, onClose }: AreaSheetProps) {
  const { t } = useTranslation();
  const [showsCities, setShowsCities] = useState(false);
  const { name, slug } = city;
  const near = positionOf(draft.area);

  if (showsCities) {
    return (
      <Sheet visible title={t("city.choose")} onClose={onClose}>
        <CityList onChosen={onClose} />
      </Sheet>
    );
  }
  const cities = (
    <Pill text={name} label={t("city.change", { name })} onPress={() => setShowsCities(true)} />
  );
  return (
    <Sheet
      visible
      title={t(isForDeck ? "city.area.title" : "search.areaTitle")}
      onClose={onClose}
      action={isForDeck ? cities : undefined}
      footer={
        <View style={styles.footer}>
          <AreaProblem city={city} draft={draft} />
          <Button label={t("common.done")} onPress={onClose} />
        </View>
      }
    >
      {isForDeck && <Text tone="muted">{t("city.area.intro")}</Text>}
      <AreaMap
        city={slug}
        chosen={draft.chosen}
        around={near ? { ...near, radiusM: NEAR_RADIUS_M } : null}
      />
      <AreaChoices city={city} draft={draft} withWholeCity />
    </Sheet>
  );
}
