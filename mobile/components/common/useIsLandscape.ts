import { useWindowDimensions } from "react-native";
import { COLUMN_WIDTH } from "@/theme/tokens";

/** True on a phone held sideways. The phone app stays upright, but a browser cannot. */
export function useIsLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return width > COLUMN_WIDTH && height < COLUMN_WIDTH;
}
