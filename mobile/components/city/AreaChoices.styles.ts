import { StyleSheet } from "react-native";
import { space } from "@/theme/tokens";

export const styles = StyleSheet.create({
  wrapped: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  choice: { flexGrow: 1, paddingHorizontal: space.sm },
  more: { alignSelf: "flex-start", paddingHorizontal: space.xs },
  footer: { gap: space.sm },
});
