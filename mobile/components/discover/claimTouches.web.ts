const claim = (event: TouchEvent): void => event.preventDefault();

/**
 * Chrome ends a quick drag with a scroll of its own even where nothing may scroll, and then spends
 * the next tap on stopping it. Cancelling the drag's events keeps that tap for the app.
 */
export function claimTouches(element: HTMLElement | null): void {
  element?.addEventListener("touchmove", claim, { passive: false });
}
