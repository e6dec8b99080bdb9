import { StyleSheet } from "react-native";
import { space } from "@/theme/tokens";

export const styles = StyleSheet.create({
  rank: { width: 26, marginHorizontal: -2, fontSize: 18, fontWeight: "800", textAlign: "center" },
  marks: { flexDirection: "column-reverse", alignItems: "flex-end", gap: space.xs },
  arrow: { flexDirection: "row", alignItems: "center", gap: 1 },
});
