import { StyleSheet } from "react-native";
import { radius, space } from "@/theme/tokens";

export const GOLD = "#fcd34d";

export const styles = StyleSheet.create({
  banner: { gap: space.xs, padding: space.lg, borderRadius: radius.card },
  texts: { flex: 1, gap: space.xs },
  line: { flexDirection: "row", alignItems: "center", gap: 6 },
  crown: { flexShrink: 1, letterSpacing: 0.6 },
  name: { flexShrink: 1 },
  score: { fontWeight: "800" },
});
