import { Platform } from "react-native";
import { palettes, radius, space } from "@/theme/tokens";
import { themedStyles } from "@/theme/useTheme";

export const useStyles = themedStyles((colors) => ({
  stamp: {
    position: "absolute",
    paddingVertical: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    // The rim sets a red stamp off from a red picture.
    borderWidth: 3,
    borderColor: colors.onFill,
    ...Platform.select({ web: { willChange: "opacity" } }),
  },
  like: {
    top: space.xl,
    left: space.lg,
    backgroundColor: colors.success,
    transform: [{ rotate: "-12deg" }],
  },
  skip: {
    top: 2 * space.xxl,
    right: space.lg,
    backgroundColor: colors.danger,
    transform: [{ rotate: "12deg" }],
  },
  save: { bottom: space.xl, alignSelf: "center", backgroundColor: colors.primary },
  pass: { top: space.xl, alignSelf: "center", backgroundColor: palettes.light.muted },
  word: { letterSpacing: 1 },
}));
