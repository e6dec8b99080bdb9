import { StyleSheet } from "react-native";
import { space } from "@/theme/tokens";

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  back: { position: "absolute", zIndex: 1, left: space.lg, marginTop: 10 },
  body: { gap: space.md, padding: space.lg },
  vote: { flexDirection: "row", alignItems: "center", gap: space.sm },
  map: { height: 140 },
});
