import Ionicons from "@expo/vector-icons/Ionicons";
import { inkOf, type TextTone } from "@/theme/tones";
import { useTheme } from "@/theme/useTheme";

/** Write a name out whole, or add only "-outline": the web build keeps just the icons it finds. */
export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
  color?: string;
}

/** Always decorative: the control or text beside it carries the name. */
export function Icon({ name, size = 20, tone = "neutral", color }: IconProps) {
  const { colors } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color ?? inkOf(colors, tone)}
      style={{ width: size, height: size, lineHeight: size }}
    />
  );
}
