import type { ViewStyle } from "react-native";
import type { Colors } from "@/theme/tokens";
import { fillOf, inkOf, type Tone } from "@/theme/tones";

/** How much a control asks for the eye. */
export type ControlVariant = "filled" | "outline" | "ghost";

export function controlLook(
  colors: Colors,
  variant: ControlVariant,
  tone: Tone
): { surface: ViewStyle; ink: string } {
  if (variant === "filled") {
    const { fill, ink } = fillOf(colors, tone);
    return { surface: { backgroundColor: fill }, ink };
  }
  const outlined = { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border };
  return { surface: variant === "outline" ? outlined : {}, ink: inkOf(colors, tone) };
}
