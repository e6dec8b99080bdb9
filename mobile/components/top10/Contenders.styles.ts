import { radius, space } from "@/theme/tokens";
import { themedStyles } from "@/theme/useTheme";

export const useStyles = themedStyles((colors) => ({
  card: { borderStyle: "dashed", borderColor: colors.outline },
  invitation: {
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
