import { StyleSheet } from "react-native";
import { radius, space } from "@/theme/tokens";

export const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.lg,
    paddingBottom: space.sm,
  },
  row: { flex: 1 },
  chips: { alignItems: "center", gap: space.sm, paddingLeft: space.sm, paddingRight: space.lg },
  fade: { position: "absolute", top: 0, bottom: 0, left: 0, width: 48, pointerEvents: "none" },
  art: { borderRadius: radius.round },
});
