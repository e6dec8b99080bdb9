import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import type { KeyHandlers } from "./useKeys";

/** Listens while the screen is in focus and no dialog covers it. A held key counts once. */
export function useKeys(handlers: KeyHandlers): void {
  const isFocused = useIsFocused();
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const handler = handlers[event.key as keyof KeyHandlers];
    const isShortcut = event.altKey || event.ctrlKey || event.metaKey || event.shiftKey;
    if (!handler || isShortcut || document.querySelector("[aria-modal=true]")) return;
    event.preventDefault();
    if (!event.repeat) handler();
  });

  useEffect(() => {
    if (!isFocused) return;
    const listener = (event: KeyboardEvent) => onKey(event);
    document.addEventListener("keydown", listener);
    return () => document.removeEventListener("keydown", listener);
  }, [isFocused]);
}
