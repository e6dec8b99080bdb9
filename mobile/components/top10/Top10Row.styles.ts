import { radius, space } from "@/theme/tokens";
import { themedStyles } from "@/theme/useTheme";

export const useStyles = themedStyles((colors) => ({
  place: { minWidth: 28, alignItems: "center", marginRight: -space.xs },
  line: { flexDirection: "row", alignItems: "center", gap: space.xs },
  name: { flexShrink: 1 },
  figures: { alignItems: "flex-end" },
  arrow: { flexDirection: "row", alignItems: "center" },
  onColor: {
    paddingVertical: 2,
    paddingHorizontal: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
}));
