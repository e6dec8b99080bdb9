import { StyleSheet } from "react-native";
import { space } from "@/theme/tokens";

export const styles = StyleSheet.create({
  // Above the chips and the buttons, which a dragged card passes over.
  stage: { flex: 1, zIndex: 1, marginTop: space.xs, marginHorizontal: space.lg },
  stack: { ...StyleSheet.absoluteFill, pointerEvents: "box-none" },
  fill: { flexGrow: 1 },
});
