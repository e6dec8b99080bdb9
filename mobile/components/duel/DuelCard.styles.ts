import { StyleSheet } from "react-native";
import { radius, space } from "@/theme/tokens";
import { themedStyles } from "@/theme/useTheme";

export const useStyles = themedStyles((colors) => ({
  duel: { flexGrow: 1, justifyContent: "center", gap: space.md },
  tight: { gap: 6 },
  eyebrow: { letterSpacing: 1 },
  ring: { flexGrow: 1, maxHeight: 340, flexDirection: "row", gap: space.md },
  middle: {
    ...StyleSheet.absoluteFill,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
  overPictures: { bottom: 96 },
  versus: {
    width: 44,
    height: 44,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.page,
    backgroundColor: colors.inverse,
  },
  credit: { fontSize: 11, lineHeight: 14 },
  undecided: { alignSelf: "center", minWidth: 140 },
}));
