import { useCallback, useLayoutEffect, useRef } from "react";

/**
 * A function that never changes, and calls the callback of the render that is on screen. Buttons
 * given one need no redrawing for each card, yet can never reach a card that the user has not seen.
 */
export function useShownCallback<Args extends unknown[]>(
  callback: ((...args: Args) => void) | undefined
): ((...args: Args) => void) | undefined {
  const shown = useRef(callback);
  useLayoutEffect(() => {
    shown.current = callback;
  });
  const stable = useCallback((...args: Args) => shown.current?.(...args), []);
  return callback && stable;
}
