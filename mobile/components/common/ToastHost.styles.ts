import { COLUMN_WIDTH, radius, shadow, space } from "@/theme/tokens";
import { themedStyles } from "@/theme/useTheme";

export const useStyles = themedStyles((colors) => ({
  host: {
    position: "absolute",
    left: 0,
    right: 0,
    alignItems: "center",
    gap: space.sm,
    padding: space.sm,
    pointerEvents: "box-none",
  },
  toast: {
    ...shadow,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    width: "100%",
    maxWidth: COLUMN_WIDTH - 2 * space.sm,
    minHeight: 52,
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.inverse,
  },
  untouchable: { pointerEvents: "none" },
  /** A toast with a button takes taps, and must leave the header's own within reach. */
  belowHeader: { marginTop: 52 },
  undo: { minHeight: 44, justifyContent: "center", paddingHorizontal: space.sm },
  texts: { flex: 1 },
}));
