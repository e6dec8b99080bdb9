import { radius, space } from "@/theme/tokens";
import { themedStyles } from "@/theme/useTheme";

export const useStyles = themedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    overflow: "hidden",
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  art: { height: 86 },
  body: { flexGrow: 1, padding: 10, paddingTop: space.sm },
  titleLine: {
    flexGrow: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: space.xs,
  },
  name: { flexShrink: 1 },
  figure: { fontSize: 12 },
  standing: { marginBottom: 6 },
}));
