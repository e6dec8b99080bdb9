import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { fontFamily, typography } from "@/theme/tokens";
import { inkOf, type TextTone } from "@/theme/tones";
import { useTheme } from "@/theme/useTheme";

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  tone?: TextTone;
  /** For text on a category's colour. Elsewhere use `tone`. */
  color?: string;
  centered?: boolean;
}

export function Text({
  variant = "body",
  tone = "neutral",
  color,
  centered,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={variant === "heading" ? 1.4 : 2}
      {...props}
      style={[
        typography[variant],
        // Without a minimum of its own, a browser keeps text in a row as wide as its longest word.
        { minWidth: 0, fontFamily, color: color ?? inkOf(colors, tone) },
        centered && { textAlign: "center" },
        style,
      ]}
    />
  );
}
