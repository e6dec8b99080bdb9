import { StyleSheet } from "react-native";
import { radius, space } from "@/theme/tokens";

export const styles = StyleSheet.create({
  tag: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingVertical: 2,
    paddingHorizontal: space.sm,
    borderRadius: radius.round,
  },
  label: { flexShrink: 1, fontSize: 12 },
});
