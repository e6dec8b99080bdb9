import { radius, TOUCH_TARGET } from "@/theme/tokens";
import { themedStyles } from "@/theme/useTheme";

export const DOT_SIZE = 32;

const head = { position: "absolute", left: 7, top: 8, width: 30, height: 30 } as const;
const centred = { alignItems: "center", justifyContent: "center" } as const;

export const useStyles = themedStyles((colors) => ({
  pin: { width: TOUCH_TARGET, height: TOUCH_TARGET },
  drop: {
    ...head,
    borderRadius: 15,
    borderBottomRightRadius: 2,
    borderWidth: 2,
    borderColor: colors.onFill,
    backgroundColor: colors.primary,
    transform: [{ rotate: "45deg" }],
  },
  chosen: { backgroundColor: colors.success },
  face: { ...head, ...centred },
  eye: { width: 10, height: 10, borderRadius: radius.round, backgroundColor: colors.onFill },
  halo: {
    ...centred,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radius.round,
    backgroundColor: `${colors.primary}40`,
  },
  dot: {
    width: 16,
    height: 16,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.onFill,
    backgroundColor: colors.primary,
  },
}));
