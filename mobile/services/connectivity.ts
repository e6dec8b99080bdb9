import { create } from "zustand";

/** Whether the server answered the last time it was tried. */
export const useConnectivity = create(() => ({ isOnline: true }));

export function reportReachable(isOnline: boolean): void {
  if (useConnectivity.getState().isOnline !== isOnline) useConnectivity.setState({ isOnline });
}
