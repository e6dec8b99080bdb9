import { radius, space } from "@/theme/tokens";
import { themedStyles } from "@/theme/useTheme";

export const useStyles = themedStyles((colors) => ({
  state: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    padding: space.xl,
  },
  badge: {
    width: 64,
    height: 64,
    marginBottom: space.sm,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: colors.primarySoft,
  },
  actions: { minWidth: 180, maxWidth: "100%", gap: space.sm, marginTop: space.md },
}));
