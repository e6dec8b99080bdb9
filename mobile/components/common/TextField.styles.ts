import { fontFamily, radius, space } from "@/theme/tokens";
import { themedStyles } from "@/theme/useTheme";

export const useStyles = themedStyles((colors) => ({
  field: { gap: 6 },
  input: {
    minHeight: 48,
    paddingVertical: 10,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    color: colors.text,
    outlineColor: colors.primaryText,
    fontFamily,
    // Safari zooms in on a field with smaller text.
    fontSize: 16,
  },
  tall: { minHeight: 104, textAlignVertical: "top" },
  invalid: { borderColor: colors.dangerText, outlineColor: colors.dangerText },
}));
