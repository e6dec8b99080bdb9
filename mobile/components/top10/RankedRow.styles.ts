import { radius, space } from "@/theme/tokens";
import { themedStyles } from "@/theme/useTheme";

export const useStyles = themedStyles((colors) => ({
  rank: { width: 26, marginHorizontal: -4, fontSize: 18, fontWeight: "800", textAlign: "center" },
  figures: { alignItems: "flex-end", gap: 2, marginLeft: -space.xs },
  figure: { flexDirection: "row", alignItems: "center", gap: 3 },
  onPicture: {
    paddingVertical: 2,
    paddingHorizontal: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
}));
