import { radius, space } from "@/theme/tokens";
import { themedStyles } from "@/theme/useTheme";

export const useStyles = themedStyles((colors) => ({
  side: {
    flex: 1,
    overflow: "hidden",
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  pressed: { borderColor: colors.primary, transform: [{ scale: 0.97 }] },
  picture: { flexGrow: 1, minHeight: 64 },
  vote: { position: "absolute", top: space.sm, left: space.sm },
  // Room for a name and a street on two lines each, so that both pictures end at the same height.
  caption: { minHeight: 92, justifyContent: "center", paddingHorizontal: space.md },
  alone: { flexGrow: 1, minHeight: 72, paddingHorizontal: space.xl },
}));
