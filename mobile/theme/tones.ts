import type { Colors } from "./tokens";

/** What a colour means. */
export type Tone = "primary" | "success" | "danger" | "warning" | "neutral";
export type TextTone = Tone | "muted" | "onFill";

export function inkOf(colors: Colors, tone: TextTone): string {
  if (tone === "neutral") return colors.text;
  if (tone === "muted" || tone === "onFill") return colors[tone];
  return colors[`${tone}Text`];
}

export function softOf(colors: Colors, tone: Tone): string {
  return tone === "neutral" ? colors.well : colors[`${tone}Soft`];
}

export function fillOf(colors: Colors, tone: Tone): { fill: string; ink: string } {
  if (tone === "neutral") return { fill: colors.inverse, ink: colors.onInverse };
  if (tone === "warning") return { fill: colors.warningText, ink: colors.page };
  return { fill: colors[tone], ink: colors.onFill };
}
