import { radius, space } from "@/theme/tokens";
import { themedStyles } from "@/theme/useTheme";

export const useStyles = themedStyles((colors) => ({
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.sm },
  spread: { justifyContent: "space-between" },
  stack: { gap: space.md },
  /** Takes the room that is left, or a line of its own in a narrow window. */
  grow: { flexGrow: 1, flexShrink: 1, flexBasis: 240 },
  entry: { paddingHorizontal: space.md, paddingVertical: 10, gap: space.sm },
  lead: { flexDirection: "row", alignItems: "center", gap: space.md },
  texts: { flex: 1 },
  actions: { flexShrink: 1 },
  /** Keeps its room. Only the web knows `visibility`, so React Native's types do not. */
  unseen: { visibility: "hidden" } as object,
  field: { gap: 6 },
  filter: { flexGrow: 1, flexBasis: 120 },
  note: { marginBottom: space.md },
  tabs: { maxWidth: 420 },
  photo: { width: 96, height: 72, borderRadius: radius.sm, backgroundColor: colors.well },
}));
