import { StyleSheet } from "react-native";
import { space, TOUCH_TARGET } from "@/theme/tokens";

export const styles = StyleSheet.create({
  field: { justifyContent: "center" },
  input: { paddingLeft: 40, paddingRight: TOUCH_TARGET },
  icon: { position: "absolute", left: space.md, pointerEvents: "none" },
  clear: { position: "absolute", right: 2 },
});
