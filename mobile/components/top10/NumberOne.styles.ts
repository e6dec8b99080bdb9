import { StyleSheet } from "react-native";
import { radius, space } from "@/theme/tokens";

export const GOLD = "#fcd34d";

export const styles = StyleSheet.create({
  banner: { minHeight: 150, overflow: "hidden", borderRadius: radius.card },
  texts: { flexGrow: 1, width: "60%", gap: space.xs, padding: space.lg, paddingRight: 0 },
  line: { flexDirection: "row", alignItems: "center", gap: 6 },
  crown: { flexShrink: 1, letterSpacing: 0.6 },
  tally: { marginTop: "auto", paddingTop: space.xs },
  shrinking: { flexShrink: 1 },
  movement: { position: "absolute", top: space.sm, right: space.sm },
  myVote: { position: "absolute", right: space.lg, bottom: space.lg },
});
