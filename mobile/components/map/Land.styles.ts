import { StyleSheet } from "react-native";

export const NAME_HEIGHT = 14;
/** Of an average capital at the size below, with some to spare. */
export const LETTER_WIDTH = 8;
/** Wider than any name, which therefore never wraps. */
const SPOT_WIDTH = 400;

export const styles = StyleSheet.create({
  land: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "none" },
  spot: {
    position: "absolute",
    width: SPOT_WIDTH,
    marginLeft: -SPOT_WIDTH / 2,
    alignItems: "center",
  },
  name: {
    borderRadius: 4,
    fontSize: 11,
    lineHeight: NAME_HEIGHT,
    fontWeight: "700",
    letterSpacing: 0.5,
  },
});
