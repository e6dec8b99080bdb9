import { radius } from "@/theme/tokens";
import { themedStyles } from "@/theme/useTheme";

export const useStyles = themedStyles((colors) => ({
  ground: { position: "absolute", inset: 0, overflow: "hidden" },
  thumbnail: { overflow: "hidden", borderRadius: radius.control },
  badge: { position: "absolute", borderWidth: 3, borderColor: colors.onFill },
}));
