import { MAX_AREA_DISTRICTS, NEAR_RADIUS_M } from "@pulse/domain/rules/area";
import type { City } from "@pulse/domain/schemas/cities";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/common/Button";
import { Sheet } from "@/components/common/Sheet";
import { Text } from "@/components/common/Text";
import { toggleState } from "@/components/common/toggleState";
import { AreaMap } from "@/components/map/AreaMap";
import { useDevice } from "@/data/hooks";
import { styles } from "./AreaSheet.styles";
import { CityList } from "./CityList";
import { DistrictList } from "./DistrictList";
import { Pill } from "./Pill";
import { useAreaDraft } from "./useAreaDraft";
import { useCity } from "./useCity";

function SheetFor({ city, onClose }: { city: City; onClose: () => void }) {
  const { t } = useTranslation();
  const { setArea } = useDevice();
  const draft = useAreaDraft(city);
  const [showsCities, setShowsCities] = useState(false);
  const { name, slug } = city;
  const { area, problem } = draft;
  const near = area && "near" in area ? area.near : null;

  // However the sheet is closed, what was ticked is kept.
  const finish = () => {
    setArea(slug, area);
    onClose();
  };
  const choice = (isOn: boolean) =>
    ({
      variant: "outline",
      tone: isOn ? "primary" : undefined,
      style: styles.choice,
      ...toggleState(isOn),
    }) as const;

  if (showsCities) {
    return (
      <Sheet visible title={t("city.choose")} onClose={finish}>
        <CityList onChosen={finish} />
      </Sheet>
    );
  }
  return (
    <Sheet
      visible
      title={t("city.area.title")}
      onClose={finish}
      action={
        <Pill text={name} label={t("city.change", { name })} onPress={() => setShowsCities(true)} />
      }
      footer={
        <View style={styles.footer}>
          {problem && (
            <Text role="alert" variant="label" tone="warning" centered>
              {t(`city.area.${problem}`, { name, most: MAX_AREA_DISTRICTS })}
            </Text>
          )}
          <Button label={t("common.done")} onPress={finish} />
        </View>
      }
    >
      <Text tone="muted">{t("city.area.intro")}</Text>
      <AreaMap
        city={slug}
        chosen={draft.chosen}
        around={near && { ...near, radiusM: NEAR_RADIUS_M }}
      />
      <View style={styles.choices}>
        <Button
          {...choice(near !== null)}
          icon={near ? "checkmark-circle" : "navigate-outline"}
          label={t("city.area.near")}
          loading={draft.isLocating}
          onPress={() => void draft.chooseNear()}
        />
        <Button
          {...choice(!area)}
          icon={area ? "map-outline" : "checkmark-circle"}
          label={t("city.area.whole")}
          onPress={draft.clear}
        />
      </View>
      <DistrictList city={slug} chosen={draft.chosen} onToggle={draft.toggle} />
    </Sheet>
  );
}

/** Chooses what Discover deals first, or another city. Mount it to show it. */
export function AreaSheet({ onClose }: { onClose: () => void }) {
  const city = useCity();
  return city && <SheetFor city={city} onClose={onClose} />;
}
