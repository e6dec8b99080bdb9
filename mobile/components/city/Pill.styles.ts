import { radius, space, TOUCH_TARGET } from "@/theme/tokens";
import { themedStyles } from "@/theme/useTheme";

export const useStyles = themedStyles((colors) => ({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    height: TOUCH_TARGET,
    maxWidth: "48%",
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  lit: { borderColor: colors.primary, backgroundColor: colors.primary },
  name: { flexShrink: 1 },
}));
