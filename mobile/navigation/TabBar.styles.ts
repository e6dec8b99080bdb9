import { themedStyles } from "@/theme/useTheme";

export const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: "center", gap: 2, height: 56, paddingTop: 8 },
  announced: { minWidth: 64, gap: 0, paddingTop: 7 },
  label: { fontSize: 10.5, lineHeight: 14, letterSpacing: -0.2 },
  smallLabel: { fontSize: 9.5, lineHeight: 12, fontWeight: "400", letterSpacing: -0.2 },
}));
