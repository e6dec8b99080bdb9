import { StyleSheet } from "react-native";
import { space } from "@/theme/tokens";

export const styles = StyleSheet.create({
  buttons: { gap: space.sm, marginTop: space.lg + space.xs },
  tight: { gap: space.xs, marginTop: space.lg },
  beside: { width: 290, marginTop: 0, justifyContent: "center" },
  hidden: { opacity: 0, pointerEvents: "none" },
  row: { flexDirection: "row", alignSelf: "center", width: "100%", maxWidth: 360 },
  side: { justifyContent: "center" },
  vote: { flex: 1, alignItems: "center", gap: 2 },
  // Wider than its column, since "Beğenmedim" is wider than a button.
  caption: { width: 120, maxWidth: 120, pointerEvents: "none" },
  narrowCaption: { fontSize: 11, lineHeight: 15 },
});
