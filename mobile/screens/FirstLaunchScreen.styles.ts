import { StyleSheet } from "react-native";
import { radius, shadow, space } from "@/theme/tokens";

export const styles = StyleSheet.create({
  waiting: { justifyContent: "center" },
  welcome: { alignItems: "center", gap: space.sm, paddingTop: space.xxl },
  fan: { width: 108, height: 140, marginBottom: space.xl },
  card: { ...shadow, position: "absolute", width: 108, height: 140, borderRadius: radius.card },
  left: { transform: [{ translateX: -84 }, { translateY: 10 }, { rotate: "-11deg" }] },
  right: { transform: [{ translateX: 84 }, { translateY: 10 }, { rotate: "11deg" }] },
});
