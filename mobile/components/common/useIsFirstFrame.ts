import { useDeferredValue } from "react";

/** What is covered or out of view can be left out of that frame, so that the rest shows sooner. */
export const useIsFirstFrame = (): boolean => useDeferredValue(false, true);
