import type { Point } from "@pulse/domain/rules/geo";
import type { StyleProp, ViewStyle } from "react-native";

export interface Pin extends Point {
  id: string;
  label: string;
  /** Its place in a route, shown on the pin. */
  order?: number;
}

export interface PinMapProps {
  /** The accessible name of the map. */
  label: string;
  /** Whose outlines lie under the pins, where there is no street map. */
  city: string;
  /** One or more. */
  pins: readonly Pin[];
  /** Gets one pin, or all that stand too close to be pressed apart. */
  onPress?: (pins: Pin[]) => void;
  user?: Point | null;
  route?: readonly Point[];
  /** False for a small map inside a page that scrolls. */
  interactive?: boolean;
  /** Must give the map its height. */
  style?: StyleProp<ViewStyle>;
}
