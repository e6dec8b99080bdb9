import { COLUMN_WIDTH, radius, space } from "@/theme/tokens";
import { themedStyles } from "@/theme/useTheme";

export const useStyles = themedStyles((colors) => ({
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: COLUMN_WIDTH,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.lg,
    paddingBottom: space.sm,
  },
  title: { flex: 1 },
  content: { gap: space.md, padding: space.lg, paddingTop: space.xs },
  footer: {
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
