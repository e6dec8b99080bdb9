export const DOUBLE_TAP_MS = 300;
/** In the admin, which is worked with a mouse. */
export const DOUBLE_CLICK_MS = 500;
/** How far a finger drifts between two taps, in points. Neighbouring controls lie further apart. */
export const DOUBLE_TAP_REACH = 32;
