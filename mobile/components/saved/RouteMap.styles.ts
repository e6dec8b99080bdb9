import { StyleSheet } from "react-native";
import { space } from "@/theme/tokens";

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  overMap: { position: "absolute", top: space.sm, right: space.sm },
  chipRow: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
  summary: { flexDirection: "row", alignItems: "center", gap: space.md, minHeight: 60 },
});
