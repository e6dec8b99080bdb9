import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  rank: { width: 26, marginHorizontal: -2, fontSize: 18, fontWeight: "800", textAlign: "center" },
  arrow: { flexDirection: "row", alignItems: "center", gap: 1 },
});
