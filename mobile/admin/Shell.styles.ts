import { radius, space, TOUCH_TARGET } from "@/theme/tokens";
import { themedStyles } from "@/theme/useTheme";

const SIDEBAR_WIDTH = 230;

export const useStyles = themedStyles((colors) => ({
  shell: { flex: 1, backgroundColor: colors.page },
  beside: { flexDirection: "row" },
  bar: { flexGrow: 0, flexShrink: 0, backgroundColor: colors.card, borderColor: colors.border },
  sidebar: { width: SIDEBAR_WIDTH, borderRightWidth: 1 },
  topBar: { maxHeight: "100%", borderBottomWidth: 1 },
  barContent: { flexGrow: 1, gap: space.sm, padding: space.md },
  brand: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    minHeight: TOUCH_TARGET,
    paddingLeft: space.md,
  },
  link: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  current: { backgroundColor: colors.primarySoft },
  account: { marginTop: "auto", gap: space.sm },
  main: { flex: 1 },
  content: { width: "100%", maxWidth: 1000, alignSelf: "center", padding: space.xl },
  narrowContent: { padding: space.lg },
  signIn: { width: "92%", maxWidth: 400, margin: "auto", gap: space.md, padding: space.xl },
}));
