import { View } from "react-native";
import { pressedLook } from "@/theme/tokens";
import { useStyles } from "./SegmentedControl.styles";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

interface SegmentedControlProps<T> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
}

export function SegmentedControl<T extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<T>) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="tab"
            aria-selected={isChosen}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [styles.segment, pressed && pressedLook]}
          >
            <View style={[styles.face, isChosen && styles.chosen]}>
              <Text variant="strong" tone={isChosen ? "neutral" : "muted"} centered>
                {option.label}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}
