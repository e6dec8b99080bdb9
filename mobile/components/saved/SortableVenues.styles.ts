import { Platform, StyleSheet } from "react-native";
import { space, TOUCH_TARGET } from "@/theme/tokens";

export const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.md, padding: space.lg, paddingTop: space.xs },
  controls: { flexDirection: "row", marginRight: -space.xs, marginLeft: -space.md },
  handle: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    ...Platform.select<object>({ web: { cursor: "grab", touchAction: "none" } }),
  },
});
