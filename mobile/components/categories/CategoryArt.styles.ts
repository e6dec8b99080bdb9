import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  ground: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
  // Out of the flow, so that the drawing never decides the picture's size.
  drawing: { position: "absolute", pointerEvents: "none" },
});
