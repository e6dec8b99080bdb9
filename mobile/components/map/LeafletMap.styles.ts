import type { CSSProperties } from "react";
import { radius, TOUCH_TARGET, type Colors } from "@/theme/tokens";
import { themedStyles } from "@/theme/useTheme";

const CAPTION_WIDTH = 150;

export function paper({ card, well, border, text, muted }: Colors): CSSProperties {
  const rules = (angle: number) => `linear-gradient(${angle}deg, ${well} 1px, transparent 1px)`;
  const controls = { "--map-control": card, "--map-edge": border, "--map-sign": text };
  return {
    ...controls,
    position: "absolute",
    inset: 0,
    color: muted,
    backgroundColor: card,
    backgroundImage: `${rules(0)}, ${rules(90)}`,
    backgroundSize: "28px 28px",
    backgroundPosition: "center",
  };
}

export const useStyles = themedStyles((colors) => ({
  pressable: { pointerEvents: "auto" },
  caption: {
    width: CAPTION_WIDTH,
    marginLeft: (TOUCH_TARGET - CAPTION_WIDTH) / 2,
    marginTop: 2,
    alignItems: "center",
  },
  name: {
    maxWidth: "100%",
    paddingHorizontal: 6,
    borderRadius: radius.sm,
    backgroundColor: colors.card,
    fontSize: 12,
  },
}));
