import { StyleSheet } from "react-native";
import { space } from "@/theme/tokens";

export const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    minHeight: 64,
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
  },
  titles: { flex: 1 },
  narrowTitle: { fontSize: 21 },
  sample: { fontSize: 11, lineHeight: 14 },
});
