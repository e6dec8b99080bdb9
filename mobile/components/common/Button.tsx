import {
  ActivityIndicator,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { disabledLook, pressedLook } from "@/theme/tokens";
import type { Tone } from "@/theme/tones";
import { useTheme } from "@/theme/useTheme";
import { styles } from "./Button.styles";
import { controlLook, type ControlVariant } from "./controlLook";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

export interface ButtonProps extends Omit<PressableProps, "children" | "style"> {
  label: string;
  variant?: ControlVariant;
  /** Neutral for an outlined button, otherwise primary. */
  tone?: Tone;
  size?: "sm" | "md" | "lg";
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  variant = "filled",
  tone,
  size = "md",
  icon,
  loading = false,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const usualTone = variant === "outline" ? "neutral" : "primary";
  const { surface, ink } = controlLook(colors, variant, tone ?? usualTone);
  return (
    <Tappable
      role="button"
      aria-busy={loading}
      disabled={disabled || loading}
      {...props}
      style={({ pressed }) => [
        styles.button,
        styles[size],
        surface,
        pressed && pressedLook,
        disabled && disabledLook,
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden size="small" color={ink} />}
      {!loading && icon && <Icon name={icon} size={18} color={ink} />}
      <Text variant={size === "sm" ? "label" : "strong"} color={ink} centered style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}
