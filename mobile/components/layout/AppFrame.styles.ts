import { COLUMN_WIDTH } from "@/theme/tokens";
import { themedStyles } from "@/theme/useTheme";

export const useStyles = themedStyles((colors) => ({
  desk: { flex: 1, alignItems: "center", backgroundColor: colors.well },
  column: {
    flex: 1,
    width: "100%",
    maxWidth: COLUMN_WIDTH,
    overflow: "hidden",
    backgroundColor: colors.page,
  },
  // Room for the card beside its buttons, and still clear of a notch.
  sideways: { maxWidth: 720 },
}));
