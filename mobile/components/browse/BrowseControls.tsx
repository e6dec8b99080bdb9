import type { City } from "@pulse/domain/schemas/cities";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AreaProblem } from "@/components/city/AreaChoices";
import { useAreaWords } from "@/components/city/AreaPill";
import { AreaSheet } from "@/components/city/AreaSheet";
import { Pill } from "@/components/city/Pill";
import type { AreaDraft } from "@/components/city/useAreaDraft";
import { SegmentedControl } from "@/components/common/SegmentedControl";
import { Text } from "@/components/common/Text";
import { useIsNarrowScreen } from "@/components/common/useIsNarrowScreen";
import { useAskPosition } from "@/data/position";
import { styles } from "./BrowseControls.styles";

const ORDERS = ["best", "nearest"] as const;
export type Order = (typeof ORDERS)[number];

interface BrowseControlsProps {
  city: City;
  draft: AreaDraft;
  order: Order;
  /** Nearest is chosen only once the user's position is known. */
  onOrder: (order: Order) => void;
  hasPosition: boolean;
}

/** The area, and Best or Nearest. */
export function BrowseControls({ city, draft, order, onOrder, hasPosition }: BrowseControlsProps) {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const isNarrow = useIsNarrowScreen();
  const whole = t(draft.isLocating ? "city.area.near" : "city.area.whole");
  const { name, ...words } = useAreaWords(draft.area, whole);
  const locating = useMutation({ mutationFn: useAskPosition(), networkMode: "always" });
  const failure = !hasPosition && locating.data?.status;

  function choose(chosen: Order): void {
    locating.reset();
    if (chosen === "best" || hasPosition) return onOrder(chosen);
    locating.mutate(undefined, { onSuccess: (fix) => fix.status === "found" && onOrder(chosen) });
  }

  return (
    <View style={styles.controls}>
      <View style={styles.row}>
        <Pill
          {...words}
          icon={isNarrow ? undefined : "location-outline"}
          isLit={draft.area !== undefined}
          label={t("search.changeArea", { name })}
          onPress={() => setIsChoosing(true)}
        />
        <View style={styles.order}>
          <SegmentedControl
            label={t("search.orderLabel")}
            options={ORDERS.map((value) => ({ value, label: t(`search.order.${value}`) }))}
            value={order}
            onChange={choose}
          />
        </View>
      </View>
      {(locating.isPending || draft.isLocating) && (
        <Text role="status" variant="caption" tone="muted" centered>
          {t("search.locating")}
        </Text>
      )}
      {failure && failure !== "found" ? (
        <Text role="alert" variant="label" tone="warning" centered>
          {t(failure === "denied" ? "search.denied" : "search.unavailable")}
        </Text>
      ) : (
        !isChoosing && draft.problem !== "full" && <AreaProblem city={city} draft={draft} />
      )}
      {isChoosing && <AreaSheet city={city} draft={draft} onClose={() => setIsChoosing(false)} />}
    </View>
  );
}
