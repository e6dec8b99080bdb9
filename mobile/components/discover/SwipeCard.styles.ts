import { Platform, StyleSheet } from "react-native";
import { radius } from "@/theme/tokens";
import { themedStyles } from "@/theme/useTheme";

export const useStyles = themedStyles((colors) => ({
  card: {
    ...StyleSheet.absoluteFill,
    borderRadius: radius.card,
    // Without an edge, a card melts into one of the same colour beneath it.
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: "0 2px 10px rgba(0,0,0,0.1)",
    // On a layer of its own, a browser moves the card without painting it again.
    ...Platform.select<object>({ web: { willChange: "transform", cursor: "grab" } }),
  },
  outOfPlay: { pointerEvents: "none" },
  // Not `display: "none"`: iOS makes no view for that, and gesture-handler gives up on attaching.
  setAside: { opacity: 0 },
}));
