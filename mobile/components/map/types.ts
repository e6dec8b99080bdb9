import type { Point } from "@pulse/domain/rules/geo";
import type { StyleProp, ViewStyle } from "react-native";

export interface Pin extends Point {
  id: string;
  label: string;
  /** Its place in a route, shown on the pin. */
  order?: number;
  onPress?: () => void;
}

export interface PinMapProps {
  /** The accessible name of the map. */
  label: string;
  pins: readonly Pin[];
  user?: Point | null;
  route?: readonly Point[];
  /** False for a small map inside a page that scrolls. */
  interactive?: boolean;
  /** Must give the map its height. */
  style?: StyleProp<ViewStyle>;
}
