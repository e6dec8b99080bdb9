import { StyleSheet } from "react-native";
import { radius, space, TOUCH_TARGET } from "@/theme/tokens";

export const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    minWidth: TOUCH_TARGET,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  sm: { minHeight: TOUCH_TARGET, paddingHorizontal: space.md },
  md: { minHeight: TOUCH_TARGET, paddingHorizontal: space.lg },
  lg: { minHeight: 50, paddingHorizontal: space.lg },
  label: { flexShrink: 1 },
});
