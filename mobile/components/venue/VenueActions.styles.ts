import { radius, space } from "@/theme/tokens";
import { themedStyles } from "@/theme/useTheme";

export const useStyles = themedStyles((colors) => ({
  pair: { flexDirection: "row", gap: space.sm },
  half: { flex: 1 },
  notice: { padding: space.md, borderRadius: radius.control, backgroundColor: colors.warningSoft },
  settings: { alignSelf: "flex-start", marginTop: space.sm },
}));
