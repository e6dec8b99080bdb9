import { StyleSheet } from "react-native";
import { space } from "@/theme/tokens";

const row = { flexDirection: "row", alignItems: "center" } as const;

export const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  legend: { ...row, flexWrap: "wrap", columnGap: space.md },
  intro: { flexGrow: 1 },
  key: { ...row, gap: 2 },
  footer: { ...row, gap: space.sm },
  main: { flex: 1 },
});
