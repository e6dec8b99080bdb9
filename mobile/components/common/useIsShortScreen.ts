import { useWindowDimensions } from "react-native";

const SHORT_BELOW = 640;

/** True on a small phone, or with large text: ornaments then give their room to the content. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < SHORT_BELOW;
}
