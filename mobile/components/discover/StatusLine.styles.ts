import { radius, space } from "@/theme/tokens";
import { themedStyles } from "@/theme/useTheme";

const row = { flexDirection: "row", alignItems: "center", gap: 6 } as const;

export const useStyles = themedStyles((colors) => ({
  line: {
    ...row,
    justifyContent: "center",
    gap: space.sm,
    minHeight: 28,
    paddingHorizontal: space.sm,
  },
  part: { ...row, flexShrink: 1 },
  words: { flexShrink: 1 },
  reward: {
    ...row,
    paddingHorizontal: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.successSoft,
  },
}));
