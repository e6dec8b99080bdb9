import { Platform, StyleSheet } from "react-native";
import { space } from "@/theme/tokens";

export const styles = StyleSheet.create({
  // The deck is above the chips, and its stage above the buttons: a dragged card passes over both.
  room: { flex: 1, zIndex: 1 },
  deck: { flex: 1, zIndex: 1, marginTop: space.xs, marginHorizontal: space.lg },
  sideways: { flexDirection: "row", gap: space.lg, marginBottom: space.lg },
  question: {
    ...StyleSheet.absoluteFill,
    zIndex: 1,
    top: space.xs,
    left: space.lg,
    right: space.lg,
  },
  stage: { flex: 1, zIndex: 1, pointerEvents: "box-none" },
  stack: { ...StyleSheet.absoluteFill, pointerEvents: "box-none" },
  cover: StyleSheet.absoluteFill,
  backstage: {
    opacity: 0,
    pointerEvents: "none",
    // Also keeps its buttons from the Tab key.
    ...Platform.select<object>({ web: { visibility: "hidden" } }),
  },
  corner: { position: "absolute", bottom: 0 },
  fill: { flexGrow: 1 },
});
