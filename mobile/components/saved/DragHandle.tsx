import { useTranslation } from "react-i18next";
import { Platform, View, type ViewProps } from "react-native";
import Sortable from "react-native-sortables";
import { Icon } from "@/components/common/Icon";
import { styles } from "./SortableVenues.styles";

const KEY_STEPS: Record<string, number> = { ArrowUp: -1, ArrowDown: 1 };

interface DragHandleProps {
  name: string;
  /** Counted from 1. */
  place: number;
  total: number;
  onStep: (step: number) => void;
}

/** Dragged by finger or mouse. A phone's screen reader gets two actions, a browser the arrow keys. */
export function DragHandle({ name, place, total, onStep }: DragHandleProps) {
  const { t } = useTranslation();
  const inBrowser = {
    role: "slider",
    tabIndex: 0,
    "aria-orientation": "vertical",
    "aria-valuemin": 1,
    "aria-valuemax": total,
    "aria-valuenow": total + 1 - place,
    onKeyDown(event: KeyboardEvent) {
      const step = KEY_STEPS[event.key];
      if (!step) return;
      event.preventDefault();
      onStep(step);
    },
  } as ViewProps;
  const onPhone: ViewProps = {
    accessible: true,
    accessibilityActions: [
      { name: "moveUp", label: t("saved.moveUp") },
      { name: "moveDown", label: t("saved.moveDown") },
    ],
    onAccessibilityAction: ({ nativeEvent }) =>
      onStep(nativeEvent.actionName === "moveUp" ? -1 : 1),
  };
  return (
    <Sortable.Handle>
      <View
        aria-label={t("saved.reorder", { name })}
        aria-valuetext={t("saved.place", { place, total })}
        {...(Platform.OS === "web" ? inBrowser : onPhone)}
        style={styles.handle}
      >
        <Icon name="reorder-three" size={24} tone="muted" />
      </View>
    </Sortable.Handle>
  );
}
