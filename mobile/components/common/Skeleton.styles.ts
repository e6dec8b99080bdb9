import { radius, space } from "@/theme/tokens";
import { themedStyles } from "@/theme/useTheme";

export const useStyles = themedStyles((colors) => ({
  bone: { backgroundColor: colors.well, borderRadius: radius.sm },
  picture: { width: 44, height: 44, borderRadius: radius.control },
  title: { width: "60%", height: 14 },
  detail: { width: "40%", height: 10 },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingVertical: 10,
    paddingHorizontal: space.md,
  },
  lines: { flex: 1, gap: space.sm },
}));
