import { radius, space } from "@/theme/tokens";
import { themedStyles } from "@/theme/useTheme";

export const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
  badge: { flexBasis: "40%", flexGrow: 1, alignItems: "center", gap: space.xs, padding: space.md },
  medal: {
    width: 44,
    height: 44,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: colors.well,
  },
  earned: { backgroundColor: colors.primarySoft },
}));
