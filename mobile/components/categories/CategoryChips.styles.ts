import { StyleSheet } from "react-native";
import { radius, space } from "@/theme/tokens";

export const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    paddingBottom: space.sm,
  },
  withOverview: { paddingLeft: space.lg },
  afterOverview: { paddingLeft: space.sm },
  row: { flex: 1 },
  chips: { alignItems: "center", gap: space.sm, paddingHorizontal: space.lg },
  fade: { position: "absolute", top: 0, bottom: 0, left: 0, width: 48, pointerEvents: "none" },
  art: { borderRadius: radius.round },
});
