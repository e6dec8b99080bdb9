import { radius, space, TOUCH_TARGET } from "@/theme/tokens";
import { themedStyles } from "@/theme/useTheme";

export const useStyles = themedStyles((colors) => ({
  track: { flexDirection: "row", borderRadius: radius.control + 2, backgroundColor: colors.well },
  segment: { flex: 1, minHeight: TOUCH_TARGET, padding: 3 },
  face: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: space.xs,
    borderRadius: radius.control - 1,
  },
  chosen: { backgroundColor: colors.raised, boxShadow: "0 1px 2px rgba(0,0,0,0.12)" },
}));
