import { radius, space } from "@/theme/tokens";
import { themedStyles } from "@/theme/useTheme";

export const useStyles = themedStyles((colors) => ({
  card: {
    overflow: "hidden",
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  padded: { padding: space.lg, gap: space.sm },
  divider: { height: 1, backgroundColor: colors.border },
}));
