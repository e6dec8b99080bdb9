import { radius, TOUCH_TARGET } from "@/theme/tokens";
import { themedStyles } from "@/theme/useTheme";
import { CAPTION } from "./pinGroups";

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
  others: {
    position: "absolute",
    top: 0,
    right: 0,
    paddingHorizontal: 3,
    borderRadius: radius.round,
    backgroundColor: colors.inverse,
  },
  count: { fontSize: 11, lineHeight: 16, color: colors.onInverse },
  pressable: { pointerEvents: "auto" },
  below: {
    position: "absolute",
    top: TOUCH_TARGET,
    left: (TOUCH_TARGET - CAPTION.width) / 2,
    pointerEvents: "none",
  },
  caption: { ...CAPTION, ...centred },
  name: {
    maxWidth: "100%",
    paddingHorizontal: 6,
    borderRadius: radius.sm,
    backgroundColor: colors.card,
    fontSize: 12,
  },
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
