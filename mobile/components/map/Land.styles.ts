import { StyleSheet } from "react-native";

export const NAME_HEIGHT = 14;
/** Of an average capital at the size below, with some to spare. */
export const LETTER_WIDTH = 8;

export const styles = StyleSheet.create({
  land: { position: "absolute", inset: 0, pointerEvents: "none" },
  spot: { position: "absolute", flexDirection: "row", justifyContent: "center" },
  name: {
    flexShrink: 0,
    borderRadius: 4,
    fontSize: 11,
    lineHeight: NAME_HEIGHT,
    fontWeight: "700",
    letterSpacing: 0.5,
  },
});
