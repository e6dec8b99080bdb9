export const DOUBLE_TAP_MS = 300;
/** How far a finger drifts between two taps, in points. Neighbouring controls lie further apart. */
export const DOUBLE_TAP_REACH = 32;
