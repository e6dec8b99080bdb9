import type { RefCallback } from "react";
import type { View } from "react-native";

/** Only browsers need telling: see the web twin. */
export const claimTouches: RefCallback<View> | undefined = undefined;
