import { StyleSheet } from "react-native";
import { space } from "@/theme/tokens";

export const styles = StyleSheet.create({
  controls: { gap: space.sm, paddingBottom: space.sm, paddingHorizontal: space.lg },
  row: { flexDirection: "row", gap: space.sm },
  order: { flex: 1 },
});
