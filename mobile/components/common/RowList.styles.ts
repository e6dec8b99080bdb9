import { radius, space } from "@/theme/tokens";
import { themedStyles } from "@/theme/useTheme";

export const useStyles = themedStyles((colors) => ({
  content: { flexGrow: 1, padding: space.lg, paddingTop: space.xs },
  header: { gap: space.md, paddingBottom: space.md },
  footer: { gap: space.md, paddingTop: space.md },
  title: { paddingVertical: space.sm },
  row: {
    overflow: "hidden",
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  plainHeader: { paddingTop: space.xs, paddingHorizontal: space.lg },
  plainFooter: { gap: space.sm, paddingHorizontal: space.lg },
  plainRow: { paddingHorizontal: space.xs },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
}));
