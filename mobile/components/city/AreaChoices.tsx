import { MAX_AREA_DISTRICTS } from "@pulse/domain/rules/area";
import type { City } from "@pulse/domain/schemas/cities";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/common/Button";
import { Text } from "@/components/common/Text";
import { toggleState } from "@/components/common/toggleState";
import { styles } from "./AreaChoices.styles";
import { DistrictChips } from "./DistrictChips";
import { positionOf } from "./useArea";
import type { AreaDraft } from "./useAreaDraft";

interface DraftProps {
  city: City;
  draft: AreaDraft;
}

interface AreaChoicesProps extends DraftProps {
  onNear?: () => unknown;
  withWholeCity?: boolean;
}

const choice = (isOn: boolean) =>
  ({
    variant: "outline",
    tone: isOn ? "primary" : undefined,
    style: styles.choice,
    ...toggleState(isOn),
  }) as const;

/** Near me and the districts, for the area's card and its sheet. */
export function AreaChoices({ city, draft, onNear, withWholeCity }: AreaChoicesProps) {
  const { t } = useTranslation();
  const isNear = positionOf(draft.area) !== undefined;
  return (
    <>
      <View style={styles.wrapped}>
        <Button
          {...choice(isNear)}
          icon={isNear ? "checkmark-circle" : "navigate-outline"}
          label={t("city.area.near")}
          loading={draft.isLocating}
          onPress={() => void (onNear ?? draft.chooseNear)()}
        />
        {withWholeCity && (
          <Button
            {...choice(!draft.area)}
            icon={draft.area ? "map-outline" : "checkmark-circle"}
            label={t("city.area.whole")}
            onPress={() => draft.choose(undefined)}
          />
        )}
      </View>
      <DistrictChips city={city.slug} chosen={draft.chosen} onToggle={draft.toggle} />
    </>
  );
}

export function AreaProblem({ city: { name }, draft: { problem } }: DraftProps) {
  const { t } = useTranslation();
  if (!problem) return null;
  return (
    <Text role="alert" variant="label" tone="warning" centered>
      {t(`city.area.${problem}`, { name, most: MAX_AREA_DISTRICTS })}
    </Text>
  );
}
