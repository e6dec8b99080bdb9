import { space } from "@/theme/tokens";
import { themedStyles } from "@/theme/useTheme";

export const useStyles = themedStyles((colors) => ({
  row: { flexDirection: "row", alignItems: "center" },
  body: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: 56,
    paddingVertical: 10,
    paddingHorizontal: space.md,
  },
  dense: { gap: 10, paddingVertical: 6, paddingRight: space.xs },
  pressed: { backgroundColor: colors.well },
  texts: { flex: 1 },
  actions: { flexDirection: "row", alignItems: "center", gap: space.xs, paddingRight: space.sm },
}));
