import { radius, space, TOUCH_TARGET } from "@/theme/tokens";
import { themedStyles } from "@/theme/useTheme";

const row = { flexDirection: "row", alignItems: "center", gap: 6 } as const;

export const useStyles = themedStyles((colors) => ({
  line: { ...row, minHeight: TOUCH_TARGET, paddingLeft: space.lg, paddingRight: space.xs },
  status: { ...row, flex: 1 },
  link: { maxWidth: "55%", paddingVertical: 0 },
  progress: { flexShrink: 1, gap: 2 },
  steps: { ...row, gap: 2 },
  step: { width: 11, height: 3, borderRadius: radius.round, backgroundColor: colors.border },
  stepTaken: { backgroundColor: colors.primaryText },
  part: { ...row, flexShrink: 1 },
  words: { flexShrink: 1 },
  reward: {
    ...row,
    paddingHorizontal: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.successSoft,
  },
}));
