import { radius, space, TOUCH_TARGET } from "@/theme/tokens";
import { themedStyles } from "@/theme/useTheme";

export const useStyles = themedStyles((colors) => ({
  pair: { flexDirection: "row", gap: space.sm },
  half: { flex: 1 },
  notice: {
    padding: space.md,
    paddingRight: TOUCH_TARGET,
    borderRadius: radius.control,
    backgroundColor: colors.warningSoft,
  },
  close: { position: "absolute", top: 0, right: 0 },
  settings: { alignSelf: "flex-start", marginTop: space.sm },
}));
