import { space } from "@/theme/tokens";
import { themedStyles } from "@/theme/useTheme";

export const useStyles = themedStyles((colors) => ({
  fact: { flexDirection: "row", gap: space.md, minHeight: 46, padding: space.md },
  pressed: { backgroundColor: colors.well },
  lines: { flex: 1 },
}));
