import { useEffect } from "react";
import { useWindowDimensions } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import {
  Easing,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { isSecondTap } from "@/components/common/doubleTap";
import type { SwipeKind } from "@/data/deck/deck";
import { haptics } from "@/platform/haptics";
import { COLUMN_WIDTH } from "@/theme/tokens";
import { DIRECTIONS, leaningOf, progressOf, swipeOnRelease } from "./swipeRules";
import { useShownCallback } from "./useShownCallback";

export const FLIGHT_MS = 280;
const SPRING = { damping: 22, stiffness: 260, mass: 0.8 };
const DEGREES_PER_POINT = 0.055;
const BEHIND = { shrink: 0.05, drop: 9 };
const TAP_SLOP = 8;
/** A finger that has rested this long has no speed left, whatever its last movement was. */
const REST_MS = 100;

const { tick } = haptics;

function frameTime(): number {
  "worklet";
  return performance.now();
}

/** Which card is rising toward the top as the one above it is dragged away, and how far. */
export interface Lift {
  /** The card that the next drag will raise. */
  nextId: SharedValue<string | undefined>;
  id: SharedValue<string | undefined>;
  amount: SharedValue<number>;
}

export interface CardMotion {
  id: string;
  /** False for the top card, and for one that is flying off. */
  isBehind: boolean;
  lift: Lift;
  /** Set while the card flies off. */
  leavesAs?: SwipeKind;
  /** For a card that Undo brings back: the way it had left. */
  returnsFrom?: SwipeKind;
  /** Resolves to false if the answer was not taken. */
  onSwipe: (kind: SwipeKind) => Promise<boolean>;
  onTap: () => void;
}

/** All of a card's movement. It runs on the UI thread: React hears only of a finished swipe. */
export function useCardMotion(card: CardMotion) {
  const { id, isBehind, lift, leavesAs, returnsFrom, onSwipe, onTap } = card;
  const { width, height } = useWindowDimensions();
  const reachX = 1.4 * Math.min(width, COLUMN_WIDTH);
  const isStill = useReducedMotion();
  const entry = returnsFrom && !isStill ? DIRECTIONS[returnsFrom] : { x: 0, y: 0 };
  const x = useSharedValue(entry.x * reachX);
  const y = useSharedValue(entry.y * height);
  const depth = Number(isBehind);
  const level = useSharedValue(depth);
  /** A card held low tips the other way than one held high, as it would on a table. */
  const grip = useSharedValue(1);
  const armed = useSharedValue<SwipeKind | null>(null);
  const movedAt = useSharedValue(0);
  const isFlying = useSharedValue(false);

  const flyOff = (kind: SwipeKind) => {
    "worklet";
    if (isFlying.get()) return;
    isFlying.set(true);
    const timing = { duration: FLIGHT_MS, easing: Easing.out(Easing.quad) };
    const way = DIRECTIONS[kind];
    x.set(withTiming(way.x === 0 ? 1.5 * x.get() : way.x * reachX, timing));
    y.set(withTiming(way.y === 0 ? 1.5 * y.get() : way.y * height, timing));
  };
  const springBack = () => {
    "worklet";
    isFlying.set(false);
    x.set(withSpring(0, SPRING));
    y.set(withSpring(0, SPRING));
    lift.amount.set(withTiming(0));
  };
  const commit = async (kind: SwipeKind) => {
    if (!(await onSwipe(kind))) springBack();
  };
  const open = (atX: number, atY: number) => isSecondTap(atX, atY) || onTap();

  // Not `useEffectEvent`: inside `memo`, React 19.2 keeps the callback of the first render.
  const follow = useShownCallback(() => {
    if (leavesAs) flyOff(leavesAs);
    else if (x.get() !== 0 || y.get() !== 0) springBack();
  });
  useEffect(() => follow?.(), [follow, leavesAs]);
  useEffect(() => {
    if (level.get() !== depth) level.set(withTiming(depth, { duration: FLIGHT_MS / 2 }));
  }, [level, depth]);

  // Cards out of play take no touches, so their gestures can stay as they are from first to last.
  const drag = Gesture.Pan()
    .withTestId(`drag-${id}`)
    .minDistance(TAP_SLOP)
    .maxPointers(1)
    .onStart(({ absoluteY }) => {
      "worklet";
      grip.set(absoluteY > 0.6 * height ? -1 : 1);
      armed.set(null);
      lift.id.set(lift.nextId.get());
    })
    .onUpdate(({ translationX, translationY }) => {
      "worklet";
      if (isFlying.get()) return;
      if (translationX !== x.get() || translationY !== y.get()) movedAt.set(frameTime());
      x.set(translationX);
      y.set(translationY);
      const progress = progressOf(translationX, translationY);
      lift.amount.set(progress);
      const kind = progress === 1 ? leaningOf(translationX, translationY) : null;
      if (kind && kind !== armed.get()) scheduleOnRN(tick);
      armed.set(kind);
    })
    .onEnd(({ translationX, translationY, velocityX, velocityY }, wasReleased) => {
      "worklet";
      if (isFlying.get()) return;
      const pace = frameTime() - movedAt.get() > REST_MS ? 0 : 1;
      const kind = swipeOnRelease(translationX, translationY, pace * velocityX, pace * velocityY);
      if (!kind || !wasReleased) return springBack();
      flyOff(kind);
      scheduleOnRN(commit, kind);
    });
  const tap = Gesture.Tap()
    .withTestId(`tap-${id}`)
    .maxDistance(TAP_SLOP)
    .onEnd(({ absoluteX, absoluteY }, isTap) => {
      "worklet";
      if (isTap) scheduleOnRN(open, absoluteX, absoluteY);
    });

  // Derived apart, so that a drag restyles only the two cards that it moves.
  const sunk = useDerivedValue(
    () => level.get() * (1 - (lift.id.get() === id ? lift.amount.get() : 0))
  );
  const style = useAnimatedStyle(() => {
    const behind = sunk.get();
    const tilt = isStill ? 0 : grip.get() * x.get() * DEGREES_PER_POINT;
    const scale = 1 - BEHIND.shrink * behind;
    return {
      transform: [
        { translateX: x.get() },
        { translateY: y.get() + BEHIND.drop * behind },
        { rotate: `${tilt}deg` },
        // Shrinks toward the lower edge, which is the part that shows from under the top card.
        { translateY: `${50 * (1 - scale)}%` },
        { scale },
      ],
    };
  });

  return { gesture: Gesture.Race(drag, tap), style, x, y };
}
