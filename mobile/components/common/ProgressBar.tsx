import { View } from "react-native";
import { radius } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** The accessible name. Leave it out where the text beside the bar already gives the figure. */
  label?: string;
  color?: string;
  height?: number;
}

export function ProgressBar({ fraction, label, color, height = 6 }: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = Math.round(100 * Math.min(1, Math.max(0, fraction)));
  const shape = { height, borderRadius: radius.round };
  return (
    <View
      role="progressbar"
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[shape, { backgroundColor: colors.well }]}
    >
      <View
        style={[
          shape,
          { width: `${percent}%`, minWidth: fraction > 0 ? height : 0 },
          { backgroundColor: color ?? colors.primary },
        ]}
      />
    </View>
  );
}
