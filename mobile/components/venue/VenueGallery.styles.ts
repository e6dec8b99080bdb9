import { StyleSheet } from "react-native";
import { space } from "@/theme/tokens";

export const styles = StyleSheet.create({
  drawing: { height: 190 },
  photo: { height: 250 },
  pager: {
    position: "absolute",
    right: space.lg,
    bottom: space.md,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
  },
});
