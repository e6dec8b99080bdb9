import { StyleSheet } from "react-native";
import { space } from "@/theme/tokens";

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  topBar: { position: "absolute", zIndex: 1, top: 0, left: 0, right: 0, pointerEvents: "box-none" },
  apart: { justifyContent: "space-between" },
  seeThrough: { pointerEvents: "box-none" },
  body: { gap: space.md, padding: space.lg, paddingTop: space.md },
  standing: { flexDirection: "row", alignItems: "center", gap: space.sm },
  rank: { maxWidth: "100%" },
  voteWords: { marginTop: space.sm },
  vote: { flexDirection: "row", gap: space.sm },
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
  tags: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  map: { height: 160 },
});
