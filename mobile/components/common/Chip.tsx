import type { ReactNode } from "react";
import type { PressableProps } from "react-native";
import { labelColors } from "@/theme/contrast";
import { pressedLook } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { useStyles } from "./Chip.styles";
import { Tappable } from "./Tappable";
import { Text } from "./Text";
import { toggleState } from "./toggleState";

interface ChipProps extends Omit<PressableProps, "children" | "style"> {
  label: string;
  selected?: boolean;
  /** The fill when selected, as `#rrggbb`. */
  color?: string;
  leading?: ReactNode;
  count?: number;
}

export function Chip({ label, selected = false, color, leading, count, ...props }: ChipProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fill, ink: inkOnFill } = labelColors(color ?? colors.primary);
  const ink = selected ? inkOnFill : undefined;
  return (
    <Tappable
      role="button"
      {...toggleState(selected)}
      {...props}
      style={({ pressed }) => [
        styles.chip,
        leading !== undefined && styles.withLeading,
        selected && { backgroundColor: fill, borderColor: fill },
        pressed && pressedLook,
      ]}
    >
      {leading}
      <Text variant="strong" color={ink} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="caption" tone="muted" color={ink}>
          {count}
        </Text>
      )}
    </Tappable>
  );
}
