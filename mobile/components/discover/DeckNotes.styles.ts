import { radius, shadow, space } from "@/theme/tokens";
import { themedStyles } from "@/theme/useTheme";

export const useStyles = themedStyles((colors) => ({
  note: {
    ...shadow,
    position: "absolute",
    top: space.sm,
    left: space.sm,
    right: space.sm,
    padding: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  warning: { padding: space.md, backgroundColor: colors.warningSoft, pointerEvents: "none" },
  offer: { paddingTop: 0 },
  heading: { flexDirection: "row", alignItems: "center", marginRight: -space.sm },
  question: { flex: 1, paddingLeft: space.xs },
  choices: { flexDirection: "row", gap: space.sm },
  choice: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm },
}));
