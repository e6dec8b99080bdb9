import { radius, space, typography } from "@/theme/tokens";
import { themedStyles } from "@/theme/useTheme";

export const useStyles = themedStyles((colors) => ({
  tiles: { flexDirection: "row", gap: space.md },
  tile: {
    flex: 1,
    paddingVertical: 10,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.primaryText, backgroundColor: colors.primarySoft },
  unranked: { lineHeight: typography.title.lineHeight },
}));
