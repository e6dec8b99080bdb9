import type { CSSProperties } from "react";
import type { Colors } from "@/theme/tokens";

/** The sea, or squared paper where the coast is not known. */
export function paper(colors: Colors, hasSea: boolean): CSSProperties {
  const { sea, card, well, border, text, muted } = colors;
  const rules = (angle: number) => `linear-gradient(${angle}deg, ${well} 1px, transparent 1px)`;
  const controls = { "--map-control": card, "--map-edge": border, "--map-sign": text };
  return {
    ...controls,
    position: "absolute",
    inset: 0,
    color: muted,
    backgroundColor: hasSea ? sea : card,
    backgroundImage: hasSea ? "none" : `${rules(0)}, ${rules(90)}`,
    backgroundSize: "28px 28px",
    backgroundPosition: "center",
  };
}
