import { Pressable, type GestureResponderEvent, type PressableProps } from "react-native";
import { isSecondTap } from "./doubleTap";

/** A press by a key or a screen reader has no position or, in a browser, a click count of 0. */
function isRepeat(event?: GestureResponderEvent): boolean {
  const press: { pageX?: number; pageY?: number; detail?: number } = event?.nativeEvent ?? {};
  if (press.pageX === undefined || press.pageY === undefined || press.detail === 0) return false;
  return isSecondTap(press.pageX, press.pageY);
}

/** The app's `Pressable`: a double tap is one action. Keys and screen readers never wait. */
export function Tappable({ onPress, ...props }: PressableProps) {
  return <Pressable {...props} onPress={(event) => isRepeat(event) || onPress?.(event)} />;
}
