import { useWindowDimensions } from "react-native";

const NARROW_BELOW = 360;

/** True on a small phone, or with large text. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_BELOW;
}
