import { StyleSheet } from "react-native";
import { space } from "@/theme/tokens";

export const styles = StyleSheet.create({
  announced: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
});
