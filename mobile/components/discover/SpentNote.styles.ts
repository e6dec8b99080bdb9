import { radius, shadow, space } from "@/theme/tokens";
import { themedStyles } from "@/theme/useTheme";

export const useStyles = themedStyles((colors) => ({
  note: {
    ...shadow,
    position: "absolute",
    top: space.sm,
    left: space.sm,
    right: space.sm,
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.warningSoft,
    pointerEvents: "none",
  },
}));
