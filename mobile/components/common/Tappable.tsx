import { DOUBLE_TAP_REACH } from "@pulse/domain/rules/taps";
import { Pressable, type GestureResponderEvent, type PressableProps } from "react-native";
import { isSecondTap } from "./doubleTap";

let touchedAt: { pageX: number; pageY: number } | undefined;

function noteTouch({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
  touchedAt = { pageX, pageY };
  return false;
}

/** A press by a key or a screen reader has no position or, in a browser, a click count of 0. */
function isUnmeant(event?: GestureResponderEvent): boolean {
  const press: { pageX?: number; pageY?: number; detail?: number } = event?.nativeEvent ?? {};
  const { pageX, pageY } = press;
  const start = touchedAt;
  touchedAt = undefined;
  if (pageX === undefined || pageY === undefined || press.detail === 0) return false;
  const isDrag = start && Math.hypot(pageX - start.pageX, pageY - start.pageY) > DOUBLE_TAP_REACH;
  return isDrag || isSecondTap(pageX, pageY);
}

/** The app's `Pressable`: a double tap is one action, and a drag none. Keys and screen readers never wait. */
export function Tappable({ onPress, ...props }: PressableProps) {
  return (
    <Pressable
      {...props}
      onStartShouldSetResponderCapture={noteTouch}
      onPress={(event) => isUnmeant(event) || onPress?.(event)}
    />
  );
}
