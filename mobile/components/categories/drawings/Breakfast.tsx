import { Circle, G, Path, Rect } from "react-native-svg";

export function Breakfast() {
  return (
    <G>
      <Circle cx="35" cy="55" r="18" fill="none" stroke="#7A4318" strokeWidth="11" />
      <Circle
        cx="35"
        cy="55"
        r="18"
        fill="none"
        stroke="#FFE9B8"
        strokeWidth="1.6"
        strokeDasharray="1.5 4.5"
        strokeLinecap="round"
      />
      <Path
        d="M62 36h22c0 12-5 14-5 21s4 9 4 14c0 3-2 5-5 5H68c-3 0-5-2-5-5 0-5 4-7 4-14s-5-9-5-21z"
        fill="#FFF6E6"
      />
      <Path
        d="M64.5 42h17c-1 7-4.5 9-4.5 15s4 10 4 14c0 2-1 3-3 3H68c-2 0-3-1-3-3 0-4 4-8 4-14s-3.5-8-4.5-15z"
        fill="#B3261E"
      />
      <Rect x="57" y="76" width="32" height="4" rx="2" fill="#fff" />
      <Path
        d="M70 31q-3-4 0-8M77 31q-3-4 0-8"
        stroke="#FFF6E6"
        strokeWidth="2"
        fill="none"
        strokeLinecap="round"
      />
    </G>
  );
}
