import { radius, space } from "@/theme/tokens";
import { themedStyles } from "@/theme/useTheme";

export const useStyles = themedStyles((colors) => ({
  hint: {
    position: "absolute",
    alignSelf: "center",
    maxWidth: "94%",
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.inverse,
  },
  aboveBadge: { bottom: 2 * space.xxl + space.lg },
  atTop: { top: space.sm },
  words: { flexShrink: 1 },
}));
