import { StyleSheet } from "react-native";
import { space } from "@/theme/tokens";

export const styles = StyleSheet.create({
  map: { height: 210 },
  short: { height: 150 },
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
