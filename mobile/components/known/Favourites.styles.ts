import { radius, space, TOUCH_TARGET } from "@/theme/tokens";
import { themedStyles } from "@/theme/useTheme";

export const useStyles = themedStyles((colors) => ({
  search: { paddingBottom: space.xs, paddingHorizontal: space.lg },
  named: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
  target: { justifyContent: "center", minHeight: TOUCH_TARGET, maxWidth: "100%" },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    backgroundColor: colors.successSoft,
  },
  name: { flexShrink: 1 },
}));
