import { StyleSheet } from "react-native";
import { radius, space } from "@/theme/tokens";

export const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: {
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
  art: { borderRadius: radius.round },
});
