import { type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { disabledLook, pressedLook, radius, TOUCH_TARGET } from "@/theme/tokens";
import type { Tone } from "@/theme/tones";
import { useTheme } from "@/theme/useTheme";
import { controlLook, type ControlVariant } from "./controlLook";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";

export interface IconButtonProps extends Omit<PressableProps, "children" | "style"> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  variant?: ControlVariant;
  tone?: Tone;
  /** The diameter. */
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  variant = "outline",
  tone = "neutral",
  size = TOUCH_TARGET,
  style,
  ...props
}: IconButtonProps) {
  const { surface, ink } = controlLook(useTheme().colors, variant, tone);
  return (
    <Tappable
      role="button"
      aria-label={label}
      {...props}
      style={({ pressed }) => [
        { width: size, height: size, borderRadius: radius.round },
        { alignItems: "center", justifyContent: "center" },
        surface,
        pressed && pressedLook,
        props.disabled && disabledLook,
        style,
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.46)} color={ink} />
    </Tappable>
  );
}
