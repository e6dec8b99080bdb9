import { radius, space, TOUCH_TARGET } from "@/theme/tokens";
import { themedStyles } from "@/theme/useTheme";

const row = { flexDirection: "row", alignItems: "center" } as const;

export const useStyles = themedStyles((colors) => ({
  line: {
    ...row,
    marginBottom: space.xs,
    marginHorizontal: space.lg,
    borderRadius: radius.control,
    backgroundColor: colors.successSoft,
  },
  link: { ...row, flex: 1, gap: space.sm, minHeight: TOUCH_TARGET, paddingLeft: space.md },
  words: { flexShrink: 1 },
}));
