import { space } from "@/theme/tokens";
import { themedStyles } from "@/theme/useTheme";

export const useStyles = themedStyles((colors) => ({
  line: { flexDirection: "row", alignItems: "center", gap: space.sm },
  kind: { width: "44%" },
  fill: { flex: 1 },
  points: { minWidth: 48, textAlign: "right", fontVariant: ["tabular-nums"] },
  total: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: colors.border },
}));
