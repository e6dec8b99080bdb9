import { space, TOUCH_TARGET } from "@/theme/tokens";
import { themedStyles } from "@/theme/useTheme";

export const useStyles = themedStyles(() => ({
  city: { maxWidth: 240 },
  columns: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
  figure: { flexGrow: 1, flexBasis: 130 },
  panel: { gap: space.md },
  name: { flex: 1 },
  queue: { flexDirection: "row", alignItems: "center", gap: space.sm, minHeight: TOUCH_TARGET },
  check: { flexDirection: "row", gap: space.sm },
  /** Only the web knows grids, so React Native's types do not. */
  bars: {
    display: "grid",
    gridTemplateColumns: "repeat(auto-fill, minmax(240px, 1fr))",
    alignItems: "end",
    rowGap: space.md,
    columnGap: space.xl,
  } as object,
  barTitle: { flexDirection: "row", alignItems: "baseline", gap: space.sm, marginBottom: space.xs },
}));
