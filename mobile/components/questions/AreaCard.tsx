import { MAX_AREA_DISTRICTS, type Area } from "@pulse/domain/rules/area";
import type { City } from "@pulse/domain/schemas/cities";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { AreaChoices, AreaProblem } from "@/components/city/AreaChoices";
import { useAreaDraft } from "@/components/city/useAreaDraft";
import { useDevice, useUser } from "@/data/hooks";
import { QuestionCard } from "./QuestionCard";
import { useStyles } from "./QuestionCard.styles";

/** "Where do you go out?" */
export function AreaCard({ city }: { city: City }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { setArea } = useDevice();
  const { questions } = useUser().deck;
  const draft = useAreaDraft(city);

  function answer(area: Area | undefined): void {
    if (!area) return;
    setArea(city.slug, area);
    questions.close(city.slug, "area");
  }
  function putOff(): void {
    // Drops a position that is still on its way.
    draft.choose(undefined);
    questions.close(city.slug, "area");
  }

  return (
    <QuestionCard
      testID="area-card"
      eyebrow={t("questions.area.eyebrow")}
      title={t("city.area.title")}
      hint={t("questions.area.hint", { most: MAX_AREA_DISTRICTS })}
      done={{
        label: t("questions.area.done"),
        disabled: !draft.area,
        onPress: () => answer(draft.area),
      }}
      onNotNow={putOff}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <AreaChoices city={city} draft={draft} onNear={() => draft.chooseNear().then(answer)} />
      </ScrollView>
      <View style={styles.content}>
        <AreaProblem city={city} draft={draft} />
      </View>
    </QuestionCard>
  );
}
