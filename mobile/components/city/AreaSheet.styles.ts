import { StyleSheet } from "react-native";
import { space } from "@/theme/tokens";

export const styles = StyleSheet.create({
  choices: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  choice: { flexGrow: 1, paddingHorizontal: space.sm },
  footer: { gap: space.sm },
});
