import { StyleSheet } from "react-native";
import { radius, space } from "@/theme/tokens";

export const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingLeft: space.lg,
    paddingBottom: space.sm,
  },
  chips: { alignItems: "center", gap: space.sm, paddingRight: space.lg },
  art: { borderRadius: radius.round },
});
