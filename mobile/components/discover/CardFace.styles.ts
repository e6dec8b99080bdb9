import { radius, space } from "@/theme/tokens";
import { themedStyles } from "@/theme/useTheme";

export const useStyles = themedStyles((colors) => ({
  face: { flex: 1, overflow: "hidden", borderRadius: radius.card - 1, pointerEvents: "none" },
  top: { flex: 1 },
  picture: { flex: 1 },
  rank: {
    position: "absolute",
    top: space.md,
    right: space.md,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingVertical: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  caption: { gap: 2, paddingTop: space.sm, paddingBottom: space.md, paddingHorizontal: space.lg },
  tightCaption: { gap: 0, paddingTop: space.xs, paddingBottom: space.sm },
  tags: { marginVertical: space.xs },
  credit: { fontSize: 11, lineHeight: 14 },
}));
