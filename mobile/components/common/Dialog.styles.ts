import { radius, shadow, space } from "@/theme/tokens";
import { themedStyles } from "@/theme/useTheme";

export const useStyles = themedStyles((colors) => ({
  dialog: {
    ...shadow,
    flexShrink: 1,
    width: "88%",
    maxWidth: 380,
    marginBottom: space.xl,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  content: { gap: space.sm, padding: space.xl },
  controls: { gap: space.sm, marginTop: space.md },
}));
