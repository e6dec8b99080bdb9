import { useWindowDimensions } from "react-native";

const COMPACT_BELOW = 740;

/** True where a card's words and buttons at full size would leave its picture no room. */
export function useIsCompact(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < COMPACT_BELOW;
}
