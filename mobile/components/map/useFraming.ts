import { useEffect, useEffectEvent } from "react";
import type { Frame } from "./framing";

/** Moves the map only when the frame's figures change, so that choosing a pin keeps the user's zoom. */
export function useFraming(frame: Frame | null, isReady: boolean, show: (frame: Frame) => void) {
  const figures = JSON.stringify(frame);
  const showFrame = useEffectEvent(() => frame && show(frame));
  useEffect(() => {
    if (isReady) showFrame();
  }, [figures, isReady]);
}
