import { radius, space } from "@/theme/tokens";
import { themedStyles } from "@/theme/useTheme";

export const useStyles = themedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    overflow: "hidden",
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  art: { height: 68 },
  body: { flexGrow: 1, gap: space.xs, padding: space.sm },
  titles: { flexGrow: 1 },
  name: { fontSize: 14, lineHeight: 18 },
  small: { flexShrink: 1, fontSize: 12, lineHeight: 16 },
  progress: { flexDirection: "row", alignItems: "center", gap: 2 },
}));
