import { radius } from "@/theme/tokens";
import { themedStyles } from "@/theme/useTheme";

export const useStyles = themedStyles((colors) => ({
  frame: {
    overflow: "hidden",
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  fill: { flex: 1 },
  still: { pointerEvents: "none" },
  ground: { position: "absolute", inset: 0 },
  marker: { position: "absolute" },
  stack: { alignItems: "center" },
}));
