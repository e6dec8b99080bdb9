import { Platform } from "react-native";
import { radius, shadow, space } from "@/theme/tokens";
import { themedStyles } from "@/theme/useTheme";

export const useStyles = themedStyles((colors) => ({
  question: {
    flex: 1,
    gap: space.xs,
    paddingBottom: space.xs,
    ...Platform.select<object>({ web: { outlineStyle: "none" } }),
  },
  card: {
    ...shadow,
    flex: 1,
    overflow: "hidden",
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  heading: { gap: 2, padding: space.lg, paddingBottom: space.md },
  eyebrow: { letterSpacing: 1 },
  bar: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: 3,
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  barWords: { flex: 1 },
  content: { gap: space.md, paddingHorizontal: space.lg },
  footer: { gap: space.sm, paddingVertical: space.md, paddingHorizontal: space.lg },
  notNow: { alignSelf: "center" },
}));
